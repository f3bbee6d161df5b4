import { placePaid } from '../server/testing/cards';
import { accessFaults } from './controls';
import { expect, test } from './fixtures';
import { orderPages, walk } from './orderPages';

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the order screens pass axe in ${colorScheme} @tablet`, async ({ page, shop, open }) => {
    test.slow();
    const { card, detail, fromMenu, inDetail, inSheet, openDetail, sheet } = orderPages(page);
    const audit = async () => expect(await accessFaults(page)).toEqual([]);
    const loaf = await shop.addProduct({ stock: 3 });
    const flagged = await walk(shop, placePaid(shop, [[loaf, 2]], {}, 'paid_refund_fails'), 'accept');
    await shop.act(flagged, 'refund', { lines: [{ lineId: flagged.lines[0].id, qty: 1 }] });
    const short = await shop.place([[loaf, 4]], { note: 'Sliced, please' });
    await page.emulateMedia({ colorScheme });

    await open('orders');
    await expect(card(short)).toBeVisible();
    await audit();
    await page.getByRole('button', { name: 'Select orders' }).click();
    await card(short).getByRole('checkbox').click();
    await audit();
    await page.getByRole('button', { name: 'Stop selecting' }).click();
    await openDetail(short);
    await audit();
    for (const name of ['Accept', 'Reject', 'Record payment', 'More actions']) {
      await inDetail(name).click();
      await expect(sheet).toBeVisible();
      await audit();
      await inSheet('Close').click();
    }

    await page.goto(`${shop.seller.url}/app/orders/${flagged.id}`);
    await expect(detail).toContainText('Refund failed');
    await audit();
    await fromMenu('Refund');
    await expect(sheet).toBeVisible();
    await audit();
  });
}
