import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, expect, type Page } from '@playwright/test';
import { clientFor } from '../server/testing/client';
import { startCommand } from '../server/testing/process';
import { openShop, type Shop, type Site } from '../server/testing/shop';

/** Signs a page in by the link that the mail carries, and then opens a screen such as `orders`. */
export async function openApp(page: Page, site: Site, email: string, screen = '') {
  await clientFor(site.url).post('/auth/email', { email });
  // A page that is still open asks for its own alerts, which must not be taken for the next page's.
  await page.goto('about:blank');
  const firstAlerts = page.waitForResponse(/\/alerts$/).then(response => response.json());
  await page.goto(`${site.url}/app/sign-in#${new URLSearchParams({ email, code: await site.codeFor(email) })}`);
  await expect(page.getByRole('tab', { name: /Orders/ })).toBeVisible();
  // What a test sets up beforehand is no news to its seller. Each topic is announced in turn.
  const kinds = new Set((await firstAlerts).alerts.map(alert => alert.kind.match(/^new_.*|cancelled$/)?.[0]));
  for (let left = kinds.size; left > 0; left--) await page.getByRole('button', { name: 'Mark as seen' }).click();
  if (screen) await page.goto(`${site.url}/app/${screen}`);
}

/** Each worker runs the built server on its own data. Each test gets its own store, and `open` signs the page in to it. */
export const test = base.extend<{ shop: Shop; open: (screen?: string) => Promise<void> }, { site: Site }>({
  site: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const data = mkdtempSync(join(tmpdir(), 'storefront-e2e-'));
      const server = await startCommand(['serve', '--port', '0', '--data', data, '--test-payments', '--no-rate-limit']);
      await use(server);
      await server.stop();
      rmSync(data, { recursive: true });
    },
    { scope: 'worker' },
  ],
  shop: async ({ site }, use) => use(await openShop(site)),
  open: ({ page, site, shop }, use) => use(screen => openApp(page, site, shop.seller.email, screen)),
});

export { expect };
