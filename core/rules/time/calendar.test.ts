import { DateTime } from 'luxon';
import { storeDay, storeInstant, storeTime } from './calendar';

test.each([
  ['2027-01-09', '10:00', 'America/Los_Angeles', '2027-01-09T18:00:00.000Z'],
  ['2027-01-09', '00:00', 'Asia/Kathmandu', '2027-01-08T18:15:00.000Z'],
  ['2027-01-09', '24:00', 'UTC', '2027-01-10T00:00:00.000Z'],
  ['2027-03-14', '02:30', 'America/Los_Angeles', null],
  ['2027-03-14', '03:00', 'America/Los_Angeles', '2027-03-14T10:00:00.000Z'],
  ['2027-11-07', '01:30', 'America/Los_Angeles', '2027-11-07T08:30:00.000Z'],
])('%s at %s in %s is %s', (day, time, zone, instant) => expect(storeInstant(day, time, zone)).toBe(instant));

test.each(['Europe/Berlin', 'Australia/Lord_Howe', 'Pacific/Kiritimati', 'America/Santiago'])(
  'a year on the clock of %s reads back',
  zone => {
    for (let ms = Date.parse('2027-01-01'); ms < Date.parse('2028-01-01'); ms += 7 * 3_600_000) {
      const instant = new Date(ms).toISOString();
      const shown = `${storeDay(instant, zone)} ${storeTime(instant, zone)}`;
      const back = storeInstant(storeDay(instant, zone), storeTime(instant, zone), zone);
      expect([instant, back].map(at => DateTime.fromISO(at, { zone }).toFormat('yyyy-MM-dd HH:mm'))).toEqual([shown, shown]);
    }
  }
);

test('a phone that lacks a zone uses its older name, or else its own clock', () => {
  const { DateTimeFormat } = Intl;
  const oldPhone = jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options.timeZone === 'Europe/Kyiv') throw new RangeError('Invalid timezone name!');
    return new DateTimeFormat(locale, { ...options, timeZone: options.timeZone ?? 'Asia/Tokyo' });
  });
  jest.isolateModules(() => {
    const calendar = require('./calendar');
    const shown = zone => [calendar.storeDay, calendar.storeTime].map(read => read('2027-07-01T21:30:00Z', zone));
    expect(shown('Europe/Kyiv')).toEqual(['2027-07-02', '00:30']);
    expect(shown('Asia/Not_Yet_Named')).toEqual(['2027-07-02', '06:30']);
  });
  oldPhone.mockRestore();
});
