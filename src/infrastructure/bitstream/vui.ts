import type { Size } from '../../domain/geometry';
import type { BitReader } from './bit-reader';
import { createColorTags, type ColorTags, type SequenceInfo } from './sequence-info';

/** The syntax that H.264 and H.265 sequence parameter sets share. */
export interface Sps extends SequenceInfo {
  size: Size;
  /** chroma_format_idc: 0 to 3 for monochrome, 4:2:0, 4:2:2 and 4:4:4. */
  chromaFormat: number;
  colorField: ColorField;
}

/** Bit range of the video signal type and its flag or, if `hasVui` is false, of vui_parameters_present_flag. */
export interface ColorField {
  hasVui: boolean;
  startBit: number;
  endBit: number;
}

const EXTENDED_SAR = 255;

/** Reads a cropping flag and its window. `rowsPerUnit` is 2 for field-coded H.264. */
export function readCroppedSize(
  reader: BitReader,
  codedSize: Size,
  chromaFormat: number,
  rowsPerUnit = 1,
): Size {
  if (!reader.readFlag()) return codedSize;
  const unitWidth = chromaFormat === 1 || chromaFormat === 2 ? 2 : 1;
  const unitHeight = (chromaFormat === 1 ? 2 : 1) * rowsPerUnit;
  return {
    width: codedSize.width - unitWidth * (reader.readExpGolomb() + reader.readExpGolomb()),
    height: codedSize.height - unitHeight * (reader.readExpGolomb() + reader.readExpGolomb()),
  };
}

/** Reads from vui_parameters_present_flag to the end of the colour description. */
export function readVuiColor(reader: BitReader): Pick<Sps, 'colorTags' | 'colorField'> {
  if (!reader.readFlag()) {
    return {
      colorTags: {},
      colorField: { hasVui: false, startBit: reader.position - 1, endBit: reader.position },
    };
  }
  if (reader.readFlag() && reader.readBits(8) === EXTENDED_SAR) reader.skipBits(32); // aspect_ratio_info
  if (reader.readFlag()) reader.skipBits(1); // overscan_info
  const startBit = reader.position;
  const colorTags = reader.readFlag() ? readVideoSignalType(reader) : {};
  return { colorTags, colorField: { hasVui: true, startBit, endBit: reader.position } };
}

function readVideoSignalType(reader: BitReader): ColorTags {
  reader.skipBits(3); // video_format
  const fullRange = reader.readFlag();
  const codePoints = reader.readFlag() ? [reader.readBits(8), reader.readBits(8), reader.readBits(8)] : [];
  return createColorTags(codePoints, fullRange);
}
