import { getLocales } from 'expo-localization';

/** Such as "en-GB". */
export const deviceLanguage = (): string => getLocales()[0].languageTag;
