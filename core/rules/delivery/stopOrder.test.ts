import fc from 'fast-check';
import { metersBetween } from './distance';
import { shortestRound } from './stopOrder';

const SHOP = { lat: 45.5, lng: -122.6 };
const nearby = fc
  .tuple(fc.integer({ min: -200, max: 200 }), fc.integer({ min: -200, max: 200 }))
  .map(([north, east]) => ({ lat: SHOP.lat + north / 1000, lng: SHOP.lng + east / 1000 }));
const ordered = stops => shortestRound(SHOP, stops, stop => stop);
const lengthOf = stops => [...stops, SHOP].reduce((sum, stop, index) => sum + metersBetween(stops[index - 1] ?? SHOP, stop), 0);

function bruteForce(stops) {
  const points = [SHOP, ...stops];
  const meters = points.map(from => points.map(to => metersBetween(from, to)));
  function shortestFrom(at, visited) {
    let least = Infinity;
    for (let next = 1; next < points.length; next++) {
      if (!(visited & (1 << next))) least = Math.min(least, meters[at][next] + shortestFrom(next, visited | (1 << next)));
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
