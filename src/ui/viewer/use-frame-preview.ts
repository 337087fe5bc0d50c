import { useIsFocused } from '@react-navigation/native';
import { FULL_RECT, type NormalizedRect } from '../../domain/geometry';
import type { Job } from '../../domain/job';
import type { Preview, PreviewImage } from '../../domain/ports/video-engine';
import { useResource, type Resource } from '../hooks/use-resource';
import { useServices } from '../hooks/use-services';

const PREVIEW_DEBOUNCE_MS = 300;
const BACKDROP_DEBOUNCE_MS = 60;
const BACKDROP_MAX_EDGE = 960;

export interface FramePreview {
  /** The visible region, before and after. */
  preview: Resource<Preview>;
  /** The whole unprocessed frame, which shows while scrubbing and around the preview while panning. */
  backdrop: PreviewImage | undefined;
  /** The backdrop has moved on to another frame, so the preview must not cover it. */
  isSuperseded: boolean;
}

export function useFramePreview(
  job: Job,
  frameMs: number,
  visibleRect: NormalizedRect,
  enabled = true,
): FramePreview {
  const { previews } = useServices();
  const isFocused = useIsFocused();

  const preview = useResource({
    key: [job.id, job.scale, job.targetFps, job.denoise, job.accuracy, frameMs, visibleRect],
    load: async () => ({ ...(await previews.renderPreview(job.id, visibleRect, frameMs)), frameMs }),
    cancel: () => void previews.cancelPreview(),
    release: (images) => images.release(),
    debounceMs: PREVIEW_DEBOUNCE_MS,
    enabled: enabled && isFocused,
  });
  const { value: still } = useResource({
    key: [job.id, frameMs],
    load: async () => ({ ...(await previews.renderStills(job.id, [frameMs], BACKDROP_MAX_EDGE)), frameMs }),
    release: (images) => images.release(),
    debounceMs: BACKDROP_DEBOUNCE_MS,
    enabled: isFocused,
  });

  const previewFrameMs = preview.value?.frameMs;
  return {
    preview,
    backdrop: still?.uris[0] ? { uri: still.uris[0], rect: FULL_RECT } : undefined,
    isSuperseded: still !== undefined && previewFrameMs !== frameMs && previewFrameMs !== still.frameMs,
  };
}
