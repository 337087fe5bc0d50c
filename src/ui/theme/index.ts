import type { TextStyle } from 'react-native';

export { colors, type ColorName } from './colors';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { small: 8, control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const TOUCH_TARGET = 44;
/** Window width from which the picture sits beside the controls and Home is a grid. */
export const WIDE_BREAKPOINT = 840;
/** Widest that a single column of text or rows gets. */
export const MAX_COLUMN_WIDTH = 720;
/** Limit on text scaling in bars and on pictures, where text cannot reflow. */
export const MAX_BAR_FONT_SCALE = 1.3;

export const fontFamilies = {
  medium: 'Manrope_500Medium',
  bold: 'Manrope_700Bold',
  extraBold: 'Manrope_800ExtraBold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.extraBold, fontSize: 56, lineHeight: 64, letterSpacing: -2 },
  title: { fontFamily: fontFamilies.extraBold, fontSize: 28, lineHeight: 36, letterSpacing: -0.7 },
  heading: { fontFamily: fontFamilies.extraBold, fontSize: 20, lineHeight: 28, letterSpacing: -0.3 },
  strong: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;
