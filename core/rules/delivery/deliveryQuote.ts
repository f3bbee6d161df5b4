import type { DeliveryBlocker, Point } from '../../contract/common';
import type { DeliveryCheck, Trip } from '../../contract/deliveries';
import type { ShopOrder } from '../../contract/orderRecord';
import type { Place } from '../../contract/places';
import type { ShopProduct } from '../../contract/products';
import type { ShopStore } from '../../contract/stores';
import { sumOf } from '../money/amounts';
import { metersBetween } from './distance';
import { isFarMatch } from './farMatch';
import { LIMITS } from '../limits';
import { remainingQty } from '../orders/orderFacts';
import { conflict, type Refusal } from '../refusal';

type Catalog = ReadonlyMap<string, Pick<ShopProduct, 'name' | 'shippable' | 'weightGrams'> & { deleted: boolean }>;

type Rates = ShopStore['deliveryRates'];

/** Coordinates that came with an address, or the place that the geocoder matched it to. */
export type Spot = Point | Place;

/** An end is null if it was not found. */
export interface TripEnds {
  pickupAddress: string;
  pickup: Spot | null;
  dropoff: Spot | null;
  inTown?: DeliveryBlocker['inTown'];
}

const PROBLEMS: Record<DeliveryBlocker['problem'], (name: string) => string> = {
  not_shippable: name => `${name} is not shippable.`,
  no_weight: name => `${name} has no weight.`,
  dropoff_not_found: name => `The drop-off address was not found: ${name}.`,
  pickup_not_found: name => `The pickup address was not found: ${name}.`,
};

function productBlockers({ lines }: ShopOrder, catalog: Catalog, { perKg }: Rates): DeliveryBlocker[] {
  const remaining = new Set(lines.filter(line => remainingQty(line) > 0).flatMap(line => line.productId ?? []));
  return [...remaining].flatMap(productId => {
    const product = catalog.get(productId);
    // A deleted product can no longer be edited, so holding it to the rule would strand the order.
    if (!product || product.deleted) return [];
    const blockers: DeliveryBlocker[] = [];
    const { name } = product;
    // A shop with no rates ships its products unweighed, at 0 g. A rate per kg would price them too low.
    const weightGrams = product.weightGrams === 0 && perKg > 0 ? null : product.weightGrams;
    if (!product.shippable) blockers.push({ problem: 'not_shippable', productId, name, ...(weightGrams !== null && { weightGrams }) });
    if (weightGrams === null) blockers.push({ problem: 'no_weight', productId, name });
    return blockers;
  });
}

const notDeliverable = (blockers: DeliveryBlocker[]): Refusal =>
  conflict('not_deliverable', blockers.map(({ problem, name }) => PROBLEMS[problem](name)).join(' '), { blockers });

export function requireShippable(order: ShopOrder, catalog: Catalog, rates: Rates): void {
  const blockers = productBlockers(order, catalog, rates);
  if (blockers.length > 0) throw notDeliverable(blockers);
}

export const isTownOnly = (spot: Spot): boolean => 'source' in spot && spot.approximate;
const matchOf = (spot: Spot): Trip['dropoffMatch'] => ('source' in spot ? { name: spot.address, source: spot.source } : null);

/** The place that a drop-off address was matched to, if it is so far away that the match may be wrong. */
export const farMatchOf = (pickup: Spot | null, dropoff: Spot | null): Trip['dropoffMatch'] =>
  pickup && dropoff && isFarMatch(matchOf(dropoff), metersBetween(pickup, dropoff)) ? matchOf(dropoff) : null;

/** All that stands in the way of delivering an order, and how far it would go. */
export function checkTrip(
  order: ShopOrder,
  catalog: Catalog,
  rates: Rates,
  { pickupAddress, pickup, dropoff, inTown }: TripEnds
): DeliveryCheck {
  const blockers = productBlockers(order, catalog, rates);
  if (!dropoff) blockers.push({ problem: 'dropoff_not_found', name: order.deliveryAddress ?? '', ...(inTown && { inTown }) });
  if (!pickup) blockers.push({ problem: 'pickup_not_found', name: pickupAddress });
  const far = farMatchOf(pickup, dropoff);
  return {
    blockers,
    distanceMeters: pickup && dropoff && metersBetween(pickup, dropoff),
    ...(far && { farMatch: { name: far.name, inTown } }),
  };
}

/** What a courier would carry, and where. Refuses with all that is missing, so that the seller can fix it in one go. */
export function planTrip(order: ShopOrder, catalog: Catalog, rates: Rates, ends: TripEnds): Trip {
  const { pickupAddress, pickup, dropoff } = ends;
  const { blockers } = checkTrip(order, catalog, rates, ends);
  if (!pickup || !dropoff || blockers.length > 0) throw notDeliverable(blockers);
  return {
    pickup: { lat: pickup.lat, lng: pickup.lng },
    pickupAddress,
    pickupApproximate: isTownOnly(pickup),
    pickupMatch: matchOf(pickup),
    dropoff: { lat: dropoff.lat, lng: dropoff.lng },
    dropoffAddress: order.deliveryAddress ?? '',
    dropoffApproximate: isTownOnly(dropoff),
    dropoffMatch: matchOf(dropoff),
    distanceMeters: metersBetween(pickup, dropoff),
    weightGrams: sumOf(order.lines, line => remainingQty(line) * (catalog.get(line.productId ?? '')?.weightGrams ?? 0)),
  };
}

export function priceTrip(trip: Pick<Trip, 'distanceMeters' | 'weightGrams'>, { base, perKm, perKg }: Rates): number {
  const quote = base + Math.round((perKm * trip.distanceMeters + perKg * trip.weightGrams) / 1000);
  if (quote <= LIMITS.amount && Number.isSafeInteger(trip.weightGrams)) return quote;
  throw conflict('quote_too_large', "This parcel is too heavy or costly to quote. Check the products' weights and the delivery rates.");
}
