import { orderOf } from '../../testing/orders';
import { isLate, uncollectedSince, dueAtOf, workDayOf } from './orderTimes';

// 7 AM on 6 January in the store, which is still 5 January in UTC.
const clock = { now: '2027-01-05T18:00:00.000Z', zone: 'Pacific/Auckland' };
const [YESTERDAY, DAWN, LATER] = ['2027-01-05T10:00:00.000Z', '2027-01-05T17:00:00.000Z', '2027-01-08T20:00:00.000Z'];
function order(fields) {
  const timed = { ...orderOf([[1, 1000]]), createdAt: '2027-01-01T00:00:00.000Z', ...fields };
  return { ...timed, dueAt: dueAtOf(timed) };
}

test.each([
  [{ status: 'accepted' }, false, '2027-01-06'],
  [{ status: 'new', wantedAt: YESTERDAY }, true, '2027-01-06'],
  [{ status: 'accepted', wantedAt: YESTERDAY, readyBy: LATER }, false, '2027-01-09'],
  [{ status: 'accepted', wantedAt: LATER, readyBy: DAWN }, true, '2027-01-06'],
  [{ status: 'ready', readyBy: DAWN }, false, '2027-01-06'],
])('%j is late: %s, and the work of %s', (fields, late, day) => {
  expect([isLate(order(fields), clock.now), workDayOf(order(fields), clock)]).toEqual([late, day]);
});

test.each([
  ['since yesterday', YESTERDAY, {}, YESTERDAY],
  ['since this morning', DAWN, {}, null],
  ['early, for a later day', YESTERDAY, { wantedAt: LATER }, null],
  ['but waits for a driver', YESTERDAY, { fulfilment: 'delivery' }, null],
])('whether an order is uncollected when it is ready %s', (_name, at, fields, since) => {
  expect(uncollectedSince(order({ status: 'ready', timeline: [{ type: 'ready', at }], ...fields }), clock)).toBe(since);
});
