import { readClockTime, readClosingTime } from './clockTime';

test.each([
  ['09:00', ['9', '09', ' 9 ', '9:00', '900', '9am', '9 A.M.', '9h', '٩']],
  ['09:30', ['9.30', '0930', '930', '9,30', '9h30', '9 30', '9:30 AM', '9:30\u202fAM']],
  ['17:00', ['5pm', '5 PM', '5p', '17', '1700', '17:00h']],
  ['12:00', ['12', '12pm', 'Noon']],
  ['00:30', ['12:30am', '0:30']],
  ['24:00', ['24', '24:00']],
  [null, ['', 'soon', '25', '24:30', '9:60', '9.5', '13pm', '-9', '9-5', '12345', 'constructor']],
])('%s is read from %j', (time, spellings) => {
  expect(spellings.map(readClockTime)).toEqual(spellings.map(() => time));
});

test('a slot that ends at midnight ends with its day', () => {
  expect(['midnight', '12am', '0', '5pm'].map(readClosingTime)).toEqual(['24:00', '24:00', '24:00', '17:00']);
});
