import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { RoundedStroke } from '../components/rounded-stroke';
import { getAdjustableProps } from '../platform/adjustable';
import { colors, radii, TOUCH_TARGET } from '../theme';

/** In percent of the width. The margins keep the handle within reach. */
const DIVIDER_RANGE = { min: 2, max: 98, step: 4 };

interface SplitViewProps {
  width: number;
  /** Both sides are laid out over the whole parent. `left` is clipped at the divider. */
  left: ReactNode;
  right: ReactNode;
  /** Lies over both sides and under the divider. */
  children?: ReactNode;
}

export function SplitView({ width, left, right, children }: SplitViewProps) {
  const [settledPercent, setSettledPercent] = useState(50);
  const percent = useSharedValue(settledPercent);
  const clipStyle = useAnimatedStyle(() => ({ width: (percent.get() / 100) * width }));
  const dividerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (percent.get() / 100) * width }],
  }));

  const drag = Gesture.Pan()
    .minDistance(0)
    .onUpdate(({ translationX }) =>
      percent.set(clamp(settledPercent + (translationX / width) * 100, DIVIDER_RANGE.min, DIVIDER_RANGE.max)),
    )
    .onEnd(() => scheduleOnRN(setSettledPercent, percent.get()));

  const adjustableProps = getAdjustableProps({
    ...DIVIDER_RANGE,
    label: 'Divider',
    value: Math.round(settledPercent),
    valueText: `${Math.round(settledPercent)}% from the left`,
    onChange(value) {
      percent.set(value);
      setSettledPercent(value);
    },
  });

  return (
    <View style={StyleSheet.absoluteFill}>
      {right}
      <Animated.View style={[styles.clip, clipStyle]}>
        <View style={[styles.leftSide, { width }]}>{left}</View>
      </Animated.View>
      {children}
      <Animated.View style={[styles.divider, dividerStyle]}>
        <GestureDetector gesture={drag}>
          <View {...adjustableProps} style={styles.grip}>
            <View style={styles.line} />
            <View>
              <Svg width={40} height={40}>
                <Circle cx={20} cy={20} r={19} fill={colors.ground} stroke={colors.text} strokeWidth={2} />
                <RoundedStroke d="M16 15l-5 5l5 5M24 15l5 5l-5 5" stroke={colors.text} />
              </Svg>
            </View>
          </View>
        </GestureDetector>
      </Animated.View>
    </View>
  );
}

const fullHeight = { position: 'absolute', top: 0, bottom: 0 } as const;

const styles = StyleSheet.create({
  clip: { ...fullHeight, left: 0, overflow: 'hidden' },
  leftSide: { flex: 1 },
  divider: { ...fullHeight, left: -TOUCH_TARGET / 2, width: TOUCH_TARGET },
  grip: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    cursor: 'pointer',
  },
  line: { ...fullHeight, width: 2, backgroundColor: colors.text },
});
