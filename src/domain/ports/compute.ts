import type { Graph, Model, Shape, TensorType } from '../graph/graph';

/** A reference-counted handle to immutable data on the back end. The data may still be pending. */
export interface Tensor {
  readonly type: TensorType;
  readonly shape: Shape;
  /** Adds a reference and returns this tensor. */
  retain(): Tensor;
  /** Drops a reference. Safe while enqueued work still reads the tensor. */
  release(): void;
}

export interface Program<Output extends string = string> {
  /** Enqueues one run and returns at once. The caller owns the outputs. Failures surface in `download`. */
  run(inputs: Record<string, Tensor>): Record<Output, Tensor>;
}

export interface DownloadRequest {
  tensor: Tensor;
  /** Receives the elements in row-major order, in the tensor's own type. Has exactly the tensor's byte length. */
  destination: ArrayBufferView;
}

/** The tensors and enqueued work of one export or preview. */
export interface ComputeSession {
  readonly kind: ComputeBackendKind;
  /** How many independent runs can execute at the same time. */
  readonly concurrency: number;
  /** Compiled code is cached by content across sessions, so repeating a graph is cheap. */
  compile<Output extends string = string>(graph: Graph): Promise<Program<Output>>;
  /** Copies `data`, which may be unaligned, and shorter than `shape` (the remaining elements are undefined). */
  upload(data: ArrayBufferView, type: TensorType, shape: Shape): Tensor;
  /** Rows `startRow` (inclusive) to `endRow` (exclusive) of an NCHW tensor. */
  sliceRows(tensor: Tensor, startRow: number, endRow: number): Tensor;
  /** Joins NCHW tensors along their rows. */
  concatRows(tensors: Tensor[]): Tensor;
  /** The tensors may be released as soon as this has been called. Await it once per frame, not per tile. */
  download(requests: DownloadRequest[]): Promise<void>;
  /** Drops work that has not started, frees every tensor, and rejects pending downloads as `cancelled`. */
  dispose(): void;
}

export type ComputeBackendKind = 'cpu' | 'gpu';

export interface ComputeBackend {
  /** Rejects with `gpuUnavailable` if there is no adapter. After `gpuLost`, the next session has a new device. */
  createSession(): Promise<ComputeSession>;
}

/** Loads and caches `assets/models/<name>.onnx`. */
export type ModelLoader = (name: string) => Promise<Model>;
