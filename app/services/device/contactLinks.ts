import { t } from 'i18next';
import { Linking } from 'react-native';
import { showToast } from '../toasts';

export const openLink = (url: string): void =>
  void Linking.openURL(url).catch(() => showToast({ tone: 'danger', title: t('orders.detail.noApp') }));

/** `dialled` is a phone number as `dialString` returns it. */
export const callNumber = (dialled: string): void => openLink(`tel:${dialled}`);
export const textNumber = (dialled: string): void => openLink(`sms:${dialled.split(',')[0]}`);
export const writeTo = (email: string): void => openLink(`mailto:${encodeURIComponent(email).replace('%40', '@')}`);
