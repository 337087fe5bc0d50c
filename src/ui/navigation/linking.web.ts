import { findFocusedRoute, type LinkingOptions } from '@react-navigation/native';
import { JOB_ROUTE_NAMES, type StackParams } from './routes';

/** The screen is in the query (`?screen=editor&job=<id>`), so a reload works on a host with no rewrite rules. */
export const linking: LinkingOptions<StackParams> = {
  prefixes: [],

  getPathFromState(state) {
    const route = findFocusedRoute(state);
    const url = new URL(location.href);
    url.searchParams.delete('screen');
    url.searchParams.delete('job');
    if (route && route.name !== 'Tabs' && route.name !== 'Home') {
      url.searchParams.set('screen', route.name.toLowerCase());
    }
    if (route?.params && 'jobId' in route.params) url.searchParams.set('job', String(route.params.jobId));
    return url.pathname + url.search;
  },

  getStateFromPath(path) {
    const query = new URL(path, location.origin).searchParams;
    return { routes: listRoutes(query.get('screen'), query.get('job')) };
  },
};

/** The stack that leads to `screen`, so that Back works after a reload. */
function listRoutes(screen: string | null, jobId: string | null) {
  const settings = { name: 'Tabs', state: { routes: [{ name: 'Settings' }] } };
  if (screen === 'settings') return [settings];
  if (screen === 'credits') return [settings, { name: 'Credits' }];

  const home = { name: 'Tabs', state: { routes: [{ name: 'Home' }] } };
  const name = JOB_ROUTE_NAMES.find((routeName) => routeName.toLowerCase() === screen);
  if (!name || !jobId) return [home];
  const route = { name, params: { jobId } };
  // The Editor hands a finished job on to Result.
  return name === 'Trim' || name === 'Compare' ? [home, { ...route, name: 'Editor' }, route] : [home, route];
}
