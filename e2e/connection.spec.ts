import { expect, test } from './fixtures';

const spoilTokens = (page, spoiled) =>
  page.evaluate(
    spoiled => localStorage.setItem('sign-in', JSON.stringify({ ...JSON.parse(localStorage['sign-in']), ...spoiled })),
    spoiled
  );

test('the app opens with no signal, and catches up when it is back', async ({ page, context, shop, open }) => {
  const loaf = await shop.addProduct();
  await shop.place([[loaf, 1]]);
  await open();
  await page.waitForFunction(() => navigator.serviceWorker.controller && localStorage['saved-reads']?.includes('newOrders'));

  await context.setOffline(true);
  await page.reload();
  await expect(page.getByText('Offline. Showing what was last saved.')).toBeVisible();
  await expect(page.getByTestId('tab-Orders')).toContainText('1');
  await page.getByTestId('tab-More').click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await expect(page.getByText('This could not be loaded')).toBeHidden();
  await page.getByRole('link', { name: /back/i }).click();

  await shop.place([[loaf, 1]]);
  await context.setOffline(false);
  await expect(page.getByTestId('tab-Orders')).toContainText('2');
  await expect(page.getByText('Offline. Showing')).toBeHidden();
});

test('a refused token is refreshed once, unseen', async ({ page, open }) => {
  await open();
  await spoilTokens(page, { accessToken: 'expired' });
  const refreshes = [];
  await page.route('**/auth/refresh', route => (refreshes.push(route), route.continue()));
  const summary = page.waitForResponse(response => response.url().endsWith('/summary') && response.ok());
  await page.reload();
  await summary;
  await expect(page.getByTestId('tab-Home')).toBeVisible();
  expect(refreshes).toHaveLength(1);
});

test('a refused refresh signs out and says why', async ({ page, open }) => {
  await open();
  await spoilTokens(page, { accessToken: 'expired', refreshToken: 'revoked' });
  await page.reload();
  await expect(page.getByText('Your sign-in has ended')).toBeVisible();
});
