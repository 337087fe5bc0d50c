import type { EncoderOptions } from '../../modules/burnish-codecs/types';
import type { NalCodec } from '../../src/infrastructure/bitstream/nal-units';
import { getFfmpegPixelFormat, KEEP_RANGE_FILTER } from './codec-types';

/** Arguments that encode raw frames on stdin to Annex B on stdout, with a `framecrc` line per packet on stderr. */
export function buildEncoderArguments(codec: NalCodec, options: EncoderOptions): string[] {
  const { width, height, fps, bitDepth, bitrate, primaries, transfer, matrix, fullRange } = options;
  const gop = `keyint=${Math.ceil(fps * options.keyFrameIntervalSeconds)}:bframes=2:b-adapt=0:open-gop=0`;
  const x265Parameters = [gop, 'log-level=error', 'info=0', ...buildHdrParameters(options)].join(':');
  return [
    ['-loglevel', 'error', '-f', 'rawvideo', '-pixel_format', getFfmpegPixelFormat(bitDepth)],
    ['-video_size', `${width}x${height}`, '-framerate', fps, '-probesize', 32, '-i', 'pipe:0', '-map', 0],
    ['-vf', `${KEEP_RANGE_FILTER},format=${bitDepth === 10 ? 'yuv420p10le' : 'yuv420p'}`],
    codec === 'avc'
      ? ['-c:v', 'libx264', '-preset', 'superfast', '-x264-params', gop]
      : ['-c:v', 'libx265', '-preset', 'ultrafast', '-x265-params', x265Parameters],
    ['-b:v', bitrate, '-color_primaries', primaries, '-color_trc', transfer, '-colorspace', matrix],
    ['-color_range', fullRange ? 'pc' : 'tv'],
    [
      '-f',
      'tee',
      '[f=framecrc:flush_packets=1:avoid_negative_ts=disabled]pipe:2|[f=data:flush_packets=1]pipe:1',
    ],
  ]
    .flat()
    .map(String);
}

function buildHdrParameters(options: EncoderOptions): string[] {
  const parameters: string[] = [];
  const display = Buffer.from(options.masteringDisplay);
  if (display.length > 0) {
    const chromaticities = ['G', 'B', 'R', 'WP'].map(
      (name, index) => `${name}(${display.readUInt16BE(index * 4)},${display.readUInt16BE(index * 4 + 2)})`,
    );
    const luminance = `L(${display.readUInt32BE(16)},${display.readUInt32BE(20)})`;
    parameters.push(`master-display=${chromaticities.join('')}${luminance}`);
  }
  const lightLevel = Buffer.from(options.contentLightLevel);
  if (lightLevel.length > 0)
    parameters.push(`max-cll=${lightLevel.readUInt16BE(0)},${lightLevel.readUInt16BE(2)}`);
  return parameters;
}
