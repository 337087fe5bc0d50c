import type { Platform } from '../../domain/ports/platform';
import type { Repositories } from '../../domain/ports/repositories';
import type { JobRecords } from './job-records';
import type { AppStore } from './state';

/** The dependencies that the use cases share. */
export interface ServiceContext extends Platform {
  repositories: Repositories;
  store: AppStore;
  records: JobRecords;
}
