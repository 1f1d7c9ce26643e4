import NetInfo from '@react-native-community/netinfo';
import type {NetworkService} from '../types';

export function createNetwork(): NetworkService {
  // By default NetInfo polls a Google address to test reachability.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    // `isConnected` is null while unknown. That counts as online, so that requests are attempted.
    subscribe: listener =>
      NetInfo.addEventListener(({isConnected}) => listener(isConnected !== false)),
  };
}
