import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import type { SourceVideo } from '../../domain/video';
import { useFileUri } from '../hooks/use-stored-files';
import { colors } from '../theme';

interface ThumbnailProps {
  source: SourceVideo;
  blurRadius?: number;
  opacity?: number;
}

/** Covers its parent with the video's stored thumbnail. */
export function Thumbnail({ source, blurRadius, opacity }: ThumbnailProps) {
  const uri = useFileUri(source.thumbnailUri).value;
  if (!uri) return null;
  return (
    <Image
      source={uri}
      blurRadius={blurRadius}
      cachePolicy="memory"
      accessibilityLabel=""
      style={[styles.image, { opacity }]}
    />
  );
}

/** A thumbnail that brightens from left to right as `progress` runs from 0 to 1. */
export function ProgressThumbnail({ source, progress }: { source: SourceVideo; progress: number }) {
  return (
    <>
      <Thumbnail source={source} />
      <View style={[styles.unfinishedPart, { left: `${progress * 100}%` }]} />
    </>
  );
}

const styles = StyleSheet.create({
  image: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  unfinishedPart: {
    ...StyleSheet.absoluteFill,
    borderLeftWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.scrim,
  },
});
