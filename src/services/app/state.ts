import { createStore, type StoreApi } from 'zustand/vanilla';
import { deriveCapability, type DeviceCapability } from '../../domain/capability';
import { DEFAULT_PREFERENCES, type Job, type Preferences } from '../../domain/job';
import type { ExportProgress } from '../../domain/ports/video-engine';
import type { SourceVideo } from '../../domain/video';

/** The export that this instance of the app is running. */
export interface ActiveExport extends ExportProgress {
  jobId: string;
  /** Epoch milliseconds. */
  startedAtMs: number;
  /** Null until enough frames have been timed. */
  remainingMs: number | null;
}

export interface AppState {
  capability: DeviceCapability;
  /** Newest first. */
  jobs: Job[];
  /** By id. Holds the source of every job in `jobs`. */
  sources: Record<string, SourceVideo>;
  preferences: Preferences;
  activeExport: ActiveExport | null;
}

export type AppStore = StoreApi<AppState>;

export function createAppStore(): AppStore {
  return createStore<AppState>(() => ({
    capability: deriveCapability({ encoderLimits: [], dolbyVisionProfiles: [] }, false),
    jobs: [],
    sources: {},
    preferences: DEFAULT_PREFERENCES,
    activeExport: null,
  }));
}

export function selectJob(state: AppState, jobId: string): Job | undefined {
  return state.jobs.find(({ id }) => id === jobId);
}

export function selectOutputBytes(state: AppState): number {
  return state.jobs.reduce((sum, job) => sum + (job.outputBytes ?? 0), 0);
}
