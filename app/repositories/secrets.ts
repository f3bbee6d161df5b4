import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

/** The phone's keychain. */
export const secrets = { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync };
