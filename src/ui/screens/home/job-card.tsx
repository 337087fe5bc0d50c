import { useNavigation } from '@react-navigation/native';
import { memo, useRef } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { TouchableRipple } from 'react-native-paper';
import { isRunning } from '../../../domain/job';
import { getTrimDurationMs } from '../../../domain/trim';
import type { JobEntry } from '../../../services/app/job-records';
import { IconButton } from '../../components/buttons';
import { Icon } from '../../components/icon';
import { Tag } from '../../components/tag';
import { Text } from '../../components/text';
import { ProgressThumbnail, Thumbnail } from '../../components/thumbnail';
import { useAppState } from '../../hooks/use-services';
import { getJobRouteName } from '../../navigation/routes';
import { formatDate, formatLength } from '../../text/format';
import { getVideoTitle, summarizeJob } from '../../text/job-text';
import { colors, radii, spacing, TOUCH_TARGET } from '../../theme';
import { getJobStatus } from './job-status';

const SWIPE_THRESHOLD = 12;

interface JobCardProps extends JobEntry {
  layout: 'row' | 'tile';
  onDelete(jobId: string): void;
}

export const JobCard = memo(function JobCard({ job, source, layout, onDelete }: JobCardProps) {
  const navigation = useNavigation();
  const progress = useAppState(({ activeExport }) =>
    activeExport?.jobId === job.id ? activeExport.progress : job.progress,
  );
  const swipeableRef = useRef<SwipeableMethods>(null);
  const pressStartXRef = useRef<number>(undefined);
  const title = getVideoTitle(source);
  const status = getJobStatus(job, progress);
  const summary = summarizeJob(job, source);
  const date = formatDate(job.createdAt);
  const isRow = layout === 'row';

  function handlePress({ nativeEvent: { pageX } }: GestureResponderEvent): void {
    const startX = pressStartXRef.current ?? pageX;
    pressStartXRef.current = undefined;
    // A swipe with a mouse ends in a click.
    if (Math.abs(pageX - startX) > SWIPE_THRESHOLD) return;
    navigation.navigate(getJobRouteName(job), { jobId: job.id });
  }

  function handleSwipe(): void {
    onDelete(job.id);
    swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      renderRightActions={renderDeleteHint}
      overshootRight={false}
      dragOffsetFromRightEdge={SWIPE_THRESHOLD}
      onSwipeableWillOpen={handleSwipe}
      containerStyle={styles.container}
      childrenContainerStyle={styles.card}
    >
      <TouchableRipple
        role="button"
        aria-label={`${title}, ${status.label}, ${summary}, ${date}`}
        onPressIn={({ nativeEvent }) => (pressStartXRef.current = nativeEvent.pageX)}
        onPress={handlePress}
        style={styles.container}
      >
        <View style={isRow && styles.row}>
          <View style={[styles.picture, isRow ? styles.rowPicture : styles.tilePicture]}>
            {isRunning(job) ? (
              <ProgressThumbnail source={source} progress={progress} />
            ) : (
              <Thumbnail source={source} />
            )}
            <Tag label={formatLength(getTrimDurationMs(job))} style={styles.length} />
          </View>
          <View style={[styles.text, isRow && styles.rowText]}>
            <Text variant="strong" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="caption" color="textMuted">
              {summary}
            </Text>
            <View style={styles.statusLine}>
              <Text variant="tag" color={status.color} tabular>
                {status.label}
              </Text>
              <Text variant="caption" color="textMuted">
                {date}
              </Text>
            </View>
          </View>
        </View>
      </TouchableRipple>
      <View style={styles.deleteButton}>
        <IconButton
          icon="trash-can-outline"
          color={colors.textMuted}
          label={`Delete ${title}`}
          onPress={() => onDelete(job.id)}
        />
      </View>
    </Swipeable>
  );
});

function renderDeleteHint() {
  return (
    <View style={styles.deleteHint}>
      <Icon name="trash-can" size={26} color={colors.onAccent} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: radii.card },
  card: { backgroundColor: colors.surface },
  row: { flexDirection: 'row' },
  picture: { backgroundColor: colors.stage },
  rowPicture: { width: '32%', maxWidth: 160 },
  tilePicture: { aspectRatio: 16 / 9 },
  length: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
  text: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg, gap: 2 },
  rowText: { flex: 1, paddingHorizontal: spacing.md },
  statusLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
    marginRight: TOUCH_TARGET - spacing.md,
  },
  deleteButton: { position: 'absolute', right: 0, bottom: 0 },
  deleteHint: { width: 96, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.danger },
});
