import type { CodecFramework } from '../../modules/burnish-codecs/types';

/** ffmpeg's decoder for each codec type that the simulated device decodes. */
export const DECODERS: Record<CodecFramework, Partial<Record<string, string>>> = {
  MediaCodec: {
    'video/avc': 'h264',
    'video/hevc': 'hevc',
    'video/x-vnd.on2.vp8': 'vp8',
    'video/x-vnd.on2.vp9': 'vp9',
    'video/av01': 'libdav1d',
    'video/mp4v-es': 'mpeg4',
    'video/3gpp': 'h263',
  },
  VideoToolbox: {
    avc1: 'h264',
    hvc1: 'hevc',
    av01: 'libdav1d',
    mp4v: 'mpeg4',
    h263: 'h263',
    ...Object.fromEntries(['apco', 'apcs', 'apcn', 'apch', 'ap4h', 'ap4x'].map((type) => [type, 'prores'])),
  },
};

/** The codec types whose packets consist of NAL units, which are also the ones that the device encodes. */
export const NAL_CODECS: Partial<Record<string, 'avc' | 'hevc'>> = {
  avc1: 'avc',
  hvc1: 'hevc',
  'video/avc': 'avc',
  'video/hevc': 'hevc',
};

export function getFfmpegPixelFormat(bitDepth: number): string {
  return bitDepth === 10 ? 'p010le' : 'nv12';
}

/** Declaring the same range on both sides keeps ffmpeg from rescaling samples when it changes their layout. */
export const KEEP_RANGE_FILTER = 'scale=in_range=pc:out_range=pc';
