import type { Graph, GraphNode } from '../../domain/graph/graph';

/** Drops the nodes and constants on which no output depends. */
export function removeDeadCode(graph: Graph): Graph {
  const liveNames = new Set(graph.outputs);
  const nodes: GraphNode[] = [];
  for (const node of [...graph.nodes].reverse()) {
    if (!node.outputs.some((name) => liveNames.has(name))) continue;
    nodes.push(node);
    for (const name of node.inputs) liveNames.add(name);
  }
  return {
    ...graph,
    nodes: nodes.reverse(),
    constants: graph.constants.filter(({ name }) => liveNames.has(name)),
  };
}
