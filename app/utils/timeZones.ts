import { getCalendars } from 'expo-localization';

export const phoneTimeZone = (): string => getCalendars()[0].timeZone ?? 'UTC';
