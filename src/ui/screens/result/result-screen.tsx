import type { VideoView } from 'expo-video';
import { useRef } from 'react';
import { getTrimDurationMs } from '../../../domain/trim';
import type { VideoInfo } from '../../../domain/video';
import type { JobEntry } from '../../../services/app/job-records';
import { IconButton } from '../../components/buttons';
import { useShowError } from '../../components/error-toast';
import { FactGrid } from '../../components/fact-grid';
import { StackScreen } from '../../components/screen';
import { Scrubber } from '../../components/scrubber';
import { StageLayout } from '../../components/stage-layout';
import { useWindowLayout } from '../../hooks/use-layout';
import { usePlayback } from '../../hooks/use-playback';
import { useResource } from '../../hooks/use-resource';
import { useServices } from '../../hooks/use-services';
import { formatBytes, formatDimensions, formatFps, formatLength } from '../../text/format';
import { getVideoTitle, summarizeJob } from '../../text/job-text';
import { HDR_LABELS } from '../../text/messages';
import { PlayButton, VideoStage } from '../../viewer/video-stage';
import { DeliveryActions } from './delivery-actions';
import { JobTools } from './job-tools';
import { MissingOutput } from './missing-output';
import { ResultHeadline } from './result-headline';

export function ResultScreen({ job, source }: JobEntry) {
  const { library } = useServices();
  const { outputUri } = job;
  const info = useResource({ key: [outputUri], load: () => library.probeOutput(job.id) });
  const uri = useResource({ key: [outputUri], load: async () => outputUri && library.resolveUri(outputUri) });
  const isMissing = !outputUri || uri.errorCode !== undefined || info.errorCode === 'outputMissing';
  return (
    <StackScreen title={getVideoTitle(source)} subtitle={summarizeJob(job, source)}>
      {isMissing && <MissingOutput job={job} />}
      {!isMissing && uri.value && <Output job={job} source={source} uri={uri.value} info={info.value} />}
    </StackScreen>
  );
}

interface OutputProps extends JobEntry {
  uri: string;
  /** Read from the output file. Undefined until the probe has finished. */
  info: VideoInfo | undefined;
}

function Output({ job, source, uri, info }: OutputProps) {
  const showError = useShowError();
  const { isShort } = useWindowLayout();
  const durationMs = getTrimDurationMs(job);
  const viewRef = useRef<VideoView>(null);
  const playback = usePlayback(uri, viewRef, 0, durationMs);
  return (
    <StageLayout
      stage={<VideoStage source={source} playback={playback} viewRef={viewRef} />}
      toolbar={
        <>
          <PlayButton {...playback} />
          <Scrubber
            label="Position"
            timeMs={playback.positionMs}
            startMs={0}
            endMs={durationMs}
            fps={(info ?? source).fps}
            onChange={playback.seekTo}
          />
          <IconButton
            icon="arrow-expand"
            label="Full screen"
            disabled={playback.hasFailed}
            onPress={() => viewRef.current?.enterFullscreen().catch(showError)}
          />
        </>
      }
      footer={<DeliveryActions job={job} hasLocation={info?.latitude !== undefined} />}
    >
      {!isShort && <ResultHeadline job={job} source={source} />}
      <FactGrid
        facts={[
          { label: 'Resolution', value: info && formatDimensions(info) },
          { label: 'Frame rate', value: info && formatFps(info.fps) },
          { label: 'Size', value: formatBytes(job.outputBytes ?? 0) },
          { label: 'HDR', value: info && HDR_LABELS[info.hdr] },
          { label: 'Length', value: info && formatLength(info.durationMs) },
          { label: 'Sound', value: info && (info.hasAudio ? 'Original' : 'None') },
        ]}
      />
      <JobTools jobId={job.id} />
    </StageLayout>
  );
}
