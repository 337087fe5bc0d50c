import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { clamp } from '../../../domain/geometry';
import type { JobEntry } from '../../../services/app/job-records';
import { RoundedStroke } from '../../components/rounded-stroke';
import { Thumbnail } from '../../components/thumbnail';
import { useMeasuredSize } from '../../hooks/use-layout';
import { useResource } from '../../hooks/use-resource';
import { useServices } from '../../hooks/use-services';
import { getAdjustableProps, type Adjustable } from '../../platform/adjustable';
import { playSelectionHaptic } from '../../platform/haptics';
import { colors, radii, spacing, TOUCH_TARGET } from '../../theme';

const STRIP_HEIGHT = 64;
const HANDLE_WIDTH = 20;
const STILL_MAX_EDGE = 240;
const STILL_COUNT_RANGE = { min: 5, max: 12 };

interface TrimBarProps extends JobEntry {
  start: Adjustable;
  end: Adjustable;
  positionMs: number;
}

/** A filmstrip of the whole clip, with a handle outside each end of the kept range. */
export function TrimBar({ job, source, start, end, positionMs }: TrimBarProps) {
  const [size, handleLayout] = useMeasuredSize();
  const stripWidth = size ? size.width - 2 * HANDLE_WIDTH : 0;
  const pointsPerMs = stripWidth / source.durationMs;
  const startX = HANDLE_WIDTH + start.value * pointsPerMs;
  const endX = HANDLE_WIDTH + end.value * pointsPerMs;
  // Each touch target extends into the kept range, but never past its middle.
  const overlap = Math.min(TOUCH_TARGET - HANDLE_WIDTH, (endX - startX) / 2);
  return (
    <View onLayout={handleLayout} style={styles.bar}>
      {size && (
        <>
          <Filmstrip job={job} source={source} width={stripWidth} />
          <View style={[styles.discarded, { left: HANDLE_WIDTH, width: startX - HANDLE_WIDTH }]} />
          <View style={[styles.discarded, { left: endX, right: HANDLE_WIDTH }]} />
          <View style={[styles.kept, { left: startX, width: endX - startX }]} />
          {positionMs > start.value && positionMs < end.value && (
            <View style={[styles.playhead, { left: HANDLE_WIDTH + positionMs * pointsPerMs }]} />
          )}
          <TrimHandle side="start" edge={start} x={startX} overlap={overlap} pointsPerMs={pointsPerMs} />
          <TrimHandle side="end" edge={end} x={endX} overlap={overlap} pointsPerMs={pointsPerMs} />
        </>
      )}
    </View>
  );
}

function Filmstrip({ job, source, width }: JobEntry & { width: number }) {
  const { previews } = useServices();
  const stillWidth = (STRIP_HEIGHT * source.width) / source.height;
  const stillCount = clamp(Math.round(width / stillWidth), STILL_COUNT_RANGE.min, STILL_COUNT_RANGE.max);
  const timesMs = Array.from({ length: stillCount }, (_, index) =>
    Math.round(((index + 0.5) / stillCount) * source.durationMs),
  );
  const stills = useResource({
    key: [job.id, timesMs],
    load: () => previews.renderStills(job.id, timesMs, STILL_MAX_EDGE),
    release: (images) => images.release(),
  });
  return (
    <View style={styles.strip}>
      {timesMs.map((_, index) => {
        const uri = stills.value?.uris[index];
        return (
          <View key={index} style={styles.still}>
            {uri ? (
              <Image
                source={uri}
                cachePolicy="none"
                accessibilityLabel=""
                testID="still"
                style={styles.still}
              />
            ) : (
              <Thumbnail source={source} opacity={0.25} />
            )}
          </View>
        );
      })}
    </View>
  );
}

interface TrimHandleProps {
  side: 'start' | 'end';
  edge: Adjustable;
  /** The edge's position in the bar. */
  x: number;
  overlap: number;
  pointsPerMs: number;
}

function TrimHandle({ side, edge, x, overlap, pointsPerMs }: TrimHandleProps) {
  const dragOriginMs = useSharedValue(0);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(() => {
      dragOriginMs.set(edge.value);
      playSelectionHaptic();
    })
    .onUpdate(({ translationX }) => edge.onChange(dragOriginMs.get() + translationX / pointsPerMs));
  const placement =
    side === 'start'
      ? ({ left: x + overlap - TOUCH_TARGET, paddingRight: overlap, alignItems: 'flex-end' } as const)
      : ({ left: x - overlap, paddingLeft: overlap, alignItems: 'flex-start' } as const);
  return (
    <GestureDetector gesture={drag}>
      <View {...getAdjustableProps(edge)} style={[styles.handle, placement]}>
        <View style={side === 'end' && styles.mirrored}>
          <Svg width={HANDLE_WIDTH} height={STRIP_HEIGHT}>
            <Path d="M20 0H12A12 12 0 0 0 0 12V52A12 12 0 0 0 12 64H20z" fill={colors.accent} />
            <RoundedStroke d="M12 24l-4 8l4 8" stroke={colors.onAccent} />
          </Svg>
        </View>
      </View>
    </GestureDetector>
  );
}

const overlay = { position: 'absolute', height: STRIP_HEIGHT } as const;

const styles = StyleSheet.create({
  bar: {
    flex: 1,
    height: STRIP_HEIGHT,
    marginVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  strip: {
    flex: 1,
    flexDirection: 'row',
    gap: 1,
    marginHorizontal: HANDLE_WIDTH,
    backgroundColor: colors.raised,
    pointerEvents: 'none',
  },
  still: { flex: 1 },
  discarded: { ...overlay, backgroundColor: colors.scrim },
  kept: { ...overlay, borderTopWidth: 3, borderBottomWidth: 3, borderColor: colors.accent },
  playhead: { ...overlay, width: 3, marginLeft: -1.5, backgroundColor: colors.text },
  handle: { ...overlay, width: TOUCH_TARGET, borderRadius: radii.control, cursor: 'pointer' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
