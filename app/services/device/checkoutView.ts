import { dismissBrowser, openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { log } from '../../utils/log';

/** A browser may block the window unless this comes straight from a tap. */
export const openCheckoutView = (url: string): void =>
  void openBrowserAsync(url).catch(error => log.warn('The checkout did not open', error));

/** Only iOS lets an app close it. That rejects if the seller already has. */
export const closeCheckoutView = (): void => void (Platform.OS === 'ios' && dismissBrowser().catch(() => undefined));
