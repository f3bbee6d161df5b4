import fc from 'fast-check';
import { storeDay, storeTime } from '../time/calendar';
import { requireWithinTerms } from './shopTerms';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const iso = ms => new Date(ms).toISOString();

function refusalOf({ hours = [], noticeMinutes = 0, closedDays = [], timeZone = 'UTC', products = [] }, wantedAt, now) {
  const store = { ordering: { pickup: true, hours, noticeMinutes }, closedDays, timeZone, pausedUntil: null };
  try {
    return requireWithinTerms(store, { fulfilment: 'pickup', wantedAt, products, goodsPrice: 0 }, now, String);
  } catch (refusal) {
    if (!refusal.body) throw refusal;
    return refusal.body;
  }
}

const daily = (start, end) => [0, 1, 2, 3, 4, 5, 6].map(weekday => ({ weekday, start, end }));
const NOW = '2027-03-05T12:00:20.000Z';
const FRIDAY_NIGHT = [{ weekday: 5, start: '20:00', end: '02:00' }];

test.each([
  ['no terms, for a moment ago', {}, '2027-03-05T11:50:00Z', undefined],
  ['the opening minute', { hours: daily('09:00', '17:00') }, '2027-03-06T09:00:00Z', undefined],
  ['the closing minute', { hours: daily('09:00', '17:00') }, '2027-03-05T17:00:00Z', ['store_closed', '2027-03-06T09:00']],
  ['now, while closed', { hours: FRIDAY_NIGHT }, null, ['store_closed', '2027-03-05T20:00']],
  ['the small hours of a night shift', { hours: FRIDAY_NIGHT }, '2027-03-06T01:59:00Z', undefined],
  [
    'those hours on a closed day',
    { hours: FRIDAY_NIGHT, closedDays: ['2027-03-06'] },
    '2027-03-06T00:00:00Z',
    ['store_closed', '2027-03-12T20:00'],
  ],
  ['a closed day with no hours', { closedDays: ['2027-03-05'], timeZone: 'Asia/Kathmandu' }, null, ['store_closed', '2027-03-05T18:15']],
  ['now, with notice', { noticeMinutes: 30 }, null, ['too_soon', '2027-03-05T12:31']],
  [
    "a product's longer notice",
    { noticeMinutes: 30, products: [{ noticeMinutes: null }, { noticeMinutes: 2880 }] },
    '2027-03-06T12:00:00Z',
    ['too_soon', '2027-03-07T12:01'],
  ],
  ['notice that ends after closing', { noticeMinutes: 360, hours: daily('09:00', '17:00') }, null, ['too_soon', '2027-03-06T09:00']],
])('%s', (_case, terms, wantedAt, expected) => {
  const refusal = refusalOf(terms, wantedAt, NOW);
  expect(refusal && [refusal.code, refusal.earliestAt.slice(0, 16)]).toEqual(expected);
});

test('a shop that is closed for over a year names no time', () => {
  const closedDays = Array.from({ length: 56 }, (_, week) => iso(Date.parse(NOW) + week * 7 * DAY).slice(0, 10));
  expect(refusalOf({ hours: [{ weekday: 5, start: '09:00', end: '17:00' }], closedDays }, null, NOW)).toMatchObject({ earliestAt: null });
});

const CLOCK_CHANGES = [
  ['America/New_York', '2027-03-14T07:00Z'],
  ['America/New_York', '2027-11-07T06:00Z'],
  ['America/Havana', '2027-03-14T05:00Z'],
  ['America/Havana', '2027-11-07T05:00Z'],
  ['America/Santiago', '2027-04-04T03:00Z'],
  ['America/Santiago', '2027-09-05T04:00Z'],
  ['Australia/Lord_Howe', '2027-04-03T15:00Z'],
  ['Australia/Lord_Howe', '2027-10-02T15:30Z'],
  ['Asia/Kathmandu', '2027-06-01T00:00Z'],
];

test('`earliestAt` is taken, and no minute between the wanted time and it is', () => {
  const time = fc.constantFrom('00:00', '00:30', '01:00', '01:30', '02:15', '03:00', '09:00', '17:45', '22:00', '23:30');
  const slot = fc.record({ weekday: fc.constantFrom(5, 6, 6, 0, 0, 2), start: time, end: fc.oneof(time, fc.constant('24:00')) });
  const cases = fc.record({
    change: fc.constantFrom(...CLOCK_CHANGES),
    hours: fc.array(
      slot.filter(({ start, end }) => start !== end),
      { maxLength: 4 }
    ),
    closed: fc.subarray([-1, 0, 1, 2], { maxLength: 2 }),
    noticeMinutes: fc.constantFrom(0, 0, 1, 45, 600, 1440),
    secondsBefore: fc.integer({ min: 0, max: 36 * 3600 }),
    minutesAhead: fc.option(fc.integer({ min: -14, max: 2000 })),
    share: fc.integer({ min: 0, max: 99 }),
  });
  let refused = 0;
  const holds = fc.property(
    cases,
    ({ change: [timeZone, changesAt], hours, closed, noticeMinutes, secondsBefore, minutesAhead, share }) => {
      const now = Date.parse(changesAt) - secondsBefore * 1000;
      const closedDays = closed.map(days => storeDay(iso(Date.parse(changesAt) + days * DAY), timeZone));
      const at = ms => refusalOf({ hours, noticeMinutes, closedDays, timeZone }, ms === null ? null : iso(ms), iso(now));
      const wanted = now + (minutesAhead ?? 0) * MINUTE;
      const refusal = at(minutesAhead === null ? null : wanted);
      if (!refusal) return;
      refused++;
      const earliest = Date.parse(refusal.earliestAt);
      expect([earliest % MINUTE, earliest > wanted, at(earliest)]).toEqual([0, true, undefined]);
      expect(at(earliest - MINUTE)).toBeDefined();
      expect(at(wanted + Math.floor(((earliest - wanted) * share) / 100 / MINUTE) * MINUTE - (wanted % MINUTE))).toBeDefined();
      expect(closedDays).not.toContain(storeDay(refusal.earliestAt, timeZone));
      if (noticeMinutes > 0) expect(earliest).toBeGreaterThanOrEqual(now + noticeMinutes * MINUTE);

      // Away from the change itself, the wall clock alone says whether the shop is open.
      if (hours.length === 0 || Math.abs(earliest - Date.parse(changesAt)) <= 60 * MINUTE) return;
      const [weekday, clock] = [new Date(storeDay(refusal.earliestAt, timeZone)).getUTCDay(), storeTime(refusal.earliestAt, timeZone)];
      const covers = ({ start, end, weekday: opensOn }) =>
        start < end
          ? opensOn === weekday && start <= clock && clock < end
          : (opensOn === weekday && start <= clock) || ((opensOn + 1) % 7 === weekday && clock < end);
      expect(hours.some(covers)).toBe(true);
    }
  );
  fc.assert(holds, { seed: 1, numRuns: 600, unbiased: true });
  expect(refused).toBeGreaterThan(300);
});
