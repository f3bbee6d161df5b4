import { placePaid } from '../server/testing/cards';
import { expect, test } from './fixtures';
import { orderPages, walk } from './orderPages';
import { catchPrinting } from './printing';
import { tillOn } from './till';

/** The text with each date and time left out. */
const undated = (text: string) => text.replaceAll(/( ·)? \w{3} \d+, \d{4}, \d+:\d+ [AP]M/g, '');

test('a receipt shows a changed order as it stands, with each payment and what is left on the gift card', async ({ page, shop, open }) => {
  const [rye, honey] = [await shop.addProduct({ name: '<b>Rye</b> & co' }), await shop.addProduct({ name: 'Wild honey', price: 600 })];
  const [gift] = [await shop.addGiftCard(500), await shop.addCoupon()];
  const order = await walk(shop, shop.place([[rye, 3]], { couponCode: 'SAVE', giftCardCode: gift.code }), 'accept');
  await shop.act(order, 'notes', { text: 'Private words' });
  await shop.act(order, 'payment', { method: 'transfer' });
  await shop.act(order, 'refund', { lines: [{ lineId: order.lines[0].id, qty: 1 }] });
  await shop.act(order, 'edit', { add: [{ productId: honey.id, qty: 1 }] });
  await shop.act(order, 'refund', { amount: 100 });
  const printedPages = await catchPrinting(page);
  await open(`orders/${order.id}`);
  await orderPages(page).fromMenu('Receipt');

  const ending = gift.code.slice(-4);
  expect((await printedPages()).map(undated)).toEqual([
    [
      'Corner Pantry 1 Market Street, Portland Receipt Order #1001 Customer Sample Buyer Qty Item Amount',
      '2 <b>Rye</b> & co $10.00 each $20.00 1 Wild honey $6.00',
      'Subtotal $26.00 Coupon SAVE -$2.60 Price lowered -$1.00 Total $22.40',
      `Payments Gift card ending ${ending} $5.00 Transfer $22.00 Refunded by transfer 1 × <b>Rye</b> & co -$9.00`,
      `Left on gift card ending ${ending} $0.00 Still to pay: $4.40 Order #1001`,
    ].join(' '),
  ]);
});

test('a long receipt keeps its sums together, and never calls a refused refund done', async ({ page, shop, open }) => {
  const loaves = await Promise.all(Array.from({ length: 40 }, () => shop.addProduct()));
  const order = await placePaid(
    shop,
    loaves.map(loaf => [loaf, 1]),
    {},
    'paid_refund_fails'
  );
  await shop.act(order, 'reject', { reason: 'Closed' });
  await expect.poll(async () => (await shop.reload(order)).refunds[0].status).toBe('failed');
  const printedPages = await catchPrinting(page);
  await open(`orders/${order.id}`);
  await orderPages(page).fromMenu('Receipt');

  const pages = (await printedPages()).map(undated);
  expect(pages.length).toBeGreaterThan(1);
  expect(pages.filter(text => !text.includes('Order #1001'))).toEqual([]);
  expect(pages.flatMap(text => text.match(/1 Sourdough loaf \$10\.00/g) ?? [])).toHaveLength(40);
  expect(pages.at(-1)).toMatch(/Payments Card \$400\.00 Card refund still to come .*-\$400\.00 This order was cancelled\./);
  expect(pages.join()).not.toContain('Refunded');
});

for (const isOffline of [false, true]) {
  test(`the till prints a receipt ${isOffline ? 'offline' : 'online'}, with the gift card's balance`, async ({
    page,
    context,
    shop,
    open,
  }) => {
    const till = tillOn(page);
    const [gift] = [await shop.addGiftCard(2500), await shop.addProduct()];
    const printedPages = await catchPrinting(page);
    await open('pos');
    await till.tile('Sourdough loaf').click();
    await till.payBy('Gift card');
    await till.enterCode('Gift card', gift.code);
    await expect(till.button('Pay $10.00 by gift card')).toBeEnabled();
    if (isOffline) {
      await context.setOffline(true);
      await expect(page.getByText('Offline').first()).toBeAttached();
    }
    await till.button('Pay $10.00 by gift card').click();
    await till.button('Print receipt').click();

    const [text] = (await printedPages()).map(undated);
    const ending = gift.code.slice(-4);
    expect(text).toContain(
      `Total $10.00 Payments Gift card ending ${ending} $10.00 Left on gift card ending ${ending} $15.00 Paid in full.`
    );
    expect(text.includes('Order #1001')).toBe(!isOffline);
  });
}

test('a name that mixes scripts is printed in the direction of its first letter', async ({ page, shop, open }) => {
  await shop.seller.patch(shop.path, { name: 'מאפיית ABC בע"מ' });
  const order = await shop.place([[await shop.addProduct(), 1]]);
  await catchPrinting(page);
  await open(`orders/${order.id}`);
  await orderPages(page).fromMenu('Receipt');
  await page.setContent(await page.locator('iframe[data-printed]').getAttribute('srcdoc'));
  const [first, last] = await page.locator('.shop').evaluate(({ firstChild: name }) =>
    [0, name.length - 1].map(at => {
      const letter = new Range();
      letter.setStart(name, at);
      letter.setEnd(name, at + 1);
      return letter.getBoundingClientRect().x;
    })
  );
  expect(first).toBeGreaterThan(last);
});
