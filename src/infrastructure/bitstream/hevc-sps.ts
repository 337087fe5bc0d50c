import type { BitReader } from './bit-reader';
import { readCroppedSize, readVuiColor, type Sps } from './vui';

const PROFILE_BIT_COUNT = 88;
const LEVEL_BIT_COUNT = 8;

/** Reads H.265 section 7.3.2.2.1 up to the end of the colour description. */
export function readHevcSps(reader: BitReader): Sps {
  reader.skipBits(16 + 4); // NAL unit header, sps_video_parameter_set_id
  const subLayerCount = reader.readBits(3) + 1;
  reader.skipBits(1); // sps_temporal_id_nesting_flag
  skipProfileTierLevel(reader, subLayerCount);
  reader.skipExpGolomb(); // sps_seq_parameter_set_id
  const chromaFormat = reader.readExpGolomb();
  if (chromaFormat === 3) reader.skipBits(1); // separate_colour_plane_flag
  const codedSize = { width: reader.readExpGolomb(), height: reader.readExpGolomb() };
  const size = readCroppedSize(reader, codedSize, chromaFormat);
  const bitDepth = reader.readExpGolomb() + 8;
  reader.skipExpGolomb(); // bit_depth_chroma_minus8
  const orderCountBitCount = reader.readExpGolomb() + 4;
  reader.skipExpGolomb(3 * (reader.readFlag() ? subLayerCount : 1)); // sub-layer ordering info
  skipCodingTools(reader);
  skipShortTermReferenceSets(reader);
  if (reader.readFlag()) reader.skipBits(reader.readExpGolomb() * (orderCountBitCount + 1)); // long-term references
  reader.skipBits(2); // sps_temporal_mvp_enabled_flag, strong_intra_smoothing_enabled_flag
  const hasFullChroma = chromaFormat === 3;
  // H.265 codes each field as a picture of its own, so a decoded picture never holds two.
  return { size, chromaFormat, hasFullChroma, bitDepth, interlaced: false, ...readVuiColor(reader) };
}

function skipProfileTierLevel(reader: BitReader, subLayerCount: number): void {
  reader.skipBits(PROFILE_BIT_COUNT + LEVEL_BIT_COUNT);
  if (subLayerCount === 1) return;
  let subLayerBitCount = 0;
  for (let index = 1; index < subLayerCount; index++) {
    if (reader.readFlag()) subLayerBitCount += PROFILE_BIT_COUNT;
    if (reader.readFlag()) subLayerBitCount += LEVEL_BIT_COUNT;
  }
  const reservedBitCount = 2 * (9 - subLayerCount);
  reader.skipBits(reservedBitCount + subLayerBitCount);
}

function skipCodingTools(reader: BitReader): void {
  reader.skipExpGolomb(6); // block sizes, transform hierarchy depths
  const isScalingListEnabled = reader.readFlag();
  if (isScalingListEnabled && reader.readFlag()) skipScalingLists(reader);
  reader.skipBits(2); // amp_enabled_flag, sample_adaptive_offset_enabled_flag
  const isPcmEnabled = reader.readFlag();
  if (isPcmEnabled) {
    reader.skipBits(8); // sample bit depths
    reader.skipExpGolomb(2); // block sizes
    reader.skipBits(1); // pcm_loop_filter_disabled_flag
  }
}

function skipScalingLists(reader: BitReader): void {
  for (let sizeId = 0; sizeId < 4; sizeId++) {
    const coefficientCount = (sizeId === 0 ? 16 : 64) + (sizeId > 1 ? 1 : 0);
    for (let matrixId = 0; matrixId < 6; matrixId += sizeId === 3 ? 3 : 1) {
      const isExplicit = reader.readFlag();
      reader.skipExpGolomb(isExplicit ? coefficientCount : 1);
    }
  }
}

function skipShortTermReferenceSets(reader: BitReader): void {
  const setCount = reader.readExpGolomb();
  let pictureCount = 0;
  for (let index = 0; index < setCount; index++) {
    const isPredicted = index > 0 && reader.readFlag();
    pictureCount = isPredicted ? readPredictedSetSize(reader, pictureCount) : readExplicitSetSize(reader);
  }
}

function readPredictedSetSize(reader: BitReader, previousPictureCount: number): number {
  reader.skipBits(1); // delta_rps_sign
  reader.skipExpGolomb(); // abs_delta_rps_minus1
  let pictureCount = 0;
  for (let index = 0; index <= previousPictureCount; index++) {
    const isUsedByCurrentPicture = reader.readFlag();
    if (isUsedByCurrentPicture || reader.readFlag()) pictureCount++;
  }
  return pictureCount;
}

function readExplicitSetSize(reader: BitReader): number {
  const pictureCount = reader.readExpGolomb() + reader.readExpGolomb();
  for (let index = 0; index < pictureCount; index++) {
    reader.skipExpGolomb(); // delta_poc_minus1
    reader.skipBits(1); // used_by_curr_pic_flag
  }
  return pictureCount;
}
