import { withDeliveries } from '../server/testing/deliveries';
import { test as base } from './fixtures';

export const test = base.extend({
  shop: async ({ shop }, use) => use(await withDeliveries(shop)),
  /** Another phone, with no sign-in and no script. */
  driver: async ({ browser }, use) => {
    const context = await browser.newContext({ viewport: { width: 360, height: 740 }, javaScriptEnabled: false });
    await use(await context.newPage());
    await context.close();
  },
});

export { expect } from './fixtures';
