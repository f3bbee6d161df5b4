import { gazetteer } from './gazetteer';
import type { Geocoder } from './geocoder';
import { nominatim } from './nominatim';

/** The operator's Nominatim if there is one. While it is down the gazetteer answers, so that no order has to wait. */
export function chooseGeocoder(nominatimUrl: string | undefined, warn: (line: string) => void): Geocoder {
  if (!nominatimUrl) return gazetteer;
  const exact = nominatim(nominatimUrl);
  const standIn = (error: Error): Geocoder => {
    // The message may quote the URL, which holds a buyer's address.
    warn(`Nominatim did not answer (${error.name}), so the gazetteer did.`);
    return gazetteer;
  };
  return {
    search: (address, vicinity) => exact.search(address, vicinity).catch(error => standIn(error).search(address, vicinity)),
    reverse: point => exact.reverse(point).catch(error => standIn(error).reverse(point)),
  };
}
