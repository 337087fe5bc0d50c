import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { Size } from '../../domain/geometry';
import type { SourceVideo } from '../../domain/video';
import { Button } from '../components/buttons';
import { EmptyState } from '../components/empty-state';
import { Spinner } from '../components/progress';
import { Thumbnail } from '../components/thumbnail';
import { useMeasuredSize } from '../hooks/use-layout';
import type { Resource } from '../hooks/use-resource';
import { ERROR_MESSAGES, type Message } from '../text/messages';
import { colors, radii, spacing } from '../theme';
import { fitSize } from './view-geometry';

/** A stage whose content needs its size. The content mounts once that is known. */
export function Stage({ source, children }: { source: SourceVideo; children(size: Size): ReactNode }) {
  const [size, handleLayout] = useMeasuredSize();
  return (
    <StageFrame source={source} onLayout={handleLayout}>
      {size && children(size)}
    </StageFrame>
  );
}

interface FittedStageProps {
  source: SourceVideo;
  /** Covers the whole stage. */
  overlay?: ReactNode;
  children?: ReactNode;
}

/** A stage whose children fill a box of the video's shape. */
export function FittedStage({ source, overlay, children }: FittedStageProps) {
  const [size, handleLayout] = useMeasuredSize();
  return (
    <StageFrame source={source} onLayout={handleLayout}>
      <View style={fitSize(source, size ?? { width: 0, height: 0 })}>{children}</View>
      {overlay}
    </StageFrame>
  );
}

export function StageMessage({ children, ...message }: Message & { children?: ReactNode }) {
  return (
    <View style={styles.message}>
      <EmptyState {...message}>{children}</EmptyState>
    </View>
  );
}

/** A spinner that leaves the last picture visible. */
export function StageProgress({ label }: { label: string }) {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.progress}>
      <Spinner />
    </View>
  );
}

/** Covers the stage with the reason why `resource` failed to load, if it did. */
export function StageError({ resource }: { resource: Resource<unknown> }) {
  if (!resource.errorCode || resource.errorCode === 'cancelled') return null;
  return (
    <StageMessage {...ERROR_MESSAGES[resource.errorCode]}>
      <Button kind="secondary" label="Try again" onPress={resource.retry} />
    </StageMessage>
  );
}

/** A dim glow of the video's own colours fills the letterbox. */
function StageFrame({ source, onLayout, children }: ViewProps & { source: SourceVideo }) {
  return (
    <View onLayout={onLayout} style={styles.stage}>
      <View style={styles.glow}>
        <Thumbnail source={source} blurRadius={40} opacity={0.24} />
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, borderRadius: radii.card, backgroundColor: colors.stage, overflow: 'hidden' },
  // Oversized, so that the blur's faded edges fall outside the stage.
  glow: { position: 'absolute', inset: -64 },
  content: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  progress: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
    pointerEvents: 'none',
  },
  message: { ...StyleSheet.absoluteFill, backgroundColor: colors.surface },
});
