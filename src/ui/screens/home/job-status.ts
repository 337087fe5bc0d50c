import type { Job } from '../../../domain/job';
import { formatPercent } from '../../text/format';
import type { ColorName } from '../../theme';

export interface JobStatus {
  label: string;
  color: ColorName;
}

export function getJobStatus(job: Job, progress: number): JobStatus {
  switch (job.state) {
    case 'draft':
      return { label: 'Draft', color: 'text' };
    case 'queued':
      return { label: 'Waiting', color: 'accent' };
    case 'processing':
      return { label: `Enhancing ${formatPercent(progress)}`, color: 'accent' };
    case 'failed':
      return { label: job.errorCode === 'interrupted' ? 'Interrupted' : 'Failed', color: 'danger' };
    case 'cancelled':
      return { label: 'Cancelled', color: 'text' };
    case 'done':
      if (job.savedToPhotos) return { label: 'Saved', color: 'success' };
      return job.outputUri ? { label: 'Done', color: 'success' } : { label: 'Cleared', color: 'text' };
  }
}
