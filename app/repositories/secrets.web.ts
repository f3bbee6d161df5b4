// A browser has no keychain. The page's content security policy keeps other scripts away from its storage.
export { default as secrets } from '@react-native-async-storage/async-storage';
