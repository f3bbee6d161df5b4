import { openShop } from '../server/testing/shop';
import { accessFaults, button, field } from './controls';
import { expect, openApp, test } from './fixtures';

test.use({ timezoneId: 'America/Los_Angeles' });

test("orders are paused on the store's clock, resumed, and the banner ends by itself @tablet", async ({ page, site }) => {
  const shop = await openShop(site, { timeZone: 'Asia/Kathmandu' });
  const order = shop.orderBody([[await shop.addProduct(), 1]]);
  const tryOrder = () => shop.buyer.send('POST', '/buyer/orders', order);
  const banner = page.getByText('Online orders are paused until').filter({ visible: true });
  const choose = name => page.getByRole('radio', { name }).click();
  await page.clock.install();
  await openApp(page, site, shop.seller.email, 'orders');

  await button(page, 'Pause online orders').click();
  await choose('Until a day');
  await page.getByLabel('First day with orders again').fill('2020-01-01');
  await field(page, 'Message for buyers').fill('We are at the harvest fair.');
  await button(page, 'Pause orders').click();
  await expect(page.getByText('Choose a day after today.')).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);
  await page.getByLabel('First day with orders again').fill('2099-03-02');
  await button(page, 'Pause orders').click();
  await expect(banner).toContainText('Mar 2');
  expect((await shop.seller.get(shop.path)).pausedUntil).toBe('2099-03-01T18:15:00.000Z');
  expect((await tryOrder()).body).toMatchObject({ code: 'store_paused', message: 'We are at the harvest fair.' });

  await button(page, 'Pause online orders').click();
  await choose('Rest of today');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  const { pausedUntil, pauseMessage } = await shop.seller.get(shop.path);
  expect([pausedUntil.slice(10), pauseMessage]).toEqual(['T18:15:00.000Z', 'We are at the harvest fair.']);
  expect(Date.parse(pausedUntil) - Date.now()).toBeLessThan(24 * 3_600_000);
  await shop.seller.patch(shop.path, { pausedUntil: '2099-01-01T00:00:00Z' });
  await button(page, 'Resume').click();
  await expect(banner).toBeHidden();
  expect((await tryOrder()).status).toBe(201);

  await button(page, 'Pause online orders').click();
  await button(page, 'Pause orders').click();
  await expect(banner).toBeVisible();
  await page.clock.fastForward('31:00');
  await expect(banner).toBeHidden();
});
