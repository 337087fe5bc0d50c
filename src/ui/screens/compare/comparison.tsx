import type { VideoView } from 'expo-video';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { getOutputFps } from '../../../domain/frame-rate';
import type { Size } from '../../../domain/geometry';
import type { JobEntry } from '../../../services/app/job-records';
import { IconButton } from '../../components/buttons';
import { Tag } from '../../components/tag';
import { Text } from '../../components/text';
import { useResource } from '../../hooks/use-resource';
import { useServices } from '../../hooks/use-services';
import { formatFactor, formatFps } from '../../text/format';
import { colors, radii, spacing } from '../../theme';
import { GestureSurface } from '../../viewer/gesture-surface';
import { ImageLayer, PictureLayer } from '../../viewer/picture-layers';
import { SplitView } from '../../viewer/split-view';
import { StageError, StageProgress } from '../../viewer/stage';
import { useFramePreview } from '../../viewer/use-frame-preview';
import { useViewport, type Viewport } from '../../viewer/use-viewport';
import { VideoSurface } from '../../viewer/video-stage';
import { fitSize, getCloseUpZoom } from '../../viewer/view-geometry';
import { useSyncedPlayers, type MotionSettings } from './use-synced-players';

const MAX_ZOOM = 8;
const MAX_INITIAL_ZOOM = 4;
/** On Android, only a texture view can be clipped, scaled and overlapped. */
const LAYER_VIDEO_PROPS = { contentFit: 'fill', surfaceType: 'textureView' } as const;

interface ComparisonProps extends JobEntry {
  stage: Size;
  frameMs: number;
  /** Null compares one frame. */
  motion: MotionSettings | null;
}

/** The original left of the divider and the enhanced picture right of it, under one viewport. */
export function Comparison({ job, source, stage, frameMs, motion }: ComparisonProps) {
  const { previews } = useServices();
  const initialZoom = Math.min(MAX_INITIAL_ZOOM, getCloseUpZoom(source, stage));
  const viewport = useViewport({ stage, fitted: fitSize(source, stage), maxZoom: MAX_ZOOM }, initialZoom);
  const { preview, backdrop, isSuperseded } = useFramePreview(job, frameMs, viewport.visibleRect, !motion);
  const clips = useResource({
    key: [job.id, frameMs],
    load: () => previews.renderMotionPreview(job.id, frameMs),
    cancel: () => void previews.cancelPreview(),
    release: (files) => files.release(),
    enabled: motion !== null,
  });
  const activeClips = motion && !clips.isPending && !clips.errorCode ? clips.value : undefined;
  const originalViewRef = useRef<VideoView>(null);
  const smoothViewRef = useRef<VideoView>(null);
  const players = useSyncedPlayers(activeClips, motion, originalViewRef, smoothViewRef);

  const original = (
    <View testID="original-side" style={StyleSheet.absoluteFill}>
      <ImageLayer viewport={viewport} image={preview.value?.original} isHidden={isSuperseded} />
      {activeClips && (
        <PictureLayer viewport={viewport}>
          <VideoSurface ref={originalViewRef} player={players.original} {...LAYER_VIDEO_PROPS} />
        </PictureLayer>
      )}
      <Tag label={motion ? `Original · ${formatFps(source.fps)}` : 'Original'} style={styles.leftTag} />
    </View>
  );
  const enhanced = (
    <View testID="enhanced-side" style={StyleSheet.absoluteFill}>
      <ImageLayer viewport={viewport} image={preview.value?.enhanced} isHidden={isSuperseded} />
      {activeClips && (
        <PictureLayer viewport={viewport}>
          <VideoSurface ref={smoothViewRef} player={players.smooth} {...LAYER_VIDEO_PROPS} />
        </PictureLayer>
      )}
      <Tag
        label={motion ? `Smooth · ${formatFps(getOutputFps(source.fps, job.targetFps))}` : 'Enhanced'}
        isHighlighted
        style={styles.rightTag}
      />
    </View>
  );

  const resource = motion ? clips : preview;
  return (
    <View style={StyleSheet.absoluteFill}>
      <ImageLayer viewport={viewport} image={backdrop} />
      <SplitView width={stage.width} left={original} right={enhanced}>
        <GestureSurface viewport={viewport} label="Before and after" />
      </SplitView>
      <ZoomControls viewport={viewport} />
      {resource.isPending && <StageProgress label="Updating preview" />}
      <StageError resource={resource} />
    </View>
  );
}

function ZoomControls({ viewport: { zoom, runCommand } }: { viewport: Viewport }) {
  return (
    <View style={styles.zoomControls}>
      <IconButton icon="minus" label="Zoom out" disabled={zoom <= 1} onPress={() => runCommand('zoomOut')} />
      <Text variant="label" role="status" aria-label={`Zoom ${formatFactor(zoom)}`} tabular constrained>
        {formatFactor(zoom)}
      </Text>
      <IconButton
        icon="plus"
        label="Zoom in"
        disabled={zoom >= MAX_ZOOM}
        onPress={() => runCommand('zoomIn')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  leftTag: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  rightTag: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  zoomControls: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
});
