import { StyleSheet, View } from 'react-native';
import { formatTimecode } from '../text/format';
import { Slider } from './slider';
import { Text } from './text';

/** Limits how many key presses or screen reader swipes cross a long clip. */
const MAX_STEP_COUNT = 400;

interface ScrubberProps {
  label: string;
  timeMs: number;
  startMs: number;
  endMs: number;
  fps: number;
  onChange(timeMs: number): void;
  onCommit?(timeMs: number): void;
}

/** Chooses an instant of a clip, and shows its timecode. */
export function Scrubber({ timeMs, startMs, endMs, fps, ...props }: ScrubberProps) {
  const stepMs = Math.max(1000 / Math.max(fps, 1), (endMs - startMs) / MAX_STEP_COUNT);
  const timecode = formatTimecode(timeMs);
  return (
    <View style={styles.scrubber}>
      <View style={styles.slider}>
        <Slider
          kind="timeline"
          value={timeMs}
          valueText={timecode}
          min={startMs}
          max={endMs}
          step={stepMs}
          {...props}
        />
      </View>
      <Text variant="tag" color="textMuted" tabular constrained aria-hidden>
        {timecode}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  scrubber: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 2 },
  slider: { flex: 1 },
});
