/** Without full-width forms, or the invisible marks that come along when a code is pasted. */
const plainCode = (typed: string): string =>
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
