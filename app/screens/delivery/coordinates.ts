import type { Point } from '@storefront/core/contract/common';
import { plainDigits } from '@storefront/core/rules/money/amounts';

const NUMBER = '\\d+(?:[.,]\\d+)?';
const WITH_MINUTES = `[-+]?\\d+°\\s*${NUMBER}'(?:\\s*${NUMBER}")?`;

const pairOf = (angle: string, between: string): RegExp =>
  new RegExp(`^\\(?\\s*(${angle})°?\\s*([NS])?${between}(${angle})°?\\s*([EW])?\\s*\\)?$`, 'i');

// A comma either parts the two numbers or marks their decimals. Where it marks decimals, a space or semicolon must part them.
const SPELLINGS = [pairOf('[-+]?\\d+\\.\\d+', '[\\s,;]+'), pairOf(`[-+]?${NUMBER}`, ',?[\\s;]+'), pairOf(WITH_MINUTES, '[\\s,;]*')];

function degrees(angle = '', side = ''): number {
  const [whole = 0, minutes = 0, seconds = 0] = angle.split(/[°'"]/).map(part => Math.abs(Number(part.replace(',', '.'))));
  const size = minutes < 60 && seconds <= 60 ? whole + minutes / 60 + seconds / 3600 : NaN;
  return angle.startsWith('-') || /[SW]/i.test(side) ? -size : size;
}

/** Reads a latitude and longitude as map apps copy them, in decimals or with minutes and seconds, or gives null. */
export function readPoint(typed: string): Point | null {
  const text = plainDigits(
    typed
      .replace(/[º˚]/g, '°')
      .replace(/[′’‘´]/g, "'")
      .replace(/[″”“]|''/g, '"')
  ).replaceAll('−', '-');
  const parts = SPELLINGS.map(spelling => spelling.exec(text)).find(Boolean);
  if (!parts) return null;
  const point = { lat: degrees(parts[1], parts[2]), lng: degrees(parts[3], parts[4]) };
  return Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180 ? point : null;
}
