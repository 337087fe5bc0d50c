import { Path, type PathProps } from 'react-native-svg';

/** The line style of the arrows on drag handles. */
export function RoundedStroke(props: Pick<PathProps, 'd' | 'stroke'>) {
  return <Path fill="none" strokeWidth={2.25} strokeLinecap="round" strokeLinejoin="round" {...props} />;
}
