import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { FULL_RECT, type NormalizedRect } from '../../domain/geometry';
import type { PreviewImage } from '../../domain/ports/video-engine';
import type { Viewport } from './use-viewport';
import { getPictureRect } from './view-geometry';

interface PictureLayerProps {
  viewport: Viewport;
  /** The region of the picture that the children cover. */
  rect?: NormalizedRect;
  children: ReactNode;
}

/** Placed by a transform alone, because layout rounds to pixels and would misalign two layers. */
export function PictureLayer({
  viewport: { camera, bounds },
  rect = FULL_RECT,
  children,
}: PictureLayerProps) {
  const width = Math.ceil(bounds.fitted.width);
  const height = Math.ceil(bounds.fitted.height);
  const placement = useAnimatedStyle(() => {
    const picture = getPictureRect(camera.get(), bounds);
    return {
      transform: [
        { translateX: picture.x + (rect.x + rect.width / 2) * picture.width - width / 2 },
        { translateY: picture.y + (rect.y + rect.height / 2) * picture.height - height / 2 },
        { scaleX: (rect.width * picture.width) / width },
        { scaleY: (rect.height * picture.height) / height },
      ],
    };
  });
  return <Animated.View style={[styles.layer, { width, height }, placement]}>{children}</Animated.View>;
}

interface ImageLayerProps {
  viewport: Viewport;
  image: PreviewImage | undefined;
  /** A hidden layer stays loaded, so that it reappears without delay. */
  isHidden?: boolean;
}

/** Keeps the previous image in its place until the next one is displayed, so that the stage never flashes. */
export function ImageLayer({ viewport, image, isHidden }: ImageLayerProps) {
  const [displayedImage, setDisplayedImage] = useState<PreviewImage>();
  if (!image) return null;
  const images = displayedImage && displayedImage.uri !== image.uri ? [displayedImage, image] : [image];
  return (
    <View style={[StyleSheet.absoluteFill, isHidden && styles.hidden]}>
      {images.map((entry) => (
        <PictureLayer key={entry.uri} viewport={viewport} rect={entry.rect}>
          <Image
            source={entry.uri}
            contentFit="fill"
            allowDownscaling={false}
            cachePolicy="none"
            loading="eager"
            accessibilityLabel=""
            onDisplay={() => setDisplayedImage(entry)}
            style={StyleSheet.absoluteFill}
          />
        </PictureLayer>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0 },
  hidden: { opacity: 0 },
});
