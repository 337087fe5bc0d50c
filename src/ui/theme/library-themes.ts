import type { Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, type MD3Theme } from 'react-native-paper';
import { colors, fontFamilies, radii } from '.';

// Each weight is a family of its own, so any other fontWeight would be synthesised.
const mediumFont = { fontFamily: fontFamilies.medium, fontWeight: 'normal' } as const;
const boldFont = { fontFamily: fontFamilies.bold, fontWeight: 'normal' } as const;

/** Paper gives buttons and segments a corner radius of this many times `roundness`. */
const PAPER_ROUNDNESS_FACTOR = 5;

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  roundness: radii.control / PAPER_ROUNDNESS_FACTOR,
  fonts: configureFonts({ config: { ...mediumFont, letterSpacing: 0 } }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accent,
    onPrimary: colors.onAccent,
    primaryContainer: colors.accentWash,
    onPrimaryContainer: colors.accent,
    secondary: colors.accent,
    onSecondary: colors.onAccent,
    secondaryContainer: colors.accentWash,
    onSecondaryContainer: colors.accent,
    background: colors.ground,
    onBackground: colors.text,
    surface: colors.surface,
    onSurface: colors.text,
    surfaceVariant: colors.raised,
    onSurfaceVariant: colors.textMuted,
    surfaceDisabled: colors.raised,
    onSurfaceDisabled: colors.textDisabled,
    inverseSurface: colors.text,
    inverseOnSurface: colors.ground,
    inversePrimary: colors.onAccent,
    outline: colors.hairline,
    outlineVariant: colors.hairline,
    error: colors.danger,
    backdrop: colors.scrim,
    elevation: {
      level0: 'transparent',
      level1: colors.surface,
      level2: colors.surface,
      level3: colors.surface,
      level4: colors.raised,
      level5: colors.raised,
    },
  },
};

export const navigationTheme: NavigationTheme = {
  dark: true,
  fonts: { regular: mediumFont, medium: boldFont, bold: boldFont, heavy: boldFont },
  colors: {
    primary: colors.accent,
    background: colors.ground,
    card: colors.ground,
    text: colors.text,
    border: colors.hairline,
    notification: colors.accent,
  },
};
