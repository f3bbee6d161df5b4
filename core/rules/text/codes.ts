const DIGIT = /\p{Nd}/u;
const INVISIBLE = /[\p{Cf}\p{Default_Ignorable_Code_Point}]/gu;

/** Unicode keeps each script's digits in a run from 0 to 9. */
function digitValue(digit: string): string {
  let before = 0;
  while (DIGIT.test(String.fromCodePoint((digit.codePointAt(0) ?? 0) - before - 1))) before++;
  return String(before % 10);
}

/** With the digits 0 to 9, and without full-width forms or the invisible marks that come along when text is pasted. */
export const plainText = (typed: string): string =>
  typed
    .replace(INVISIBLE, '')
    .normalize('NFKC')
    .replace(/(?![0-9])\p{Nd}/gu, digitValue)
    .trim();

/** Turkish has four letters i, and a keyboard may type any of them. */
export const cleanCouponCode = (typed: string): string =>
  plainText(typed)
    .toUpperCase()
    .replace(/İ|I\u0307/g, 'I');

export const cleanGiftCardCode = (typed: string): string => cleanCouponCode(typed).replace(/[\s\p{Pd}]/gu, '');

/** One key for a barcode's spellings: scanners report a UPC-A with or without the leading zeros of EAN-13 and GTIN-14. */
export function barcodeKey(barcode: string): string {
  const code = plainText(barcode);
  const digits = code.replace(/[\s-]/g, '');
  return /^\d{12,14}$/.test(digits) ? digits.padStart(14, '0') : code;
}

export const skuKey = (sku: string): string => plainText(sku).toLowerCase();

export const cleanSignInCode = (typed: string): string => plainText(typed).replace(/[\s\p{Pd}]/gu, '');

/** A sign-in link carries letters in place of the six digits, too many to guess. */
export const LINK_SECRET_LENGTH = 32;
export const isLinkSecret = (code: string): boolean => code.length === LINK_SECRET_LENGTH;
