import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { toAppError, type ErrorCode } from '../../../domain/errors';
import type { ExportPlan } from '../../../domain/export-plan';
import { isRunning } from '../../../domain/job';
import type { JobEntry } from '../../../services/app/job-records';
import { Button } from '../../components/buttons';
import { ErrorNotice } from '../../components/notice';
import { Text } from '../../components/text';
import { useWindowLayout } from '../../hooks/use-layout';
import { useResource, type Resource } from '../../hooks/use-resource';
import { useAppState, useServices } from '../../hooks/use-services';
import { formatApproximateDuration, formatBytes, formatResolutionAndFps } from '../../text/format';
import { spacing } from '../../theme';

interface EditorFooterProps extends JobEntry {
  plan: ExportPlan;
  isPreviewPending: boolean;
}

/** The outcome, the estimates and Start. */
export function EditorFooter({ job, source, plan, isPreviewPending }: EditorFooterProps) {
  const { previews, exporter } = useServices();
  const { isSideBySide, isShort } = useWindowLayout();
  const isFocused = useIsFocused();
  const isOtherJobRunning = useAppState(({ jobs }) =>
    jobs.some((other) => other.id !== job.id && isRunning(other)),
  );
  const [isStarting, setIsStarting] = useState(false);
  // A refusal holds only for the settings that caused it.
  const [refusal, setRefusal] = useState<{ code: ErrorCode; jobUpdatedAt: string }>();
  const errorCode = plan.blocker ?? (refusal?.jobUpdatedAt === job.updatedAt ? refusal.code : null);

  const canStart = !isOtherJobRunning && !isStarting && !isRunning(job) && !plan.blocker;

  const duration = useResource({
    key: [plan.size, plan.frameCount, job.targetFps, job.denoise, job.accuracy],
    load: () => previews.estimateDuration(job.id),
    cancel: () => void previews.cancelPreview(),
    // The measurement shares the engine with the preview, which goes first.
    enabled: isFocused && !isPreviewPending && canStart,
    debounceMs: 100,
  });

  async function startExport(): Promise<void> {
    setIsStarting(true);
    try {
      await exporter.startExport(job.id);
    } catch (error) {
      setRefusal({ code: toAppError(error).code, jobUpdatedAt: job.updatedAt });
    } finally {
      setIsStarting(false);
    }
  }

  const isStacked = isSideBySide && !isShort;
  const outcomeVariant = isStacked ? 'strong' : 'label';
  return (
    <>
      {errorCode && <ErrorNotice code={errorCode} />}
      <View style={[styles.bar, !isStacked && styles.inlineBar]}>
        <View style={!isStacked && styles.inlineSummary}>
          <View accessible style={styles.outcome}>
            <Text
              variant={outcomeVariant}
              constrained
            >{`${formatResolutionAndFps(source, source.fps)} → `}</Text>
            <Text variant={outcomeVariant} color="accent" constrained>
              {formatResolutionAndFps(plan.size, plan.fps)}
            </Text>
          </View>
          <Text variant="caption" color="textMuted" constrained>
            {isOtherJobRunning ? 'Another video is being enhanced.' : describeEstimate(plan, duration)}
          </Text>
        </View>
        <Button
          label="Start"
          disabled={!canStart}
          onPress={startExport}
          style={!isStacked && styles.inlineButton}
        />
      </View>
    </>
  );
}

function describeEstimate(plan: ExportPlan, duration: Resource<number>): string {
  const size = `About ${formatBytes(plan.estimatedBytes)}`;
  if (plan.blocker || duration.errorCode) return size;
  if (duration.isPending || duration.value === undefined) return `${size} · timing…`;
  return `${size} · takes ${formatApproximateDuration(duration.value)}`;
}

const styles = StyleSheet.create({
  bar: { rowGap: spacing.md, columnGap: spacing.sm },
  inlineBar: { flexDirection: 'row', alignItems: 'center' },
  inlineSummary: { flexGrow: 1, flexShrink: 1, flexBasis: 216 },
  outcome: { flexDirection: 'row', flexWrap: 'wrap' },
  inlineButton: { flexGrow: 1 },
});
