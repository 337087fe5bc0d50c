import type { Platform } from '../../domain/ports/platform';
import type { Repositories } from '../../domain/ports/repositories';
import { createEditorService, type EditorService } from './editor-service';
import { createExportService, type ExportService } from './export-service';
import { createImportService, type ImportService } from './import-service';
import { createJobRecords } from './job-records';
import { createLibraryService, type LibraryService } from './library-service';
import { createPreviewService, type PreviewService } from './preview-service';
import { failInterruptedJobs, removeOrphanFiles } from './recovery';
import { createAppStore, type AppStore } from './state';

/** Everything that the screens call. Pass a rejection to `toAppError` for its code. */
export interface Services {
  /** Screens only read it. Its state is valid once `initialize` has resolved. */
  store: AppStore;
  /** Loads the stored records, detects the device's capabilities and recovers from a kill. */
  initialize(): Promise<void>;
  importer: ImportService;
  editor: EditorService;
  previews: PreviewService;
  exporter: ExportService;
  library: LibraryService;
  openSystemSettings(): Promise<void>;
}

export function createServices(platform: Platform, repositories: Repositories): Services {
  const store = createAppStore();
  const records = createJobRecords(store, repositories);
  const context = { ...platform, repositories, store, records };
  const exporter = createExportService(context);

  async function loadStoredState(): Promise<void> {
    store.setState({ preferences: await repositories.preferences.get() });
    await records.load();
    await failInterruptedJobs(context);
  }

  platform.device.onExternalChange(() => void loadStoredState());

  return {
    store,
    async initialize() {
      const [capability] = await Promise.all([platform.engine.capabilities(), loadStoredState()]);
      store.setState({ capability });
      await removeOrphanFiles(context);
    },
    importer: createImportService(context),
    editor: createEditorService(context),
    previews: createPreviewService(context),
    exporter,
    library: createLibraryService(context, exporter),
    openSystemSettings: () => platform.device.openSystemSettings(),
  };
}
