import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { FULL_RECT, type NormalizedRect } from '../../domain/geometry';
import type { Job } from '../../domain/job';
import type { Preview, PreviewImage } from '../../domain/ports/video-engine';
import { useResource, type Resource } from '../hooks/use-resource';
import { useServices } from '../hooks/use-services';

const PREVIEW_DEBOUNCE_MS = 300;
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

  const [stillMs, setStillMs] = useState(frameMs);
  const { value: still, isPending: isStillPending } = useResource({
    key: [job.id, stillMs],
    load: async () => ({
      ...(await previews.renderStills(job.id, [stillMs], BACKDROP_MAX_EDGE)),
      frameMs: stillMs,
    }),
    release: (images) => images.release(),
    enabled: isFocused,
  });
  // Stills cannot be cancelled, so a drag asks for the next one only when the last has arrived.
  if (!isStillPending && stillMs !== frameMs) setStillMs(frameMs);

  const previewFrameMs = preview.value?.frameMs;
  return {
    preview,
    backdrop: still?.uris[0] ? { uri: still.uris[0], rect: FULL_RECT } : undefined,
    isSuperseded: still !== undefined && previewFrameMs !== frameMs && previewFrameMs !== still.frameMs,
  };
}
