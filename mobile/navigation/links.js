import { getStateFromPath } from '@react-navigation/native';
import { getInitialURL } from 'expo-linking';
import { APP_BASE } from '../../domain/appLinks.js';
import { APP_SCHEME } from '../utils/appScheme';
import { SCREENS, screensFor } from './screens';

const CONFIG = {
  path: APP_BASE.slice(1),
  screens: Object.fromEntries(Object.entries(SCREENS).map(([name, { path }]) => [name, path])),
};

/**
 * Turns links into screens, across the navigators of one run of the app. A link that needs a sign-in or an
 * organization first (a placard, an alert mail, an invite) waits, and opens once the session has them.
 */
export function createLinks() {
  let waiting = null;
  // The link whose screen is in front. The saved sign-in that let it open may turn out to have ended.
  let shown = null;
  let previous = null;

  /** Where a session that follows another in the same run starts. The address that opened the app is spent. */
  function carriedOver(session, names) {
    const routes = [{ name: names[0] }];
    if (!session.user) waiting ??= shown;
    shown = null;
    if (waiting?.name === 'SignInLink' && session.user) waiting = null;
    if (names.includes(waiting?.name)) {
      routes.splice(waiting.name === names[0] ? 0 : 1, 1, waiting);
      if (session.user) waiting = null;
    }
    if (session.user && !session.user.has_password && session.signed_in_at !== previous.signed_in_at)
      routes.push({ name: 'Password' });
    return { routes };
  }

  function stateFromPath(session, names, path) {
    const route = getStateFromPath(path, CONFIG)?.routes.at(-1);
    if (!route) return undefined;
    const isOpen = names.includes(route.name);
    // A sign-in link outlasts a change of server, unless another link is waiting for the sign-in itself.
    if (route.name === 'SignInLink' && route.params?.server) waiting ??= route;
    if (!isOpen && !session.user?.org_id) waiting = route;
    if (route.name === names[0]) return { routes: [route] };
    if (isOpen && session.user) shown = route;
    if (isOpen) return { routes: [{ name: names[0] }, route] };
    // Whoever is invited most likely has no account yet.
    return route.name === 'Join' && names.includes('SignUp')
      ? { routes: [{ name: 'SignIn' }, { name: 'SignUp' }] }
      : undefined;
  }

  /** The props for one session's NavigationContainer. */
  return function forSession(session) {
    const names = screensFor(session);
    const initialState = previous ? carriedOver(session, names) : undefined;
    previous = session;
    let readsAddresses = !initialState;
    return {
      initialState,
      onReady: () => (readsAddresses = true),
      onStateChange(state) {
        if (state?.routes.at(-1).name !== shown?.name) shown = null;
      },
      linking: {
        // Only our own scheme and server: a link to any other is not opened.
        prefixes: [APP_SCHEME, session.server].filter(Boolean),
        config: CONFIG,
        getInitialURL,
        getStateFromPath: (path) => (readsAddresses ? stateFromPath(session, names, path) : undefined),
      },
    };
  };
}
