import { NO_TAX } from '../money/tax';
import { billFor, shelfOf } from './tillBill';
import { itemsWithCode, searchItems } from './tillSearch';

const honey = {
  id: 'honey',
  name: 'Honey',
  price: 1000,
  wholesalePrice: 700,
  stock: 5,
  barcodeKey: '00036000291452',
  sku: 'HN-1',
  searchText: ' honey',
};
const lesson = {
  id: 'lesson',
  name: 'Lesson',
  price: 4000,
  wholesalePrice: null,
  stock: null,
  barcodeKey: null,
  sku: null,
  searchText: ' lesson',
};
const records = {
  items: [honey, lesson, { ...lesson, id: 'cake', stock: 0, madeToOrder: true, searchText: ' cake' }],
  coupons: [
    { code: 'Once', type: 'fixed', value: 2500, minSubtotal: 0, startsAt: '2027-01-01', endsAt: null, maxUses: 1, used: 0, active: true },
  ],
  giftCards: [{ code: 'AAAABBBBCCCCDDDD', balance: 6500 }],
  customers: [{ id: 'cafe', isBusiness: true, mergedIds: ['bistro'] }],
};

function billOf(counts, fields = {}, queued = [], audience = 'both') {
  const lines = Object.entries(counts).map(([id, qty]) => ({ id, name: id, qty }));
  const cart = { lines, customer: null, couponCode: null, giftCardCode: null, booking: null, ...fields };
  return billFor(
    cart,
    shelfOf(records, new Map(records.items.map(item => [item.id, item])), queued),
    { audience, tax: NO_TAX },
    '2027-01-06'
  );
}

test('a queued sale uses up stock, gift value and a coupon for the next one', () => {
  const codes = { couponCode: 'ONCE', giftCardCode: 'aaaa-bbbb-cccc-dddd' };
  const first = billOf({ honey: 5, lesson: 1 }, codes);
  expect(first).toMatchObject({ subtotal: 9000, discount: 2500, giftCardApplied: 6500, total: 0, problems: [] });

  const second = billOf({ honey: 1, lesson: 1 }, codes, [first]);
  expect(second).toMatchObject({ discount: 0, giftCardApplied: 0, total: 5000 });
  expect(second.problems).toMatchObject([
    { code: 'short_stock', available: 0 },
    { code: 'coupon_used_up' },
    { code: 'gift_card_unusable' },
  ]);
});

test('wholesale needs a business customer and a store that sells to businesses', () => {
  const cafe = { customer: { id: 'cafe' } };
  expect(billOf({ honey: 1, lesson: 1 }, cafe)).toMatchObject({ total: 4700, isWholesale: true });
  expect(billOf({ honey: 1 }, cafe, [], 'consumer').total).toBe(1000);
  expect(billOf({ honey: 1 }, { customer: { id: 'passer-by' } }).total).toBe(1000);
});

test('an item that has left the catalog is named, and not charged', () => {
  expect(billOf({ honey: 1, gone: 2 })).toMatchObject({ total: 1000, problems: [{ code: 'item_gone', id: 'gone' }] });
});

test('a product that is made to order is never short, whatever waits in the queue', () => {
  const first = billOf({ cake: 3 });
  expect(first.lines).toMatchObject([{ productId: 'cake', serviceId: null }]);
  expect(billOf({ cake: 40 }, {}, [first]).problems).toEqual([]);
});

test('an item is found by each spelling of its barcode, by its SKU, and by part of either name or barcode', () => {
  for (const code of ['036000291452', '0036000291452', 'hn-1']) expect(itemsWithCode(records.items, code)).toEqual([honey]);
  expect(itemsWithCode(records.items, '03600029145')).toEqual([]);
  for (const query of ['HON', '291452']) expect(searchItems(records.items, query)).toEqual([honey]);
});

test('a cart that holds a merged customer is priced for the record that stayed', () => {
  expect(billOf({ honey: 1 }, { customer: { id: 'bistro' } }).total).toBe(700);
});
