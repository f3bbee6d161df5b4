import type { Parcel } from '../../contract/orderRecord';
import { plainText } from '../text/codes';

interface Carrier {
  name: string;
  otherNames?: string[];
  /** The tracking number is added at the end. */
  link: string;
  /** Where a label's barcode holds routing data too, this picks out the tracking number. */
  inBarcode?: RegExp;
}

export const CARRIERS: readonly Carrier[] = [
  { name: 'Australia Post', otherNames: ['AusPost'], link: 'https://auspost.com.au/mypost/track/details/' },
  {
    name: 'Canada Post',
    otherNames: ['Postes Canada'],
    link: 'https://www.canadapost-postescanada.ca/track-reperage/en#/search?searchFor=',
  },
  { name: 'DHL', otherNames: ['DHL Express'], link: 'https://www.dhl.com/global-en/home/tracking.html?tracking-id=' },
  { name: 'DPD', link: 'https://tracking.dpd.de/status/en_US/parcel/', inBarcode: /^%?\w{7}(\d{14})\d{6}\w?$/ },
  { name: 'DPD UK', link: 'https://track.dpd.co.uk/search?reference=', inBarcode: /^%?\w{7}(\d{14})\d{6}\w?$/ },
  { name: 'Evri', link: 'https://www.evri.com/track/parcel/' },
  { name: 'FedEx', link: 'https://www.fedex.com/fedextrack/?trknbr=', inBarcode: /^(?:10|96)\d{18}00(\d{12})$/ },
  { name: 'La Poste', otherNames: ['Colissimo'], link: 'https://www.laposte.fr/outils/suivre-vos-envois?code=' },
  { name: 'Royal Mail', link: 'https://www.royalmail.com/track-your-item#/tracking-results/' },
  { name: 'UPS', link: 'https://www.ups.com/track?tracknum=' },
  {
    name: 'USPS',
    link: 'https://tools.usps.com/go/TrackConfirmAction?tLabels=',
    inBarcode: /^420\d{5}(?:\d{4})?(9[1-5]\d{20}(?:\d{4})?)$/,
  },
];

const keyOf = (name: string): string =>
  plainText(name)
    .replace(/[\s._-]/g, '')
    .toLowerCase();

export const carrierNamed = (typed: string): Carrier | undefined =>
  CARRIERS.find(({ name, otherNames = [] }) => [name, ...otherNames].map(keyOf).includes(keyOf(typed)));

/** A number as it is printed, pasted or scanned, without its spaces, a scanner's control characters or a barcode's routing data. */
export function cleanTrackingNumber(carrier: string, typed: string): string {
  const number = plainText(typed).replace(/^\]C1|[\s\p{Cc}]/gu, '');
  return carrierNamed(carrier)?.inBarcode?.exec(number)?.[1] ?? number;
}

/** Many labels have a second, short barcode that holds only the buyer's postcode. */
export const isPostcodeBarcode = (code: string): boolean => /^(?:420\d{5}(?:\d{4})?|421\d{3}\w{3,9})$/.test(cleanTrackingNumber('', code));

/** A common carrier gets its usual spelling and, unless one is given, its link. */
export function parcelOf({ carrier, trackingNumber, trackingUrl }: Pick<Parcel, 'carrier'> & Partial<Parcel>): Parcel {
  const known = carrierNamed(carrier);
  const number = cleanTrackingNumber(carrier, trackingNumber ?? '');
  const link = known && number ? known.link + encodeURIComponent(number) : null;
  return { carrier: known?.name ?? carrier, trackingNumber: number || null, trackingUrl: trackingUrl ?? link };
}

/** Buyers open it from a mail, so it is https, on one line, with no sign-in before the host. */
export const isTrackingLink = (text: string): boolean => /^https:\/\/[\p{L}\p{N}.-]+(?::\d+)?(?:[/?#][^\s\p{C}]*)?$/iu.test(text);
