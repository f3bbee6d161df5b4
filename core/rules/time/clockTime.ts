import { plainDigits } from '../money/amounts';

const TYPED_TIME = /^(\d{1,2})(?:[:.,h ]?(\d{2}))?\s*(?:([ap])\.?\s?(?:m\.?)?|h)?$/;
const NAMED_TIMES = new Map([
  ['noon', '12:00'],
  ['midnight', '00:00'],
]);

/** Reads a time of day as people type it (9, 9.30, 0930, 17h30, 5pm) and gives HH:MM, or null if it is none. */
export function readClockTime(typed: string): string | null {
  const text = plainDigits(typed).toLowerCase();
  const [, hours, minutes = '00', half] = TYPED_TIME.exec(text) ?? [];
  if (hours === undefined) return NAMED_TIMES.get(text) ?? null;
  if (half && Number(hours) > 12) return null;
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  const time = `${String(hour).padStart(2, '0')}:${minutes}`;
  return minutes < '60' && time <= '24:00' ? time : null;
}

/** As the end of a slot, midnight is the end of its day. */
export function readClosingTime(typed: string): string | null {
  const time = readClockTime(typed);
  return time === '00:00' ? '24:00' : time;
}

export const minutesIntoDay = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export const clockTimeAt = (minutes: number): string =>
  [Math.floor(minutes / 60), minutes % 60].map(part => String(part).padStart(2, '0')).join(':');
