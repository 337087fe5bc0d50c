import { StyleSheet } from 'react-native';
import { SegmentedButtons } from 'react-native-paper';
import { ACCURACIES, type Accuracy } from '../../domain/job';
import { getChoiceLabel } from '../platform/control-props';
import { colors, MAX_BAR_FONT_SCALE, spacing, typography } from '../theme';
import { ControlRow } from './rows';

const ACCURACY_TEXT: Record<Accuracy, { label: string; hint: string }> = {
  normal: { label: 'Normal', hint: 'Fastest' },
  medium: { label: 'Medium', hint: 'More detail' },
  high: { label: 'High', hint: 'Most detail, slowest' },
};

interface AccuracyRowProps {
  title: string;
  value: Accuracy;
  onChange(value: Accuracy): void;
}

export function AccuracyRow({ title, value, onChange }: AccuracyRowProps) {
  const buttons = ACCURACIES.map((accuracy) => ({
    value: accuracy,
    label: ACCURACY_TEXT[accuracy].label,
    accessibilityLabel: getChoiceLabel(`${ACCURACY_TEXT[accuracy].label} accuracy`, accuracy === value),
    style: accuracy === value && styles.selectedSegment,
    labelStyle: styles.label,
    labelMaxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
  }));
  return (
    <ControlRow title={title} status={ACCURACY_TEXT[value].hint}>
      <SegmentedButtons value={value} onValueChange={onChange} buttons={buttons} />
    </ControlRow>
  );
}

const styles = StyleSheet.create({
  selectedSegment: { borderColor: colors.accent, borderEndWidth: 1 },
  // Raises Paper's 38-point segment to a 44-point target, and lets large text use its side padding.
  label: { ...typography.label, paddingVertical: 3, marginHorizontal: -spacing.md, maxWidth: 160 },
});
