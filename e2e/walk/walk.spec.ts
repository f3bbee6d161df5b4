import { expect, test } from '@playwright/test';
import { randomWalk } from './walk';

test('two phones show what the server has after each of 100 random moves', async ({ browser }) => {
  test.setTimeout(600_000);
  const tally = await randomWalk(browser, 1, 100);
  expect(Object.keys(tally)).toEqual(expect.arrayContaining([0, 1, 2, 60].map(length => `a list of ${length}`)));
});
