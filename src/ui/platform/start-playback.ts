import type { VideoPlayer, VideoView } from 'expo-video';

export type StartPlayback = (player: VideoPlayer, view: VideoView | null) => void;

export const startPlayback: StartPlayback = (player) => player.play();
