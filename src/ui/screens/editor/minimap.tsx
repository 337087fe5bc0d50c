import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { SourceVideo } from '../../../domain/video';
import { Icon } from '../../components/icon';
import { Thumbnail } from '../../components/thumbnail';
import { colors, radii, spacing, TOUCH_TARGET } from '../../theme';
import type { Viewport } from '../../viewer/use-viewport';
import { fitSize, getVisibleRect } from '../../viewer/view-geometry';

const MAX_MAP_SIZE = { width: 68, height: 52 };

interface MinimapProps {
  source: SourceVideo;
  viewport: Viewport;
  closeUpZoom: number;
}

/** Marks the visible region on the whole frame. A press switches between the close-up and the whole frame. */
export function Minimap({ source, viewport, closeUpZoom }: MinimapProps) {
  const { camera, bounds } = viewport;
  const { width, height } = fitSize(source, MAX_MAP_SIZE);
  const isZoomed = viewport.zoom > 1;
  const regionStyle = useAnimatedStyle(() => {
    const rect = getVisibleRect(camera.get(), bounds);
    return {
      left: rect.x * width,
      top: rect.y * height,
      width: rect.width * width,
      height: rect.height * height,
    };
  });
  return (
    <TouchableRipple
      role="button"
      aria-label={isZoomed ? 'Show the whole picture' : 'Show a close-up'}
      borderless
      onPress={() => (isZoomed ? viewport.runCommand('reset') : viewport.zoomBy(closeUpZoom))}
      style={styles.button}
    >
      <View style={styles.content}>
        <Icon name={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'} size={20} />
        <View style={[styles.map, { width, height }]}>
          <Thumbnail source={source} opacity={0.65} />
          <Animated.View style={[styles.region, regionStyle]} />
        </View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.sm,
    top: spacing.sm,
    borderRadius: radii.small,
    backgroundColor: colors.overlay,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: TOUCH_TARGET,
    padding: spacing.xs,
    paddingLeft: spacing.sm,
  },
  map: { borderRadius: spacing.xs, overflow: 'hidden' },
  region: { position: 'absolute', borderWidth: 1.5, borderRadius: spacing.xs, borderColor: colors.text },
});
