import { simulateRound } from './testing/simulation/round';

const REACHED = {
  refused: [
    ...['short_stock', 'over_refund', 'over_payment', 'nothing_left', 'wrong_status', 'order_changed', 'gift_card_unusable'],
    ...['debt_changed', 'due_today', 'no_customer', 'price_changed', 'rate_in_use', 'store_closed', 'too_soon'],
  ],
  'refunded whole': ['tax added, in steps', 'tax included, in steps'],
  books: ['handed back another way', 'takings with rows booked later', 'a new time zone'],
  invoices: ['a further invoice', 'a further credit_note', 'reissued'],
  undo: ['accept', 'fulfil', 'schedule'],
  drivers: ['money at a live stop', 'undo of delivered, with money'],
  offline: ['sold before a count'],
  'later days': ['back in New on its day'],
};

test('random buyers, sellers and drivers leave the server and a naive model in step', async () => {
  const outcomes = await simulateRound('quick', 2500);
  // The run is only worth something if it reached the hard cases.
  const cases = Object.entries(REACHED).flatMap(([topic, names]) => names.map(name => `${topic}: ${name}`));
  expect(cases.filter(name => !outcomes.has(name))).toEqual([]);
}, 300_000);
