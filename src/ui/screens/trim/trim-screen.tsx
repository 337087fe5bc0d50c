import { useNavigation } from '@react-navigation/native';
import type { VideoView } from 'expo-video';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from '../../../domain/geometry';
import { getTrimDurationMs, MIN_TRIM_MS, type TrimRange } from '../../../domain/trim';
import type { JobEntry } from '../../../services/app/job-records';
import { Button, IconButton } from '../../components/buttons';
import { Card } from '../../components/card';
import { EmptyState } from '../../components/empty-state';
import { useShowError } from '../../components/error-toast';
import { Row } from '../../components/rows';
import { StackScreen } from '../../components/screen';
import { StageLayout } from '../../components/stage-layout';
import { Text } from '../../components/text';
import { usePlayback } from '../../hooks/use-playback';
import { useServices } from '../../hooks/use-services';
import { useFileUri } from '../../hooks/use-stored-files';
import type { Adjustable } from '../../platform/adjustable';
import { formatTimecode } from '../../text/format';
import { getVideoTitle } from '../../text/job-text';
import { ERROR_MESSAGES } from '../../text/messages';
import { spacing } from '../../theme';
import { PlayButton, VideoStage } from '../../viewer/video-stage';
import { TrimBar } from './trim-bar';

const TRIM_STEP_MS = 100;

export function TrimScreen(entry: JobEntry) {
  const uri = useFileUri(entry.source.uri);
  return (
    <StackScreen title="Trim" subtitle={getVideoTitle(entry.source)} isCancellable>
      {uri.value && <Trimmer {...entry} uri={uri.value} />}
      {uri.errorCode && <EmptyState icon="movie-off-outline" {...ERROR_MESSAGES.sourceMissing} />}
    </StackScreen>
  );
}

function Trimmer({ job, source, uri }: JobEntry & { uri: string }) {
  const { editor } = useServices();
  const navigation = useNavigation();
  const showError = useShowError();
  const [trim, setTrim] = useState<TrimRange>({ trimStartMs: job.trimStartMs, trimEndMs: job.trimEndMs });
  const viewRef = useRef<VideoView>(null);
  const playback = usePlayback(uri, viewRef, trim.trimStartMs, trim.trimEndMs);
  const { durationMs } = source;
  const keptMs = getTrimDurationMs(trim);

  function createEdge(key: keyof TrimRange, label: string, min: number, max: number): Adjustable {
    function moveEdge(timeMs: number): void {
      const edgeMs = timeMs >= max ? max : clamp(Math.round(timeMs / TRIM_STEP_MS) * TRIM_STEP_MS, min, max);
      setTrim({ ...trim, [key]: edgeMs });
      playback.seekTo(edgeMs);
    }
    return {
      label,
      value: trim[key],
      valueText: formatTimecode(trim[key]),
      min,
      max,
      step: TRIM_STEP_MS,
      onChange: moveEdge,
    };
  }

  function saveTrim(): void {
    editor.setTrim(job.id, trim).catch(showError);
    navigation.goBack();
  }

  const start = createEdge('trimStartMs', 'Start', 0, Math.max(0, trim.trimEndMs - MIN_TRIM_MS));
  const end = createEdge(
    'trimEndMs',
    'End',
    Math.min(durationMs, trim.trimStartMs + MIN_TRIM_MS),
    durationMs,
  );
  return (
    <StageLayout
      stage={<VideoStage source={source} playback={playback} viewRef={viewRef} />}
      toolbar={<TrimBar job={job} source={source} start={start} end={end} positionMs={playback.positionMs} />}
      footer={
        <View style={styles.actions}>
          <Button
            kind="secondary"
            label="Reset"
            disabled={keptMs === durationMs}
            onPress={() => setTrim({ trimStartMs: 0, trimEndMs: durationMs })}
          />
          <Button label="Done" onPress={saveTrim} style={styles.flexible} />
        </View>
      }
    >
      <Card>
        <Row
          title={`Keeps ${formatTimecode(keptMs)}`}
          detail={keptMs <= MIN_TRIM_MS ? "It can't be any shorter." : `of ${formatTimecode(durationMs)}`}
        >
          <PlayButton {...playback} />
        </Row>
        <EdgeStepper {...start} />
        <EdgeStepper {...end} />
      </Card>
    </StageLayout>
  );
}

/** Moves an edge more finely than a finger can on a long clip. */
function EdgeStepper({ label, value, valueText, min, max, step, onChange }: Adjustable) {
  return (
    <View style={styles.stepper}>
      <Text variant="strong" style={styles.flexible}>
        {label}
      </Text>
      <IconButton
        icon="minus"
        label={`${label} earlier`}
        disabled={value <= min}
        onPress={() => onChange(value - step)}
      />
      <Text variant="strong" color="accent" tabular constrained>
        {valueText}
      </Text>
      <IconButton
        icon="plus"
        label={`${label} later`}
        disabled={value >= max}
        onPress={() => onChange(value + step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  flexible: { flex: 1 },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
