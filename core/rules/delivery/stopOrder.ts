import type { Point } from '../../contract/common';
import { metersBetween } from './distance';

/** Up to this many stops, every order is tried. */
const MOST_FOR_BEST = 8;
const LONGEST_MOVE = 3;
const STARTS = 10;
const SHOP = 0;

/** Places are numbered: the shop is 0, and the stops follow. A round lists the stops. */
type Meters = (from?: number, to?: number) => number;

const lengthOf = (round: number[], meters: Meters): number =>
  round.reduce((sum, stop, index) => sum + meters(round[index - 1], stop), meters(round.at(-1), SHOP));

function bestRound(stops: number[], meters: Meters): number[] {
  let best = { round: stops, length: Infinity };
  const round: number[] = [];
  function extend(last: number, soFar: number): void {
    const closed = soFar + meters(last, SHOP);
    if (round.length === stops.length && closed < best.length) best = { round: [...round], length: closed };
    if (soFar >= best.length) return;
    for (const stop of stops) {
      if (round.includes(stop)) continue;
      round.push(stop);
      extend(stop, soFar + meters(last, stop));
      round.pop();
    }
  }
  extend(SHOP, 0);
  return best.round;
}

function nearestFirst(first: number, stops: number[], meters: Meters): number[] {
  const round = [first];
  const left = new Set(stops.filter(stop => stop !== first));
  for (let last = first; left.size > 0; left.delete(last)) {
    const from = last;
    last = [...left].reduce((nearest, stop) => (meters(from, stop) < meters(from, nearest) ? stop : nearest));
    round.push(last);
  }
  return round;
}

/** Reverses the stretch from `start` to before `end` (2-opt), or moves it elsewhere (Or-opt), if that shortens the round. */
function improve(round: number[], start: number, end: number, meters: Meters): boolean {
  const before = start > 0 ? round[start - 1] : SHOP;
  const first = round[start];
  const last = round[end - 1];
  const after = round[end];
  const joints = meters(before, first) + meters(last, after);
  if (meters(before, last) + meters(first, after) < joints) {
    round.splice(start, 0, ...round.splice(start, end - start).reverse());
    return true;
  }
  if (end - start > LONGEST_MOVE) return false;
  const saved = joints - meters(before, after);
  for (let gap = 0; gap <= round.length; gap++) {
    if (gap >= start && gap <= end) continue;
    const from = gap > 0 ? round[gap - 1] : SHOP;
    if (meters(from, first) + meters(last, round[gap]) - meters(from, round[gap]) >= saved) continue;
    const stretch = round.splice(start, end - start);
    round.splice(gap > end ? gap - stretch.length : gap, 0, ...stretch);
    return true;
  }
  return false;
}

function shortened(round: number[], meters: Meters): number[] {
  let hasImproved = false;
  for (let start = 0; start < round.length; start++) {
    for (let end = start + 1; end <= round.length; end++) if (improve(round, start, end, meters)) hasImproved = true;
  }
  return hasImproved ? shortened(round, meters) : round;
}

/** Shortens several starting rounds, since any one of them can end in a poor local best. */
function shortRound(stops: number[], meters: Meters): number[] {
  const step = Math.ceil(stops.length / STARTS);
  const rounds = stops.filter(stop => stop % step === 0).map(first => shortened(nearestFirst(first, stops, meters), meters));
  return rounds.reduce((best, round) => (lengthOf(round, meters) < lengthOf(best, meters) ? round : best));
}

/**
 * The stops in the order of the shortest straight-line round from the shop and back: the best up to 8 stops, and near it beyond.
 * A round is as long either way, so it runs the way that reaches the first of the given stops sooner.
 */
export function shortestRound<Stop>(shop: Point, stops: Stop[], pointOf: (stop: Stop) => Point): Stop[] {
  const points = [shop, ...stops.map(pointOf)];
  const table = points.map((from, row) => points.slice(0, row).map(to => metersBetween(from, to)));
  const meters: Meters = (from = SHOP, to = SHOP) => (from > to ? table[from]?.[to] : table[to]?.[from]) ?? 0;
  const numbers = stops.map((_, index) => index + 1);
  const round = (stops.length <= MOST_FOR_BEST ? bestRound : shortRound)(numbers, meters);
  if (round.indexOf(1) > (round.length - 1) / 2) round.reverse();
  return round.flatMap(number => stops.slice(number - 1, number));
}
