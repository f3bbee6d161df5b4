import type { Point } from '../../contract/common';
import { HOUR } from '../time/durations';
import { metersBetween } from './distance';

/** Up to this many stops, every order is tried. */
const MOST_FOR_BEST = 8;
const LONGEST_MOVE = 3;
const STARTS = 10;
const SHOP = 0;
/** Stops that are promised this close together may come in either order. */
const SAME_TIME_MS = HOUR;

export interface Visit extends Point {
  promisedAt: string | null;
}

/** Places are numbered: the shop is 0, and the stops follow. A round lists the stops. */
interface Places {
  meters: (from?: number, to?: number) => number;
  mustPrecede: (stop: number, other: number) => boolean;
}

const lengthOf = (round: number[], { meters }: Places): number =>
  round.reduce((sum, stop, index) => sum + meters(round[index - 1], stop), meters(round.at(-1), SHOP));

/** Whether the stops of `ahead` may come after those of `behind` instead. */
const maySwap = (ahead: number[], behind: number[], { mustPrecede }: Places): boolean =>
  !ahead.some(stop => behind.some(other => mustPrecede(stop, other)));

const mayComeNext = (left: number[], places: Places): number[] => left.filter(stop => maySwap(left, [stop], places));

function bestRound(stops: number[], places: Places): number[] {
  let best = { round: stops, length: Infinity };
  const round: number[] = [];
  // Sets of stops are bits, since tens of thousands of orders are tried.
  const dueSooner = stops.map(stop => stops.reduce((set, other) => (places.mustPrecede(other, stop) ? set | (1 << other) : set), 0));
  function extend(last: number, soFar: number, visited: number): void {
    const closed = soFar + places.meters(last, SHOP);
    if (round.length === stops.length && closed < best.length) best = { round: [...round], length: closed };
    if (soFar >= best.length) return;
    for (const stop of stops) {
      if (visited & (1 << stop) || (dueSooner[stop - 1] ?? 0) & ~visited) continue;
      round.push(stop);
      extend(stop, soFar + places.meters(last, stop), visited | (1 << stop));
      round.pop();
    }
  }
  extend(SHOP, 0, 0);
  return best.round;
}

function nearestFirst(from: number, stops: number[], places: Places): number[] {
  const left = stops.filter(stop => stop !== from);
  if (left.length === 0) return [from];
  const next = mayComeNext(left, places).reduce((best, stop) => (places.meters(from, stop) < places.meters(from, best) ? stop : best));
  return [from, ...nearestFirst(next, left, places)];
}

/** Reverses the stretch from `start` to before `end` (2-opt), or moves it elsewhere (Or-opt), if that is shorter and keeps the promises. */
function improve(round: number[], start: number, end: number, places: Places): boolean {
  const { meters } = places;
  const before = start > 0 ? round[start - 1] : SHOP;
  const first = round[start];
  const last = round[end - 1];
  const after = round[end];
  const joints = meters(before, first) + meters(last, after);
  if (meters(before, last) + meters(first, after) < joints && maySwap(round.slice(start, end), round.slice(start, end), places)) {
    round.splice(start, 0, ...round.splice(start, end - start).reverse());
    return true;
  }
  if (end - start > LONGEST_MOVE) return false;
  const saved = joints - meters(before, after);
  const stretch = round.slice(start, end);
  for (let gap = 0; gap <= round.length; gap++) {
    if (gap >= start && gap <= end) continue;
    const from = gap > 0 ? round[gap - 1] : SHOP;
    if (meters(from, first) + meters(last, round[gap]) - meters(from, round[gap]) >= saved) continue;
    if (!(gap > end ? maySwap(stretch, round.slice(end, gap), places) : maySwap(round.slice(gap, start), stretch, places))) continue;
    round.splice(start, stretch.length);
    round.splice(gap > end ? gap - stretch.length : gap, 0, ...stretch);
    return true;
  }
  return false;
}

function shortened(round: number[], places: Places): number[] {
  let hasImproved = false;
  for (let start = 0; start < round.length; start++) {
    for (let end = start + 1; end <= round.length; end++) if (improve(round, start, end, places)) hasImproved = true;
  }
  return hasImproved ? shortened(round, places) : round;
}

/** Shortens several starting rounds, since any one of them can end in a poor local best. */
function shortRound(stops: number[], places: Places): number[] {
  const firsts = mayComeNext(stops, places);
  const step = Math.ceil(firsts.length / STARTS);
  const rounds = firsts.filter((_, index) => index % step === 0).map(first => shortened(nearestFirst(first, stops, places), places));
  return rounds.reduce((best, round) => (lengthOf(round, places) < lengthOf(best, places) ? round : best));
}

/**
 * The shortest straight-line round from the shop and back in which no stop follows one that is promised over an hour later:
 * the best up to 8 stops, and near it beyond. Where it can run either way, it reaches the first of the given stops sooner.
 */
export function inVisitingOrder<Stop>(shop: Point, stops: Stop[], visitOf: (stop: Stop) => Visit): Stop[] {
  const visits = [{ ...shop, promisedAt: null }, ...stops.map(visitOf)];
  const table = visits.map((from, row) => visits.slice(0, row).map(to => metersBetween(from, to)));
  const times = visits.map(({ promisedAt }) => (promisedAt ? Date.parse(promisedAt) : NaN));
  const places: Places = {
    meters: (from = SHOP, to = SHOP) => (from > to ? table[from]?.[to] : table[to]?.[from]) ?? 0,
    mustPrecede: (stop, other) => (times[other] ?? NaN) - (times[stop] ?? NaN) > SAME_TIME_MS,
  };
  const numbers = stops.map((_, index) => index + 1);
  const round = (stops.length <= MOST_FOR_BEST ? bestRound : shortRound)(numbers, places);
  if (round.indexOf(1) > (round.length - 1) / 2 && maySwap(round, round, places)) round.reverse();
  return round.flatMap(number => stops.slice(number - 1, number));
}
