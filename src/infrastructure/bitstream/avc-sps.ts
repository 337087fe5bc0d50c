import type { BitReader } from './bit-reader';
import { readCroppedSize, readVuiColor, type Sps } from './vui';

/** The values of profile_idc whose SPS states a chroma format and a bit depth. */
const HIGH_PROFILES = [44, 83, 86, 100, 110, 118, 122, 128, 134, 135, 138, 139, 244];
const MACROBLOCK_SIZE = 16;

/** Reads H.264 section 7.3.2.1.1 up to the end of the colour description. */
export function readAvcSps(reader: BitReader): Sps & { referenceFrameCount: number } {
  reader.skipBits(8); // NAL unit header
  const profile = reader.readBits(8);
  reader.skipBits(16); // constraint flags, level_idc
  reader.skipExpGolomb(); // seq_parameter_set_id
  const { chromaFormat, bitDepth } = HIGH_PROFILES.includes(profile)
    ? readSampleFormat(reader)
    : { chromaFormat: 1, bitDepth: 8 };
  reader.skipExpGolomb(); // log2_max_frame_num_minus4
  skipPictureOrderCount(reader);
  const referenceFrameCount = reader.readExpGolomb();
  reader.skipBits(1); // gaps_in_frame_num_value_allowed_flag
  const width = (reader.readExpGolomb() + 1) * MACROBLOCK_SIZE;
  const mapHeight = (reader.readExpGolomb() + 1) * MACROBLOCK_SIZE;
  const interlaced = !reader.readFlag(); // frame_mbs_only_flag
  if (interlaced) reader.skipBits(1); // mb_adaptive_frame_field_flag
  reader.skipBits(1); // direct_8x8_inference_flag
  const fieldCount = interlaced ? 2 : 1;
  const size = readCroppedSize(reader, { width, height: mapHeight * fieldCount }, chromaFormat, fieldCount);
  const hasFullChroma = chromaFormat === 3;
  return {
    size,
    chromaFormat,
    hasFullChroma,
    bitDepth,
    interlaced,
    referenceFrameCount,
    ...readVuiColor(reader),
  };
}

function readSampleFormat(reader: BitReader): Pick<Sps, 'chromaFormat' | 'bitDepth'> {
  const chromaFormat = reader.readExpGolomb();
  if (chromaFormat === 3) reader.skipBits(1); // separate_colour_plane_flag
  const bitDepth = reader.readExpGolomb() + 8;
  reader.skipExpGolomb(); // bit_depth_chroma_minus8
  reader.skipBits(1); // qpprime_y_zero_transform_bypass_flag
  const hasScalingMatrix = reader.readFlag();
  const listCount = chromaFormat === 3 ? 12 : 8;
  for (let index = 0; hasScalingMatrix && index < listCount; index++) {
    if (reader.readFlag()) skipScalingList(reader, index < 6 ? 16 : 64);
  }
  return { chromaFormat, bitDepth };
}

function skipScalingList(reader: BitReader, coefficientCount: number): void {
  let scale = 8;
  for (let index = 0; index < coefficientCount && scale !== 0; index++) {
    scale = (scale + reader.readSignedExpGolomb() + 256) % 256;
  }
}

function skipPictureOrderCount(reader: BitReader): void {
  const type = reader.readExpGolomb();
  if (type === 0) reader.skipExpGolomb(); // log2_max_pic_order_cnt_lsb_minus4
  if (type === 1) {
    reader.skipBits(1); // delta_pic_order_always_zero_flag
    reader.skipExpGolomb(2); // offset_for_non_ref_pic, offset_for_top_to_bottom_field
    reader.skipExpGolomb(reader.readExpGolomb()); // offset_for_ref_frame
  }
}
