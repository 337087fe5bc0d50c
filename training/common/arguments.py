"""Command lines that the upscaler's and the denoiser's scripts share."""

import argparse
from pathlib import Path

ACCURACIES = ("normal", "medium", "high")


def create_parser(description: str, *path_names: str) -> argparse.ArgumentParser:
    """Returns a parser with one positional path for each of `path_names`."""
    parser = argparse.ArgumentParser(description=description)
    for name in path_names:
        parser.add_argument(name, type=Path)
    return parser


def create_network_parser(description: str, *path_names: str) -> argparse.ArgumentParser:
    """Like `create_parser`, plus the `--accuracy` option that selects an architecture."""
    parser = create_parser(description, *path_names)
    parser.add_argument("--accuracy", choices=ACCURACIES, required=True)
    return parser
