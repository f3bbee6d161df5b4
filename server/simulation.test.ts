import { simulateRound } from './testing/simulation/round';

test('random buyers, sellers and drivers leave the server and a naive model in step', async () => {
  const outcomes = await simulateRound('quick', 2500);
  // The run is only worth something if it reached the hard cases.
  const reached = [
    'short_stock',
    'over_refund',
    'over_payment',
    'nothing_left',
    'wrong_status',
    'order_changed',
    'coupon_used_up',
    'gift_card_unusable',
    'slot_full',
    'driver_overpaid',
  ];
  expect([...outcomes.keys()]).toEqual(expect.arrayContaining(reached));
  expect(outcomes.get('done')).toBeGreaterThan(1000);
}, 300_000);
