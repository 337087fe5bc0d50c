import { describe, expect, it } from 'vitest';
import { createTestSession } from '../../../test/support/compute';
import { interpolateClip, type HostPicture } from '../../../test/support/interpolate-clip';
import {
  createPan,
  createTexture,
  measureError,
  overlayShape,
  toPattern,
  type Pattern,
  type Scene,
} from '../../../test/support/moving-scenes';
import type { ComputeSession, Tensor } from '../../domain/ports/compute';

const texture = createTexture(1);
const pan = createPan(texture, 6, 2);
const otherShot = createPan(createTexture(2), -4);

/** In 8-bit codes. Showing `pan` a tenth of a frame early or late gives 3.2. */
const MAX_ERROR = 2;

/** The largest error of `frames` against `scene`, which advances by `step` for each frame. */
function measureWorstError(frames: HostPicture[], scene: Scene, step: number): number {
  return Math.max(...frames.map(({ luma }, index) => measureError(luma, scene(index * step))));
}

/** For each frame, the index of the source that it equals, or -1 if it is a made frame. */
function matchSources(frames: HostPicture[], sources: Pattern[]): number[] {
  return frames.map(({ luma }) => sources.findIndex((source) => measureError(luma, source) < 0.001));
}

describe('timing', () => {
  it('keeps the source frames and makes one between each two', async () => {
    const sources = [0, 1, 2].map(pan);
    expect(matchSources(await interpolateClip(sources), sources)).toEqual([0, -1, 1, -1, 2, 2]);
  });

  it('starts at the first timestamp and spaces the frames evenly', async () => {
    const frames = await interpolateClip([0, 1].map(pan), { sourceFps: 25, times: [25, 26] });
    expect(frames.map(({ timestampUs }) => timestampUs)).toEqual([
      1_000_000, 1_016_667, 1_033_333, 1_050_000, 1_066_667,
    ]);
  });

  it.each([60, 120] as const)('turns 24 fps into even motion at %i fps', async (targetFps) => {
    const frames = await interpolateClip([0, 1, 2, 3].map(pan), { sourceFps: 24, targetFps });
    const step = 24 / targetFps;
    expect(measureWorstError(frames.slice(0, 3 / step), pan, step)).toBeLessThan(MAX_ERROR);
  });

  it('turns a variable rate into even motion', async () => {
    const times = [0, 0.7, 2.2, 3.1, 5];
    const frames = await interpolateClip(times.map(pan), { times });
    expect(measureWorstError(frames.slice(0, 11), pan, 0.5)).toBeLessThan(MAX_ERROR);
  });

  it('skips a frame whose timestamp does not advance', async () => {
    const sources = [0, 1, 9, 2].map(pan);
    const frames = await interpolateClip(sources, { times: [0, 1, 1, 2] });
    expect(matchSources(frames, sources)).toEqual([0, -1, 1, -1, 3, 3]);
  });

  it('repeats the only frame of a clip for its duration', async () => {
    expect(matchSources(await interpolateClip([texture]), [texture])).toEqual([0, 0]);
  });

  it('outputs nothing for an empty clip', async () => {
    expect(await interpolateClip([])).toEqual([]);
  });
});

describe('cuts', () => {
  const cut = [pan(0), pan(1), otherShot(2), otherShot(3)];
  const letterbox = (shot: Pattern) => overlayShape(shot, (_, y) => Math.abs(y - 48) - 34, 16 / 255);
  const darken = (shot: Pattern) => overlayShape(shot, () => 0.85, 16 / 255);

  it.each([
    ['two shots', cut],
    ['two shots inside the same letterbox bars', cut.map(letterbox)],
    ['two dark shots', cut.map(darken)],
  ])('never mixes %s', async (_, sources) => {
    expect(matchSources(await interpolateClip(sources), sources)).toEqual([0, -1, 1, 1, 2, -1, 3, 3]);
  });

  it('does not bend the motion before a cut', async () => {
    const frames = await interpolateClip(cut);
    expect(measureError(frames[1]!.luma, pan(0.5))).toBeLessThan(MAX_ERROR);
  });

  it.each<[string, Scene]>([
    ['a fast pan', createPan(texture, 32)],
    ['a flash', (time) => overlayShape(pan(time), () => (time === 2 ? 0.6 : 0), 1)],
    ['a fade', (time) => overlayShape(pan(time), () => time / 4.5, 16 / 255)],
  ])('does not take %s for a cut', async (_, scene) => {
    const sources = [0, 1, 2, 3, 4].map(scene);
    expect(matchSources(await interpolateClip(sources), sources)).toEqual([0, -1, 1, -1, 2, -1, 3, -1, 4, 4]);
  });
});

describe('repeated frames', () => {
  /** Adds up to 1 code of noise that differs between frames, as an encoder does. */
  function addCodingNoise(pattern: Pattern, index: number): Pattern {
    const noise = createTexture(100 + index);
    return (x, y) => pattern(x, y) + (noise(x * 9, y * 9) - 0.45) / 90;
  }

  it.each([
    ['animation on twos', [0, 0, 2, 2, 4, 4, 6]],
    ['animation on threes', [0, 0, 0, 3, 3, 3, 6]],
    ['a dropped frame', [0, 1, 2, 2, 4, 5, 6]],
  ])('turns %s into even motion', async (_, positions) => {
    const frames = await interpolateClip(positions.map(pan).map(addCodingNoise));
    expect(measureWorstError(frames.slice(0, 13), pan, 0.5)).toBeLessThan(MAX_ERROR);
  });

  it('turns 24 fps inside 30 into even motion from the first repeat on', async () => {
    const frames = await interpolateClip([-1, 0, 0, 1, 2, 3, 4, 4, 5, 6, 7, 8].map(pan).map(addCodingNoise));
    expect(measureWorstError(frames.slice(2, 23), pan, 24 / 60)).toBeLessThan(MAX_ERROR);
  });

  it('keeps a real pause still', async () => {
    const frames = await interpolateClip([0, 1, 2, 2, 2, 2, 2, 2, 3, 4].map(pan).map(addCodingNoise));
    expect(measureWorstError(frames.slice(4, 15), () => pan(2), 0)).toBeLessThan(0.8);
  });

  it.each<[string, Scene]>([
    ['dark', (time) => overlayShape(pan(time), () => 0.97, 16 / 255)],
    ['slow', createPan(texture, 0.1)],
  ])('keeps every frame of a %s scene', async (_, scene) => {
    const sources = [0, 1, 2, 3].map(scene);
    expect(matchSources(await interpolateClip(sources), sources)).toEqual([0, -1, 1, -1, 2, -1, 3, 3]);
  });
});

describe('back ends', () => {
  it('makes the same frames on the GPU as on the CPU', async () => {
    const sources = [0, 1, 2, 3].map(createPan(texture, 3, 1));
    const options = { size: { width: 63, height: 47 }, accuracy: 'high' } as const;
    const expected = (await interpolateClip(sources, options))[3]!;
    const actual = (
      await interpolateClip(sources, { ...options, session: await createTestSession('gpu') })
    )[3]!;
    expect(measureError(actual.luma, toPattern(expected.luma))).toBeLessThan(0.05);
    expect(measureError(actual.blue, toPattern(expected.blue))).toBeLessThan(0.05);
  });

  it('releases every tensor, through repeats and a cut', async () => {
    const session = await createTestSession('cpu');
    const tensors = recordTensors(session);
    await interpolateClip([pan(0), pan(1), pan(1), pan(3), otherShot(0), otherShot(1)], { session });
    for (const tensor of tensors) expect(() => tensor.retain()).toThrow();
  });
});

/** Collects every tensor that `session` uploads or computes from now on. */
function recordTensors(session: ComputeSession): Tensor[] {
  const tensors: Tensor[] = [];
  const upload = session.upload.bind(session);
  const compile = session.compile.bind(session);
  session.upload = (...parameters) => {
    tensors.push(upload(...parameters));
    return tensors.at(-1)!;
  };
  session.compile = async (graph) => {
    const program = await compile(graph);
    return {
      run(inputs) {
        const outputs = program.run(inputs);
        tensors.push(...Object.values(outputs));
        return outputs;
      },
    };
  };
  return tensors;
}
