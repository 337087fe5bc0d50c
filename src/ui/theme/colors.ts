/** Every text colour has a contrast of at least 4.5 on the ground and on both surfaces. */
export const colors = {
  ground: '#12100E',
  surface: '#1D1A17',
  raised: '#2A2622',
  /** Behind pictures, so that letterboxing recedes. */
  stage: '#090807',
  hairline: '#35302A',
  outline: '#7D746A',
  text: '#F6F0E8',
  textMuted: '#B3A99D',
  textDisabled: '#7D746A',
  accent: '#F0A35E',
  accentWash: '#3A2A1C',
  onAccent: '#231305',
  danger: '#FF9486',
  dangerWash: '#3A201C',
  success: '#A3D3A0',
  successWash: '#1F2A1D',
  /** Behind labels and controls that lie on a picture. */
  overlay: 'rgba(18, 16, 14, 0.8)',
  scrim: 'rgba(5, 4, 3, 0.7)',
  pressed: 'rgba(246, 240, 232, 0.12)',
} as const;

export type ColorName = keyof typeof colors;
