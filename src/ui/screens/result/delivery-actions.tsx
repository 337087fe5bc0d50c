import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { toAppError, type ErrorCode } from '../../../domain/errors';
import type { Job } from '../../../domain/job';
import { Button } from '../../components/buttons';
import { useShowError } from '../../components/error-toast';
import { Icon } from '../../components/icon';
import { ErrorNotice, Notice } from '../../components/notice';
import { Text } from '../../components/text';
import { useIsSystemUiBlocked, useServices } from '../../hooks/use-services';
import { playSuccessHaptic } from '../../platform/haptics';
import { ERROR_MESSAGES } from '../../text/messages';
import { PLATFORM_WORDING } from '../../text/platform-wording';
import { colors, spacing } from '../../theme';

/** Save and Share, with the outcome of the last save. */
export function DeliveryActions({ job, hasLocation }: { job: Job; hasLocation: boolean }) {
  const { library } = useServices();
  const showError = useShowError();
  const [isSaving, setIsSaving] = useState(false);
  const [errorCode, setErrorCode] = useState<ErrorCode>();
  const isBlocked = useIsSystemUiBlocked();
  const wording = PLATFORM_WORDING[library.saveTarget];

  async function saveOutput(): Promise<void> {
    setErrorCode(undefined);
    setIsSaving(true);
    try {
      if ((await library.saveOutput(job.id)) !== 'cancelled') playSuccessHaptic();
    } catch (error) {
      setErrorCode(toAppError(error, 'saveFailed').code);
    } finally {
      setIsSaving(false);
    }
  }

  return (
    <>
      {isBlocked && <Notice tone="info" {...ERROR_MESSAGES.busy} />}
      {errorCode && <ErrorNotice code={errorCode} />}
      {!errorCode && job.savedToPhotos && (
        <Notice tone="success" title="Saved" detail={wording.savedDetail} />
      )}
      {hasLocation && (
        <View style={styles.row}>
          <Icon name="map-marker-outline" size={18} color={colors.textMuted} />
          <Text variant="caption" color="textMuted" constrained style={styles.locationText}>
            This video includes where it was filmed.
          </Text>
        </View>
      )}
      <View style={styles.row}>
        <Button
          icon="tray-arrow-down"
          label={wording.saveLabel}
          isBusy={isSaving}
          disabled={isBlocked}
          onPress={saveOutput}
          style={styles.save}
        />
        {library.canShare && (
          <Button
            kind="secondary"
            label="Share"
            disabled={isBlocked}
            onPress={() => library.shareOutput(job.id).catch(showError)}
            style={styles.share}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  locationText: { flex: 1 },
  save: { flexGrow: 3 },
  share: { flexGrow: 1 },
});
