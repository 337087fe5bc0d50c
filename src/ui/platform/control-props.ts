import type { SwitchProps } from 'react-native';
import { colors } from '../theme';

export type GetChoiceLabel = (label: string, isSelected: boolean) => string;

/** The accessibility label of a chip or a segment. Its selected state is announced by the system. */
export const getChoiceLabel: GetChoiceLabel = (label) => label;

export function getSwitchAppearance(
  isOn: boolean,
): Pick<SwitchProps, 'thumbColor' | 'trackColor' | 'ios_backgroundColor'> {
  return {
    thumbColor: isOn ? colors.text : colors.textMuted,
    trackColor: { true: colors.accent, false: colors.hairline },
    ios_backgroundColor: colors.hairline,
  };
}
