import { colors, radii, spacing } from '../theme';
import type { GetChoiceLabel } from './control-props';

/** Paper reports selection through `accessibilityState`, which react-native-web ignores. */
export const getChoiceLabel: GetChoiceLabel = (label, isSelected) =>
  isSelected ? `${label}, selected` : label;

/** Widens react-native-web's thin track into the pill that phones draw. */
export function getSwitchAppearance(isOn: boolean) {
  const trackColor = isOn ? colors.accent : colors.hairline;
  return {
    trackColor,
    activeTrackColor: trackColor,
    thumbColor: colors.textMuted,
    activeThumbColor: colors.text,
    style: {
      height: 22,
      margin: spacing.xs,
      borderRadius: radii.pill,
      backgroundColor: trackColor,
      boxShadow: `0 0 0 ${spacing.xs}px ${trackColor}`,
    },
  };
}
