import type { Graph } from '../../../domain/graph/graph';
import { getOutputLayout, type TensorLayout } from '../../compute/tensor-layout';
import { inferTypes } from '../../onnx/infer-types';
import { removeDeadCode } from '../../onnx/remove-dead-code';
import type { TypedGraph, TypedValue } from '../../onnx/typed-graph';
import type { BufferDescription } from '../wgsl/shader-builder';
import { assignSlots, type Slot } from './assign-slots';
import { isInlineConstant } from './constants';
import type { GraphLayout } from './evaluator';
import { generateKernel, type Kernel } from './generate-kernel';
import { findHiddenActivations } from './half-precision';
import type { KernelPlan } from './kernel-plan';
import { lowerGraph } from './lower-graph';
import { createOperationGraph, type OperationGraph } from './operation-graph';
import { planKernels } from './plan-kernels';
import { createPlanarStorage, createVectorStorage, type ValueStorage } from './value-storage';

export interface CompilerTarget {
  maxStorageBufferCount: number;
  supportsFloat16: boolean;
}

export interface CompiledGraph {
  inputs: ExternalBuffer[];
  outputs: ExternalBuffer[];
  /** In execution order. */
  kernels: Kernel[];
  slots: Slot[];
}

/** A buffer that each run supplies as a tensor. */
export type ExternalBuffer = TensorLayout & { name: string; buffer: BufferDescription };

/** Compiles a graph to fused WGSL kernels. Needs no device. */
export async function compileGraph(source: Graph, target: CompilerTarget): Promise<CompiledGraph> {
  const lowered = lowerGraph(inferTypes(removeDeadCode(source)));
  const graph = createOperationGraph(lowered);
  const plans = planKernels(graph, target.maxStorageBufferCount);
  const layout = chooseLayout(lowered, graph, plans, target);
  const getBuffer = (value: TypedValue) => layout.storages.get(value)!.buffer;
  const kernels = await generateKernels(plans, layout);
  return {
    inputs: source.inputs.map((input) => ({ ...input, buffer: getBuffer(input) })),
    outputs: lowered.outputs.map((output, index) => ({
      ...getOutputLayout(output),
      name: source.outputs[index]!,
      buffer: getBuffer(output),
    })),
    kernels,
    slots: assignSlots(kernels, [...lowered.inputs, ...lowered.outputs].map(getBuffer)),
  };
}

/** On a phone the compiler shares its thread with the screen, and a large graph takes seconds without a JIT. */
const MAX_BLOCKING_MS = 30;

async function generateKernels(plans: KernelPlan[], layout: GraphLayout): Promise<Kernel[]> {
  const kernels: Kernel[] = [];
  let deadline = Date.now() + MAX_BLOCKING_MS;
  for (const plan of plans) {
    if (Date.now() > deadline) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      deadline = Date.now() + MAX_BLOCKING_MS;
    }
    kernels.push(generateKernel(plan, layout));
  }
  return kernels;
}

function chooseLayout(
  { inputs, outputs }: TypedGraph,
  graph: OperationGraph,
  plans: KernelPlan[],
  target: CompilerTarget,
): GraphLayout {
  const halfPrecisionValues = target.supportsFloat16 ? findHiddenActivations(graph) : new Set<TypedValue>();
  const storages = new Map<TypedValue, ValueStorage>();
  const readValues = [...graph.values()].flatMap(({ operation }) =>
    operation.reads.map(({ value }) => value),
  );
  const boundConstants = readValues.filter((value) => value.data && !isInlineConstant(value));
  for (const value of new Set([...inputs, ...boundConstants]))
    storages.set(value, createPlanarStorage(value));

  for (const plan of plans) {
    for (const value of plan.outputs) {
      const hasChannels = value.type === 'float32' && value.shape.length === 4 && value.shape[1]! > 1;
      if (hasChannels && plan.block && !outputs.includes(value)) {
        storages.set(value, createVectorStorage(value, halfPrecisionValues.has(value) ? 'f16' : 'f32'));
      } else {
        halfPrecisionValues.delete(value);
        storages.set(value, createPlanarStorage(value));
      }
    }
  }
  return { graph, storages, halfPrecisionValues };
}
