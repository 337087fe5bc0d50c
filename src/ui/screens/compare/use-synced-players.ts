import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer, type VideoView } from 'expo-video';
import { useEffect, type RefObject } from 'react';
import { clamp } from '../../../domain/geometry';
import type { MotionClips } from '../../../services/app/preview-service';
import { seekPlayer } from '../../hooks/use-playback';
import { startPlayback } from '../../platform/start-playback';

const SYNC_INTERVAL_MS = 100;
/** Under half a frame at 120 fps. */
const DRIFT_TOLERANCE_SECONDS = 0.004;
/** Longer than two sync intervals, so that the correction does not overshoot. */
const CATCH_UP_SECONDS = 0.3;

export interface MotionSettings {
  speed: number;
  isPlaying: boolean;
}

/** Loops both clips in step. The smooth clip leads, so that corrections never disturb its motion. */
export function useSyncedPlayers(
  clips: MotionClips | undefined,
  settings: MotionSettings | null,
  originalViewRef: RefObject<VideoView | null>,
  smoothViewRef: RefObject<VideoView | null>,
): Record<'original' | 'smooth', VideoPlayer> {
  const original = useVideoPlayer(clips?.originalUri ?? null, mutePlayer);
  const smooth = useVideoPlayer(clips?.smoothUri ?? null, mutePlayer);
  const speed = clips && settings?.isPlaying ? settings.speed : 0;

  // Independent looping would let the clips drift apart, since their lengths differ by part of a frame.
  useEventListener(smooth, 'playToEnd', () => {
    seekPlayer(original, 0);
    seekPlayer(smooth, 0);
    if (speed === 0) return;
    startPlayback(original, originalViewRef.current);
    startPlayback(smooth, smoothViewRef.current);
  });

  useEffect(() => {
    if (speed === 0) return pauseInStep(smooth, original);
    correctDrift(smooth, original, speed);
    startPlayback(original, originalViewRef.current);
    startPlayback(smooth, smoothViewRef.current);
    const timer = setInterval(() => correctDrift(smooth, original, speed), SYNC_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [original, smooth, speed, originalViewRef, smoothViewRef]);

  return { original, smooth };
}

function mutePlayer(player: VideoPlayer): void {
  player.muted = true;
}

function pauseInStep(leader: VideoPlayer, follower: VideoPlayer): void {
  leader.pause();
  follower.pause();
  follower.currentTime = leader.currentTime;
}

/** Adjusts the follower's rate, because a seek would stall it. */
function correctDrift(leader: VideoPlayer, follower: VideoPlayer, speed: number): void {
  const drift = leader.currentTime - follower.currentTime;
  const correction = Math.abs(drift) < DRIFT_TOLERANCE_SECONDS ? 0 : drift / CATCH_UP_SECONDS;
  if (leader.playbackRate !== speed) leader.playbackRate = speed;
  follower.playbackRate = clamp(speed + correction, speed / 2, speed * 2);
}
