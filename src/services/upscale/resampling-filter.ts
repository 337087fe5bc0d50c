/** A one-dimensional filter: output `i` is the sum over taps `t` of `weights[i][t] * input[starts[i] + t]`. */
export interface ResamplingFilter {
  tapCount: number;
  /** May lie outside the input. */
  starts: number[];
  weights: number[][];
}

export interface Kernel {
  radius: number;
  evaluate(distance: number): number;
}

export interface AxisMapping {
  /** Input samples per output sample. */
  step: number;
  /** Position of a sample within its own cell, from 0 to 1, in both input and output. */
  siting: number;
}

export const LANCZOS_3: Kernel = {
  radius: 3,
  evaluate: (distance) => (distance < 3 ? sinc(distance) * sinc(distance / 3) : 0),
};

/** Rings less than Lanczos. */
export const CATMULL_ROM: Kernel = {
  radius: 2,
  evaluate(distance) {
    if (distance < 1) return (1.5 * distance - 2.5) * distance ** 2 + 1;
    return distance < 2 ? ((-0.5 * distance + 2.5) * distance - 4) * distance + 2 : 0;
  },
};

/** Computes each output's weights at its exact phase. A reduction widens the kernel to prevent aliasing. */
export function createResamplingFilter(
  kernel: Kernel,
  { step, siting }: AxisMapping,
  outputLength: number,
): ResamplingFilter {
  const indices = Array.from({ length: outputLength }, (_, index) => index);
  if (step === 1) return { tapCount: 1, starts: indices, weights: indices.map(() => [1]) };

  const kernelScale = Math.max(1, step);
  const support = kernel.radius * kernelScale;
  const tapCount = Math.ceil(2 * support);
  const centers = indices.map((index) => (index + siting) * step - siting);
  const starts = centers.map((center) => Math.floor(center - support) + 1);
  const weights = centers.map((center, index) => {
    const taps = Array.from({ length: tapCount }, (_, tap) =>
      kernel.evaluate(Math.abs(starts[index]! + tap - center) / kernelScale),
    );
    const total = taps.reduce((sum, weight) => sum + weight);
    return taps.map((weight) => weight / total);
  });
  return { tapCount, starts, weights };
}

function sinc(value: number): number {
  return value === 0 ? 1 : Math.sin(Math.PI * value) / (Math.PI * value);
}
