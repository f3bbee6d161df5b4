import { placePaid } from '../server/testing/cards';
import { button, field } from './controls';
import { expect, test } from './fixtures';
import { holdEvents, orderPages, walk } from './orderPages';

const radio = (within, name: string) => within.getByRole('radio', { name, exact: true });
const returned = async shop => (await shop.seller.get(`${shop.path}/takings?from=2000-01-01&to=2999-01-01`)).returned;

test('what a cancel kept is corrected and refunded another way, and a failed card refund goes back in cash', async ({
  page,
  shop,
  open,
}) => {
  const { detail, sheet, preview, inSheet, inDetail, fromMenu } = orderPages(page);
  const loaf = await shop.addProduct();
  const failed = await shop.act(await placePaid(shop, [[loaf, 1]], {}, 'paid_refund_fails'), 'cancel');
  await expect.poll(async () => (await shop.reload(failed)).refunds[0].status).toBe('failed');
  const kept = await shop.act(await shop.act(await shop.place([[loaf, 3]]), 'payment', { method: 'cash' }), 'cancel', { keep: 3000 });

  await open(`orders/${kept.id}`);
  await button(detail, /Correct this payment/).click();
  await expect(inSheet('It was by card')).toBeVisible();
  await expect(inSheet('It was never made')).toBeHidden();
  await inSheet('It was by card').click();
  await expect(sheet).toBeHidden();
  await fromMenu('Refund an amount');
  await field(sheet, 'Amount').fill('12');
  await expect(radio(sheet, 'Card')).toBeChecked();
  await radio(sheet, 'Transfer').click();
  await expect(preview).toContainText('Send back by transfer$12.00');
  await inSheet('Refund $12.00').click();
  await expect(detail.getByTestId('refund-record').last()).toContainText('By transfer');
  await expect(detail).toContainText('You keep$18.00');

  await page.goto(page.url().replace(kept.id, failed.id));
  await inDetail('Returned by hand').click();
  await inSheet('Yes, it is returned').click();
  await expect(detail.getByTestId('refund-record')).toContainText('In cash');
  expect(await returned(shop)).toEqual({ cash: 1000, card: 0, transfer: 1200, giftCard: 0 });
});

test('last quarter shows its tax and what was booked later, and a void card says where its money went', async ({ page, shop, open }) => {
  await shop.seller.patch(shop.path, { tax: { mode: 'included', rates: [{ name: 'VAT', percent: 25 }] } });
  const loaf = await shop.addProduct();
  const now = new Date();
  const soldAt = new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() - (now.getUTCMonth() % 3), 0, 12)).toISOString();
  const sale = await shop.seller.post('/pos/orders', {
    storeId: shop.store.id,
    offlineId: 'late',
    lines: [{ productId: loaf.id, qty: 2, unitPrice: 1000 }],
    paymentMethod: 'cash',
    offline: { soldAt, discount: 0, giftCardApplied: 0 },
  });
  await shop.act(sale, `payments/${sale.payments[0].id}/correct`, { method: 'card' });
  await shop.seller.post(`${shop.path}/gift-cards`, { initial: 2500, paidBy: 'card' });

  await open('takings');
  await radio(page, 'Last quarter').click();
  await expect(page.getByTestId('taxes')).toContainText('Tax at 25%On $16.00 before tax$4.00');
  await expect(button(page, /^Booked later/)).toContainText('4 entries');
  await button(page, /^Booked later/).click();
  await expect(button(page, /^Order #/)).toHaveCount(4);
  await expect(button(page, /Payment reversed · Cash/)).toContainText('-$20.00');

  await page.goBack();
  await radio(page, 'This quarter').click();
  await expect(button(page, /^Gift cards sold/)).toContainText('$25.00');
  await expect(button(page, /^Booked later/)).toBeHidden();
  await button(page, /^Gift cards sold/).click();
  await button(page, /^Gift card ending/).click();
  await button(page, 'Void this card').click();
  await button(page, 'Void').click();
  await expect(page.getByText('Choose what became of the money.')).toBeVisible();
  await radio(page.getByRole('radiogroup', { name: /go back to the buyer/ }), 'Cash').click();
  await button(page, 'Void').click();
  await expect(button(page, /Gift card sale reduced/)).toBeVisible();
  expect((await returned(shop)).cash).toBe(2500);
});

test('a payment that another phone has just settled is not recorded again', async ({ page, shop, open }) => {
  const debt = await walk(shop, shop.place([[await shop.addProduct(), 3]]), 'accept', 'ready', 'fulfil');
  await holdEvents(page);
  await open(`customers/${debt.customerId}`);
  await button(page, 'Settle').click();
  await field(page, 'Amount received').fill('10');
  await shop.seller.post(`${shop.path}/customers/${debt.customerId}/settle`, { method: 'cash', amount: 1000 });
  await button(page, 'Record $10.00').click();
  await expect(page.getByText(/has just gone from \$30\.00 to \$20\.00/)).toBeVisible();
  expect((await shop.reload(debt)).due).toBe(2000);
});
