import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { fontFamilies } from '.';

export const fontAssets = {
  [fontFamilies.medium]: Manrope_500Medium,
  [fontFamilies.bold]: Manrope_700Bold,
  [fontFamilies.extraBold]: Manrope_800ExtraBold,
  ...MaterialCommunityIcons.font,
};
