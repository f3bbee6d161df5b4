import type { Point } from '@storefront/core/contract/common';
import { metersBetween } from '@storefront/core/rules/delivery/distance';
import type { Geocoder } from './geocoder';
import { keyOf } from './placeNames';
import { loadTowns, type Town, type TownIndex } from './towns';
import { townsInAddress } from './townsInAddress';

const NEARBY_METERS = 100_000;
// Within about this far of a time zone's own city, a town's size counts for more than its distance.
const ZONE_REACH_METERS = 500_000;
const POSTCODE = /\d{5}|\d{4}-\d{3}/;
/** Between towns of one name, one abroad counts as this many times as far. */
const ABROAD_FACTOR = 3;

/** How far away a town can be and still be meant by its bare name. Further off, the name is more likely a district's, such as "Pearl". */
function reachOf({ population }: Town, address: string, isAbroad: boolean): number {
  if (population >= 500_000) return POSTCODE.test(address) ? Infinity : 500_000;
  if (isAbroad) return NEARBY_METERS;
  return population >= 100_000 ? 500_000 : 200_000;
}

function best(towns: Town[], score: (town: Town) => number): Town | undefined {
  return towns.map(town => ({ town, score: score(town) })).sort((a, b) => b.score - a.score)[0]?.town;
}

const nearestTowns = new WeakMap<Point, Town | undefined>();

/** It reads every town, so it measures on a flat map, and only once for all the stops of a run. */
function townNearest(point: Point, { all }: TownIndex): Town | undefined {
  if (nearestTowns.has(point)) return nearestTowns.get(point);
  const eastScale = Math.cos((point.lat * Math.PI) / 180);
  let nearest: Town | undefined;
  let least = Infinity;
  for (const town of all) {
    const gap = (town.lat - point.lat) ** 2 + ((town.lng - point.lng) * eastScale) ** 2;
    if (gap < least && town.kind !== 'PPLX') [nearest, least] = [town, gap];
  }
  nearestTowns.set(point, nearest);
  return nearest;
}

function chooseByZone(towns: Town[], timeZone: string, index: TownIndex): Town | undefined {
  const zoneCity = best(index.byName.get(keyOf(timeZone.split('/').slice(1).at(-1) ?? '')) ?? [], town => town.population);
  return best(towns, town => town.population / (ZONE_REACH_METERS + (zoneCity ? metersBetween(zoneCity, town) : 0)) ** 2);
}

function addressOf({ name, country, region }: Town): string {
  return `${name}, ${country === 'US' ? region : new Intl.DisplayNames('en', { type: 'region' }).of(country)}`;
}

/** Knows towns and no streets, so all its answers are approximate. It needs no set-up and calls nobody. */
export const gazetteer: Geocoder = {
  async search(address, { near, timeZone = '' }) {
    const index = await loadTowns();
    const isAbroad = (town: Town): boolean => !!near && town.country !== townNearest(near, index)?.country;
    const isPlausible = (town: Town): boolean => town.kind === 'PPLC' || (!!near && metersBetween(near, town) < NEARBY_METERS);
    const needsNoArea = (town: Town): boolean => !near || metersBetween(near, town) < reachOf(town, address, isAbroad(town));
    const towns = townsInAddress(address, { ...index, isPlausible, needsNoArea });
    const town = near
      ? best(towns, other => -metersBetween(near, other) * (isAbroad(other) ? ABROAD_FACTOR : 1))
      : chooseByZone(towns, timeZone, index);
    return town ? { address: addressOf(town), lat: town.lat, lng: town.lng, approximate: true, source: 'geonames' } : null;
  },
  async reverse({ lat, lng }) {
    const town = townNearest({ lat, lng }, await loadTowns());
    const isNearby = town && metersBetween({ lat, lng }, town) < NEARBY_METERS;
    return isNearby ? { address: addressOf(town), lat, lng, approximate: true, source: 'geonames' } : null;
  },
};
