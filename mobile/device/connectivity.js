import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/**
 * Calls back whenever it is worth trying the server again: the network changed, or the app came to the front.
 * NetInfo's own verdict is not passed on, since it can be stale. The next request settles it.
 */
export function onChanceToReconnect(server, callback) {
  // Unconfigured, NetInfo polls a Google host on iOS.
  NetInfo.configure({
    reachabilityUrl: `${server}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
    useNativeReachability: false,
  });
  const stopNetInfo = NetInfo.addEventListener(() => callback());
  const appState = AppState.addEventListener('change', (state) => state === 'active' && callback());
  return () => {
    stopNetInfo();
    appState.remove();
  };
}
