import AsyncStorage from '@react-native-async-storage/async-storage';
import { keychain } from 'expo-secure-store';
import { loadSession } from './session';

const tokens = { accessToken: 'access', refreshToken: 'refresh', storeId: 'store-1' };
const start = () => loadSession(jest.fn(), jest.fn());

test('a sign-in outlives a restart, and not a reinstall', async () => {
  await (await start()).keep(tokens);
  expect((await start()).state.getState().tokens).toEqual(tokens);

  await AsyncStorage.clear();
  expect((await start()).state.getState().tokens).toBeNull();
  expect(keychain.has('sign-in')).toBe(false);
});

test('a phone that 0.1.0 signed in stays signed in', async () => {
  keychain.set('sign-in', JSON.stringify(tokens));
  await AsyncStorage.setItem('saved-reads', '{}');
  expect((await start()).state.getState().tokens).toEqual(tokens);
});
