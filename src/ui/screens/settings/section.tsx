import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '../../components/card';
import { Text } from '../../components/text';
import { MAX_COLUMN_WIDTH, spacing } from '../../theme';

export function SectionScrollView({ children }: { children: ReactNode }) {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.sections}>
      {children}
    </ScrollView>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <Text variant="label" color="textMuted" role="heading" aria-level={2}>
        {title}
      </Text>
      <Card>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  sections: {
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    alignSelf: 'center',
    padding: spacing.lg,
    paddingTop: spacing.sm,
    gap: spacing.xl,
  },
  section: { gap: spacing.sm },
});
