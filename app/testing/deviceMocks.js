/* global jest */
jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest/async-storage-mock'));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@expo/vector-icons/MaterialIcons', () => 'MaterialIcons');
jest.mock('@react-native-picker/picker', () => {
  const Picker = props => require('react').createElement('Picker', props);
  return { Picker: Object.assign(Picker, { Item: 'PickerItem' }) };
});
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn(async () => {}) }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US', languageCode: 'en', currencyCode: 'USD' }],
  getCalendars: () => [{ timeZone: 'Europe/Berlin' }],
}));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    keychain,
    getItemAsync: async key => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async key => void keychain.delete(key),
  };
});
// FlashList's own jestSetup names an export that it lacks, so only its measuring is replaced.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (width, height) => () => ({ x: 0, y: 0, width, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(400, 900),
    measureFirstChildLayout: box(400, 900),
    measureItemLayout: box(100, 100),
  };
});
jest.mock('expo-image-manipulator/src/NativeImageManipulatorModule', () => ({
  manipulate(uri) {
    const sized = (width, height) => ({
      resize: size => sized(size.width ?? (size.height * width) / height, size.height ?? (size.width * height) / width),
      renderAsync: async () => ({ width, height, saveAsync: async ({ format }) => ({ uri: `${uri}.${width}x${height}.${format}` }) }),
    });
    return sized(3000, 4000);
  },
}));
