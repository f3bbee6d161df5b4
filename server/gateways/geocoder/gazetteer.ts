import { metersBetween } from '@storefront/core/rules/delivery/distance';
import type { Geocoder, Vicinity } from './geocoder';
import { keyOf } from './placeNames';
import { loadTowns, type Town, type TownIndex } from './towns';
import { townsInAddress } from './townsInAddress';

const NEARBY_METERS = 100_000;
// Within about this far of a time zone's own city, a town's size counts for more than its distance.
const ZONE_REACH_METERS = 500_000;
const POSTCODE = /\d{5}|\d{4}-\d{3}/;

/** How far away a town can be and still be meant by its bare name. Further off, the name is more likely a district's, such as "Pearl". */
function reachOf({ population }: Town, address: string): number {
  if (population >= 500_000 && POSTCODE.test(address)) return Infinity;
  return population >= 100_000 ? 500_000 : 200_000;
}

function best(towns: Town[], score: (town: Town) => number): Town | undefined {
  return towns.map(town => ({ town, score: score(town) })).sort((a, b) => b.score - a.score)[0]?.town;
}

function choose(towns: Town[], { near, timeZone = '' }: Vicinity, index: TownIndex): Town | undefined {
  if (near) return best(towns, town => -metersBetween(near, town));
  const zoneCity = best(index.byName.get(keyOf(timeZone.split('/').slice(1).at(-1) ?? '')) ?? [], town => town.population);
  return best(towns, town => town.population / (ZONE_REACH_METERS + (zoneCity ? metersBetween(zoneCity, town) : 0)) ** 2);
}

function addressOf({ name, country, region }: Town): string {
  return `${name}, ${country === 'US' ? region : new Intl.DisplayNames('en', { type: 'region' }).of(country)}`;
}

/** Knows towns and no streets, so all its answers are approximate. It needs no set-up and calls nobody. */
export const gazetteer: Geocoder = {
  async search(address, vicinity) {
    const index = await loadTowns();
    const { near } = vicinity;
    const isPlausible = (town: Town): boolean => town.kind === 'PPLC' || (!!near && metersBetween(near, town) < NEARBY_METERS);
    const needsNoArea = (town: Town): boolean => !near || metersBetween(near, town) < reachOf(town, address);
    const town = choose(townsInAddress(address, { ...index, isPlausible, needsNoArea }), vicinity, index);
    return town ? { address: addressOf(town), lat: town.lat, lng: town.lng, approximate: true, source: 'geonames' } : null;
  },
  async reverse({ lat, lng }) {
    const index = await loadTowns();
    const near = { lat, lng };
    const around = index.all.filter(
      town => town.kind !== 'PPLX' && Math.abs(town.lat - lat) < 1 && metersBetween(near, town) < NEARBY_METERS
    );
    const town = choose(around, { near }, index);
    return town ? { address: addressOf(town), lat, lng, approximate: true, source: 'geonames' } : null;
  },
};
