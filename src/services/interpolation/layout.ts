import { countPixels, roundUp, type Size } from '../../domain/geometry';
import type { Accuracy } from '../../domain/job';
import { type StripPlan } from '../tiling/strips';

/** The sizes and networks with which frames of one size are interpolated. */
export interface InterpolationLayout {
  frameSize: Size;
  /** Size of the reduced YUV image on which motion is estimated. Both sides are multiples of 4. */
  imageSize: Size;
  /** One motion vector covers 2x2 pixels of the reduced image. */
  cellSize: Size;
  /** Size of the fields from which a frame is rendered. */
  fieldSize: Size;
  /** The model for the finest pyramid level, which holds three quarters of the pyramid's pixels. */
  finestMotionModel: 'motion' | 'motion-small';
  usesAlignNetwork: boolean;
  usesDetailNetwork: boolean;
  /** The luma rows that each rendering run covers. */
  strips: StripPlan;
}

const ACCURACY_PROFILES = {
  normal: {
    maxImagePixelCount: 384 * 216,
    finestMotionModel: 'motion-small',
    usesAlignNetwork: false,
    usesDetailNetwork: false,
  },
  medium: {
    maxImagePixelCount: 640 * 360,
    finestMotionModel: 'motion',
    usesAlignNetwork: true,
    usesDetailNetwork: false,
  },
  high: {
    maxImagePixelCount: 960 * 540,
    finestMotionModel: 'motion',
    usesAlignNetwork: true,
    usesDetailNetwork: true,
  },
} as const satisfies Record<Accuracy, unknown>;

/** Up to 1080p, a frame renders in one run. Its widest tensor, 10 floats a pixel, then takes 80 MiB. */
const MAX_WHOLE_PIXEL_COUNT = 1920 * 1088;
/** Larger frames take much memory themselves, so their strips are smaller. */
const STRIP_PIXEL_COUNT = MAX_WHOLE_PIXEL_COUNT / 2;

/** The motion network halves its input twice. */
const LEVEL_ALIGNMENT = 4;
const MIN_LEVEL_SIDE = 12;

export function planLayout(
  frameSize: Size,
  accuracy: Accuracy,
  stripCount = countStrips(frameSize),
): InterpolationLayout {
  const { maxImagePixelCount, ...networks } = ACCURACY_PROFILES[accuracy];
  const pixelCount = countPixels(frameSize);
  const imageSize = scaleLevel(frameSize, Math.min(0.5, Math.sqrt(maxImagePixelCount / pixelCount)));
  const cellSize = halveSize(imageSize);
  const fieldSize = networks.usesAlignNetwork ? imageSize : cellSize;
  const strips = divideRows(frameSize.height, stripCount);
  return { frameSize, imageSize, cellSize, fieldSize, strips, ...networks };
}

/** Pyramid sizes from fine to coarse. The coarsest is always tiny, so the search range grows with the picture. */
export function listLevelSizes(size: Size): Size[] {
  const isCoarsest = Math.min(size.width, size.height) < 2 * MIN_LEVEL_SIDE;
  return isCoarsest ? [size] : [size, ...listLevelSizes(scaleLevel(size, 0.5))];
}

export function halveSize({ width, height }: Size): Size {
  return { width: width / 2, height: height / 2 };
}

function countStrips(frameSize: Size): number {
  const pixelCount = countPixels(frameSize);
  return pixelCount <= MAX_WHOLE_PIXEL_COUNT ? 1 : Math.ceil(pixelCount / STRIP_PIXEL_COUNT);
}

function divideRows(rowCount: number, stripCount: number): StripPlan {
  const stripHeight = roundUp(rowCount / stripCount, 2);
  const length = Math.ceil(rowCount / stripHeight);
  return { rowCount, stripHeight, startRows: Array.from({ length }, (_, index) => index * stripHeight) };
}

function scaleLevel({ width, height }: Size, scale: number): Size {
  const scaleSide = (side: number) =>
    Math.max(MIN_LEVEL_SIDE, Math.round((side * scale) / LEVEL_ALIGNMENT) * LEVEL_ALIGNMENT);
  return { width: scaleSide(width), height: scaleSide(height) };
}
