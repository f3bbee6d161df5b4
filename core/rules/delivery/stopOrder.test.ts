import fc from 'fast-check';
import { metersBetween } from './distance';
import { inVisitingOrder } from './stopOrder';

const SHOP = { lat: 45.5, lng: -122.6 };
const nearby = fc
  .tuple(fc.integer({ min: -200, max: 200 }), fc.integer({ min: -200, max: 200 }))
  .map(([north, east]) => ({ lat: SHOP.lat + north / 1000, lng: SHOP.lng + east / 1000 }));
const ordered = stops => inVisitingOrder(SHOP, stops, stop => stop);
const lengthOf = stops => [...stops, SHOP].reduce((sum, stop, index) => sum + metersBetween(stops[index - 1] ?? SHOP, stop), 0);

const atHour = hour => new Date(Date.UTC(2030, 0, 1) + hour * 3_600_000).toISOString();
const promised = fc
  .tuple(nearby, fc.option(fc.integer({ min: 18, max: 30 }), { freq: 3 }))
  .map(([point, halfHours]) => ({ ...point, promisedAt: halfHours && atHour(halfHours / 2) }));
const isDueSooner = (stop, other) => Date.parse(other.promisedAt) - Date.parse(stop.promisedAt) > 3_600_000;
const breaksAPromise = round => round.some((stop, index) => round.slice(0, index).some(earlier => isDueSooner(stop, earlier)));

function bruteForce(stops) {
  const points = [SHOP, ...stops];
  const meters = points.map(from => points.map(to => metersBetween(from, to)));
  const dueSooner = points.map(stop => [...points.keys()].filter(other => isDueSooner(points[other], stop)));
  function shortestFrom(at, visited) {
    let least = Infinity;
    for (let next = 1; next < points.length; next++) {
      if (!(visited & (1 << next)) && dueSooner[next].every(other => visited & (1 << other)))
        least = Math.min(least, meters[at][next] + shortestFrom(next, visited | (1 << next)));
    }
    return least === Infinity ? meters[at][0] : least;
  }
  return shortestFrom(0, 0);
}

test('up to 8 stops, the round is as short as the best of every order', () => {
  fc.assert(
    fc.property(fc.array(nearby, { maxLength: 8, size: 'max' }), stops => {
      const round = ordered(stops);
      expect(round).toHaveLength(stops.length);
      expect(new Set(round)).toEqual(new Set(stops));
      expect(lengthOf(round)).toBe(bruteForce(stops));
    }),
    { seed: 1, numRuns: 80 }
  );
});

test('with 9 stops, it is within 3% of the best', () => {
  fc.assert(
    fc.property(fc.array(nearby, { minLength: 9, maxLength: 9 }), stops => lengthOf(ordered(stops)) <= 1.03 * bruteForce(stops)),
    { seed: 1, numRuns: 10 }
  );
});

test('50 stops on a ring are visited around it, each once', () => {
  const onRing = step => ({ lat: SHOP.lat + 0.1 * Math.sin(step * 0.123), lng: SHOP.lng + 0.1 - 0.1 * Math.cos(step * 0.123) });
  const ring = Array.from({ length: 50 }, (_, index) => onRing(index + 1));
  expect(ordered(ring.map((_, index) => ring[(index * 17) % 50]))).toEqual(ring);
});

test('of the two directions, it takes the one that reaches the first stop given sooner', () => {
  const [west, north, east] = [
    { lat: 45.51, lng: -122.62 },
    { lat: 45.53, lng: -122.6 },
    { lat: 45.51, lng: -122.58 },
  ];
  expect(ordered([west, east, north])).toEqual([west, north, east]);
  expect(ordered([east, west, north])).toEqual([east, north, west]);
});

test('a far stop that is due at noon comes before near ones that are due in the evening, and one with no time goes on the way', () => {
  const north = (steps, hour?) => ({ lat: SHOP.lat + steps / 100, lng: SHOP.lng + steps ** 2 / 2000, promisedAt: hour && atHour(hour) });
  const [evening, late, anyTime, noon] = [north(1, 18), north(2, 19), north(5), north(9, 12)];
  expect(ordered([evening, late, anyTime, noon])).toEqual([noon, anyTime, late, evening]);
});

test('no stop follows one that is promised over an hour later, and up to 8 stops no such round is shorter', () => {
  fc.assert(
    fc.property(fc.oneof(...[8, 50].map(maxLength => fc.array(promised, { maxLength, size: 'max' }))), stops => {
      const round = ordered(stops);
      expect([round.length, new Set(round).size, breaksAPromise(round)]).toEqual([stops.length, stops.length, false]);
      if (stops.length <= 8) expect(lengthOf(round)).toBe(bruteForce(stops));
    }),
    { seed: 1, numRuns: 60 }
  );
});
