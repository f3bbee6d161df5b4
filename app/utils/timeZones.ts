import { getCalendars } from 'expo-localization';

export const phoneTimeZone = (): string => getCalendars()[0].timeZone ?? 'UTC';

export const zoneLabel = (timeZone: string): string => timeZone.replaceAll('_', ' ');
