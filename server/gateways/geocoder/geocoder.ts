import type { Point } from '@storefront/core/contract/common';
import type { Place } from '@storefront/core/contract/places';

/** Where to look first: around the store or, while its place is unknown, in its time zone. */
interface Vicinity {
  near?: Point | null;
  timeZone?: string;
}

/** Both answer null for no match. Neither may run inside a transaction. */
export interface Geocoder {
  search(address: string, vicinity: Vicinity): Promise<Place | null>;
  reverse(point: Point): Promise<Place | null>;
}
