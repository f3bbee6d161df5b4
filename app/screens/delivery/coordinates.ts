import type { Point } from '@storefront/core/contract/common';
import { plainDigits } from '@storefront/core/rules/money/amounts';

const pairOf = (number: string, between: string): RegExp =>
  new RegExp(`^\\(?\\s*(${number})°?\\s*([NS])?${between}(${number})°?\\s*([EW])?\\s*\\)?$`, 'i');

// A comma either parts the two numbers or marks their decimals. Where it marks decimals, a space or semicolon must part them.
const SPELLINGS = [pairOf('[-+]?\\d+\\.\\d+', '[\\s,;]+'), pairOf('[-+]?\\d+(?:[.,]\\d+)?', ',?[\\s;]+')];

function degrees(number = '', side = ''): number {
  const value = Number(number.replace(',', '.'));
  return /[SW]/i.test(side) ? -Math.abs(value) : value;
}

/** Reads a latitude and longitude as map apps copy them, or gives null. */
export function readPoint(typed: string): Point | null {
  const text = plainDigits(typed).replaceAll('−', '-');
  const parts = SPELLINGS.map(spelling => spelling.exec(text)).find(Boolean);
  if (!parts) return null;
  const point = { lat: degrees(parts[1], parts[2]), lng: degrees(parts[3], parts[4]) };
  return Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180 ? point : null;
}
