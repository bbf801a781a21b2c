import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { serverUrl } from '../services/serverUrl';
import { type RootParams, rootPaths } from './routes';

/** `/app/orders/7` in a browser is `b2bordering://orders/7` on a phone. */
export const linking: LinkingOptions<RootParams> = {
  prefixes: ['b2bordering://', serverUrl],
  config: { path: 'app', screens: rootPaths },
  getStateFromPath: (path, config) =>
    getStateFromPath(path.replace(/^\/?(app\/)?/, '/app/'), config),
};
