import type { Graph } from '../../domain/graph/graph';
import { getOutputLayout, type TensorLayout } from '../compute/tensor-layout';
import { encodeGraph } from '../onnx/encode-graph';
import { inferTypes } from '../onnx/infer-types';
import { removeDeadCode } from '../onnx/remove-dead-code';
import type { RunRequest } from './graph-runner';
import { allocateHostMemory } from './host-memory';
import { rewriteGraph } from './rewrites/rewrite-graph';

export interface CompiledGraph {
  model: RunRequest['model'];
  inputs: Graph['inputs'];
  outputs: (TensorLayout & { name: string })[];
}

let modelCount = 0;

/** Serializes `graph` for the runners, each of which creates its onnxruntime session on first use. */
export function compileGraph(graph: Graph): CompiledGraph {
  const liveGraph = removeDeadCode(graph);
  const typed = inferTypes(liveGraph);
  const outputs = typed.outputs.map((output) => ({
    name: output.name,
    ...getOutputLayout(output),
  }));
  const rewritten = removeDeadCode(rewriteGraph(liveGraph, typed));
  const encoded = encodeGraph(rewritten);
  const bytes = new Uint8Array(allocateHostMemory(encoded.length));
  bytes.set(encoded);
  return {
    model: { id: modelCount++, bytes, nodeCount: rewritten.nodes.length },
    inputs: graph.inputs,
    outputs,
  };
}
