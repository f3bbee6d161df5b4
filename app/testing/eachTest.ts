import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import '../locales/i18n';
import { hideToast } from '../services/toasts';

jest.setTimeout(60_000);
configure({ asyncUtilTimeout: 15_000 });
// react-query tells components from a timer, which React would report as an update outside `act`.
notifyManager.setNotifyFunction(notify => void act(notify));

beforeEach(async () => {
  hideToast();
  onlineManager.setOnline(true);
  require('expo-secure-store').keychain.clear();
  await AsyncStorage.clear();
});
