import { deriveCapability, type DeviceCapability } from '../../domain/capability';
import { GraphBuilder } from '../../domain/graph/graph-builder';
import type { ComputeBackend, ComputeSession } from '../../domain/ports/compute';
import type { EngineAdapters } from '../../domain/ports/engine-adapters';

export async function detectCapability({ media, compute }: EngineAdapters): Promise<DeviceCapability> {
  const [encoderSupport, supportsProcessing] = await Promise.all([
    media.getEncoderSupport(),
    checkBackend(compute).catch(() => false),
  ]);
  return deriveCapability(encoderSupport, supportsProcessing);
}

async function checkBackend(compute: ComputeBackend): Promise<boolean> {
  const session = await compute.createSession();
  try {
    // Only a GPU driver can offer an adapter and then compute wrongly.
    return session.kind === 'cpu' || (await checkConvolution(session));
  } finally {
    session.dispose();
  }
}

async function checkConvolution(session: ComputeSession): Promise<boolean> {
  const shape = [1, 1, 3, 3];
  const values = Float32Array.of(1, 2, 3, 4, 5, 6, 7, 8, 9);
  const expected = values.reduce((sum, value) => sum + value * value, 0);

  const builder = new GraphBuilder();
  const convolved = builder.addNode('Conv', [
    builder.addInput('values', 'float32', shape),
    builder.addFloats(values, shape),
  ]);
  const program = await session.compile<'sum'>(builder.build('self-check', { sum: convolved }));
  const { sum } = program.run({ values: session.upload(values, 'float32', shape) });

  const actual = new Float32Array(1);
  await session.download([{ tensor: sum, destination: actual }]);
  return actual[0] === expected;
}
