import { rawTimeZones } from '@vvo/tzdb';
import type { ReplyOf } from '@storefront/core/contract/endpoints';
import { foldText, matchesSearch, searchTermsOf, searchTextOf } from '@storefront/core/rules/text/search';
import { isTimeZone } from '@storefront/core/rules/time/calendar';
import type { Api } from '../../http/api';

// Enough for every zone of any one country.
const MOST_ZONES = 40;
const SHORT_NAMES: Record<string, string> = { US: 'USA', GB: 'UK', AE: 'UAE' };

// The library lists only zones that lie in a country.
const UTC = {
  name: 'UTC',
  group: ['Etc/UTC', 'GMT'],
  mainCities: [],
  countryName: 'Coordinated Universal Time',
  countryCode: '',
  alternativeName: '',
};

/** Best first: a country or city of just that name, one whose name matches, and last a zone with a match in another of its names. */
function findTimeZones(q: string): ReplyOf<'GET /places/time-zones'>['items'] {
  const terms = searchTermsOf(q);
  const matches = (names: string[]): boolean => matchesSearch(searchTextOf(names), terms);
  return [UTC, ...rawTimeZones]
    .map(zone => ({ ...zone, places: [zone.countryName, SHORT_NAMES[zone.countryCode] ?? [], zone.mainCities].flat() }))
    .filter(zone => matches([...zone.places, ...zone.group, zone.alternativeName]))
    .map(zone => {
      const isExact = [zone.name, ...zone.places].some(name => foldText(name) === foldText(q));
      return { ...zone, rank: isExact ? 0 : matches(zone.places) ? 1 : 2 };
    })
    .sort((a, b) => a.rank - b.rank)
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
