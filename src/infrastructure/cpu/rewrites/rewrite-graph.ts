import type { Graph, GraphNode } from '../../../domain/graph/graph';
import { GraphBuilder } from '../../../domain/graph/graph-builder';
import type { TypedGraph, TypedNode } from '../../onnx/typed-graph';
import { rewriteLeakyRelu, rewriteRelu } from './activations';
import { rewriteChannelSum } from './channel-sum';
import { rewriteClip } from './clip';
import { rewriteDepthToSpace } from './depth-to-space';
import { rewriteLinearResize } from './linear-resize';
import type { Inputs, RewriteRule } from './rewrite-rule';
import { rewriteConvolution } from './winograd';

const RULES: Record<string, RewriteRule> = {
  Clip: rewriteClip,
  Conv: rewriteConvolution,
  DepthToSpace: rewriteDepthToSpace,
  LeakyRelu: rewriteLeakyRelu,
  ReduceSum: rewriteChannelSum,
  Relu: rewriteRelu,
  Resize: rewriteLinearResize,
};

/** Replaces the float operators that are slow in onnxruntime's WASM build. `typed` is `inferTypes(graph)`. */
export function rewriteGraph(graph: Graph, typed: TypedGraph): Graph {
  const parts = graph.nodes.map((node, index) => rewriteNode(node, typed.nodes[index]!));
  return {
    ...graph,
    constants: [...graph.constants, ...parts.flatMap(({ constants }) => constants)],
    nodes: parts.flatMap(({ nodes }) => nodes),
  };
}

function rewriteNode(node: GraphNode, typed: TypedNode): Pick<Graph, 'constants' | 'nodes'> {
  const rule = typed.inputs[0]?.type === 'float32' ? RULES[node.operator] : undefined;
  const builder = new GraphBuilder();
  const placeholders = node.inputs.map((name, index) => name && `input${index}`) as Inputs;
  const result = rule?.(builder, typed, placeholders);
  if (result === undefined) return { constants: [], nodes: [node] };

  const output = node.outputs[0]!;
  function resolveName(name: string): string {
    if (name === result) return output;
    return name && (node.inputs[placeholders.indexOf(name)] ?? `${output}/${name}`);
  }
  const { constants, nodes } = builder.build(output, {});
  return {
    constants: constants.map((constant) => ({ ...constant, name: resolveName(constant.name) })),
    nodes: nodes.map((added) => ({
      ...added,
      inputs: added.inputs.map(resolveName),
      outputs: added.outputs.map(resolveName),
    })),
  };
}
