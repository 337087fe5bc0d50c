import { StyleSheet } from 'react-native';
import { Button } from '../../components/buttons';
import { Mark } from '../../components/mark';
import { TabScreen } from '../../components/screen';
import { useWindowLayout } from '../../hooks/use-layout';
import { useAppState } from '../../hooks/use-services';
import { spacing } from '../../theme';
import { ImportSheet } from './import-sheet';
import { JobList } from './job-list';
import { useImportFlow } from './use-import-flow';
import { Welcome } from './welcome';

const MAX_WIDE_WIDTH = 1440;

export function HomeScreen() {
  const { isSideBySide } = useWindowLayout();
  const hasJobs = useAppState((state) => state.jobs.length > 0);
  const importFlow = useImportFlow();
  const importButton = hasJobs && (
    <Button
      icon="plus"
      label="Import"
      onPress={importFlow.openSheet}
      style={!isSideBySide && styles.bottomButton}
    />
  );
  return (
    <TabScreen
      title="Burnish"
      leading={<Mark size={34} />}
      trailing={isSideBySide && importButton}
      maxWidth={isSideBySide ? MAX_WIDE_WIDTH : undefined}
    >
      {hasJobs ? <JobList /> : <Welcome importFlow={importFlow} />}
      {!isSideBySide && importButton}
      {importFlow.isSheetOpen && <ImportSheet importFlow={importFlow} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  bottomButton: { marginHorizontal: spacing.lg, marginVertical: spacing.md },
});
