import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Job } from '../../../domain/job';
import type { JobEntry } from '../../../services/app/job-records';
import type { ActiveExport } from '../../../services/app/state';
import { Button } from '../../components/buttons';
import { EmptyState } from '../../components/empty-state';
import { useShowError } from '../../components/error-toast';
import { FactGrid } from '../../components/fact-grid';
import { Notice } from '../../components/notice';
import { ProgressBar } from '../../components/progress';
import { StackScreen } from '../../components/screen';
import { StageLayout } from '../../components/stage-layout';
import { Text } from '../../components/text';
import { ProgressThumbnail } from '../../components/thumbnail';
import { useAppState, useServices } from '../../hooks/use-services';
import { formatClock, formatPercent } from '../../text/format';
import { getVideoTitle, summarizeJob } from '../../text/job-text';
import { ERROR_MESSAGES } from '../../text/messages';
import { PLATFORM_WORDING } from '../../text/platform-wording';
import { spacing } from '../../theme';
import { FittedStage } from '../../viewer/stage';

export function ExportScreen({ job, source }: JobEntry) {
  return (
    <StackScreen title={getVideoTitle(source)} subtitle={summarizeJob(job, source)}>
      {job.state === 'failed' ? <ExportFailure job={job} /> : <ExportProgress job={job} source={source} />}
    </StackScreen>
  );
}

function ExportProgress({ job, source }: JobEntry) {
  const { exporter, library } = useServices();
  const showError = useShowError();
  const activeExport = useAppState((state) =>
    state.activeExport?.jobId === job.id ? state.activeExport : null,
  );
  const [isCancelling, setIsCancelling] = useState(false);
  const progress = activeExport?.progress ?? job.progress;
  const isInOtherTab = job.state === 'processing' && !activeExport;

  function cancelExport(): void {
    setIsCancelling(true);
    exporter
      .cancelExport()
      .catch(showError)
      .finally(() => setIsCancelling(false));
  }

  const footer = isInOtherTab ? (
    <Notice
      tone="info"
      title="Running in another tab"
      detail="Keep that tab open, or cancel the export there."
    />
  ) : (
    <>
      <Text variant="caption" color="textMuted" centered constrained>
        {PLATFORM_WORDING[library.saveTarget].stayOpenHint}
      </Text>
      <Button kind="secondary" label="Cancel" isBusy={isCancelling} onPress={cancelExport} />
    </>
  );
  return (
    <StageLayout
      stage={
        <FittedStage source={source}>
          <ProgressThumbnail source={source} progress={progress} />
        </FittedStage>
      }
      footer={footer}
    >
      {activeExport?.thermal === 'serious' && (
        <Notice
          tone="warning"
          icon="thermometer-high"
          title="Device is hot, processing slowed."
          detail="It will speed up as it cools."
        />
      )}
      <View style={styles.progress}>
        <View style={styles.headline}>
          <Text variant="display" color="accent" tabular constrained>
            {formatPercent(progress)}
          </Text>
          <Text variant="strong">{describePhase(progress)}</Text>
        </View>
        <ProgressBar progress={progress} label="Export progress" />
      </View>
      {activeExport && <ExportFacts {...activeExport} />}
    </StageLayout>
  );
}

function ExportFacts({ frame, total, startedAtMs, remainingMs }: ActiveExport) {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return (
    <FactGrid
      facts={[
        { label: 'Frame', value: `${frame} of ${total}` },
        { label: 'Elapsed', value: formatClock(Math.max(0, nowMs - startedAtMs)) },
        { label: 'Remaining', value: remainingMs === null ? undefined : formatClock(remainingMs) },
      ]}
    />
  );
}

function ExportFailure({ job }: { job: Job }) {
  const navigation = useNavigation();
  return (
    <EmptyState icon="movie-remove-outline" {...ERROR_MESSAGES[job.errorCode ?? 'internal']}>
      <Button
        icon="refresh"
        label="Retry"
        onPress={() => navigation.dispatch(StackActions.replace('Editor', { jobId: job.id }))}
      />
    </EmptyState>
  );
}

function describePhase(progress: number): string {
  if (progress === 0) return 'Getting ready…';
  return progress < 1 ? 'Enhancing…' : 'Finishing…';
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xs, paddingBottom: spacing.sm },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
