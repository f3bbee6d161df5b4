import fc from 'fast-check';
import { firstOverbooking, fitsSlot, freeStarts, hasRoom, periodFrom } from './availability';

const sundays = (start, end) => [{ weekday: 0, start, end }];
const fits = (slots, start, minutes, zone) => fitsSlot(slots, periodFrom(new Date(start).toISOString(), minutes), zone);
const at = minutes => new Date(Date.UTC(2027, 0, 10) + minutes * 60_000).toISOString();

test("a booking fits by the store's weekday and clock, from the opening minute to the closing one", () => {
  const slots = sundays('09:00', '12:00');
  const starts = ['2027-01-09T19:59Z', '2027-01-09T20:00Z', '2027-01-09T22:00Z', '2027-01-09T22:01Z', '2027-01-10T20:00Z'];
  expect(starts.map(start => fits(slots, start, 60, 'Pacific/Auckland'))).toEqual([false, true, true, false, false]);
});

test('a slot can end at midnight, and a booking cannot pass it', () => {
  expect(fits(sundays('22:00', '24:00'), '2027-01-10T23:00Z', 60, 'UTC')).toBe(true);
  expect(fits(sundays('22:00', '24:00'), '2027-01-10T23:30Z', 60, 'UTC')).toBe(false);
});

test('slots keep their wall-clock times when the clocks change', () => {
  const slots = sundays('09:00', '10:00');
  expect(fits(slots, '2027-03-07T14:00Z', 60, 'America/New_York')).toBe(true);
  expect(fits(slots, '2027-03-14T14:00Z', 60, 'America/New_York')).toBe(false);
  expect(fits(slots, '2027-03-14T13:00Z', 60, 'America/New_York')).toBe(true);
});

test('a slot over a clock change is as long as it really lasts', () => {
  expect(fits(sundays('01:00', '04:00'), '2027-03-14T06:00Z', 120, 'America/New_York')).toBe(true);
  expect(fits(sundays('01:00', '04:00'), '2027-03-14T06:00Z', 121, 'America/New_York')).toBe(false);
  expect(fits(sundays('01:00', '01:30'), '2027-11-07T05:00Z', 90, 'America/New_York')).toBe(true);
  expect(fits(sundays('00:00', '02:00'), '2027-09-05T04:00Z', 60, 'America/Santiago')).toBe(true);
});

test('two bookings that never meet take one place, not two', () => {
  const booked = [periodFrom(at(0), 60), periodFrom(at(60), 60)];
  expect(hasRoom({ capacity: 2, bufferMin: 0 }, booked, periodFrom(at(30), 60))).toBe(true);
  expect(hasRoom({ capacity: 2, bufferMin: 1 }, booked, periodFrom(at(30), 60))).toBe(false);
});

test('room agrees with a count of every minute, and what it admits is never overbooked', () => {
  const terms = fc.record({ capacity: fc.integer({ min: 1, max: 3 }), bufferMin: fc.nat(15) });
  const requests = fc.array(fc.tuple(fc.nat(120), fc.integer({ min: 5, max: 45 })), { maxLength: 20 });
  const property = fc.property(terms, requests, (service, asked) => {
    const taken = Array(200).fill(0);
    const booked = [];
    for (const [start, length] of asked) {
      const booking = periodFrom(at(start), length);
      const end = start + length + service.bufferMin;
      const free = Math.max(...taken.slice(start, end)) < service.capacity;
      expect(hasRoom(service, booked, booking)).toBe(free);
      expect(firstOverbooking(service, [...booked, booking]) === null).toBe(free);
      if (!free) continue;
      booked.push(booking);
      for (let minute = start; minute < end; minute++) taken[minute]++;
    }
  });
  fc.assert(property, { seed: 7 });
});

test('free starts leave out the past and what is taken, and add the moment that a buffer ends', () => {
  const service = { capacity: 1, bufferMin: 10, durationMin: 30, slots: sundays('00:00', '02:30') };
  const starts = freeStarts(service, [{ capacity: 1, booked: [periodFrom(at(60), 30)] }], { day: '2027-01-10', zone: 'UTC', now: at(1) });
  expect(starts).toEqual([15, 100, 105, 120].map(at));
});

test.each([
  ['one slot that ends the next day', sundays('20:00', '02:00')],
  ['two slots that meet at midnight', [...sundays('20:00', '24:00'), { weekday: 1, start: '00:00', end: '02:00' }]],
])('hours past midnight can be booked as %s, and each start is offered on its own day', (_how, slots) => {
  const starts = ['10T19:45', '10T23:30', '11T01:00', '11T01:01', '10T01:00', '11T20:00'];
  expect(starts.map(start => fits(slots, `2027-01-${start}+09:00`, 60, 'Asia/Tokyo'))).toEqual([false, true, true, false, false, false]);
  const offered = day => freeStarts({ capacity: 1, bufferMin: 0, durationMin: 60, slots }, [], { day, zone: 'UTC', now: at(0) });
  expect([offered('2027-01-10').at(0), offered('2027-01-10').at(-1)]).toEqual([20 * 60, 23 * 60 + 45].map(at));
  expect(offered('2027-01-11')).toEqual([0, 15, 30, 45, 60].map(minutes => at(24 * 60 + minutes)));
});

test('a booking may span slots that touch, and never a break', () => {
  expect(fits([...sundays('12:00', '17:00'), ...sundays('09:00', '12:00')], '2027-01-10T11:30Z', 60, 'UTC')).toBe(true);
  expect(fits([...sundays('09:00', '12:00'), ...sundays('12:01', '17:00')], '2027-01-10T11:30Z', 60, 'UTC')).toBe(false);
});
