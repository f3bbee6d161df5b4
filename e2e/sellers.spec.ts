import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startCommand } from '../server/testing/process';
import { expect, test } from './fixtures';

test('an address outside SELLERS is told so before it fills anything in', async ({ page }) => {
  const data = mkdtempSync(join(tmpdir(), 'storefront-e2e-'));
  const server = await startCommand(['serve', '--port', '0', '--data', data], { SELLERS: 'owner@example.test' });
  try {
    await page.goto(`${server.url}/app`);
    await page.getByLabel('E-mail address').fill('ana@example.test');
    await page.getByRole('button', { name: 'Send code' }).click();
    await page.getByLabel('Six-digit code').fill(await server.codeFor('ana@example.test'));
    await expect(page.getByText('add ana@example.test to SELLERS')).toBeVisible();
    await expect(page.getByLabel('Store name')).toBeHidden();
    await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  } finally {
    await server.stop();
    rmSync(data, { recursive: true });
  }
});
