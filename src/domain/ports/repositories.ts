import type { Job, Preferences } from '../job';
import type { SourceVideo } from '../video';

export interface Repository<Item extends { id: string }> {
  /** Null if the record is missing or fails validation. */
  get(id: string): Promise<Item | null>;
  /** Every valid record. Invalid ones are skipped and left in storage. */
  getAll(): Promise<Item[]>;
  /** True for invalid records too, so that their files are never treated as orphans. */
  has(id: string): Promise<boolean>;
  save(item: Item): Promise<void>;
  remove(id: string): Promise<void>;
}

export interface Repositories {
  jobs: Repository<Job>;
  sources: Repository<SourceVideo>;
  preferences: {
    get(): Promise<Preferences>;
    save(preferences: Preferences): Promise<void>;
  };
}
