import { cleanCouponCode } from './codes';
import { matchesSearch, searchTermsOf, searchTextOf } from './search';

const finds = (query, fields, productNames = []) => matchesSearch(searchTextOf(fields, productNames), searchTermsOf(query));

test.each([
  ['绿茶', '有机绿茶'],
  ['小龙', '李小龙'],
  ['민준', '김민준'],
  ['علي', 'علی'],
  ['١٠٠١', '1001'],
  ['0177', '5035550177'],
  ['0935', '+84 935 550 142'],
  ['0935 550 142', '+84935550142'],
  ['+65 9123 0142', '9123 0142'],
  ['+6591230142', '9123 0142'],
  ['+44 7700 900142', '07700 900142'],
  ['4155552671', '(415) 555-2671 ext. 4'],
  ['\u200eAn\u200bna\u2069', 'Anna'],
  ['anna', 'An\u00adna'],
])('%j finds %j', (query, field) => expect(finds(query, [field])).toBe(true));

test("only a product's name is found by its inside, and not by one letter", () => {
  expect(finds('cake', [], ['Cheesecake'])).toBe(true);
  expect(finds('k', [], ['Cheesecake'])).toBe(false);
  expect(finds('anna', ['Susanna'], ['Cheesecake'])).toBe(false);
  expect(finds('ebr', [], ['Rye bread'])).toBe(false);
});

test('a coupon code ignores which i is typed', () => {
  expect(new Set(['İNDİRİM', 'indirim', 'ındırım', 'i̇ndi̇ri̇m'].map(cleanCouponCode))).toEqual(new Set(['INDIRIM']));
});
