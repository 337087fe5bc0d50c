import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useWindowLayout } from '../hooks/use-layout';
import { colors, MAX_COLUMN_WIDTH, spacing } from '../theme';
import { IconButton } from './buttons';
import { Text } from './text';

interface StackScreenProps {
  title: string;
  subtitle?: string;
  /** Leaving discards the screen's changes, so the button reads as Cancel. */
  isCancellable?: boolean;
  children: ReactNode;
}

/** A screen above the tabs, with a Back button. */
export function StackScreen({ title, subtitle, isCancellable, children }: StackScreenProps) {
  const navigation = useNavigation();
  return (
    <SafeAreaView role="main" style={styles.screen}>
      <View style={styles.stackHeader}>
        <IconButton
          icon={isCancellable ? 'close' : 'arrow-left'}
          label={isCancellable ? 'Cancel' : 'Back'}
          onPress={() => navigation.goBack()}
        />
        <View style={styles.title}>
          <Text variant="strong" role="heading" numberOfLines={1} constrained>
            {title}
          </Text>
          {subtitle && (
            <Text variant="caption" color="textMuted" numberOfLines={1} constrained>
              {subtitle}
            </Text>
          )}
        </View>
      </View>
      {children}
    </SafeAreaView>
  );
}

interface TabScreenProps {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  maxWidth?: number;
  children: ReactNode;
}

/** A tab's screen. The tab bar covers the safe area on its own side. */
export function TabScreen({
  title,
  leading,
  trailing,
  maxWidth = MAX_COLUMN_WIDTH,
  children,
}: TabScreenProps) {
  const { isSideBySide, isWide, isShort } = useWindowLayout();
  return (
    <SafeAreaView
      role="main"
      edges={['top', 'right', isSideBySide ? 'bottom' : 'left']}
      style={styles.screen}
    >
      <View style={[styles.column, isWide && !isShort && styles.spaciousColumn, { maxWidth }]}>
        <View style={styles.tabHeader}>
          {leading}
          <Text variant="title" role="heading" constrained style={styles.title}>
            {title}
          </Text>
          {trailing}
        </View>
        {children}
      </View>
    </SafeAreaView>
  );
}

const header = { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.lg } as const;

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ground },
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  spaciousColumn: { paddingTop: spacing.xl, paddingHorizontal: spacing.xl, gap: spacing.sm },
  stackHeader: {
    ...header,
    minHeight: 56,
    paddingLeft: spacing.xs,
    paddingVertical: spacing.xs,
    gap: spacing.xs,
  },
  tabHeader: { ...header, minHeight: 68, paddingLeft: spacing.lg, gap: spacing.sm },
  title: { flex: 1 },
});
