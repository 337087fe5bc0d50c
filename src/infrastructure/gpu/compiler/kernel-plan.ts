import type { TypedValue } from '../../onnx/typed-graph';
import { countChannels, getPlaneSize, type Operation } from '../operators/operation';
import { getElementsPerWord } from './value-storage';

/** A group of operations that become one shader. */
export interface KernelPlan {
  /** The values that it writes to buffers. They have the same plane size, and the first is the kernel's root. */
  outputs: TypedValue[];
  /**
   * The pixels of which one thread computes every channel, unrolled. A kernel without a block is flat: a thread
   * computes one 32-bit word of the only output, and all of its indices are dynamic.
   */
  block?: Block;
  /** Approximate instructions in the source, for each pixel of the block. */
  codeSize: number;
  /** Approximate instructions executed by all threads together. */
  work: number;
}

export interface Block {
  height: number;
  width: number;
}

const MAX_UNROLLED_CHANNEL_COUNT = 128;
const MAX_INTERLEAVED_CHANNEL_COUNT = 4;

export function createKernelPlan(root: TypedValue, operation: Operation): KernelPlan {
  const { height, width } = getPlaneSize(root.shape);
  const elementsPerWord = getElementsPerWord(root.type);
  // In a channels-last shape such as [1, height, width, 2], the leading axes are not channels.
  const isChannelsLast =
    width <= MAX_INTERLEAVED_CHANNEL_COUNT && height > MAX_INTERLEAVED_CHANNEL_COUNT * width;
  const canUnroll =
    width % elementsPerWord === 0 &&
    !isChannelsLast &&
    countChannels(root.shape) <= MAX_UNROLLED_CHANNEL_COUNT;
  const block =
    canUnroll || operation.needsStaticChannels ? { height: 1, width: elementsPerWord } : undefined;
  return { outputs: [], block, codeSize: 0, work: 0 };
}

/** The smallest block that consists of whole `block`s and of whole squares of `side` pixels. */
export function enlargeBlock(block: Block, side: number): Block {
  const getCommonMultiple = (size: number) => {
    let multiple = size;
    while (multiple % side !== 0) multiple += size;
    return multiple;
  };
  return { height: getCommonMultiple(block.height), width: getCommonMultiple(block.width) };
}
