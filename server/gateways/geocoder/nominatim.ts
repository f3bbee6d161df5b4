import { z } from 'zod';
import { latitude, longitude, type Point } from '@storefront/core/contract/common';
import type { Place } from '@storefront/core/contract/places';
import { SECOND } from '@storefront/core/rules/time/durations';
import { gazetteer } from './gazetteer';
import type { Geocoder } from './geocoder';

// A quote may look up both ends, and the app offers Retry after ten seconds.
const TIMEOUT = 4 * SECOND;
const STREET_RANK = 26;
const NEARBY_DEGREES = 0.5;

const match = z
  .object({
    lat: z.string().transform(Number).pipe(latitude),
    lon: z.string().transform(Number).pipe(longitude),
    display_name: z.string().default(''),
    place_rank: z.number().default(STREET_RANK),
  })
  .transform((found): Place => ({
    address: found.display_name,
    lat: found.lat,
    lng: found.lon,
    approximate: found.place_rank < STREET_RANK,
    source: 'openstreetmap',
  }));
const noMatch = z.object({ error: z.string() }).transform(() => null);

const boxAround = ({ lat, lng }: Point): string =>
  [lng - NEARBY_DEGREES, lat - NEARBY_DEGREES, lng + NEARBY_DEGREES, lat + NEARBY_DEGREES].join(',');

export function nominatim(baseUrl: string, timeout = TIMEOUT): Geocoder {
  async function ask(path: string, query: Record<string, string>): Promise<unknown> {
    const url = new URL(baseUrl);
    url.pathname = url.pathname.replace(/\/?$/, path);
    for (const [name, value] of Object.entries({ format: 'jsonv2', ...query })) url.searchParams.set(name, value);
    const response = await fetch(url, { headers: { 'user-agent': 'seller-storefront' }, signal: AbortSignal.timeout(timeout) });
    if (!response.ok) throw Object.assign(new Error('Nominatim refused a look-up'), { name: `HTTP ${response.status}` });
    return response.json();
  }
  return {
    search: async (q, { near }) =>
      z.array(match).parse(await ask('/search', { q, limit: '1', ...(near && { viewbox: boxAround(near) }) }))[0] ?? null,
    reverse: async ({ lat, lng }) => z.union([match, noMatch]).parse(await ask('/reverse', { lat: String(lat), lon: String(lng) })),
  };
}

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
