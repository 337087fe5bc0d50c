import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { JobEntry } from '../../../services/app/job-records';
import { Card } from '../../components/card';
import { ChoiceChips } from '../../components/choice-chips';
import { SwitchRow } from '../../components/rows';
import { StackScreen } from '../../components/screen';
import { Scrubber } from '../../components/scrubber';
import { summarizeJob } from '../../text/job-text';
import { spacing } from '../../theme';
import { Stage } from '../../viewer/stage';
import { PlayButton } from '../../viewer/video-stage';
import { Comparison } from './comparison';

/** A 60 Hz screen shows the extra frames of a 120 fps clip only when it is slowed. */
const SPEEDS = [
  { value: 1, label: 'Real time', spokenLabel: 'Real time' },
  { value: 0.5, label: '½ speed', spokenLabel: 'Half speed' },
  { value: 0.25, label: '¼ speed', spokenLabel: 'Quarter speed' },
];

export function CompareScreen({ job, source }: JobEntry) {
  const [frameMs, setFrameMs] = useState(job.previewFrameMs);
  const [showsMotion, setShowsMotion] = useState(false);
  const [speed, setSpeed] = useState(1);
  const [isPlaying, setIsPlaying] = useState(true);
  return (
    <StackScreen title="Compare" subtitle={summarizeJob(job, source)}>
      <View style={styles.content}>
        <Stage source={source}>
          {(size) => (
            <Comparison
              job={job}
              source={source}
              stage={size}
              frameMs={frameMs}
              motion={showsMotion ? { speed, isPlaying } : null}
            />
          )}
        </Stage>
        <View style={styles.controls}>
          <View style={[styles.control, styles.transport]}>
            {showsMotion ? (
              <>
                <PlayButton
                  isPlaying={isPlaying}
                  hasFailed={false}
                  togglePlayback={() => setIsPlaying(!isPlaying)}
                />
                <View style={styles.speeds}>
                  <ChoiceChips choices={SPEEDS} value={speed} onChange={setSpeed} />
                </View>
              </>
            ) : (
              <Scrubber
                label="Frame"
                timeMs={frameMs}
                startMs={job.trimStartMs}
                endMs={job.trimEndMs}
                fps={source.fps}
                onChange={(timeMs) => setFrameMs(Math.round(timeMs))}
              />
            )}
          </View>
          {job.targetFps !== 'original' && (
            <Card style={styles.control}>
              <SwitchRow
                title="Motion preview"
                detail={`Loops 2 seconds at ${job.targetFps} fps`}
                value={showsMotion}
                onChange={setShowsMotion}
              />
            </Card>
          )}
        </View>
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, padding: spacing.lg, paddingTop: 0, gap: spacing.sm },
  controls: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, columnGap: spacing.xl },
  control: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
  transport: { flexGrow: 6, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 48 },
  speeds: { flex: 1, maxWidth: 400 },
});
