import { readFile } from 'node:fs/promises';
import * as onnxRuntime from 'onnxruntime-web';
import { onTestFinished } from 'vitest';
import { createNodeGpu } from '../../dev/node-gpu';
import type {
  ComputeBackend,
  ComputeBackendKind,
  ComputeSession,
  Tensor,
} from '../../src/domain/ports/compute';
import { createCpuBackend } from '../../src/infrastructure/cpu/cpu-backend';
import { createOnnxRuntimeRunner } from '../../src/infrastructure/cpu/onnxruntime-runner';
import { createModelLoader } from '../../src/infrastructure/onnx/model-loader';
import { countElements } from '../../src/infrastructure/onnx/shapes';

const backends: Partial<Record<ComputeBackendKind, Promise<ComputeBackend>>> = {};

/** A session on the real back end, disposed when the current test ends. */
export async function createTestSession(kind: ComputeBackendKind): Promise<ComputeSession> {
  const backend = await (backends[kind] ??= createBackend(kind));
  const session = await backend.createSession();
  onTestFinished(() => session.dispose());
  return session;
}

export const loadTestModel = createModelLoader((name) =>
  readFile(new URL(`../../assets/models/${name}.onnx`, import.meta.url)),
);

export async function downloadFloats(session: ComputeSession, tensor: Tensor): Promise<Float32Array> {
  const destination = new Float32Array(countElements(tensor.shape));
  await session.download([{ tensor, destination }]);
  return destination;
}

async function createBackend(kind: ComputeBackendKind): Promise<ComputeBackend> {
  if (kind === 'cpu') return createCpuBackend([createOnnxRuntimeRunner(onnxRuntime)]);
  const { createGpuBackend } = await import('../../src/infrastructure/gpu/gpu-backend');
  return createGpuBackend(await createNodeGpu());
}
