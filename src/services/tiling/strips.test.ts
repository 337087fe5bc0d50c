import { describe, expect, it } from 'vitest';
import { planStrips } from './strips';

const CPU = { concurrency: 4 } as const;
const GPU = { concurrency: 1 } as const;
const CONSTRAINTS = { rowCount: 720, alignment: 8, overlap: 10, bytesPerRow: 1000 };

describe('planStrips', () => {
  it('does not split a plane that fits on a GPU', () => {
    expect(planStrips(GPU, CONSTRAINTS).startRows).toEqual([0]);
  });

  it('gives each CPU worker an aligned strip', () => {
    expect(planStrips(CPU, CONSTRAINTS).startRows).toEqual([0, 184, 368, 552]);
  });

  it('uses fewer strips than workers when the overlap would dominate', () => {
    expect(planStrips(CPU, { ...CONSTRAINTS, rowCount: 96 }).startRows).toEqual([0, 48]);
  });

  it('splits a plane that exceeds maxTensorBytes', () => {
    expect(planStrips(GPU, CONSTRAINTS, { maxTensorBytes: 80_000 }).stripHeight).toBe(80);
  });
});
