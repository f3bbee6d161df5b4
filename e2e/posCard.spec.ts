import { sendOutcome } from '../server/testing/cards';
import { expect, test } from './fixtures';
import { ordersOf, tillOn } from './till';

async function openCheckout(page) {
  const till = tillOn(page);
  await till.payBy('Card');
  const [checkout] = await Promise.all([page.waitForEvent('popup'), till.button('Charge $10.00 to card').click()]);
  await checkout.waitForURL(/checkout/);
  return checkout;
}

test('a declined card leaves the cart intact, and an approved one makes the sale', async ({ page, shop, open }) => {
  const honey = await shop.addProduct({ name: 'Honey', stock: 5 });
  await open('pos');
  const till = tillOn(page);
  await till.tile('Honey').click();
  await (await openCheckout(page)).locator('button[value=failed]').click();
  await expect(till.sheet).toContainText('The card was declined');
  await till.button('Close').click();
  expect(await shop.stockOf(honey)).toBe(5);

  await (await openCheckout(page)).locator('button[value=paid]').click();
  await expect(till.sheet).toContainText('Order #1001');
  expect(await ordersOf(shop)).toMatchObject([{ paymentMethod: 'card', paid: { gateway: 1000 } }]);
  expect(await shop.stockOf(honey)).toBe(4);
});

test('a payment with no answer is asked about again before a second charge, even after a restart', async ({ page, shop, open }) => {
  await shop.addProduct({ name: 'Honey' });
  await open('pos');
  const till = tillOn(page);
  await till.tile('Honey').click();
  const checkoutUrl = (await openCheckout(page)).url();
  await page.reload();
  await expect(page.getByText('A card payment of $10.00 has no answer yet.')).toBeVisible();

  await till.charge();
  await expect(till.sheet).toContainText('This payment may still go through');
  await till.button('Close').click();

  await sendOutcome({ checkoutUrl });
  await expect(till.sheet).toContainText('Paid $10.00');
  await expect(page.getByText('has no answer yet')).toBeHidden();
  expect(await ordersOf(shop)).toMatchObject([{ paymentMethod: 'card' }]);
});

test('a payment that comes after the seller gave up is shown in Orders, to complete or refund', async ({ page, shop, open }) => {
  await shop.addProduct({ name: 'Honey' });
  await open('pos');
  const till = tillOn(page);
  await till.tile('Honey').click();
  for (let late = 0; late < 2; late++) {
    const checkoutUrl = (await openCheckout(page)).url();
    await till.button('Stop waiting').click();
    await till.button('It was not paid: start again').click();
    await expect(till.button('Charge $10.00 to card')).toBeVisible();
    await till.button('Close').click();
    await sendOutcome({ checkoutUrl });
  }

  await open('orders?filter=attention');
  const payments = page.getByText('Card payment of $10.00 with no sale');
  await expect(payments).toHaveCount(2);
  await till.button('Complete sale').first().click();
  await expect(payments).toHaveCount(1);
  await till.button('Refund').click();
  await till.sheet.getByRole('button', { name: 'Refund' }).click();
  await expect(payments).toHaveCount(0);
  expect(await ordersOf(shop)).toMatchObject([{ paymentMethod: 'card', paymentStatus: 'paid' }]);
});

test("a payment that comes after its cart was cleared is settled apart from the next buyer's", async ({ page, shop, open }) => {
  const tea = await shop.addProduct({ name: 'Tea', price: 500 });
  await shop.addCoupon({ code: 'TEN', value: 10 });
  await open('pos');
  const till = tillOn(page);
  await till.tile('Tea').click({ clickCount: 2 });
  const checkoutUrl = (await openCheckout(page)).url();
  await till.button('Close').click();
  await till.viewCart();
  await till.button('Clear').click();
  await till.sheet.getByRole('button', { name: 'Clear' }).click();
  await till.tile('Tea').click({ clickCount: 3 });
  await till.viewCart();
  await till.enterCode('Coupon', 'TEN');
  await till.button('Check').click();
  await expect(till.sheet).toContainText('2 × Tea');

  await sendOutcome({ checkoutUrl });
  await expect(till.sheet).toBeHidden();
  await expect(page.getByTestId('toast').last()).toContainText('Recorded as order #1001');
  await expect(page.getByText('has no answer yet')).toBeHidden();
  await till.sellForCash();
  expect(await ordersOf(shop)).toMatchObject([
    { paymentMethod: 'cash', total: 1350 },
    { paymentMethod: 'card', total: 1000 },
  ]);
  expect(await shop.stockOf(tea)).toBe(5);
});
