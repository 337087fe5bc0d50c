import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { clamp } from '../../domain/geometry';
import { useMeasuredSize, useWindowLayout } from '../hooks/use-layout';
import { colors, spacing } from '../theme';

/** Of the window's height. With the header and the toolbar, the picture takes the upper half. */
const MIN_STAGE_FRACTION = 0.34;

interface StageLayoutProps {
  stage: ReactNode;
  /** A row directly under the picture. */
  toolbar?: ReactNode;
  /** Always in view. Holds the main action. */
  footer: ReactNode;
  /** Beside the picture, spreads the controls and the footer over the full height instead of centring them. */
  fillsHeight?: boolean;
  /** Scrolls between the toolbar and the footer. */
  children: ReactNode;
}

/** A picture above its controls, or beside them where there is room. The picture takes all spare space. */
export function StageLayout({ stage, toolbar, footer, fillsHeight, children }: StageLayoutProps) {
  const { width, height, isSideBySide } = useWindowLayout();
  const [scrollSize, handleScrollLayout] = useMeasuredSize();
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = scrollSize !== undefined && contentHeight - scrollSize.height > 1;
  return (
    <View style={[styles.layout, isSideBySide && styles.sideBySideLayout]}>
      <View style={[styles.picture, isSideBySide && styles.sidePicture]}>
        <View style={[styles.stage, { minHeight: height * MIN_STAGE_FRACTION }]}>{stage}</View>
        {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      </View>
      <View style={[styles.panel, isSideBySide && { width: clamp(width * 0.4, 320, 400) }]}>
        <ScrollView
          tabIndex={isOverflowing ? 0 : undefined}
          onLayout={handleScrollLayout}
          onContentSizeChange={(_width, nextHeight) => setContentHeight(nextHeight)}
          style={!fillsHeight && styles.compactScroll}
          contentContainerStyle={styles.controls}
        >
          {children}
        </ScrollView>
        <View style={[styles.footer, isOverflowing && styles.dividedFooter]}>{footer}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, rowGap: spacing.sm },
  sideBySideLayout: { flexDirection: 'row' },
  picture: { flexGrow: 1, paddingHorizontal: spacing.lg, gap: spacing.sm },
  sidePicture: { flexBasis: 0, paddingRight: 0, paddingBottom: spacing.lg },
  stage: { flexGrow: 1 },
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  panel: { flexShrink: 1, justifyContent: 'center' },
  compactScroll: { flexGrow: 0 },
  controls: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs, gap: spacing.sm },
  footer: {
    padding: spacing.lg,
    paddingTop: spacing.md,
    gap: spacing.md,
    borderTopWidth: 1,
    borderColor: 'transparent',
  },
  dividedFooter: { borderColor: colors.hairline },
});
