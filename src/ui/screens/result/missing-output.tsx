import { useState } from 'react';
import type { Job } from '../../../domain/job';
import { Button } from '../../components/buttons';
import { DeleteJobDialog } from '../../components/delete-job-dialog';
import { EmptyState } from '../../components/empty-state';
import { useShowError } from '../../components/error-toast';
import { useServices } from '../../hooks/use-services';
import { useIsSourceAvailable } from '../../hooks/use-stored-files';
import { ERROR_MESSAGES } from '../../text/messages';
import { PLATFORM_WORDING } from '../../text/platform-wording';

/** A finished job whose output was cleared, or deleted after saving. */
export function MissingOutput({ job }: { job: Job }) {
  const { library } = useServices();
  const showError = useShowError();
  const isSourceAvailable = useIsSourceAvailable(job.id);
  const [isDeleting, setIsDeleting] = useState(false);
  const savedMessage = {
    title: 'Saved',
    detail: `${PLATFORM_WORDING[library.saveTarget].savedDetail} The copy in Burnish was removed to free up space.`,
  };
  return (
    <EmptyState
      icon={job.savedToPhotos ? 'movie-check-outline' : 'movie-off-outline'}
      {...(job.savedToPhotos ? savedMessage : ERROR_MESSAGES.outputMissing)}
    >
      {isSourceAvailable && (
        <Button label="Enhance again" onPress={() => library.reopenJob(job.id).catch(showError)} />
      )}
      <Button kind="secondary" label="Delete" onPress={() => setIsDeleting(true)} />
      {isDeleting && <DeleteJobDialog jobId={job.id} onClose={() => setIsDeleting(false)} />}
    </EmptyState>
  );
}
