import { StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import type { Message } from '../text/messages';
import { radii, spacing } from '../theme';
import { Button } from './buttons';
import { useShowError } from './error-toast';
import { Overlay } from './overlay';
import { Text } from './text';

interface ConfirmDialogProps extends Message {
  confirmLabel: string;
  onConfirm(): Promise<void>;
  /** Called after either choice. */
  onClose(): void;
}

/** Asks before a destructive action. It is open for as long as it is rendered. */
export function ConfirmDialog({ title, detail, confirmLabel, onConfirm, onClose }: ConfirmDialogProps) {
  const showError = useShowError();

  function handleConfirm(): void {
    onClose();
    onConfirm().catch(showError);
  }

  // Paper's Dialog alone neither traps keyboard focus nor closes on Escape.
  return (
    <Overlay title={title} onClose={onClose}>
      <Dialog visible onDismiss={onClose} style={styles.dialog}>
        <Dialog.Content style={styles.content}>
          <Text variant="heading" role="heading" constrained>
            {title}
          </Text>
          <Text color="textMuted" constrained>
            {detail}
          </Text>
          <View style={styles.actions}>
            <Button kind="secondary" label="Cancel" onPress={onClose} style={styles.action} />
            <Button kind="destructive" label={confirmLabel} onPress={handleConfirm} style={styles.action} />
          </View>
        </Dialog.Content>
      </Dialog>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { width: '88%', maxWidth: 400, alignSelf: 'center', borderRadius: radii.sheet },
  content: { gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.lg },
  action: { flexGrow: 1 },
});
