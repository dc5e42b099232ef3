import { addEventListener, configure } from '@react-native-community/netinfo';
import type { NetworkService } from './services';

export function createNetworkService(): NetworkService {
  // By default NetInfo tests reachability against a third-party URL every 60 s on iOS.
  configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while the state is unknown.
    watchConnection: (listener) =>
      addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
