import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { DeleteJobDialog } from '../../components/delete-job-dialog';
import { useWindowLayout } from '../../hooks/use-layout';
import { useAppState } from '../../hooks/use-services';
import { spacing } from '../../theme';
import { JobCard } from './job-card';

const GRID_COLUMN_COUNT = 3;

/** A grid in a wide window. Otherwise a list, in which the newest job gets a large picture. */
export function JobList() {
  const jobs = useAppState((state) => state.jobs);
  const sources = useAppState((state) => state.sources);
  const { isWide, isSideBySide } = useWindowLayout();
  const [jobIdToDelete, setJobIdToDelete] = useState<string>();
  const columnCount = isWide ? GRID_COLUMN_COUNT : 1;
  return (
    <>
      <FlatList
        // FlatList cannot change its column count while mounted.
        key={columnCount}
        data={jobs}
        numColumns={columnCount}
        windowSize={5}
        initialNumToRender={isWide ? 3 : 10}
        contentContainerStyle={styles.list}
        renderItem={({ item: job, index }) => (
          <View style={[styles.cell, isWide && styles.gridCell]}>
            <JobCard
              job={job}
              source={sources[job.sourceId]!}
              layout={isWide || (index === 0 && !isSideBySide) ? 'tile' : 'row'}
              onDelete={setJobIdToDelete}
            />
          </View>
        )}
      />
      {jobIdToDelete && <DeleteJobDialog jobId={jobIdToDelete} onClose={() => setJobIdToDelete(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.sm },
  cell: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  gridCell: { width: `${100 / GRID_COLUMN_COUNT}%`, paddingBottom: spacing.lg },
});
