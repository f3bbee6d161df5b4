import NetInfo from '@react-native-community/netinfo';

/** Tells whether the device has a network: now, and whenever it joins or loses one. */
export function watchNetwork(tell: (hasNetwork: boolean) => void): () => void {
  let network: string | undefined;
  // On Android `isInternetReachable` is the system's verdict on the internet, which a server in the shop does not need.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected, type }) => {
    // NetInfo tells of the same network several times at start.
    if (network === `${type} ${isConnected}`) return;
    network = `${type} ${isConnected}`;
    tell(isConnected !== false);
  });
}
