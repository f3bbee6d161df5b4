import { storeFormats } from './formats';
import { readServerUrl } from '../screens/signIn/serverUrl';
import { linkIntoApp, readSignInLink } from './signInLink';

test.each([
  [' Shop.Example.com/app/ ', 'https://shop.example.com'],
  ['http://192.168.1.20:4000', 'http://192.168.1.20:4000'],
  ['my shop', undefined],
  ['ftp://shop.example.com', undefined],
])('the server "%s" is %s', (typed, url) => expect(readServerUrl(typed)).toBe(url));

test('a sign-in link keeps a plus in the address', () => {
  const link = { email: 'ana+shop@example.test', code: '012345' };
  expect(readSignInLink(linkIntoApp(link))).toEqual(link);
  expect(readSignInLink('sellerstorefront://app/orders')).toBeUndefined();
});

test("times follow the store's clock, and calendar dates no clock", () => {
  const { date, day } = storeFormats('USD', 'America/Los_Angeles', 'en-US');
  expect(date('2027-01-06T04:00:00Z')).toBe('Tue, Jan 5');
  expect(day('2027-01-06')).toBe('Jan 6, 2027');
});
