import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, useState, type ComponentType } from 'react';
import type { Job } from '../../domain/job';
import type { JobEntry } from '../../services/app/job-records';
import { selectJob } from '../../services/app/state';
import { useAppState } from '../hooks/use-services';
import { getJobRouteName, type JobRouteName, type StackParams } from './routes';

/**
 * Gives `Screen` the job that its route names. Navigation follows the job's state: when `canShow` no longer
 * holds, the route is replaced by the job's own screen, and when the job is gone, the app returns to Home.
 */
export function createJobRoute(Screen: ComponentType<JobEntry>, canShow: (job: Job) => boolean) {
  return function JobRoute({ navigation, route }: NativeStackScreenProps<StackParams, JobRouteName>) {
    const { jobId } = route.params;
    const job = useAppState((state) => selectJob(state, jobId));
    const source = useAppState((state) => job && state.sources[job.sourceId]);
    const isFocused = useIsFocused();
    const isMissing = !job;
    const redirectName = job && !canShow(job) ? getJobRouteName(job) : null;
    // A screen that was showing stays rendered during its exit transition.
    const [wasShowable] = useState(redirectName === null);

    useEffect(() => {
      if (!isFocused) return;
      if (isMissing) navigation.popTo('Tabs');
      else if (redirectName) navigation.replace(redirectName, { jobId });
    }, [navigation, jobId, isFocused, isMissing, redirectName]);

    return job && source && (wasShowable || !redirectName) ? <Screen job={job} source={source} /> : null;
  };
}
