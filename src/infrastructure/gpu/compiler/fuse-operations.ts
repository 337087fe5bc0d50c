import { areShapesEqual, countElements } from '../../onnx/shapes';
import type { TypedValue } from '../../onnx/typed-graph';
import { countChannels, LOAD_SIZE, type Operation } from '../operators/operation';
import { createOutputAccess, followRead, mergeAccesses, type Access } from './access';
import { createKernelPlan, enlargeBlock, type KernelPlan } from './kernel-plan';
import type { OperationGraph } from './operation-graph';
import { getElementsPerWord } from './value-storage';

/** Shader compile time grows faster than linearly with the instruction count. */
const MAX_CODE_SIZE = 4000;
/** Graph outputs that may share a kernel. */
const MAX_SIBLING_COUNT = 3;

/**
 * Groups operations into kernels, which it returns in execution order. It visits consumers before producers,
 * and computes each value in the first kernel that reads it unless that would repeat work. Every value in
 * `forcedRoots` starts a kernel.
 */
export function fuseOperations(graph: OperationGraph, forcedRoots: Set<TypedValue>): KernelPlan[] {
  const kernels: KernelPlan[] = [];
  const readersByValue = new Map<TypedValue, Readers>();

  /** Returns the kernel that computes `value`, as the only reader of the operation's inputs. */
  function assignKernel(value: TypedValue, operation: Operation, readers: Readers): Readers {
    let kernel = forcedRoots.has(value) ? undefined : findHostKernel(kernels, value, operation, readers);
    const isStored = !kernel || readers.size !== 1;
    if (!kernel) {
      kernel = createKernelPlan(value, operation);
      kernels.unshift(kernel);
    }
    const access = readers.get(kernel) ?? createOutputAccess(kernel);
    Object.assign(kernel, addOperation(kernel, value, operation, access));
    if (isStored) {
      kernel.outputs.push(value);
      kernel.work += countElements(value.shape) * 2 * LOAD_SIZE;
    }
    return new Map([[kernel, access]]);
  }

  [...graph].reverse().forEach(([value, { operation, isRecomputable }], operationId) => {
    const readers: Readers = readersByValue.get(value) ?? new Map();
    const isRecomputed = isRecomputable && readers.size > 0 && !forcedRoots.has(value);
    const computingKernels = isRecomputed ? readers : assignKernel(value, operation, readers);
    for (const read of operation.reads) {
      const inputReaders: Readers = readersByValue.get(read.value) ?? new Map();
      readersByValue.set(read.value, inputReaders);
      for (const [kernel, access] of computingKernels) {
        inputReaders.set(
          kernel,
          mergeAccesses(inputReaders.get(kernel), followRead(access, read, operationId)),
        );
      }
    }
  });
  return kernels;
}

/** The kernels that read a value. A graph output has none. */
type Readers = Map<KernelPlan, Access>;

function findHostKernel(
  kernels: KernelPlan[],
  value: TypedValue,
  operation: Operation,
  readers: Readers,
): KernelPlan | undefined {
  if (readers.size === 0) {
    return kernels.find(
      (kernel) => kernel.outputs.length < MAX_SIBLING_COUNT && canStore(kernel, value, operation),
    );
  }
  const kernel = kernels.find((candidate) => readers.has(candidate))!;
  const access = readers.get(kernel)!;
  if (!canCompute(kernel, value, operation, access)) return undefined;
  // Later kernels load the value, so this one must visit each of its pixels and store it.
  return readers.size === 1 || (access.path === '' && canStore(kernel, value, operation))
    ? kernel
    : undefined;
}

function canCompute(kernel: KernelPlan, value: TypedValue, operation: Operation, access: Access): boolean {
  if (access.isRepeated) return false;
  if (operation.needsStaticChannels && !access.hasStaticChannels) return false;
  if (operation.blockSize && access.path !== '') return false;
  const { block, codeSize } = addOperation(kernel, value, operation, access);
  return codeSize * (block ? block.height * block.width : 1) <= MAX_CODE_SIZE;
}

function canStore({ block, outputs: [root] }: KernelPlan, value: TypedValue, operation: Operation): boolean {
  return (
    block !== undefined &&
    block.width % getElementsPerWord(value.type) === 0 &&
    areShapesEqual(root!.shape.slice(-2), value.shape.slice(-2)) &&
    createKernelPlan(value, operation).block !== undefined
  );
}

/** Returns `kernel` as it would be if it also computed `value`. */
function addOperation(
  kernel: KernelPlan,
  value: TypedValue,
  operation: Operation,
  access: Access,
): KernelPlan {
  const { block } = kernel;
  return {
    outputs: kernel.outputs,
    block: block && operation.blockSize ? enlargeBlock(block, operation.blockSize * access.divisor) : block,
    codeSize:
      kernel.codeSize +
      operation.codeSize * (access.hasStaticChannels ? countChannels(value.shape) : 1) * access.copyCount,
    work: kernel.work + (operation.work ?? operation.codeSize) * countElements(value.shape),
  };
}
