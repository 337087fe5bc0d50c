import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { spacing } from '../theme';
import { Mark } from './mark';
import { Text } from './text';

/** A screen outside the navigator, for messages about the app as a whole. */
export function BrandedScreen({ children }: { children: ReactNode }) {
  return (
    <SafeAreaView role="main" style={styles.screen}>
      <View style={styles.brand}>
        <Mark size={28} />
        <Text variant="heading" role="heading" constrained>
          Burnish
        </Text>
      </View>
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
});
