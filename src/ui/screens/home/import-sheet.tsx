import { StyleSheet, View } from 'react-native';
import { ErrorNotice, Notice } from '../../components/notice';
import { Spinner } from '../../components/progress';
import { LinkRow } from '../../components/rows';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { useIsSystemUiBlocked } from '../../hooks/use-services';
import { ERROR_MESSAGES } from '../../text/messages';
import { colors, radii, spacing } from '../../theme';
import type { ImportFlow } from './use-import-flow';

const TITLE = 'Import a video';
const OPTIONS = [
  {
    origin: 'photos',
    icon: 'image-multiple-outline',
    title: 'From Photos',
    detail: 'A video from your library',
  },
  { origin: 'files', icon: 'folder-outline', title: 'From Files', detail: 'MP4, MOV, WebM and more' },
  { origin: 'sample', icon: 'tram-side', title: 'Sample clip', detail: 'Four seconds at Burnish Bay' },
] as const;

export function ImportSheet({ importFlow }: { importFlow: ImportFlow }) {
  const { isImporting, errorCode, closeSheet, startImport } = importFlow;
  const isBlocked = useIsSystemUiBlocked();
  if (isBlocked) {
    return (
      <Sheet title={TITLE} onClose={closeSheet}>
        <Notice tone="info" {...ERROR_MESSAGES.busy} />
      </Sheet>
    );
  }
  return (
    <Sheet title={TITLE} onClose={closeSheet}>
      {/* A video whose first frames cannot be decoded is, to the user, a file that cannot be opened. */}
      {errorCode && <ErrorNotice code={errorCode === 'decoderFailed' ? 'unreadable' : errorCode} />}
      {isImporting ? (
        <View role="status" style={styles.progress}>
          <Spinner />
          <Text variant="strong">Opening your video…</Text>
        </View>
      ) : (
        OPTIONS.map(({ origin, ...row }) => (
          <LinkRow key={origin} {...row} onPress={() => startImport(origin)} style={styles.option} />
        ))
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { borderRadius: radii.card, backgroundColor: colors.raised },
  progress: { minHeight: 208, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
});
