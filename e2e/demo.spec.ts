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
