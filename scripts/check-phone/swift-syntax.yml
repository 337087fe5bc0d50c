id: swift-syntax
language: swift
severity: error
message: Syntax error
rule:
  any:
    - kind: ERROR
    # The parser recovers from a missing token by inserting an empty node.
    - kind: source_file
      has: { regex: ^$, stopBy: end }
