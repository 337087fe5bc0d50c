import { expect, it } from 'vitest';
import { createTestSession, loadTestModel } from '../../../test/support/compute';
import { downloadPicture, uploadPattern } from '../../../test/support/interpolate-clip';
import { createPan, createTexture, measureError, toPattern } from '../../../test/support/moving-scenes';
import { createFrameSynthesizer } from './frame-synthesizer';
import { planLayout, type InterpolationLayout } from './layout';
import { loadInterpolationModels } from './models';
import { createMotionAnalyzer } from './motion-analyzer';

const pan = createPan(createTexture(1), 2, 3);

async function synthesizeMiddleFrame(layout: InterpolationLayout) {
  const session = await createTestSession('cpu');
  const models = await loadInterpolationModels(loadTestModel);
  const analyzer = await createMotionAnalyzer(session, layout, models);
  const synthesizer = await createFrameSynthesizer(session, layout, models);
  const uploadSource = (time: number) => {
    const picture = uploadPattern(session, pan(time), layout.frameSize);
    return { ...picture, image: analyzer.reducePicture(picture) };
  };
  const [first, second] = [uploadSource(0), uploadSource(1)];
  const pair = synthesizer.preparePair({
    first,
    second,
    motion: analyzer.estimateMotion(first.image, second.image),
  });
  return downloadPicture(session, pair.synthesizeFrame(0.5), layout.frameSize);
}

it('leaves no seam between strips', async () => {
  const size = { width: 40, height: 70 };
  const expected = await synthesizeMiddleFrame(planLayout(size, 'high'));
  const actual = await synthesizeMiddleFrame(planLayout(size, 'high', 3));
  // Strips pad the top and bottom of the frame differently, so those rows are left out.
  const innerRows = { y: 8, width: size.width, height: size.height - 16 };
  expect(measureError(actual.luma, toPattern(expected.luma), innerRows)).toBeLessThan(0.01);
  expect(measureError(actual.blue, toPattern(expected.blue))).toBeLessThan(0.01);
});

it('renders a picture with odd sides', async () => {
  const { luma } = await synthesizeMiddleFrame(planLayout({ width: 41, height: 69 }, 'high'));
  expect(measureError(luma, pan(0.5))).toBeLessThan(2);
});
