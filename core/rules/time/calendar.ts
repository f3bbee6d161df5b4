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
