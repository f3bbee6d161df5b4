/** Without full-width forms, or the invisible marks that come along when a code is pasted. */
export const plainCode = (typed: string): string =>
  typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();

export const cleanCouponCode = (typed: string): string => plainCode(typed).toUpperCase();

export const cleanGiftCardCode = (typed: string): string => cleanCouponCode(typed).replace(/[\s\p{Pd}]/gu, '');

/** One key for a barcode's spellings: scanners report a UPC-A with or without the leading zeros of EAN-13 and GTIN-14. */
export function barcodeKey(barcode: string): string {
  const code = plainCode(barcode);
  const digits = code.replace(/[\s-]/g, '');
  return /^\d{12,14}$/.test(digits) ? digits.padStart(14, '0') : code;
}

/** Arabic, Persian, Indic, Thai, Lao and Burmese digits, as 0 to 9. Each script's zero lies at the start of a row of 16, or 6 into it. */
const westernDigits = (text: string): string =>
  text.replace(/\p{Nd}/gu, digit => {
    const code = digit.codePointAt(0) ?? 0;
    const isIndic = code >= 0x966 && code <= 0xdef;
    return String((code % 16) - (isIndic ? 6 : 0));
  });

export const cleanSignInCode = (typed: string): string => westernDigits(plainCode(typed)).replace(/[\s\p{Pd}]/gu, '');

/** A sign-in link carries letters in place of the six digits, too many to guess. */
export const LINK_SECRET_LENGTH = 32;
export const isLinkSecret = (code: string): boolean => code.length === LINK_SECRET_LENGTH;
