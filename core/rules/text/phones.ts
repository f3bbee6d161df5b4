import { plainText } from './codes';

const EXTENSION = /\s*(?:extension|ext\.?|x|#|[,;])\s*(\d+)$/i;
const NUMBER = /\+?\(?\+?\d[\d\s()./\p{Pd}]*/u;
/** ITU's calling codes: these have one digit or two, and all others three. */
const CALLING_CODE = /^\+(?:[17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3})/;
const FEWEST_DIGITS = 3;
const MOST_DIGITS = 15;

interface WrittenPhone {
  /** Digits, after a plus if it had one. */
  number: string;
  extension?: string;
  /** Nothing else was written. */
  isAlone: boolean;
}

/** The first phone number in some text, as it was written. */
export function readPhone(typed: string): WrittenPhone | null {
  const text = plainText(typed);
  const main = text.replace(EXTENSION, '');
  const [written = ''] = NUMBER.exec(main) ?? [];
  // In "+44 (0)20", the zero is only dialled from inside the country.
  const signsOf = (part: string): string => (part.includes('+') ? part.replace('(0)', '') : part).replace(/[^\d+]/g, '');
  const number = signsOf(signsOf(written).length > MOST_DIGITS ? (written.split('/')[0] ?? '') : written);
  return number.length < FEWEST_DIGITS ? null : { number, extension: EXTENSION.exec(text)?.[1], isAlone: written === main };
}

export const withoutCallingCode = (number: string): string => number.replace(CALLING_CODE, '');

/** What a `tel:` link dials, with a pause before an extension. A local number stays local: the phone knows its own country best. */
export function dialString(typed: string | null | undefined): string | null {
  const phone = readPhone(typed ?? '');
  return phone && [phone.number, phone.extension].filter(Boolean).join(',');
}
