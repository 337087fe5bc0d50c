import { MATRIX } from '../../domain/color';
import { BitReader } from './bit-reader';
import { IDENTITY_MATRIX, type SequenceInfo } from './sequence-info';

/** H.273 matrix by VP9 color_space. VP9 leaves primaries and transfer to the container. */
const MATRICES: Record<number, number> = {
  1: MATRIX.bt470bg,
  2: MATRIX.bt709,
  3: MATRIX.smpte170m,
  5: MATRIX.bt2020,
  7: IDENTITY_MATRIX,
};

/** Reads the uncompressed header (VP9 section 6.2) of a key frame. */
export function parseVp9KeyFrame(data: Uint8Array): SequenceInfo {
  const reader = new BitReader(data);
  reader.skipBits(2); // frame_marker
  const statesSubsampling = reader.readFlag(); // profile_low_bit
  const isHighBitDepth = reader.readFlag(); // profile_high_bit
  if (statesSubsampling && isHighBitDepth) reader.skipBits(1); // reserved_zero
  reader.skipBits(4 + 24); // frame flags, sync code
  const bitDepth = isHighBitDepth ? 10 + 2 * reader.readBits(1) : 8;
  const matrix = MATRICES[reader.readBits(3)];
  const isRgb = matrix === IDENTITY_MATRIX;
  const fullRange = isRgb || reader.readFlag();
  const hasFullChroma = isRgb || (statesSubsampling && reader.readBits(2) === 0);
  return { bitDepth, colorTags: { matrix, fullRange }, hasFullChroma, interlaced: false };
}
