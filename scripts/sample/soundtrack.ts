import { DURATION_SECONDS, SAMPLE_RATE } from './format';

const STEP_SECONDS = 0.25;
const FADE_OUT_SECONDS = 0.4;
/** MIDI notes struck at each step: a marimba phrase that goes from F major 7 through G to C. */
const STEPS = [
  [53, 69],
  [72],
  [76],
  [60, 72],
  [55, 71],
  [74],
  [79],
  [62, 74],
  [48, 76],
  [79],
  [55, 81],
  [79],
  [60, 76, 84],
];
/** A marimba bar's modes: frequency ratio, amplitude and decay rate per second. */
const PARTIALS = [
  { ratio: 1, amplitude: 0.2, decay: 3.2 },
  { ratio: 2, amplitude: 0.03, decay: 6 },
  { ratio: 4, amplitude: 0.035, decay: 18 },
];

/** Mono samples of the whole clip. */
export function synthesizeSoundtrack(): Float32Array {
  return Float32Array.from({ length: DURATION_SECONDS * SAMPLE_RATE }, (_, index) => {
    const time = index / SAMPLE_RATE;
    const voices = STEPS.flatMap((notes, step) =>
      notes.map((note) => sampleNote(note, time - step * STEP_SECONDS)),
    );
    return sumValues(voices) * Math.min(1, (DURATION_SECONDS - time) / FADE_OUT_SECONDS);
  });
}

function sampleNote(midiNote: number, age: number): number {
  if (age < 0) return 0;
  const phase = 2 * Math.PI * 440 * 2 ** ((midiNote - 69) / 12) * age;
  const attack = Math.min(1, age / 0.004);
  const partials = PARTIALS.map(
    ({ ratio, amplitude, decay }) => Math.sin(phase * ratio) * amplitude * Math.exp(-age * decay),
  );
  return attack * sumValues(partials);
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}
