import { describe, expect, it } from 'vitest';
import { CLIP_SIZE, interpolateClip, toChromaPattern } from '../../../test/support/interpolate-clip';
import {
  createPan,
  createTexture,
  measureCurvature,
  measureError,
  measureMean,
  measureSharpness,
  overlayShape,
  renderPlane,
  toPattern,
  type Pattern,
  type Scene,
} from '../../../test/support/moving-scenes';
import { ACCURACIES } from '../../domain/job';

const texture = createTexture(1);
const pan = createPan(texture, 7, 3);
const MIDPOINT = 1.5;
const BLACK = 16 / 255;
const WHITE = 235 / 255;

describe.each(ACCURACIES)('a made frame at %s accuracy', (accuracy) => {
  /** The frame halfway between the middle two of four. */
  async function makeMiddleFrame(scene: Scene, size = CLIP_SIZE) {
    const frames = await interpolateClip([0, 1, 2, 3].map(scene), { accuracy, size });
    return frames[2 * MIDPOINT]!;
  }

  let panFrame: ReturnType<typeof makeMiddleFrame> | undefined;
  const getPanFrame = () => (panFrame ??= makeMiddleFrame(pan));

  it('follows a pan', async () => {
    const { luma } = await getPanFrame();
    expect(measureError(luma, pan(MIDPOINT))).toBeLessThan(1.5);
  });

  it('moves colour with the picture', async () => {
    const { blue } = await getPanFrame();
    expect(measureError(blue, toChromaPattern(pan(MIDPOINT)))).toBeLessThan(1.5);
  });

  it('follows an accelerating pan along its curve', async () => {
    const scene: Scene = (time) => pan(time ** 2 / 2);
    const { luma } = await makeMiddleFrame(scene);
    const straightPathError = measureError(luma, pan((0.5 + 2) / 2));
    expect(measureError(luma, scene(MIDPOINT))).toBeLessThan(straightPathError / 2);
  });

  it('adds no dot pattern to a blurred picture that accelerates fast', async () => {
    const blurredPan = createPan((x, y) => texture(x / 8, y / 8), 30, 10);
    const scene: Scene = (time) => blurredPan((time - 1) ** 2);
    const { luma } = await makeMiddleFrame(scene, { width: 384, height: 216 });
    expect(measureCurvature(luma)).toBeLessThan(1.1 * measureCurvature(renderPlane(scene(MIDPOINT), luma)));
  });

  it('keeps a fast object whole against its background', async () => {
    const ball = createPan((x, y) => 12 - Math.hypot(x - 50, y - 48), 20);
    const scene: Scene = (time) => overlayShape(texture, ball(time), WHITE);
    const { luma } = await makeMiddleFrame(scene);
    expect(measureError(luma, () => WHITE, { x: 73, y: 41, width: 14, height: 14 })).toBeLessThan(3);
  });

  it('keeps a caption still and whole over a pan', async () => {
    const caption = { x: 40, y: 60, width: 80, height: 14 };
    const strokes: Pattern = (x, y) => {
      const isInside =
        x >= caption.x && x < caption.x + caption.width && y >= caption.y && y < caption.y + caption.height;
      return Number(isInside && (x % 10 < 2 || (x % 10 < 7 && y % 6 < 2)));
    };
    const { luma } = await makeMiddleFrame((time) => overlayShape(pan(time), strokes, WHITE));
    expect(measureError(luma, overlayShape(toPattern(luma), strokes, WHITE), caption)).toBeLessThan(3);
  });

  it('keeps a grid straight in a pan of more than half its period', async () => {
    const measureBarCoverage = (position: number) => 2 * Math.cos((2 * Math.PI * position) / 12) - 1;
    const fence = overlayShape(
      texture,
      (x, y) => Math.max(measureBarCoverage(x), measureBarCoverage(y)),
      WHITE,
    );
    const scene = createPan(fence, 8);
    const { luma } = await makeMiddleFrame(scene);
    expect(measureError(luma, scene(MIDPOINT))).toBeLessThan(5);
  });

  it('keeps the frame edge clean where the picture enters', async () => {
    const { luma } = await getPanFrame();
    expect(measureError(luma, pan(MIDPOINT), { x: 0, y: 8, width: 4, height: 80 })).toBeLessThan(3);
  });

  it('keeps a letterbox bar black while the picture moves under it', async () => {
    const bar = { width: CLIP_SIZE.width, height: 14 };
    const { luma } = await makeMiddleFrame((time) =>
      overlayShape(pan(time), (_, y) => bar.height - y, BLACK),
    );
    expect(measureError(luma, () => BLACK, bar)).toBeLessThan(1);
  });

  it('has the brightness of a real frame', async () => {
    const { luma } = await getPanFrame();
    const shift = measureMean(toPattern(luma), luma) - measureMean(pan(MIDPOINT), luma);
    expect(Math.abs(shift) * 255).toBeLessThan(0.2);
  });

  it('has the colour of a real frame', async () => {
    const { blue } = await getPanFrame();
    const shift = measureMean(toPattern(blue), blue) - measureMean(toChromaPattern(pan(MIDPOINT)), blue);
    expect(Math.abs(shift) * 255).toBeLessThan(0.2);
  });

  it('has the sharpness of a real frame, half a pixel from both sources', async () => {
    const { luma } = await getPanFrame();
    const ratio = measureSharpness(luma) / measureSharpness(renderPlane(pan(MIDPOINT), CLIP_SIZE));
    expect(Math.abs(ratio - 1)).toBeLessThan(0.05);
  });

  it('goes soft and adds no edges where the motion cannot be found', async () => {
    const scene: Scene = (time) => {
      const unrelated = createTexture(10 + time);
      return (x, y) => (y < 32 ? unrelated(x, y) : texture(x, y));
    };
    const { luma } = await makeMiddleFrame(scene);
    const region = { width: CLIP_SIZE.width, height: 28 };
    const sourceSharpness = measureSharpness(renderPlane(scene(1), region));
    expect(measureSharpness({ ...luma, ...region }) / sourceSharpness).toBeLessThan(0.85);
  });
});
