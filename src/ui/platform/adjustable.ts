import type { ViewProps } from 'react-native';
import { clamp } from '../../domain/geometry';

export interface Adjustable {
  label: string;
  value: number;
  /** The value as a screen reader says it. */
  valueText: string;
  min: number;
  max: number;
  step: number;
  onChange(value: number): void;
}

/** Props that let a screen reader operate a view that is otherwise dragged. */
export function getAdjustableProps({
  label,
  value,
  valueText,
  min,
  max,
  step,
  onChange,
}: Adjustable): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityLabel: label,
    accessibilityValue: { text: valueText },
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction({ nativeEvent }) {
      onChange(clamp(value + (nativeEvent.actionName === 'increment' ? step : -step), min, max));
    },
  };
}
