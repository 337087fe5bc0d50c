import { VideoView, type VideoViewProps } from 'expo-video';
import { useState, type Ref } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { SourceVideo } from '../../domain/video';
import { IconButton } from '../components/buttons';
import { Icon } from '../components/icon';
import type { Playback } from '../hooks/use-playback';
import { colors, radii, spacing } from '../theme';
import { FittedStage, StageMessage } from './stage';

/** A video without controls that fills its parent. */
export function VideoSurface(props: VideoViewProps & { ref: Ref<VideoView> }) {
  return (
    <VideoView
      nativeControls={false}
      contentFit="contain"

      playsInline
      allowsVideoFrameAnalysis={false}
      style={styles.video}
      {...props}
    />
  );
}

interface VideoStageProps {
  source: SourceVideo;
  playback: Playback;
  viewRef: Ref<VideoView>;
}

/** A video that plays and pauses on a tap. Keyboards and screen readers use `PlayButton`. */
export function VideoStage({ source, playback, viewRef }: VideoStageProps) {
  const [isFullscreen, setIsFullscreen] = useState(false);
  const overlay = playback.hasFailed ? (
    <StageMessage
      title="This video can't be played here."
      detail="The player doesn't support its format. Everything else still works."
    />
  ) : (
    <Pressable accessible={false} tabIndex={-1} onPress={playback.togglePlayback} style={styles.tapArea}>
      {!playback.isPlaying && (
        <View style={styles.playBadge}>
          <Icon name="play" size={32} />
        </View>
      )}
    </Pressable>
  );
  return (
    <FittedStage source={source} overlay={overlay}>
      <VideoSurface
        ref={viewRef}
        player={playback.player}
        nativeControls={isFullscreen}
        fullscreenOptions={{ enable: true }}
        onFullscreenEnter={() => setIsFullscreen(true)}
        onFullscreenExit={() => setIsFullscreen(false)}
      />
    </FittedStage>
  );
}

export function PlayButton({
  isPlaying,
  hasFailed,
  togglePlayback,
}: Pick<Playback, 'isPlaying' | 'hasFailed' | 'togglePlayback'>) {
  return (
    <IconButton
      icon={isPlaying ? 'pause' : 'play'}
      label={isPlaying ? 'Pause' : 'Play'}
      disabled={hasFailed}
      onPress={togglePlayback}
      style={styles.playButton}
    />
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
  tapArea: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  playBadge: { padding: spacing.md, borderRadius: radii.pill, backgroundColor: colors.overlay },
  playButton: { backgroundColor: colors.raised },
});
