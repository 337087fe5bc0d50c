import { getLumaCoefficients, MATRIX, PRIMARIES, TRANSFER, type ColorSpace } from '../../domain/color';
import type { GraphBuilder, Value } from '../../domain/graph/graph-builder';

type Matrix = readonly (readonly [number, number, number])[];

const DISPLAY_GAMMA = 2.2;
/** Diffuse white and the nominal HLG peak, from ITU-R BT.2408. */
const REFERENCE_WHITE_NITS = 203;
const HLG_PEAK_NITS = 1000;
/** Linear light, relative to reference white, above which highlights are compressed. */
const TONE_MAP_KNEE = 0.5;

/** Linear-light conversions to BT.709. The SD primaries are close enough to need none. */
const GAMUT_MATRICES: Record<number, Matrix> = {
  [PRIMARIES.bt2020]: [
    [1.6605, -0.5876, -0.0728],
    [-0.1246, 1.1329, -0.0083],
    [-0.0182, -0.1006, 1.1187],
  ],
  [PRIMARIES.displayP3]: [
    [1.2249, -0.2249, 0],
    [-0.0421, 1.0421, 0],
    [-0.0196, -0.0786, 1.0983],
  ],
};

/** Converts YUV 4:4:4 [1, 3, H, W] to RGB for an sRGB screen, tone-mapping HDR. The result is not clipped. */
export function addDisplayRgb(builder: GraphBuilder, yuv: Value, color: ColorSpace): Value {
  const rgb = addYuvToRgb(builder, yuv, color);
  const gamutMatrix = GAMUT_MATRICES[color.primaries];
  const isHdr = color.transfer === TRANSFER.pq || color.transfer === TRANSFER.hlg;
  if (!isHdr && !gamutMatrix) return rgb;

  let light = addLinearize(builder, builder.addNode('Clip', [rgb, 0, 1]), color.transfer);
  if (gamutMatrix) light = addMatrix(builder, light, gamutMatrix);
  if (isHdr) light = addToneMap(builder, light);
  return addPower(builder, light, 1 / DISPLAY_GAMMA);
}

function addYuvToRgb(builder: GraphBuilder, yuv: Value, { matrix, fullRange }: ColorSpace): Value {
  const [red, green, blue] = getLumaCoefficients(matrix);
  const black = fullRange ? 0 : 16 / 255;
  const neutral = 128 / 255;
  const lumaGain = fullRange ? 1 : 255 / 219;
  const chromaGain = fullRange ? 1 : 255 / 224;
  const redFromV = 2 * (1 - red) * chromaGain;
  const blueFromU = 2 * (1 - blue) * chromaGain;
  const rows: Matrix = [
    [lumaGain, 0, redFromV],
    [lumaGain, (-blueFromU * blue) / green, (-redFromV * red) / green],
    [lumaGain, blueFromU, 0],
  ];
  return addMatrix(
    builder,
    yuv,
    rows,
    rows.map(([y, u, v]) => -(y * black + (u + v) * neutral)),
  );
}

/** Returns display light, with reference white at 1. */
function addLinearize(builder: GraphBuilder, signal: Value, transfer: number): Value {
  if (transfer === TRANSFER.pq) return addPqEotf(builder, signal);
  if (transfer === TRANSFER.hlg) return addHlgEotf(builder, signal);
  return addPower(builder, signal, DISPLAY_GAMMA);
}

/** Constants are named as in SMPTE ST 2084. */
function addPqEotf(builder: GraphBuilder, signal: Value): Value {
  const [m1, m2, c1, c2, c3] = [0.1593017578125, 78.84375, 0.8359375, 18.8515625, 18.6875];
  const root = addPower(builder, signal, 1 / m2);
  const denominator = builder.addNode('Sub', [c2, builder.addNode('Mul', [root, c3])]);
  const ratio = builder.addNode('Div', [builder.addNode('Sub', [root, c1]), denominator]);
  return builder.addNode('Mul', [addPower(builder, ratio, 1 / m1), 10_000 / REFERENCE_WHITE_NITS]);
}

/** Constants are named as in ITU-R BT.2100. */
function addHlgEotf(builder: GraphBuilder, signal: Value): Value {
  const [a, b, c, systemGamma] = [0.17883277, 0.28466892, 0.55991073, 1.2];
  const lowerSegment = builder.addNode('Div', [builder.addNode('Mul', [signal, signal]), 3]);
  const exponential = builder.addNode('Exp', [
    builder.addNode('Div', [builder.addNode('Sub', [signal, c]), a]),
  ]);
  const upperSegment = builder.addNode('Div', [builder.addNode('Add', [exponential, b]), 12]);
  const scene = builder.addNode('Where', [
    builder.addNode('Less', [signal, 0.5]),
    lowerSegment,
    upperSegment,
  ]);
  const luminance = addMatrix(builder, scene, [getLumaCoefficients(MATRIX.bt2020)]);
  const gain = builder.addNode('Mul', [
    addPower(builder, luminance, systemGamma - 1),
    HLG_PEAK_NITS / REFERENCE_WHITE_NITS,
  ]);
  return builder.addNode('Mul', [scene, gain]);
}

/** Rolls highlights off towards 1. One gain for all three channels, set by the brightest, keeps the hue. */
function addToneMap(builder: GraphBuilder, light: Value): Value {
  const brightest = builder.addNode('ReduceMax', [light, builder.addIntegers([1])], { keepdims: 1 });
  const peak = builder.addNode('Max', [brightest, TONE_MAP_KNEE]);
  const headroom = 1 - TONE_MAP_KNEE;
  const shortfall = builder.addNode('Div', [
    headroom ** 2,
    builder.addNode('Add', [peak, headroom - TONE_MAP_KNEE]),
  ]);
  const mappedPeak = builder.addNode('Sub', [1, shortfall]);
  return builder.addNode('Mul', [light, builder.addNode('Div', [mappedPeak, peak])]);
}

/** GPUs leave `pow` undefined for a base of 0 or less. */
function addPower(builder: GraphBuilder, base: Value, exponent: number): Value {
  return builder.addNode('Pow', [builder.addNode('Max', [base, 1e-8]), exponent]);
}

function addMatrix(builder: GraphBuilder, planes: Value, rows: Matrix, offsets = rows.map(() => 0)): Value {
  const weights = builder.addFloats(rows.flat(), [rows.length, 3, 1, 1]);
  return builder.addNode('Conv', [planes, weights, builder.addFloats(offsets)]);
}
