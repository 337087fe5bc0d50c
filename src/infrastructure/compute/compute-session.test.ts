import { describe, expect, test } from 'vitest';
import { createTestSession, downloadFloats } from '../../../test/support/compute';
import type { Shape } from '../../domain/graph/graph';
import { GraphBuilder } from '../../domain/graph/graph-builder';
import { createRange } from '../onnx/shapes';

function buildScaleGraph(shape: Shape, factor: number) {
  const builder = new GraphBuilder();
  const input = builder.addInput('input', 'float32', shape);
  return builder.build('scale', { output: builder.addNode('Mul', [input, factor]) });
}

describe.each(['cpu', 'gpu'] as const)('%s session', (kind) => {
  test('chains runs whose inputs are released before they execute', async () => {
    const session = await createTestSession(kind);
    const program = await session.compile<'output'>(buildScaleGraph([3], 2));
    let tensor = session.upload(Float32Array.of(1, 2, 3), 'float32', [3]);
    for (let runIndex = 0; runIndex < 4; runIndex++) {
      const { output } = program.run({ input: tensor });
      tensor.release();
      tensor = output;
    }
    expect(await downloadFloats(session, tensor)).toEqual(Float32Array.of(16, 32, 48));
  });

  test('does not let an upload overwrite a released tensor that enqueued work reads', async () => {
    const session = await createTestSession(kind);
    const program = await session.compile<'output'>(buildScaleGraph([1], 2));
    const input = session.upload(Float32Array.of(1), 'float32', [1]);
    const { output } = program.run({ input });
    input.release();
    session.upload(Float32Array.of(100), 'float32', [1]);
    expect(await downloadFloats(session, output)).toEqual(Float32Array.of(2));
  });

  test('distinguishes graphs that differ only in a constant', async () => {
    const session = await createTestSession(kind);
    await session.compile(buildScaleGraph([1], 2));
    const program = await session.compile<'output'>(buildScaleGraph([1], -2));
    const { output } = program.run({ input: session.upload(Float32Array.of(1), 'float32', [1]) });
    expect(await downloadFloats(session, output)).toEqual(Float32Array.of(-2));
  });

  test('uploads data that is unaligned and shorter than the tensor', async () => {
    const session = await createTestSession(kind);
    const tensor = session.upload(Uint8Array.from(createRange(8)).subarray(1), 'uint8', [9]);
    const destination = new Uint8Array(9);
    await session.download([{ tensor, destination }]);
    expect([...destination.subarray(0, 7)]).toEqual([1, 2, 3, 4, 5, 6, 7]);
  });

  test('slices the rows of every channel', async () => {
    const session = await createTestSession(kind);
    const tensor = session.upload(Float32Array.from(createRange(12)), 'float32', [1, 2, 3, 2]);
    expect([...(await downloadFloats(session, session.sliceRows(tensor, 1, 2)))]).toEqual([2, 3, 8, 9]);
  });

  test('restores a tensor of odd-width byte rows from its slices', async () => {
    const session = await createTestSession(kind);
    const bytes = Uint8Array.from(createRange(2 * 5 * 3));
    const tensor = session.upload(bytes, 'uint8', [1, 2, 5, 3]);
    const slices = [
      session.sliceRows(tensor, 0, 1),
      session.sliceRows(tensor, 1, 4),
      session.sliceRows(tensor, 4, 5),
    ];
    const destination = new Uint8Array(bytes.length);
    await session.download([{ tensor: session.concatRows(slices), destination }]);
    expect(destination).toEqual(bytes);
  });

  test('rejects an unsupported operator by name', async () => {
    const session = await createTestSession(kind);
    const builder = new GraphBuilder();
    const output = builder.addNode('Erf', [builder.addInput('input', 'float32', [1])]);
    await expect(session.compile(builder.build('erf', { output }))).rejects.toThrow(/Erf.*not supported/);
  });

  test('rejects an input of the wrong shape', async () => {
    const session = await createTestSession(kind);
    const program = await session.compile(buildScaleGraph([3], 2));
    const input = session.upload(new Float32Array(2), 'float32', [2]);
    expect(() => program.run({ input })).toThrow('expected float32 [3]');
  });

  test('rejects an input after its last release', async () => {
    const session = await createTestSession(kind);
    const program = await session.compile(buildScaleGraph([3], 2));
    const input = session.upload(new Float32Array(3), 'float32', [3]);
    input.release();
    expect(() => program.run({ input })).toThrow('after its last release');
  });

  test('rejects a pending download as cancelled when disposed', async () => {
    const session = await createTestSession(kind);
    const program = await session.compile<'output'>(buildScaleGraph([3], 2));
    const { output } = program.run({ input: session.upload(new Float32Array(3), 'float32', [3]) });
    const download = downloadFloats(session, output);
    session.dispose();
    await expect(download).rejects.toMatchObject({ code: 'cancelled' });
  });
});
