import { StyleSheet, View } from 'react-native';
import type { JobEntry } from '../../../services/app/job-records';
import { Text } from '../../components/text';
import { listImprovements } from '../../text/job-text';
import { spacing } from '../../theme';

export function ResultHeadline({ job, source }: JobEntry) {
  return (
    <View style={styles.headline}>
      <Text variant="heading">Your video is ready</Text>
      <Text variant="label" color="accent">
        {listImprovements(job, source).join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { paddingVertical: spacing.xs },
});
