import type { LinkingOptions } from '@react-navigation/native';
import type { StackParams } from './routes';

/** The phone app has no deep links. */
export const linking: LinkingOptions<StackParams> | undefined = undefined;
