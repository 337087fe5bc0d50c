import { useServices } from '../hooks/use-services';
import { ConfirmDialog } from './confirm-dialog';

export function DeleteJobDialog({ jobId, onClose }: { jobId: string; onClose(): void }) {
  const { library } = useServices();
  return (
    <ConfirmDialog
      title="Delete this video?"
      detail="It will be removed from Burnish, with its enhanced version. Your original and any copies you saved stay where they are."
      confirmLabel="Delete"
      onConfirm={() => library.deleteJob(jobId)}
      onClose={onClose}
    />
  );
}
