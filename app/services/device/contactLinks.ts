import { t } from 'i18next';
import { Linking } from 'react-native';
import { showToast } from '../toasts';

const open = (url: string): void => void Linking.openURL(url).catch(() => showToast({ tone: 'danger', title: t('orders.detail.noApp') }));

export const dialable = (phone: string): string => phone.replace(/[^\d+]/g, '');

export const callNumber = (phone: string): void => open(`tel:${dialable(phone)}`);
export const textNumber = (phone: string): void => open(`sms:${dialable(phone)}`);
export const writeTo = (email: string): void => open(`mailto:${encodeURIComponent(email).replace('%40', '@')}`);
