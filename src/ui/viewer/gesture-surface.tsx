import { StyleSheet, View } from 'react-native';
import { GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';
import { ViewportInput, type ViewportInputProps } from './viewport-input';

/** Covers the stage, and moves the viewport by every kind of input. */
export function GestureSurface({
  viewport,
  label,
  gesture = viewport.gesture,
}: ViewportInputProps & { gesture?: ComposedGesture }) {
  return (
    <GestureDetector gesture={gesture}>
      <View style={StyleSheet.absoluteFill}>
        <ViewportInput viewport={viewport} label={label} />
      </View>
    </GestureDetector>
  );
}
