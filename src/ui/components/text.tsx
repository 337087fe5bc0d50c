import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colors, MAX_BAR_FONT_SCALE, typography, type ColorName } from '../theme';

const MAX_FONT_SCALE = 2;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  /** Gives digits equal widths, for numbers that change. */
  tabular?: boolean;
  centered?: boolean;
  /** Limits text scaling, for bars and overlays that cannot grow. */
  constrained?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  tabular,
  centered,
  constrained,
  style,
  ...props
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={constrained ? MAX_BAR_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color] },
        tabular && styles.tabular,
        centered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
