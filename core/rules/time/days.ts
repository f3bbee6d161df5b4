import { DAY } from './durations';

/** Dates here are YYYY-MM-DD, with no time zone. */
export const addDays = (day: string, count: number): string => new Date(Date.parse(day) + count * DAY).toISOString().slice(0, 10);

export const daysBetween = (from: string, to: string): number => (Date.parse(to) - Date.parse(from)) / DAY;

export const weekFrom = (first: string): string[] => Array.from({ length: 7 }, (_, count) => addDays(first, count));
