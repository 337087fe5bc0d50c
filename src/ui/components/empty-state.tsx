import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../hooks/use-layout';
import type { Message } from '../text/messages';
import { colors, radii, spacing } from '../theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

/** Fills its parent with a centred explanation. `children` are its actions. */
export function EmptyState({
  icon,
  title,
  detail,
  children,
}: Message & { icon?: IconName; children?: ReactNode }) {
  const { isShort, isSideBySide } = useWindowLayout();
  return (
    <ScrollView contentContainerStyle={styles.container}>
      <View role="alert" style={styles.content}>
        {icon && !(isShort && isSideBySide) && (
          <View style={styles.badge}>
            <Icon name={icon} size={36} color={colors.accent} />
          </View>
        )}
        <Text variant={icon ? 'heading' : 'strong'} centered>
          {title}
        </Text>
        <Text color="textMuted" centered>
          {detail}
        </Text>
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  content: { width: '100%', maxWidth: 360, gap: spacing.sm },
  badge: {
    alignSelf: 'center',
    padding: spacing.xl,
    marginBottom: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.accentWash,
  },
  actions: { marginTop: spacing.lg, gap: spacing.sm },
});
