import { useIsFocused } from '@react-navigation/native';
import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer, type VideoView } from 'expo-video';
import { useEffect, useState, type RefObject } from 'react';
import { startPlayback } from '../platform/start-playback';

const POLL_INTERVAL_MS = 50;

export interface Playback {
  player: VideoPlayer;
  isPlaying: boolean;
  /** The system player supports fewer formats than the engine. */
  hasFailed: boolean;
  positionMs: number;
  togglePlayback(): void;
  /** Pauses on the frame at `timeMs`. */
  seekTo(timeMs: number): void;
}

/** Plays `uri` from `startMs` to `endMs`, and pauses when the screen loses focus. */
export function usePlayback(
  uri: string,
  viewRef: RefObject<VideoView | null>,
  startMs: number,
  endMs: number,
): Playback {
  const player = useVideoPlayer(uri);
  const isFocused = useIsFocused();
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: false });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const [initialPositionMs] = useState(startMs);
  const [positionMs, setPositionMs] = useState(startMs);

  useEffect(() => seekPlayer(player, initialPositionMs), [player, initialPositionMs]);
  useEventListener(player, 'playToEnd', () => setPositionMs(endMs));

  useEffect(() => {
    if (!isFocused) player.pause();
  }, [player, isFocused]);

  useEffect(() => {
    if (!isPlaying) return;
    const timer = setInterval(() => {
      const currentMs = player.currentTime * 1000;
      setPositionMs(Math.min(currentMs, endMs));
      if (currentMs >= endMs) player.pause();
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [player, isPlaying, endMs]);

  function seekTo(timeMs: number): void {
    player.pause();
    seekPlayer(player, timeMs);
    setPositionMs(timeMs);
  }

  function togglePlayback(): void {
    if (isPlaying) return player.pause();
    if (positionMs < startMs || positionMs >= endMs - POLL_INTERVAL_MS) seekTo(startMs);
    startPlayback(player, viewRef.current);
  }

  return { player, isPlaying, hasFailed: status === 'error', positionMs, togglePlayback, seekTo };
}

export function seekPlayer(player: VideoPlayer, timeMs: number): void {
  player.currentTime = timeMs / 1000;
}
