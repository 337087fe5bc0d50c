import { useEffect } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWindowLayout } from '../hooks/use-layout';
import { colors, radii, spacing } from '../theme';
import { IconButton } from './buttons';
import { Overlay, type OverlayProps } from './overlay';
import { Text } from './text';

const ENTRY_OFFSET = 48;

/** A modal panel at the bottom of a phone, or in the middle of a wide window. Open for as long as it is rendered. */
export function Sheet({ title, onClose, children }: OverlayProps) {
  const { isSideBySide } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const entryStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, { duration: 180 })), [offset]);

  return (
    <Overlay title={title} onClose={onClose}>
      <View style={[styles.scrim, isSideBySide && styles.centered]}>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { marginTop: insets.top, marginBottom: insets.bottom }, entryStyle]}
        >
          <View style={styles.header}>
            <Text variant="heading" role="heading" constrained>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        </Animated.View>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: spacing.sm,
    backgroundColor: colors.scrim,
  },
  centered: { justifyContent: 'center' },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.md,
    paddingLeft: spacing.xl,
  },
  content: { padding: spacing.lg, paddingTop: 0, gap: spacing.sm },
});
