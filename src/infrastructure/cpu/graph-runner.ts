import type { TensorLayout } from '../compute/tensor-layout';

/** Executes ONNX graphs on one core. It is given one request at a time. */
export interface GraphRunner {
  /** Resolves to the outputs that have no entry in `request.sharedOutputs`. */
  run(request: RunRequest): Promise<Record<string, Uint8Array>>;
}

export interface RunRequest {
  /** Equal `id`s mean equal `bytes`. */
  model: { id: number; bytes: Uint8Array; nodeCount: number };
  inputs: Record<string, TensorLayout & { bytes: Uint8Array }>;
  /** Shared memory into which the runner writes outputs. Empty without cross-origin isolation. */
  sharedOutputs: Record<string, Uint8Array>;
}
