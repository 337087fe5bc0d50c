import type { ExportPlan } from '../../../domain/export-plan';
import type { Job } from '../../../domain/job';
import { ErrorNotice, Notice } from '../../components/notice';
import { describeWarning, ERROR_MESSAGES } from '../../text/messages';

/** What the next export will lose, and how the last one ended. */
export function EditorNotices({ job, plan }: { job: Job; plan: ExportPlan }) {
  return (
    <>
      {plan.warnings.map((warning) => (
        <Notice key={warning} tone="warning" {...describeWarning(warning, plan.hdr)} />
      ))}
      {job.state === 'failed' && <ErrorNotice code={job.errorCode ?? 'internal'} />}
      {job.state === 'cancelled' && <Notice tone="info" {...ERROR_MESSAGES.cancelled} />}
    </>
  );
}
