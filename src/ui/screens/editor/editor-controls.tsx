import { StyleSheet, View } from 'react-native';
import { listFrameRateOptions } from '../../../domain/export-rules';
import type { JobSettings, TargetFps } from '../../../domain/job';
import { MAX_SCALE, MIN_SCALE, SCALE_STEP, type OutputSize } from '../../../domain/output-size';
import type { SourceVideo } from '../../../domain/video';
import type { JobEntry } from '../../../services/app/job-records';
import { AccuracyRow } from '../../components/accuracy-row';
import { Card } from '../../components/card';
import { ChoiceChips } from '../../components/choice-chips';
import { useShowError } from '../../components/error-toast';
import { ControlRow, SwitchRow } from '../../components/rows';
import { Slider } from '../../components/slider';
import { Tag } from '../../components/tag';
import { Text } from '../../components/text';
import { useAppState, useServices } from '../../hooks/use-services';
import { playSelectionHaptic } from '../../platform/haptics';
import { formatDimensions, formatFactor, formatFps } from '../../text/format';
import { spacing } from '../../theme';

const LIMIT_LABELS = { '8k': '8K limit', device: 'Device limit' };
const FRAME_RATE_HINTS = { 60: 'Smooth motion', 120: 'Smoothest motion' };

export function EditorControls({ job, source, outputSize }: JobEntry & { outputSize: OutputSize }) {
  const { editor } = useServices();
  const showError = useShowError();

  function updateSettings(changes: Partial<JobSettings>): void {
    editor.updateSettings(job.id, changes).catch(showError);
  }

  function handleScaleChange(scale: number): void {
    if (scale === job.scale) return;
    playSelectionHaptic();
    updateSettings({ scale });
  }

  return (
    <View style={styles.cards}>
      <Card style={styles.card}>
        <ScaleRow outputSize={outputSize} onChange={handleScaleChange} />
        <FrameRateRow
          source={source}
          value={job.targetFps}
          onChange={(targetFps) => updateSettings({ targetFps })}
        />
      </Card>
      <Card style={styles.card}>
        <SwitchRow
          title="Noise reduction"
          detail="Cleans up grain and speckle"
          value={job.denoise}
          onChange={(denoise) => updateSettings({ denoise })}
        />
        <AccuracyRow
          title="Accuracy"
          value={job.accuracy}
          onChange={(accuracy) => updateSettings({ accuracy })}
        />
        <SwitchRow
          title="Keep date and location"
          detail={job.keepMetadata ? 'Copied from the original' : 'Left out of the new video'}
          value={job.keepMetadata}
          onChange={(keepMetadata) => updateSettings({ keepMetadata })}
        />
      </Card>
    </View>
  );
}

function ScaleRow({ outputSize, onChange }: { outputSize: OutputSize; onChange(scale: number): void }) {
  const factor = formatFactor(outputSize.scale);
  const status = (
    <>
      {outputSize.limit && <Tag label={LIMIT_LABELS[outputSize.limit]} isHighlighted />}
      <Text variant="caption" color="textMuted" tabular>
        {formatDimensions(outputSize)}
      </Text>
      <Text variant="heading" color="accent" tabular>
        {factor}
      </Text>
    </>
  );
  return (
    <ControlRow title="Scale" status={status}>
      <View style={styles.slider}>
        <Slider
          kind="setting"
          label="Scale"
          value={outputSize.scale}
          valueText={factor}
          min={MIN_SCALE}
          max={MAX_SCALE}
          step={SCALE_STEP}
          onChange={onChange}
        />
      </View>
    </ControlRow>
  );
}

interface FrameRateRowProps {
  source: SourceVideo;
  value: TargetFps;
  onChange(value: TargetFps): void;
}

function FrameRateRow({ source, value, onChange }: FrameRateRowProps) {
  const capability = useAppState((state) => state.capability);
  const choices = listFrameRateOptions(source, capability).map(({ targetFps, supported }) => ({
    value: targetFps,
    label: targetFps === 'original' ? 'Original' : `${targetFps}`,
    spokenLabel: targetFps === 'original' ? 'Original frame rate' : formatFps(targetFps),
    disabled: !supported,
  }));
  return (
    <ControlRow
      title="Frame rate"
      status={value === 'original' ? `Stays at ${formatFps(source.fps)}` : FRAME_RATE_HINTS[value]}
    >
      <ChoiceChips choices={choices} value={value} onChange={onChange} />
      {choices.some(({ disabled }) => disabled) && (
        <Text variant="caption" color="textMuted" style={styles.unsupportedNote}>
          Not supported on this device.
        </Text>
      )}
    </ControlRow>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
  // The slider's touch target overlaps the row's padding, so that its track aligns with the text.
  slider: { margin: -spacing.sm },
  unsupportedNote: { textAlign: 'right' },
});
