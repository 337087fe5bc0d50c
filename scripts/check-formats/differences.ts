import type { FileReport, StreamReport } from './inspect-file';

const COLOR_FIELDS = ['color_range', 'color_space', 'color_transfer', 'color_primaries'] as const;
const MASTERING_FIELDS = /^((red|green|blue|white_point)_[xy]|(min|max)_luminance|max_content|max_average)$/;
/** Sizes are rounded down to even numbers. */
const ASPECT_TOLERANCE = 0.02;
const FRAME_TIME_TOLERANCE = 0.001;
const SYNC_TOLERANCE = 0.01;
const DEGREE_TOLERANCE = 0.0001;

/** Describes each way in which `output` is not faithful to the first `duration` seconds of `source`. */
export function listDifferences(source: FileReport, output: FileReport, duration: number): string[] {
  const endTime = source.startTime + duration;
  return [
    ...comparePicture(source, output),
    ...compareFrameTimes(source, output, endTime),
    ...compareAudio(source, output, endTime),
    ...compareMetadata(source, output),
  ];
}

function comparePicture(source: FileReport, output: FileReport): string[] {
  const masteringFields = Object.keys(source.sideData).filter((field) => MASTERING_FIELDS.test(field));
  const statedColorFields = COLOR_FIELDS.filter((field) => source.video[field]);
  return [
    ...compareNumber(
      'aspect ratio',
      getAspectRatio(source.video),
      getAspectRatio(output.video),
      ASPECT_TOLERANCE,
    ),
    ...compareValue('orientation', getOrientation(source), getOrientation(output)),
    ...compareValue('high bit depth', isHighBitDepth(source.video), isHighBitDepth(output.video)),
    ...statedColorFields.flatMap((field) => compareValue(field, source.video[field], output.video[field])),
    ...masteringFields.flatMap((field) =>
      compareNumber(field, parseRatio(source.sideData[field]), parseRatio(output.sideData[field]), 0.0001),
    ),
  ];
}

function compareFrameTimes(source: FileReport, output: FileReport, endTime: number): string[] {
  const expectedCount = source.frameTimes.filter((time) => time < endTime).length;
  const shift = getVideoShift(source, output);
  const errors = output.frameTimes.map((time, index) => Math.abs(time - shift - source.frameTimes[index]!));
  return [
    // A trim moves to the nearest frame boundary.
    ...compareNumber(
      'frame count',
      expectedCount,
      output.frameTimes.length,
      Number.isFinite(endTime) ? 1 : 0,
    ),
    // The first frame may also cover the remainder of one that an edit list cuts.
    ...compareNumber('frame time error', 0, Math.max(0, ...errors.slice(1)), FRAME_TIME_TOLERANCE),
  ];
}

function compareAudio(source: FileReport, output: FileReport, endTime: number): string[] {
  if (!source.audio || !output.audio)
    return compareValue('has audio', Boolean(source.audio), Boolean(output.audio));
  const startOffset = source.audio.data.indexOf(output.audio.data);
  const firstPacket = source.audio.packets.find(({ offset }) => offset === startOffset);
  if (!firstPacket) return ['the audio data differs'];
  const endOffset = startOffset + output.audio.data.length;
  const lostPackets = source.audio.packets.filter(
    ({ time, offset }) => time >= 0 && time < endTime - 0.1 && (offset < startOffset || offset >= endOffset),
  );
  const audioShift = output.audio.packets[0]!.time - firstPacket.time;
  const videoShift = getVideoShift(source, output) + output.editCorrection - source.editCorrection;
  return [
    ...compareValue('lost audio packets', 0, lostPackets.length),
    ...compareNumber('audio delay', 0, audioShift - videoShift, SYNC_TOLERANCE),
  ];
}

function compareMetadata({ tags: source }: FileReport, { tags: output }: FileReport): string[] {
  const [sourceDate, outputDate] = [source, output].map(
    (tags) => tags.CreationDate ?? tags.CreateDate ?? tags.DateTimeOriginal?.replace(/Z$/, ''),
  );
  const hasDate = sourceDate !== undefined && !sourceDate.startsWith('0000');
  const [sourcePosition = [], outputPosition = []] = [source, output].map((tags) =>
    tags.GPSPosition?.split(' '),
  );
  return [
    ...(hasDate ? compareValue('date', sourceDate, outputDate) : []),
    ...sourcePosition.flatMap((degrees, index) =>
      compareNumber('position', Number(degrees), Number(outputPosition[index]), DEGREE_TOLERANCE),
    ),
  ];
}

/** How much later the output shows its last frame than the source does. */
function getVideoShift(source: FileReport, output: FileReport): number {
  const index = Math.min(source.frameTimes.length, output.frameTimes.length) - 1;
  return output.frameTimes[index]! - source.frameTimes[index]!;
}

function getAspectRatio({ width, height, sample_aspect_ratio }: StreamReport): number {
  return (width / height) * (parseRatio(sample_aspect_ratio) || 1);
}

/** The signs of a, b, c and d in the display matrix. */
function getOrientation({ sideData }: FileReport): string {
  const rows = [...String(sideData.displaymatrix ?? '0: 1 0\n1: 0 1').matchAll(/: +(-?\d+) +(-?\d+)/g)];
  return rows
    .slice(0, 2)
    .flatMap((row) => row.slice(1).map((value) => Math.sign(Number(value))))
    .join();
}

function isHighBitDepth({ pix_fmt = '' }: StreamReport): boolean {
  return /p1\d/.test(pix_fmt);
}

function parseRatio(text: string | number | undefined): number {
  const [numerator, denominator = 1] = String(text).split(/[/:]/).map(Number);
  return numerator! / denominator;
}

function compareValue(name: string, expected: unknown, actual: unknown): string[] {
  return expected === actual ? [] : [`${name} is ${actual}, expected ${expected}`];
}

function compareNumber(name: string, expected: number, actual: number, tolerance: number): string[] {
  return Math.abs(actual - expected) <= tolerance ? [] : compareValue(name, expected, actual);
}
