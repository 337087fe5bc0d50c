import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { clamp } from '../../domain/geometry';
import { useMeasuredSize } from '../hooks/use-layout';
import { getAdjustableProps, type Adjustable } from '../platform/adjustable';
import { colors, radii, TOUCH_TARGET } from '../theme';

const THUMB_SIZE = 22;
const DRAG_THRESHOLD = 4;

interface SliderProps extends Adjustable {
  /** A `timeline` is drawn more quietly than a `setting`. */
  kind: 'setting' | 'timeline';
  /** Called with the final value of a drag, a tap or a key press, after `onChange`. */
  onCommit?(value: number): void;
}

export function Slider({ kind, onCommit, ...adjustable }: SliderProps) {
  const { value, min, max, step, onChange } = adjustable;
  const [size, handleLayout] = useMeasuredSize();
  const thumbScale = useSharedValue(1);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ scale: thumbScale.get() }] }));

  function snapValue(exactValue: number): number {
    // toFixed removes the binary rounding error of steps such as 0.1.
    return clamp(Number((Math.round(exactValue / step) * step).toFixed(3)), min, max);
  }

  function getValueAt(x: number): number {
    return size ? snapValue(min + ((x - THUMB_SIZE / 2) / (size.width - THUMB_SIZE)) * (max - min)) : value;
  }

  function commitValue(finalValue: number): void {
    onChange(finalValue);
    onCommit?.(finalValue);
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onBegin(() => thumbScale.set(withTiming(1.25)))
    .onUpdate(({ x }) => onChange(getValueAt(x)))
    .onEnd(({ x }) => commitValue(getValueAt(x)))
    .onFinalize(() => thumbScale.set(withTiming(1)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => commitValue(getValueAt(x)));

  const position = `${max > min ? clamp((value - min) / (max - min), 0, 1) * 100 : 0}%` as const;
  const isTimeline = kind === 'timeline';
  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        {...getAdjustableProps({ ...adjustable, onChange: (next) => commitValue(snapValue(next)) })}
        onLayout={handleLayout}
        style={styles.slider}
      >
        <View style={styles.track}>
          <View style={[styles.fill, isTimeline && styles.timelineFill, { width: position }]} />
          <Animated.View
            style={[styles.thumb, isTimeline && styles.playhead, { left: position }, thumbStyle]}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: {
    height: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: THUMB_SIZE / 2,
    borderRadius: radii.control,
    cursor: 'pointer',
  },
  track: { height: 4, justifyContent: 'center', borderRadius: radii.pill, backgroundColor: colors.hairline },
  fill: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.accent },
  timelineFill: { backgroundColor: colors.textMuted },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  playhead: { width: 6, marginLeft: -3 },
});
