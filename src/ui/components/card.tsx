import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii } from '../theme';

/** A group of rows with a hairline between them. */
export function Card({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }) {
  return (
    <View style={[styles.card, style]}>
      {Children.map(children, (child, index) => (
        <View style={[styles.row, index > 0 && styles.divided]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, backgroundColor: colors.surface, overflow: 'hidden' },
  row: { flexGrow: 1, justifyContent: 'center' },
  divided: { borderTopWidth: 1, borderTopColor: colors.ground },
});
