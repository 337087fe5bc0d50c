import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { createFfmpegCodecModule } from '../../dev/phone/ffmpeg-codec-module';
import {
  decodeWithFfmpeg,
  ENHANCED_HLG_STREAMS,
  generateClip,
  probeStreams,
  runFfmpeg,
  X264,
  X265,
} from './support/clips';
import { FRAMEWORKS } from './support/streams';
import { createTestPhone, SOURCE_URI } from './support/test-phone';

const MASTERING_DISPLAY = 'G(13250,34500)B(7500,3000)R(34000,16000)WP(15635,16450)L(10000000,50)';
const HDR10 = [
  `${X265} -pix_fmt yuv420p10le -x265-params master-display=${MASTERING_DISPLAY}:max-cll=900,400`,
  '-color_primaries bt2020 -color_trc smpte2084 -colorspace bt2020nc',
].join(' ');

function readAudioPackets(filePath: string): Buffer {
  return runFfmpeg(['-i', filePath, '-map', '0:a', '-c', 'copy', '-f', 'data', '-']);
}

it('keeps 10-bit HLG, rotation and sound at 1.5x and 60 fps', async () => {
  const phone = await createTestPhone();

  const outputPath = await phone.exportSource({ scale: 1.5, targetFps: 60 });

  expect(probeStreams(outputPath)).toMatchObject(ENHANCED_HLG_STREAMS);
  expect(readAudioPackets(outputPath).equals(readAudioPackets(phone.sourcePath))).toBe(true);
});

describe.each(FRAMEWORKS)('an export on %s', (framework) => {
  const nativeModule = createFfmpegCodecModule(framework);

  it('keeps the HDR10 mastering metadata', async () => {
    const phone = await createTestPhone({ nativeModule }, (filePath) =>
      generateClip(filePath, '64x48', 3, HDR10),
    );

    const [video] = probeStreams(await phone.exportSource());

    expect(video).toMatchObject({ profile: 'Main 10', color_transfer: 'smpte2084' });
    expect(video!.side_data_list).toMatchObject([{ max_luminance: '10000000/10000' }, { max_content: 900 }]);
  });

  it('returns a flat full-range colour within one code value, with no trace of row padding', async () => {
    const flatColor = `-vf drawbox=color=0x2a9d4f:thickness=fill ${X264} -pix_fmt yuvj420p`;
    const phone = await createTestPhone({ nativeModule }, (filePath) =>
      generateClip(filePath, '70x50', 3, flatColor),
    );

    const outputPath = await phone.exportSource();

    const expected = decodeWithFfmpeg(phone.sourcePath);
    const errors = Array.from(decodeWithFfmpeg(outputPath), (sample, index) =>
      Math.abs(sample - expected[index]!),
    );
    expect(errors).toHaveLength(expected.length);
    expect(Math.max(...errors)).toBeLessThanOrEqual(1);
    expect(probeStreams(outputPath)).toMatchObject([{ codec_name: 'h264', color_range: 'pc' }]);
  });
});

it('reports a hot device with the progress', async () => {
  const nativeModule = { ...createFfmpegCodecModule('MediaCodec'), isThermallyThrottled: () => true };
  const phone = await createTestPhone({ nativeModule });
  const thermalStates = new Set<string>();

  await phone.exportSource({}, ({ thermal }) => thermalStates.add(thermal));

  expect([...thermalStates]).toEqual(['serious']);
});

it('saves an upright JPEG thumbnail', async () => {
  const phone = await createTestPhone();

  await phone.engine.saveThumbnail(SOURCE_URI, 'thumbnails/clip.jpg');

  const streams = probeStreams(path.join(phone.rootDirectory, 'thumbnails/clip.jpg'));
  expect(streams).toMatchObject([{ codec_name: 'mjpeg', width: 48, height: 64 }]);
});
