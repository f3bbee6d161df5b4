import type { ShopOrder } from '../../contract/orderRecord';
import { priceCart } from '../money/pricing';
import { NO_TAX } from '../money/tax';
import { openLine } from './newOrder';
import { itemsOf, joinPriced, linesToRemove, unitsLeft } from './orderItems';
import { packingOf } from './preparing';

const draft = (productId: string | null, name: string, qty: number, unitPrice: number) => ({
  productId,
  serviceId: null,
  name,
  qty,
  unitPrice,
});
const drafts = [
  draft('loaf', 'Loaf', 3, 400),
  draft('other', 'Loaf', 1, 400),
  draft('loaf', 'Loaf', 2, 400),
  draft('loaf', 'Big loaf', 1, 450),
  draft(null, 'Delivery', 1, 300),
];
const lines = priceCart({ lines: drafts, tax: NO_TAX }).lines.map((line, index) => openLine(line, `line-${index}`));
lines[0].refundedQty = 1;

test('a packer reads one row for each product, whatever its prices and later names', () => {
  expect(unitsLeft({ lines }).map(({ qty, name }) => `${qty} ${name}`)).toEqual(['5 Loaf', '1 Loaf']);
});

test('an item keeps to one price, and gives up its newest units first', () => {
  const items = itemsOf({ lines });
  expect(items.map(({ id, qty, net }) => [id, qty, net])).toEqual([
    ['line-0', 5, 2000],
    ['line-1', 1, 400],
    ['line-3', 1, 450],
    ['line-4', 1, 300],
  ]);
  expect(linesToRemove(items[0], 3, 1)).toEqual([
    { lineId: 'line-2', qty: 1, restock: true },
    { lineId: 'line-2', qty: 1, restock: false },
    { lineId: 'line-0', qty: 1, restock: true },
  ]);
});

test('an item is packed once all its lines are, and a charge needs no tick', () => {
  const packing = (...packedLineIds: string[]) => packingOf({ lines, packedLineIds } as ShopOrder);
  expect(packing('line-0', 'line-1')).toEqual({ packed: 1, all: 3 });
  expect(packing('line-0', 'line-1', 'line-2', 'line-3')).toEqual({ packed: 3, all: 3 });
});

test('charges that differ only in their tax rate are not joined', () => {
  const wraps = [null, 'reduced', undefined].map(taxRateId => ({ ...draft(null, 'Wrap', 1, 200), taxRateId }));
  expect(joinPriced(wraps)).toMatchObject([{ qty: 2 }, { qty: 1, taxRateId: 'reduced' }]);
});
