// expo-localization would first build number formats for each of the browser's languages, which delays the start.
export const deviceLanguage = (): string => navigator.language;
