import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { Text } from './text';

const COLUMN_WIDTHS = ['39%', '33%', '27%'] as const;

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
          style={{ width: COLUMN_WIDTHS[index % COLUMN_WIDTHS.length] }}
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
});
