import type { StartPlayback } from './start-playback';

/**
 * `player.play()` leaves the element's promise unhandled, and that promise rejects whenever a pause or an
 * unmount comes first. Real failures still arrive as the player's `error` status.
 */
export const startPlayback: StartPlayback = (_player, view) => {
  const element: HTMLVideoElement | undefined = view?.nativeRef.current;
  element?.play().catch(() => undefined);
};
