import { getCalendars } from 'expo-localization';

const REGIONS = ['Europe/', 'America/', 'Asia/', 'Africa/', 'Australia/', 'Pacific/', 'Atlantic/', 'Indian/', ''];

export const phoneTimeZone = (): string => getCalendars()[0].timeZone ?? 'UTC';

/** The IANA name for what was typed, which may be only its city: "new york" is America/New_York. */
export function readTimeZone(typed: string): string | undefined {
  const name = typed.trim().replace(/\s+/g, '_');
  // An offset or an abbreviation such as "EST" would not follow the clocks when they change.
  if (/\d/.test(name) || (/^[a-z]{3}$/i.test(name) && name.toUpperCase() !== 'UTC')) return undefined;
  for (const region of REGIONS) {
    try {
      return new Intl.DateTimeFormat('en', { timeZone: region + name }).resolvedOptions().timeZone;
    } catch {
      // Not in this region.
    }
  }
  return undefined;
}
