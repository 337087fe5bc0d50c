import type { HdrMetadata } from '../../../domain/ports/codecs';
import { encodeUint, readUint } from '../../bitstream/bytes';

/** Where `mdcv` has the x and y of red, green, blue and white. Its own order is green, blue, red, white. */
const CHROMATICITY_OFFSETS = [8, 10, 0, 2, 4, 6, 12, 14];
const MDCV_LUMINANCE_UNITS_PER_NIT = 10_000;
const STATIC_METADATA_TYPE_1 = 0;
const MAX_UINT16 = 0xffff;

/** The little-endian CTA-861.3 descriptor that MediaCodec takes, or no bytes if `metadata` is empty. */
export function buildHdrStaticInfo(metadata: HdrMetadata): number[] {
  if (!metadata.masteringDisplay && !metadata.contentLightLevel) return [];
  // In every field, zero means unknown.
  const { masteringDisplay = new Uint8Array(24), contentLightLevel = new Uint8Array(4) } = metadata;
  const fields = [
    ...CHROMATICITY_OFFSETS.map((offset) => readUint(masteringDisplay, offset, 2)),
    Math.round(readUint(masteringDisplay, 16, 4) / MDCV_LUMINANCE_UNITS_PER_NIT), // maximum luminance
    readUint(masteringDisplay, 20, 4), // minimum luminance
    readUint(contentLightLevel, 0, 2), // MaxCLL
    readUint(contentLightLevel, 2, 2), // MaxFALL
  ];
  const bytes = fields.flatMap((value) => encodeUint(Math.min(value, MAX_UINT16), 2).reverse());
  return [STATIC_METADATA_TYPE_1, ...bytes];
}
