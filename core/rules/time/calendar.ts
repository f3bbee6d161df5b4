// The app uses this file too, so it leaves luxon and its weight to the server.
import { DAY } from './durations';

/** Zones that were named after Android 7 came out, each with an older name for the same clock. `Etc/GMT+3` is 3 hours behind UTC. */
const OLDER_NAMES: Record<string, string> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'Etc/GMT+3',
  'America/Nuuk': 'America/Godthab',
  'America/Punta_Arenas': 'Etc/GMT+3',
  'Asia/Atyrau': 'Etc/GMT-5',
  'Asia/Famagusta': 'Asia/Nicosia',
  'Asia/Qostanay': 'Etc/GMT-5',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Europe/Saratov': 'Etc/GMT-4',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

export function isTimeZone(zone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: zone });
    return true;
  } catch {
    return false;
  }
}

/** The name by which this device knows a zone, if it does. */
export const nameOnDevice = (zone: string): string | undefined => [zone, OLDER_NAMES[zone]].find(name => name && isTimeZone(name));

/** Never throws for an unknown zone. A phone that has no name for it uses its own clock, which is most likely the shop's. */
export function zonedFormat(locale: string, options: Intl.DateTimeFormatOptions & { timeZone: string }): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat(locale, options);
  } catch {
    return new Intl.DateTimeFormat(locale, { ...options, timeZone: nameOnDevice(options.timeZone) });
  }
}

const dayFormats = new Map<string, Intl.DateTimeFormat>();

/** The date, as YYYY-MM-DD, that a store's wall calendar shows at an instant. */
export function storeDay(instant: string, zone: string): string {
  const format = dayFormats.get(zone) ?? zonedFormat('en-US', { timeZone: zone, year: 'numeric', month: '2-digit', day: '2-digit' });
  dayFormats.set(zone, format);
  const [month, day, year = ''] = format.format(new Date(instant)).split('/');
  return `${year.padStart(4, '0')}-${month}-${day}`;
}

const timeFormats = new Map<string, Intl.DateTimeFormat>();

/** The time, as HH:MM, that a store's wall clock shows at an instant. */
export function storeTime(instant: string, zone: string): string {
  const format = timeFormats.get(zone) ?? zonedFormat('en-GB', { timeZone: zone, hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });
  timeFormats.set(zone, format);
  return format.format(new Date(instant));
}

/** When a store's clock shows a day and an HH:MM. It is the first of two where clocks go back, and null where they skip that time. */
export function storeInstant(day: string, time: string, zone: string): string | null {
  const shownAt = (ms: number): number => {
    const instant = new Date(ms).toISOString();
    return Date.parse(`${storeDay(instant, zone)}T${storeTime(instant, zone)}Z`);
  };
  const wanted = Date.parse(`${day}T${time}Z`);
  // The zone's offset is the one of the day before, or else of the day after.
  const found = [wanted - DAY, wanted + DAY].map(near => wanted - (shownAt(near) - near)).find(ms => shownAt(ms) === wanted);
  return found === undefined ? null : new Date(found).toISOString();
}
