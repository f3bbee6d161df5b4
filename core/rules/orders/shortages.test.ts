import { orderOf } from '../../testing/orders';
import { shortLines, unitsBeyondStock } from './shortages';

test("a shortage is judged over all of a product's lines, and the later lines give way", () => {
  const { lines } = orderOf([
    [2, 100, 'loaf'],
    [1, 100, 'jam'],
    [2, 100, 'loaf'],
  ]);
  const short = shortLines(lines, new Map(Object.entries({ loaf: 3, jam: 1 })));
  expect(short).toEqual([0, 2].map(index => ({ lineId: lines[index].id, productId: 'loaf', needed: 4, available: 3 })));
  expect(unitsBeyondStock(lines, short)).toEqual([{ lineId: lines[2].id, qty: 1 }]);
});
