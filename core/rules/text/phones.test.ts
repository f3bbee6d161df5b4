import { barcodeKey, cleanCouponCode, cleanGiftCardCode, cleanSignInCode } from './codes';
import { dialString } from './phones';

test.each([
  ['503-555-0142 ext. 12', '5035550142,12'],
  ['(415) 555-2671 x4', '4155552671,4'],
  ['+44 (0)20 7946 0142', '+442079460142'],
  ['(+44) 20 7946 0142', '+442079460142'],
  ['٠١٠٠ ٥٥٥ ٠١٤٢', '01005550142'],
  ['९८७६५ ४३२१०', '9876543210'],
  ['\u202a+1 (503) 555‑0142\u202c', '+15035550142'],
  ['030/5550142', '0305550142'],
  ['503 555 0142 / 503 555 0199', '5035550142'],
  ['mobile 07700 900142 after 5', '07700900142'],
  ['call me', null],
  ['after 5', null],
  [null, null],
])('%j dials %j', (typed, dialled) => expect(dialString(typed)).toBe(dialled));

test.each([0xad, 0x34f, 0x115f, 0x17b4, 0x180b, 0x200b, 0x2065, 0x3164, 0xfe0f, 0xffa0, 0xe0100])(
  'the invisible character %d is dropped from a number and from codes',
  point => {
    const pasted = `503555${String.fromCodePoint(point)}0142`;
    for (const clean of [dialString, barcodeKey, cleanCouponCode, cleanGiftCardCode, cleanSignInCode])
      expect(clean(pasted)).toBe('5035550142');
  }
);
