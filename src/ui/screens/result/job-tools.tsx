import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ToolButton } from '../../components/buttons';
import { ConfirmDialog } from '../../components/confirm-dialog';
import { DeleteJobDialog } from '../../components/delete-job-dialog';
import { Notice } from '../../components/notice';
import { useServices } from '../../hooks/use-services';
import { useIsSourceAvailable } from '../../hooks/use-stored-files';
import { ERROR_MESSAGES } from '../../text/messages';
import { spacing } from '../../theme';

/** Compare, Edit again and Delete. The first two need the source. */
export function JobTools({ jobId }: { jobId: string }) {
  const { library } = useServices();
  const navigation = useNavigation();
  const isSourceAvailable = useIsSourceAvailable(jobId);
  const [dialog, setDialog] = useState<'edit' | 'delete'>();
  const closeDialog = () => setDialog(undefined);
  return (
    <>
      <View style={styles.tools}>
        <ToolButton
          icon="compare"
          label="Compare"
          disabled={!isSourceAvailable}
          onPress={() => navigation.navigate('Compare', { jobId })}
          style={styles.tool}
        />
        <ToolButton
          icon="tune-variant"
          label="Edit again"
          disabled={!isSourceAvailable}
          onPress={() => setDialog('edit')}
          style={styles.tool}
        />
        <ToolButton
          icon="trash-can-outline"
          label="Delete"
          onPress={() => setDialog('delete')}
          style={styles.tool}
        />
      </View>
      {!isSourceAvailable && <Notice tone="info" {...ERROR_MESSAGES.sourceMissing} />}
      {dialog === 'delete' && <DeleteJobDialog jobId={jobId} onClose={closeDialog} />}
      {dialog === 'edit' && (
        <ConfirmDialog
          title="Discard this version?"
          detail="Editing again removes the enhanced video from Burnish. Your settings and any copies you saved are kept."
          confirmLabel="Discard"
          onConfirm={() => library.reopenJob(jobId)}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', gap: spacing.sm },
  tool: { flex: 1 },
});
