import { readFileSync } from 'node:fs';
import { daysAhead, offerService } from '../server/testing/bookings';
import { accessFaults, button, field } from './controls';
import { expect, test } from './fixtures';
import { orderPages, walk } from './orderPages';
import { catchPrinting } from './printing';

const undated = (text: string) => text.replaceAll(/\w{3} \d+, \d{4}/g, 'DAY');

test('an invoice asks for missing details once, is followed by a credit note, and can be corrected', async ({ page, shop, open }) => {
  await shop.seller.patch(shop.path, { tax: { mode: 'included', number: 'GB1', rates: [{ name: 'VAT', percent: 20 }] } });
  const [mug] = [await shop.addProduct({ name: 'Mug', price: 1200 }), await shop.addCoupon()];
  const fulfilled = () => walk(shop, shop.place([[mug, 2]], { couponCode: 'SAVE' }), 'accept', 'ready', 'fulfil');
  const [order, next] = [await fulfilled(), await fulfilled()];
  await shop.act(order, 'payment', { method: 'cash', amount: 500 });
  const printedPages = await catchPrinting(page);
  const { fromMenu, sheet, inSheet, detail, preview } = orderPages(page);
  await open(`orders/${order.id}`);

  await fromMenu('Invoice');
  await field(sheet, 'Billing address').fill('2 Hill Road');
  await field(sheet, 'Buyer’s tax number').fill('GB2');
  await field(sheet, 'Your shop’s legal name').fill('Corner Pantry Ltd');
  await field(sheet, 'Note on invoices').fill('Pay to account 1234');
  await inSheet('Issue invoice').click();
  await inSheet('Print').click();
  expect((await printedPages()).map(undated)).toEqual([
    [
      'Corner Pantry Ltd 1 Market Street, Portland Tax number: GB1 Invoice 1 Date: DAY Supplied on: DAY Order: #1001',
      'Billed to Sample Buyer 2 Hill Road Tax number: GB2',
      'Qty Item Tax rate Unit price Amount 2 Mug Discount: $2.40 20% $12.00 Before tax: $10.00 $24.00',
      'Tax rate Before tax Tax VAT 20% $18.00 $3.60 Subtotal $24.00 Discount -$2.40 Total $21.60 Of which tax $3.60',
      'Pay to account 1234 The order as of DAY Paid $5.00 Due $16.60 Invoice 1',
    ].join(' '),
  ]);
  expect(await accessFaults(page)).toEqual([]);
  await inSheet('Close').click();

  await fromMenu('Refund an amount');
  await sheet.getByRole('textbox').first().fill('6');
  await expect(preview).toContainText('A credit note is issued');
  await shop.act(order, 'refund', { amount: 600 });
  await button(detail, /^Invoice 1/).click();
  await inSheet('Correct names or addresses').click();
  await field(sheet, 'Buyer’s name').fill('Café Ltd');
  await inSheet('Credit and issue anew').click();
  await expect(sheet).toContainText(/Invoice 4.*Café Ltd.*\$15\.60/s);
  await inSheet('Close').click();
  await expect(button(detail, /^(Invoice|Credit note) \d/)).toHaveText([/\$15\.60/, /-\$15\.60/, /-\$6\.00/, /\$21\.60/]);

  await page.goto(page.url().replace(order.id, next.id));
  await fromMenu('Invoice');
  await expect(sheet).toContainText('Invoice 5');
  await expect(inSheet('Print')).toBeVisible();
});

test('an invoice of 200 lines has its number on each page, and a name stays text in it', async ({ page, shop, open }) => {
  const name = '<img src=x onerror=alert(1)> & Co';
  await shop.seller.patch(shop.path, { legalName: 'Corner Pantry Ltd' });
  await shop.seller.post(`${shop.path}/customers`, { name, address: '2 Hill Road' });
  const lines = Array.from({ length: 200 }, (_, index) => ({ name: `Part ${index + 1}`, qty: 1, unitPrice: 100 }));
  const sale = await shop.seller.post('/pos/orders', { storeId: shop.store.id, offlineId: 'long', paymentMethod: 'cash', lines });
  const printedPages = await catchPrinting(page);
  const { fromMenu, sheet, inSheet } = orderPages(page);
  await open(`orders/${sale.id}`);
  await fromMenu('Invoice');
  await sheet.getByText(name).click();
  await inSheet('Print').click();

  const pages = await printedPages();
  expect(pages.length).toBeGreaterThan(3);
  for (const text of pages) expect(text).toMatch(/Invoice 1$/);
  expect(pages[0]).toContain(name);
  expect(pages.join(' ').match(/Part \d+/g)).toEqual(lines.map(line => line.name));
  expect(pages.join(' ')).toContain('Total $200.00');
});

test("a customer's page has their bookings, gift cards, invoices and statement, and deletion offers the invoices", async ({
  page,
  site,
  shop,
  open,
}) => {
  const loaf = await shop.addProduct();
  const fulfilled = (qty: number) => walk(shop, shop.place([[loaf, qty]]), 'accept', 'ready', 'fulfil');
  const [first, paid] = [await fulfilled(2), await fulfilled(1), await fulfilled(3)];
  await shop.act(first, 'payment', { method: 'cash', amount: 500 });
  await shop.act(paid, 'payment', { method: 'cash' });
  for (let count = 0; count < 4; count++) await shop.act(first, 'invoice', { reissue: true });
  const card = await shop.seller.post(`${shop.path}/gift-cards`, { initial: 2500, customerId: first.customerId });
  const printedPages = await catchPrinting(page);
  await open(`customers/${first.customerId}`);

  await button(page, 'Statement').click();
  expect(undated((await printedPages())[0])).toContain(
    'Date Order Invoice Value Paid Balance DAY #1001 7 $20.00 $5.00 $15.00 DAY #1003 $30.00 $0.00 $30.00 Balance: $45.00'
  );
  await (await offerService(shop)).request(`${daysAhead(2)}T10:00:00Z`);
  await expect(button(page, /^Bread class/)).toContainText('Pending');
  await expect(button(page, /^(Invoice|Credit note) \d/)).toHaveCount(5);
  await button(page, 'Show more, Invoices').click();
  await button(page, /^Invoice 1/).click();
  await expect(page.getByRole('dialog')).toContainText('now billed on invoice 7');
  await button(page.getByRole('dialog'), 'Close').click();
  await button(page, new RegExp(card.code.slice(-4))).click();
  await expect(page.getByRole('dialog')).toContainText('$25.00');

  await page.goto(`${site.url}/app/settings`);
  await button(page, 'Delete account').click();
  await expect(page.getByRole('dialog')).toContainText(/7 invoices and credit notes.*1 booking request/);
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Download invoices').click()]);
  expect(readFileSync(await download.path(), 'utf8').match(/<h1>/g)).toHaveLength(7);
});
