import { isPostcodeBarcode, parcelOf } from './carriers';

test.each([
  ['usps', 'USPS', 'tools.usps.com'],
  ['U.P.S.', 'UPS', 'www.ups.com'],
  ['Fed Ex', 'FedEx', 'www.fedex.com'],
  ['dhl express', 'DHL', 'www.dhl.com'],
  ['ROYAL_MAIL', 'Royal Mail', 'www.royalmail.com'],
  ['evri', 'Evri', 'www.evri.com'],
  ['dpd', 'DPD', 'tracking.dpd.de'],
  ['canada-post', 'Canada Post', 'www.canadapost-postescanada.ca'],
  ['auspost', 'Australia Post', 'auspost.com.au'],
  ['LA POSTE', 'La Poste', 'www.laposte.fr'],
])('%s is %s, and its link keeps the number as text', (carrier, name, host) => {
  const parcel = parcelOf({ carrier, trackingNumber: 'AB 12&x=/#' });
  expect([parcel.carrier, new URL(parcel.trackingUrl).origin]).toEqual([name, `https://${host}`]);
  expect(parcel.trackingUrl).toMatch(/[=/]AB12%26x%3D%2F%23$/);
});

test('a given link wins, and there is none without a number or for another carrier', () => {
  expect(parcelOf({ carrier: 'DPD', trackingNumber: '1', trackingUrl: 'https://dpd.test/1' }).trackingUrl).toBe('https://dpd.test/1');
  expect(parcelOf({ carrier: 'DPD' })).toEqual({ carrier: 'DPD', trackingNumber: null, trackingUrl: null });
  expect(parcelOf({ carrier: 'constructor', trackingNumber: '1' }).trackingUrl).toBeNull();
});

test.each([
  ['USPS', '42097214\u001d9400111201080805483016', '9400111201080805483016'],
  ['USPS', ']C14209721412349400111201080805483016', '9400111201080805483016'],
  ['USPS', '4209721492748931507708513018050063', '92748931507708513018050063'],
  ['FedEx', '9622001900000000000000776632517510', '776632517510'],
  ['DPD', '%008182709980000020033350276', '09980000020033'],
  ['Royal Mail', '\u200eAB 1234 5678 5GB\n', 'AB123456785GB'],
])('%s: %j holds the number %s', (carrier, trackingNumber, number) => {
  expect(parcelOf({ carrier, trackingNumber }).trackingNumber).toBe(number);
  expect(isPostcodeBarcode(trackingNumber)).toBe(false);
});

test("a label's postcode barcode is told from its tracking number", () => {
  expect(['42097214', '420972141234', '421124K1A0B1'].map(isPostcodeBarcode)).toEqual([true, true, true]);
});
