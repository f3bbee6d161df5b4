import { onlineManager } from '@tanstack/react-query';
import { DeviceEventEmitter } from 'react-native';
import { watchConnection } from './connection';

// NetInfo's own JavaScript runs here, over an Android that has Wi-Fi and doubts the internet.
jest.mock('@react-native-community/netinfo', () => jest.requireActual('@react-native-community/netinfo/src/index'));
jest.mock('@react-native-community/netinfo/src/internal/nativeModule', () => ({
  __esModule: true,
  default: {
    getCurrentState: async () => ({ type: 'wifi', isConnected: true, isInternetReachable: false }),
    addListener() {},
    removeListeners() {},
    configure() {},
  },
}));

const systemSays = state => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);

test('being online follows our server, whatever the system thinks of the internet', async () => {
  jest.useFakeTimers();
  let serverIsUp = true;
  const asked = new Set();
  global.fetch = async url => {
    asked.add(url);
    if (!serverIsUp) throw new TypeError('Network request failed');
    return { ok: true, status: 200, json: async () => ({}) };
  };
  const onlineAfter = async ms => (await jest.advanceTimersByTimeAsync(ms), onlineManager.isOnline());

  const noteOutcome = watchConnection(() => 'https://shop.test');
  expect(await onlineAfter(0)).toBe(true);

  serverIsUp = false;
  noteOutcome(false);
  expect(await onlineAfter(0)).toBe(false);
  serverIsUp = true;
  expect(await onlineAfter(2000)).toBe(true);

  systemSays({ type: 'none', isConnected: false, isInternetReachable: false });
  expect(await onlineAfter(120_000)).toBe(false);
  systemSays({ type: 'wifi', isConnected: true, isInternetReachable: false });
  expect(await onlineAfter(0)).toBe(true);
  expect([...asked]).toEqual(['https://shop.test/health']);
});
