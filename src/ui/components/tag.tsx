import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { Text } from './text';

interface TagProps {
  label: string;
  isHighlighted?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A small label that stays legible on any picture. */
export function Tag({ label, isHighlighted, style }: TagProps) {
  return (
    <View style={[styles.tag, isHighlighted && styles.highlighted, style]}>
      <Text variant="tag" color={isHighlighted ? 'accent' : 'text'} constrained>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.small,
    backgroundColor: colors.overlay,
    pointerEvents: 'none',
  },
  highlighted: { backgroundColor: colors.accentWash },
});
