import { rawTimeZones } from '@vvo/tzdb';
import type { ReplyOf } from '@storefront/core/contract/endpoints';
import { matchesSearch, searchTermsOf, searchTextOf } from '@storefront/core/rules/text/search';
import { isTimeZone } from '@storefront/core/rules/time/calendar';
import type { Api } from '../../http/api';

// Enough for every zone of any one country.
const MOST_ZONES = 40;
const SHORT_NAMES: Record<string, string> = { US: 'USA', GB: 'UK', AE: 'UAE' };

function findTimeZones(q: string): ReplyOf<'GET /places/time-zones'>['items'] {
  const terms = searchTermsOf(q);
  return rawTimeZones
    .filter(zone =>
      matchesSearch(
        searchTextOf([...zone.group, ...zone.mainCities, zone.countryName, SHORT_NAMES[zone.countryCode] ?? '', zone.alternativeName]),
        terms
      )
    )
    .slice(0, MOST_ZONES)
    .filter(zone => isTimeZone(zone.name))
    .map(({ name, countryName, mainCities }) => ({ name, country: countryName, cities: mainCities }));
}

export function placeRoutes({ handle, backend: { geocoder } }: Api): void {
  handle('GET /places/time-zones', async ({ query }) => ({ items: findTimeZones(query.q) }));
  handle('GET /places/reverse', async ({ query }) => ({ place: await geocoder.reverse(query) }));
  handle('GET /places/search', async ({ query: { q, timeZone, lat, lng } }) => ({
    place: await geocoder.search(q, { timeZone, near: lat === undefined || lng === undefined ? null : { lat, lng } }),
  }));
}
