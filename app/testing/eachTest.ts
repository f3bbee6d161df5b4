import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import '../locales/i18n';
import { hideToast } from '../services/toasts';

jest.setTimeout(60_000);
configure({ asyncUtilTimeout: 15_000 });

beforeEach(async () => {
  hideToast();
  onlineManager.setOnline(true);
  require('expo-secure-store').keychain.clear();
  await AsyncStorage.clear();
});
