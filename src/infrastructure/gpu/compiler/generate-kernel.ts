import { countElements, createRange, replaceAxis } from '../../onnx/shapes';
import type { TypedValue } from '../../onnx/typed-graph';
import { countChannels, getPlaneSize } from '../operators/operation';
import {
  createDynamicIndex,
  createStaticIndex,
  formatIndex,
  getAxisSize,
  transformIndex,
  unflattenIndex,
  type Index,
} from '../wgsl/indices';
import { ShaderBuilder, WORKGROUP_SIZE, type BufferDescription } from '../wgsl/shader-builder';
import { getChannelSliceSize } from './channel-slices';
import { createEvaluator, type Evaluator, type GraphLayout } from './evaluator';
import type { Block, KernelPlan } from './kernel-plan';
import type { ValueStorage } from './value-storage';

export interface Kernel {
  label: string;
  source: string;
  /** In binding order. */
  buffers: BufferDescription[];
  parameters: number[];
  threads: ThreadGrid;
  /** Approximate instructions executed by all threads together. */
  work: number;
}

interface ThreadGrid {
  depth: number;
  height: number;
  width: number;
}

interface Generator {
  shader: ShaderBuilder;
  evaluate: Evaluator;
  storages: Map<TypedValue, ValueStorage>;
}

export function generateKernel(plan: KernelPlan, layout: GraphLayout): Kernel {
  const shader = new ShaderBuilder();
  const generator = { shader, evaluate: createEvaluator(shader, plan, layout), storages: layout.storages };
  const root = plan.outputs[0]!;
  const threads = plan.block
    ? emitBlockKernel(generator, plan.outputs, plan.block, getChannelSliceSize(plan.outputs, layout))
    : emitFlatKernel(generator, root);
  const { buffers, parameters } = shader;
  return { label: root.name, source: shader.buildSource(), buffers, parameters, threads, work: plan.work };
}

function emitFlatKernel({ shader, evaluate, storages }: Generator, value: TypedValue): ThreadGrid {
  const { buffer, laneCount, packLanes } = storages.get(value)!;
  const wordCount = Math.ceil(countElements(value.shape) / laneCount);
  const { width } = WORKGROUP_SIZE;
  const word = shader.define(`thread.y * ${width} + thread.x`);
  shader.addStatement(`if (${word} >= ${shader.addIntegerParameter('word count', wordCount)}) { return; }`);
  const lanes = createRange(Math.min(laneCount, countElements(value.shape))).map((lane) => {
    const offset = transformIndex(createDynamicIndex(word, 0, wordCount - 1), laneCount, lane);
    return evaluate(value, unflattenIndex(shader, offset, value.shape));
  });
  shader.addStatement(`${shader.bindBuffer(buffer, 'read_write')}[${word}] = ${packLanes(lanes)};`);
  return { depth: 1, height: Math.ceil(wordCount / width), width };
}

function emitBlockKernel(
  generator: Generator,
  outputs: TypedValue[],
  block: Block,
  sliceSize: number | undefined,
): ThreadGrid {
  const { shader } = generator;
  const plane = getPlaneSize(outputs[0]!.shape);
  const threads = {
    depth: sliceSize ? countChannels(outputs[0]!.shape) / sliceSize : 1,
    height: Math.ceil(plane.height / block.height),
    width: Math.ceil(plane.width / block.width),
  };

  // Stores are guarded even where the size is a multiple of the block, so that odd sizes share the source.
  const listPositions = (thread: string, side: keyof Block, axis: number) =>
    createRange(Math.min(block[side], plane[side])).map((offset) => {
      const index = transformIndex(createDynamicIndex(thread, 0, threads[side] - 1), block[side], offset);
      const guards =
        offset === 0 ? [] : [`(${formatIndex(index)} < ${getAxisSize(shader, plane[side], axis)})`];
      return { index, guards };
    });
  const rows = listPositions('thread.y', 'height', 2);
  const columns = listPositions('thread.x', 'width', 3);
  const firstChannel = sliceSize
    ? transformIndex(createDynamicIndex('thread.z', 0, threads.depth - 1), sliceSize, 0)
    : createStaticIndex(0);

  // Producers first, and channels outermost: results are stored, and leave their registers, as early as possible.
  for (const value of [...outputs].reverse()) {
    for (const channel of createRange(sliceSize ?? countChannels(value.shape))) {
      const channelIndices = unflattenIndex(
        shader,
        transformIndex(firstChannel, 1, channel),
        value.shape.slice(0, -2),
      );
      for (const row of rows) {
        for (const column of columns) {
          const pixel = [row.index, column.index].slice(Math.max(0, 2 - value.shape.length));
          emitStore(generator, value, [...channelIndices, ...pixel], [...row.guards, ...column.guards]);
        }
      }
    }
  }
  return threads;
}

/** Stores the array element whose first lane is at `indices`. Does nothing for the other lanes. */
function emitStore(
  { shader, evaluate, storages }: Generator,
  value: TypedValue,
  indices: Index[],
  guards: string[],
): void {
  const { buffer, laneAxis, laneCount, locate, packLanes } = storages.get(value)!;
  const firstLane = indices[laneAxis] ?? createStaticIndex(0);
  if (firstLane.offset % laneCount !== 0) return;
  const usedLaneCount = Math.min(laneCount, (value.shape[laneAxis] ?? 1) - firstLane.offset);
  const lanes = createRange(usedLaneCount).map((lane) =>
    evaluate(value, replaceAxis(indices, laneAxis, transformIndex(firstLane, 1, lane))),
  );
  const target = `${shader.bindBuffer(buffer, 'read_write')}[${formatIndex(locate(shader, indices).offset)}]`;
  const store = `${target} = ${packLanes(lanes)};`;
  shader.addStatement(guards.length === 0 ? store : `if (${guards.join(' & ')}) { ${store} }`);
}
