import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';

/** Decorative: the text beside it says what is loading. */
export function Spinner({ color = colors.accent }: { color?: string }) {
  return <ActivityIndicator color={color} aria-hidden />;
}

/** `progress` runs from 0 to 1. */
export function ProgressBar({ progress, label }: { progress: number; label: string }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(progress * 100)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${progress * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.hairline,
    overflow: 'hidden',
  },
  fill: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.accent },
});
