// The app uses this file too, so it leaves luxon and its weight to the server.
const dayFormats = new Map<string, Intl.DateTimeFormat>();

const dayFormatIn = (timeZone: string): Intl.DateTimeFormat =>
  new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });

export function isTimeZone(zone: string): boolean {
  try {
    dayFormatIn(zone);
    return true;
  } catch {
    return false;
  }
}

/** The date, as YYYY-MM-DD, that a store's wall calendar shows at an instant. */
export function storeDay(instant: string, zone: string): string {
  const format = dayFormats.get(zone) ?? dayFormatIn(zone);
  dayFormats.set(zone, format);
  const [month, day, year = ''] = format.format(new Date(instant)).split('/');
  return `${year.padStart(4, '0')}-${month}-${day}`;
}

const timeFormats = new Map<string, Intl.DateTimeFormat>();

/** The time, as HH:MM, that a store's wall clock shows at an instant. */
export function storeTime(instant: string, zone: string): string {
  const format =
    timeFormats.get(zone) ?? new Intl.DateTimeFormat('en-GB', { timeZone: zone, hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });
  timeFormats.set(zone, format);
  return format.format(new Date(instant));
}

const DAY_MS = 86_400_000;

/** When a store's clock shows a day and an HH:MM. It is the first of two where clocks go back, and null where they skip that time. */
export function storeInstant(day: string, time: string, zone: string): string | null {
  const shownAt = (ms: number): number => {
    const instant = new Date(ms).toISOString();
    return Date.parse(`${storeDay(instant, zone)}T${storeTime(instant, zone)}Z`);
  };
  const wanted = Date.parse(`${day}T${time}Z`);
  // The zone's offset is the one of the day before, or else of the day after.
  const found = [wanted - DAY_MS, wanted + DAY_MS].map(near => wanted - (shownAt(near) - near)).find(ms => shownAt(ms) === wanted);
  return found === undefined ? null : new Date(found).toISOString();
}
