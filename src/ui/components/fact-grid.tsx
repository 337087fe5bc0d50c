import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { Text } from './text';

export interface Fact {
  label: string;
  /** Undefined until it is known. */
  value: string | undefined;
}

/** Labelled values, three to a row. */
export function FactGrid({ facts }: { facts: Fact[] }) {
  return (
    <View style={styles.grid}>
      {facts.map(({ label, value = '…' }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={index % 3 === 0 ? styles.firstColumn : styles.column}
        >
          <Text variant="caption" color="textMuted" constrained>
            {label}
          </Text>
          <Text variant="strong" tabular constrained>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  firstColumn: { width: '40%' },
  column: { width: '29%' },
});
