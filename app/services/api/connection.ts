import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Makes react-query's `onlineManager` mean "our server answers", and its `focusManager` "the app is in front". */
export function watchConnection(serverUrl: string): void {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.ok,
    reachabilityShouldRun: () => serverUrl !== '',
    reachabilityShortTimeout: 2000,
    reachabilityRequestTimeout: 10_000,
    useNativeReachability: false,
  });
  onlineManager.setEventListener(setOnline =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      if (isConnected === false) setOnline(false);
      else if (typeof isInternetReachable === 'boolean') setOnline(isInternetReachable);
    })
  );
  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', status => setFocused(status === 'active'));
    return () => subscription.remove();
  });
}

/** A call whose outcome contradicts what we believe makes NetInfo check again at once. */
export function noteCallOutcome(reached: boolean): void {
  if (reached !== onlineManager.isOnline()) void NetInfo.refresh();
}
