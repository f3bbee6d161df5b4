import { expect, test } from '@playwright/test';
import { startCommand } from '../server/testing/process';

test('the demo opens signed in, touches no real service, and a new order soon arrives', async ({ page }) => {
  const demo = await startCommand(['demo', '--port', '0'], { DATABASE_URL: 'not a database', SMTP_URL: 'not a mail server' });
  try {
    await page.goto(`${demo.url}/app/`);
    await expect(page.getByText('Demo: sample data')).toBeVisible();
    await page.getByTestId('tab-Orders').click();
    await expect(page.getByText('Amara Okafor').first()).toBeVisible();
    // The sample shop starts with four new orders.
    await expect(page.getByTestId('tab-Orders')).toContainText(/[5-9]/, { timeout: 45_000 });
  } finally {
    await demo.stop();
  }
});

test('an open app signs in again by itself when the demo is restarted', async ({ page }) => {
  const storeId = () => page.evaluate(() => JSON.parse(localStorage['sign-in'] ?? '{}').storeId);
  let demo = await startCommand(['demo', '--port', '0']);
  try {
    await page.goto(`${demo.url}/app/`);
    await expect(page.getByText('Today’s sales')).toBeVisible();
    const before = await storeId();

    await demo.stop();
    await expect(page.getByText('Offline. Showing')).toBeVisible();
    demo = await startCommand(['demo', '--port', new URL(demo.url).port]);
    await expect.poll(async () => ![before, undefined].includes(await storeId())).toBe(true);
    await expect(page.getByText('Today’s sales')).toBeVisible();
    await expect(page.getByText('Offline. Showing')).toBeHidden();
  } finally {
    await demo.stop();
  }
});
