import AsyncStorage from '@react-native-async-storage/async-storage';

/** Keys that start with this hold sales that the server has not got yet, so they outlive a sign-out. */
export const QUEUED_SALE_PREFIX = 'queued-sale';

export async function wipeDeviceStorage(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter(key => !key.startsWith(QUEUED_SALE_PREFIX)));
}

/** Removing the app empties this storage, but not an iPhone's keychain. */
export const isFreshInstall = async (): Promise<boolean> => (await AsyncStorage.getAllKeys()).length === 0;

export const markInstalled = (): Promise<void> => AsyncStorage.setItem('installed', 'yes');
