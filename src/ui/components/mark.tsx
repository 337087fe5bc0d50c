import { SvgXml } from 'react-native-svg';
import { colors } from '../theme';
import { buildMarkElements, MARK_SIZE } from '../theme/mark';

const MARK_SVG = `<svg viewBox="0 0 ${MARK_SIZE} ${MARK_SIZE}">${buildMarkElements(colors.accent)}</svg>`;

export function Mark({ size }: { size: number }) {
  return <SvgXml xml={MARK_SVG} width={size} height={size} />;
}
