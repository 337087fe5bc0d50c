import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { planExport } from '../../../domain/export-plan';
import { getTrimDurationMs } from '../../../domain/trim';
import type { JobEntry } from '../../../services/app/job-records';
import { Button, ToolButton } from '../../components/buttons';
import { DeleteJobDialog } from '../../components/delete-job-dialog';
import { EmptyState } from '../../components/empty-state';
import { useShowError } from '../../components/error-toast';
import { StackScreen } from '../../components/screen';
import { Scrubber } from '../../components/scrubber';
import { StageLayout } from '../../components/stage-layout';
import { useAppState, useServices } from '../../hooks/use-services';
import { useIsSourceAvailable } from '../../hooks/use-stored-files';
import { formatLength, formatResolutionAndFps } from '../../text/format';
import { getVideoTitle } from '../../text/job-text';
import { ERROR_MESSAGES, HDR_LABELS } from '../../text/messages';
import { Stage } from '../../viewer/stage';
import { EditorControls } from './editor-controls';
import { EditorFooter } from './editor-footer';
import { EditorNotices } from './editor-notices';
import { LivePreview } from './live-preview';

export function EditorScreen(entry: JobEntry) {
  const isSourceAvailable = useIsSourceAvailable(entry.job.id);
  return (
    <StackScreen title={getVideoTitle(entry.source)} subtitle={describeSource(entry)}>
      {isSourceAvailable ? <Editor {...entry} /> : <MissingSource jobId={entry.job.id} />}
    </StackScreen>
  );
}

function Editor({ job, source }: JobEntry) {
  const { editor } = useServices();
  const navigation = useNavigation();
  const showError = useShowError();
  const capability = useAppState((state) => state.capability);
  // Only the end of a drag is stored.
  const [draggedFrameMs, setDraggedFrameMs] = useState<number>();
  const [isPreviewPending, setIsPreviewPending] = useState(true);
  const frameMs = Math.round(draggedFrameMs ?? job.previewFrameMs);
  const plan = planExport(source, job, capability);

  function commitFrame(timeMs: number): void {
    editor.setPreviewFrame(job.id, timeMs).catch(showError);
    setDraggedFrameMs(undefined);
  }

  return (
    <StageLayout
      fillsHeight
      stage={
        <Stage source={source}>
          {(size) => (
            <LivePreview
              job={job}
              source={source}
              frameMs={frameMs}
              stage={size}
              onPendingChange={setIsPreviewPending}
            />
          )}
        </Stage>
      }
      toolbar={
        <>
          <ToolButton
            icon="content-cut"
            label="Trim"
            onPress={() => navigation.navigate('Trim', { jobId: job.id })}
          />
          <Scrubber
            label="Preview frame"
            timeMs={frameMs}
            startMs={job.trimStartMs}
            endMs={job.trimEndMs}
            fps={source.fps}
            onChange={setDraggedFrameMs}
            onCommit={commitFrame}
          />
          <ToolButton
            icon="compare"
            label="Compare"
            onPress={() => navigation.navigate('Compare', { jobId: job.id })}
          />
        </>
      }
      footer={<EditorFooter job={job} source={source} plan={plan} isPreviewPending={isPreviewPending} />}
    >
      <EditorNotices job={job} plan={plan} />
      <EditorControls job={job} source={source} outputSize={plan.size} />
    </StageLayout>
  );
}

function MissingSource({ jobId }: { jobId: string }) {
  const navigation = useNavigation();
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <EmptyState icon="movie-off-outline" {...ERROR_MESSAGES.sourceMissing}>
      <Button label="Go to Home" onPress={() => navigation.goBack()} />
      <Button kind="secondary" label="Delete" onPress={() => setIsDeleting(true)} />
      {isDeleting && <DeleteJobDialog jobId={jobId} onClose={() => setIsDeleting(false)} />}
    </EmptyState>
  );
}

/** "720p · 30 fps · 0:05 of 0:20 · HLG". */
function describeSource({ job, source }: JobEntry): string {
  const keptMs = getTrimDurationMs(job);
  const keptPrefix = keptMs < source.durationMs ? `${formatLength(keptMs)} of ` : '';
  const hdrSuffix = source.hdr === 'none' ? '' : ` · ${HDR_LABELS[source.hdr]}`;
  return `${formatResolutionAndFps(source, source.fps)} · ${keptPrefix}${formatLength(source.durationMs)}${hdrSuffix}`;
}
