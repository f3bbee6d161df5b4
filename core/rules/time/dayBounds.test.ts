import { storeDay, storeTime } from './calendar';
import { dayBounds } from './dayBounds';

const DAY = 86_400_000;
const iso = (ms: number) => new Date(ms).toISOString();

test("Havana's day starts at the first of its two midnights", () => {
  const bounds = ['2027-11-07T04:00:00.000Z', '2027-11-08T05:00:00.000Z'];
  for (const day of ['2027-11-07', '2027-11-07T04:30:00Z', '2027-11-07T05:30:00Z', '2027-11-07T20:00:00Z']) {
    expect(dayBounds(day, 'America/Havana').map(iso)).toEqual(bounds);
  }
});

test("around every zone's clock changes in a year, a day's bounds hold that day and no other", () => {
  let changes = 0;
  for (const zone of Intl.supportedValuesOf('timeZone')) {
    for (let week = Date.parse('2027-01-01'); week < Date.parse('2028-01-01'); week += 7 * DAY) {
      if (storeTime(iso(week), zone) === storeTime(iso(week + 7 * DAY), zone)) continue;
      changes++;
      let near = week;
      while (storeTime(iso(near), zone) === storeTime(iso(week), zone)) near += DAY;
      for (const instant of [near - 2 * DAY, near - DAY, near, near + DAY].map(iso)) {
        const day = storeDay(instant, zone);
        const [start, end] = dayBounds(day, zone);
        const inside = [start - 1, start, end - 1, end].map(ms => storeDay(iso(ms), zone) === day);
        expect([zone, day, inside, dayBounds(instant, zone)]).toEqual([zone, day, [false, true, true, false], [start, end]]);
      }
    }
  }
  expect(changes).toBeGreaterThan(200);
});
