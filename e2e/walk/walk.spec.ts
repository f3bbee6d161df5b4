import { expect, test } from '@playwright/test';
import { randomWalk } from './walk';

test('two phones show what the server has after each of 100 random moves', async ({ browser }) => {
  test.setTimeout(600_000);
  const tally = await randomWalk(browser, 2, 100);
  // A change to the moves gives another walk. If that misses one of these, choose a seed that has them.
  expect(Object.keys(tally)).toEqual(
    expect.arrayContaining([
      ...[0, 1, 2, 60].map(length => `a list of ${length}`),
      'a lost reply',
      'a lost connection',
      'leaves a search in New while a buyer orders',
      'a driver reports cash from a stale page',
    ])
  );
});
