import { StyleSheet, View } from 'react-native';
import { Chip } from 'react-native-paper';
import { getChoiceLabel } from '../platform/control-props';
import { colors, MAX_BAR_FONT_SCALE, radii, spacing, typography } from '../theme';

export interface Choice<Value> {
  value: Value;
  label: string;
  spokenLabel: string;
  disabled?: boolean;
}

interface ChoiceChipsProps<Value> {
  choices: Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function ChoiceChips<Value>({ choices, value, onChange }: ChoiceChipsProps<Value>) {
  return (
    <View style={styles.group}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Chip
            key={choice.label}
            mode="outlined"
            selected={isSelected}
            showSelectedCheck={false}
            selectedColor={isSelected ? colors.accent : colors.text}
            disabled={choice.disabled}
            accessibilityLabel={getChoiceLabel(choice.spokenLabel, isSelected)}
            onPress={() => onChange(choice.value)}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={[styles.chip, isSelected && styles.selectedChip]}
            textStyle={styles.label}
          >
            {choice.label}
          </Chip>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: spacing.sm },
  chip: { flex: 1, borderRadius: radii.control, borderColor: colors.hairline },
  selectedChip: { backgroundColor: colors.accentWash, borderColor: colors.accent },
  label: {
    ...typography.label,
    flexGrow: 1,
    textAlign: 'center',
    marginVertical: spacing.md,
    marginLeft: 0,
    marginRight: 0,
  },
});
