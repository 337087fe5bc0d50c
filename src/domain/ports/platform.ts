import type { StoredPath, VideoOrigin } from '../video';
import type { FileStore } from './files';
import type { VideoEngine } from './video-engine';

export type Unsubscribe = () => void;

export interface PickedVideo {
  fileName: string;
  /** Puts a copy in app storage and leaves the user's original untouched. Rejects with `notEnoughSpace`. */
  copyTo(path: StoredPath): Promise<void>;
}

export interface VideoPicker {
  /** Resolves to null if the user dismisses the picker. Rejects with `importPermissionDenied`. */
  pickVideo(origin: VideoOrigin): Promise<PickedVideo | null>;
  /** The bundled sample clip. */
  getSample(): Promise<PickedVideo>;
}

/** `unconfirmed`: the file was handed over, as in a browser download, with no report of the outcome. */
export type SaveOutcome = 'confirmed' | 'unconfirmed' | 'cancelled';

export interface VideoDelivery {
  /** Where `saveVideo` puts the file, which decides the words on screen. */
  readonly saveTarget: 'photos' | 'download';
  readonly canShare: boolean;
  /** Rejects with `savePermissionDenied` or `saveFailed`. */
  saveVideo(
    path: StoredPath,
    fileName: string,
    options: { needsConfirmation: boolean },
  ): Promise<SaveOutcome>;
  shareVideo(path: StoredPath, fileName: string): Promise<void>;
}

export interface Device {
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): Unsubscribe;
  /** Fires when the system suspends the app's work. A hidden browser tab keeps working, so it never fires. */
  onSuspend(listener: () => void): Unsubscribe;
  /** Fires when another instance of the app (a browser tab) may have changed the stored records. */
  onExternalChange(listener: () => void): Unsubscribe;
  /**
   * Takes a lock shared by all instances of the app, and returns its release function, or null if it is held.
   * A lock is released when its instance ends.
   */
  tryLock(name: string): Promise<Unsubscribe | null>;
  openSystemSettings(): Promise<void>;
  createId(): string;
}

/** Everything that the use cases need from a platform. */
export interface Platform {
  engine: VideoEngine;
  files: FileStore;
  picker: VideoPicker;
  delivery: VideoDelivery;
  device: Device;
}
