import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { toAppError, type ErrorCode } from '../../../domain/errors';
import type { VideoOrigin } from '../../../domain/video';
import { useServices } from '../../hooks/use-services';

export interface ImportFlow {
  isSheetOpen: boolean;
  /** A picked video is being copied and probed. */
  isImporting: boolean;
  errorCode: ErrorCode | undefined;
  openSheet(): void;
  closeSheet(): void;
  /** Opens the Editor on success, and the sheet with the reason on failure. */
  startImport(origin: VideoOrigin | 'sample'): Promise<void>;
}

export function useImportFlow(): ImportFlow {
  const { importer, library } = useServices();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isImporting, setIsImporting] = useState(false);
  const [errorCode, setErrorCode] = useState<ErrorCode>();

  useEffect(() => navigation.addListener('blur', () => setIsSheetOpen(false)), [navigation]);

  async function startImport(origin: VideoOrigin | 'sample'): Promise<void> {
    setErrorCode(undefined);
    // A phone's picker resolves only after it has fetched the whole video, which can take a minute.
    setIsImporting(origin === 'sample' || library.saveTarget === 'photos');
    try {
      const jobId =
        origin === 'sample'
          ? await importer.importSample()
          : await importer.importVideo(origin, () => setIsImporting(true));
      if (!jobId) return;
      setIsSheetOpen(false);
      navigation.navigate('Editor', { jobId });
    } catch (error) {
      setErrorCode(toAppError(error, 'unreadable').code);
      setIsSheetOpen(true);
    } finally {
      setIsImporting(false);
    }
  }

  function openSheet(): void {
    setErrorCode(undefined);
    setIsSheetOpen(true);
  }

  return {
    isSheetOpen,
    isImporting,
    errorCode,
    openSheet,
    closeSheet: () => setIsSheetOpen(false),
    startImport,
  };
}
