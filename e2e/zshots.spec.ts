import { button } from './controls';
import { expect, test } from './fixtures';
import { orderPages, walk } from './orderPages';
for (const colorScheme of ['light', 'dark'] as const)
  test(`shots ${colorScheme} @tablet`, async ({ page, shop, open }, info) => {
    test.setTimeout(240000);
    await page.emulateMedia({ colorScheme });
    await shop.seller.patch(shop.path, { timeZone: 'Europe/Berlin' });
    const { card, detail, sheet, step, tab } = orderPages(page);
    const names =
      'Sourdough loaf,Wild honey,Cinnamon bun,Cheddar 8 oz,Lemon drizzle cake with candied peel and poppy seeds,Rye bread,Fig jam,Granola,Cold brew,Olive oil,Baguette,Croissant,Walnut tart,Eggs dozen'.split(
        ','
      );
    const ps = [];
    for (const [i, name] of names.entries())
      ps.push(
        await shop.addProduct({ name, price: 350 + i * 125, stock: 200, lowStockAt: i < 3 ? 199 : 0, sku: i % 3 ? undefined : 'SK-' + i })
      );
    const people = ['Maya Chen', 'Omar Haddad', 'Zoë O’Neill', 'Luis García', 'Priyanka Venkataraman-Lindqvist'];
    const os = [];
    for (let i = 0; i < 60; i++) {
      const m = [null, -12, 90, 200, 1400, 1500, 3000, 6000][i % 8];
      let o = await shop.place(
        Array.from({ length: 1 + ((i * 3) % 6) }, (_, k) => [ps[(i + k * 3) % 14], 1 + ((i + k) % 3)]),
        {
          customer: { name: people[i % 5], phone: '+1 503 555 0100' },
          wantedAt:
            m === null || (m < 0 && i > 12)
              ? undefined
              : new Date(Math.floor(Date.now() / 300000) * 300000 + (m < 0 ? -300000 : m * 60000)).toISOString(),
          ...(i % 3 == 1 && { fulfilment: 'delivery', deliveryAddress: `${i} Elm Street, Portland` }),
          ...(i % 4 == 2 && { note: 'Please slice the loaf and pack the cake on top. NUT ALLERGY' }),
        }
      );
      if (i % 5 != 2) {
        o = await shop.act(o, 'accept');
        if (i % 3 != 1 && i % 4 == 0) await shop.act(o, 'ready');
        else if (i == 1) await shop.act(o, 'pack', { lineIds: o.lines.map(l => l.id) });
        else if (i == 9) await shop.act(o, 'pack', { lineIds: [o.lines[0].id] });
        if (i % 2) await shop.act(o, 'payment', { method: 'cash' });
      }
      os.push(o);
    }
    let n = 0;
    const shot = async () => {
      await page.waitForTimeout(1200);
      await page.screenshot({ path: `/tmp/lists/${info.project.name}-${colorScheme}-${n++}.png` });
    };
    await page.clock.install();
    await open();
    await expect(page.getByText('To prepare')).toBeVisible();
    await shot();
    await page.getByTestId('tab-Orders').click();
    await expect(card(os[2])).toBeVisible();
    await shot();
    await step(os[2], 'Promise a time').click();
    await shot();
    await button(sheet, 'Close').click();
    await tab('In progress').click();
    await shot();
    await button(page, 'Select orders').click();
    await button(page, 'Select all').click();
    await shot();
    await button(page, 'Stop selecting').click();
    await button(page, 'Pick list').click();
    await page.getByTestId('pick-item').nth(1).click();
    await shot();
    await page.goto(new URL(os[9].id, page.url()).href);
    await expect(detail).toBeVisible();
    await shot();
    await page.goto(new URL('../orders?tab=in_progress&stage=awaitingPickup', page.url()).href);
    await expect(card(os[0])).toBeVisible();
    await page.clock.fastForward(2 * 86400000);
    await shot();
  });
