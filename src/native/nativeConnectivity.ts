import NetInfo from '@react-native-community/netinfo';

import type {ConnectivityService} from '@services';

export function createNativeConnectivity(): ConnectivityService {
  // The reachability probe polls a Google host. Without it, `isInternetReachable` is always false
  // on iOS, so only `isConnected` is read.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    watchConnectivity: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected === true)),
  };
}
