import type { Point } from '../../contract/common';
import { metersBetween } from './distance';

/** Up to this many stops, every order is tried. */
const MOST_FOR_BEST = 8;
const LONGEST_MOVE = 3;
const SHOP = 0;

/** Places are numbered: the shop is 0, and the stops follow. A round lists the stops. */
type Meters = (from?: number, to?: number) => number;

const lengthOf = (round: number[], meters: Meters): number =>
  round.reduce((sum, stop, index) => sum + meters(round[index - 1], stop), meters(round.at(-1), SHOP));

function bestRound(stops: number[], meters: Meters): number[] {
  let best = { round: stops, length: Infinity };
  function extend(round: number[], left: number[], soFar: number): void {
    const last = round.at(-1);
    if (soFar >= best.length) return;
    if (left.length === 0 && soFar + meters(last, SHOP) < best.length) best = { round, length: soFar + meters(last, SHOP) };
    for (const stop of left) {
      const others = left.filter(other => other !== stop);
      extend([...round, stop], others, soFar + meters(last, stop));
    }
  }
  extend([], stops, 0);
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

/** The round with one stretch reversed (2-opt) or one short stretch moved (Or-opt), if that shortens it. */
function shortened(round: number[], meters: Meters): number[] | undefined {
  for (let start = 0; start < round.length; start++) {
    for (let end = start + 1; end <= round.length; end++) {
      const [before, first, last, after] = [round[start - 1], round[start], round[end - 1], round[end]];
      const joints = meters(before, first) + meters(last, after);
      if (meters(before, last) + meters(first, after) < joints) {
        return [...round.slice(0, start), ...round.slice(start, end).reverse(), ...round.slice(end)];
      }
      if (end - start > LONGEST_MOVE) continue;
      const rest = [...round.slice(0, start), ...round.slice(end)];
      const saved = joints - meters(before, after);
      for (let gap = 0; gap <= rest.length; gap++) {
        const added = meters(rest[gap - 1], first) + meters(last, rest[gap]) - meters(rest[gap - 1], rest[gap]);
        if (added < saved) return [...rest.slice(0, gap), ...round.slice(start, end), ...rest.slice(gap)];
      }
    }
  }
  return undefined;
}

/** Shortens several starting rounds, since any one of them can end in a poor local best. */
function shortRound(stops: number[], meters: Meters): number[] {
  const step = Math.ceil(stops.length / 6);
  const rounds = stops
    .filter(stop => stop % step === 0)
    .map(first => {
      let round = nearestFirst(first, stops, meters);
      for (let next: number[] | undefined = round; next; next = shortened(round, meters)) round = next;
      return round;
    });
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
