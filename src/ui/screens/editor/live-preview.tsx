import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { TouchableRipple } from 'react-native-paper';
import type { Size } from '../../../domain/geometry';
import type { JobEntry } from '../../../services/app/job-records';
import { Icon } from '../../components/icon';
import { Tag } from '../../components/tag';
import { Text } from '../../components/text';
import { colors, radii, spacing, TOUCH_TARGET } from '../../theme';
import { GestureSurface } from '../../viewer/gesture-surface';
import { ImageLayer } from '../../viewer/picture-layers';
import { StageError, StageProgress } from '../../viewer/stage';
import { useFramePreview } from '../../viewer/use-frame-preview';
import { useViewport } from '../../viewer/use-viewport';
import { fitSize, getCloseUpZoom } from '../../viewer/view-geometry';
import { Minimap } from './minimap';

const HOLD_DELAY_MS = 180;

interface LivePreviewProps extends JobEntry {
  frameMs: number;
  stage: Size;
  onPendingChange(isPending: boolean): void;
}

/** Opens on a close-up, because a whole frame on a phone is too small to show any gain. */
export function LivePreview({ job, source, frameMs, stage, onPendingChange }: LivePreviewProps) {
  const closeUpZoom = getCloseUpZoom(source, stage);
  // Twice the close-up gives every pixel of a 4x output a point of its own.
  const viewport = useViewport(
    { stage, fitted: fitSize(source, stage), maxZoom: closeUpZoom * 2 },
    closeUpZoom,
  );
  const { preview, backdrop, isSuperseded } = useFramePreview(job, frameMs, viewport.visibleRect);
  const [isHeld, setIsHeld] = useState(false);
  // A tap pins the original, for those who cannot press and hold.
  const [isPinned, setIsPinned] = useState(false);
  const showsOriginal = isHeld || isPinned;
  const showsEnhanced = !showsOriginal && !isSuperseded && preview.value !== undefined;

  useEffect(() => onPendingChange(preview.isPending), [onPendingChange, preview.isPending]);

  // Unlike a long press, this stays active if the finger drifts.
  const hold = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .activateAfterLongPress(HOLD_DELAY_MS)
    .onStart(() => setIsHeld(true))
    .onFinalize(() => setIsHeld(false));

  return (
    <View style={StyleSheet.absoluteFill}>
      <ImageLayer viewport={viewport} image={backdrop} />
      <ImageLayer
        viewport={viewport}
        image={preview.value?.original}
        isHidden={isSuperseded || !showsOriginal}
      />
      <ImageLayer viewport={viewport} image={preview.value?.enhanced} isHidden={!showsEnhanced} />
      <GestureSurface viewport={viewport} label="Preview" gesture={Gesture.Race(hold, viewport.gesture)} />
      <Tag
        label={showsEnhanced ? 'Enhanced' : 'Original'}
        isHighlighted={showsEnhanced}
        style={styles.sideTag}
      />
      <TouchableRipple
        role="button"
        aria-label={isPinned ? 'Show enhanced' : 'Hold for original'}
        borderless
        delayLongPress={HOLD_DELAY_MS}
        onPress={() => setIsPinned(!isPinned)}
        onLongPress={() => setIsHeld(true)}
        onPressOut={() => setIsHeld(false)}
        style={styles.holdTarget}
      >
        <View style={styles.holdButton}>
          <Icon name={isPinned ? 'creation' : 'gesture-tap-hold'} size={16} />
          <Text variant="tag" constrained>
            {isPinned ? 'Show enhanced' : 'Hold for original'}
          </Text>
        </View>
      </TouchableRipple>
      <Minimap source={source} viewport={viewport} closeUpZoom={closeUpZoom} />
      {preview.isPending && <StageProgress label="Updating preview" />}
      <StageError resource={preview} />
    </View>
  );
}

const styles = StyleSheet.create({
  sideTag: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  holdTarget: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    minHeight: TOUCH_TARGET,
    padding: spacing.sm,
    borderRadius: radii.card,
  },
  holdButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.small,
    backgroundColor: colors.overlay,
  },
});
