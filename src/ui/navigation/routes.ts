import type { NavigatorScreenParams } from '@react-navigation/native';
import { isRunning, type Job } from '../../domain/job';

export const JOB_ROUTE_NAMES = ['Editor', 'Trim', 'Compare', 'Export', 'Result'] as const;
export type JobRouteName = (typeof JOB_ROUTE_NAMES)[number];

export type TabParams = { Home: undefined; Settings: undefined };

export type StackParams = Record<JobRouteName, { jobId: string }> & {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Credits: undefined;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type useNavigation.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}

/** The screen that a job opens in its current state. */
export function getJobRouteName(job: Job): JobRouteName {
  if (job.state === 'done') return 'Result';
  return isRunning(job) ? 'Export' : 'Editor';
}
