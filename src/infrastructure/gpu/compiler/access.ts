import type { Read } from '../operators/operation';
import type { KernelPlan } from './kernel-plan';

/** Where the threads of one kernel read a value, relative to the pixels that they write. */
export interface Access {
  /** Identifies the operations that moved the position. Empty if the value is read at the thread's own pixels. */
  path: string;
  /** Output pixels for each pixel of the value, along one axis. */
  divisor: number;
  /** How many copies of the value's code each output pixel needs. */
  copyCount: number;
  hasStaticChannels: boolean;
  /** Computing the value in this kernel would compute its elements more than once. */
  isRepeated: boolean;
}

export function createOutputAccess({ block }: KernelPlan): Access {
  return {
    path: block ? '' : 'flat',
    divisor: 1,
    copyCount: 1,
    hasStaticChannels: block !== undefined,
    isRepeated: false,
  };
}

/** The access to an input of the operation `operationId`, whose output has `access`. */
export function followRead(access: Access, read: Read, operationId: number): Access {
  const path = `${access.path}/${operationId}`;
  switch (read.pattern) {
    case 'aligned':
      if (!read.divisor) return access;
      if (access.path !== '') return { ...access, isRepeated: true };
      return {
        ...access,
        divisor: access.divisor * read.divisor,
        copyCount: access.copyCount / read.divisor ** 2,
      };
    case 'shifted':
      return { ...access, path, copyCount: access.copyCount * (read.tapCount ?? 1) };
    case 'permuted':
      return { ...access, path, hasStaticChannels: false };
    case 'repeated':
      return { ...access, isRepeated: true };
  }
}

export function mergeAccesses(first: Access | undefined, second: Access): Access {
  if (!first) return second;
  const isSamePosition = first.path === second.path && first.divisor === second.divisor;
  return { ...first, isRepeated: first.isRepeated || second.isRepeated || !isSamePosition };
}
