import type { KeyboardEvent } from 'react';
import { clamp } from '../../domain/geometry';
import type { Adjustable } from './adjustable';

/** The keys of the ARIA slider pattern. */
const STEP_COUNTS: Record<string, number> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 10,
  PageDown: -10,
  End: Infinity,
  Home: -Infinity,
};

export function getAdjustableProps({ label, value, valueText, min, max, step, onChange }: Adjustable) {
  return {
    role: 'slider',
    tabIndex: 0,
    'aria-label': label,
    'aria-valuemin': min,
    'aria-valuemax': max,
    'aria-valuenow': value,
    'aria-valuetext': valueText,
    onKeyDown(event: KeyboardEvent) {
      const stepCount = STEP_COUNTS[event.key];
      if (!stepCount || event.altKey || event.metaKey) return;
      event.preventDefault();
      onChange(clamp(value + stepCount * step, min, max));
    },
  };
}
