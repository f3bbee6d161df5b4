import { button, field } from './controls';
import { expect, test } from './fixtures';

test('a coupon is added, changed to a fixed amount and deleted', async ({ page, shop, open }) => {
  const saved = async () => (await shop.seller.get(`${shop.path}/coupons?code=spring`)).items[0];
  await open('coupons');
  await expect(page.getByText('No coupons yet')).toBeVisible();
  await shop.addCoupon({ code: 'TAKEN' });
  await button(page, 'Add coupon').first().click();
  await field(page, 'Code').fill('taken');
  await field(page, 'Percent off').fill('15%');
  await field(page, 'Minimum subtotal').fill('50');
  await page.getByLabel('Last day').fill('2020-01-01');
  await button(page, 'Save').click();
  await expect(page.getByText('The last day cannot come before the first.')).toBeVisible();
  await page.getByLabel('Last day').fill('2099-02-22');
  await button(page, 'Save').click();
  await expect(page.getByText('Another coupon has that code.')).toBeVisible();
  await field(page, 'Code').fill('SPRING');
  await button(page, 'Save').click();
  await expect(button(page, /SPRING/)).toContainText('15% off from $50.00Until Feb 22, 2099');
  expect(await saved()).toMatchObject({ type: 'percent', value: 15, minSubtotal: 5000, endsAt: '2099-02-22', maxUses: null });

  await button(page, /SPRING/).click();
  await page.getByRole('radio', { name: 'Fixed amount' }).click();
  await expect(field(page, 'Amount off')).toHaveValue('');
  await field(page, 'Amount off').fill('7,5');
  await page.getByLabel('Last day').clear();
  await button(page, 'Save').click();
  await expect(button(page, /SPRING/)).toContainText('$7.50 off');
  expect(await saved()).toMatchObject({ type: 'fixed', value: 750, endsAt: null });

  await button(page, /SPRING/).click();
  await button(page, 'Delete coupon').click();
  await button(page, 'Delete').click();
  await expect(button(page, /TAKEN|SPRING/)).toHaveText([/TAKEN/]);
});

for (const keys of ['0222', '022299', '02312099']) {
  test(`a last day typed as ${keys} is refused, not taken for none`, async ({ page, open }) => {
    await open('coupon');
    await field(page, 'Code').fill('SPRING');
    await field(page, 'Percent off').fill('10');
    await page.getByLabel('Last day').pressSequentially(keys);
    await button(page, 'Save').click();
    await expect(page.getByText('Enter a real date')).toBeVisible();
  });
}

test('a gift card is issued to a new customer, looked up and voided @tablet', async ({ page, shop, open }) => {
  await open('gift-cards');
  await expect(page.getByText('No gift cards yet')).toBeVisible();
  await button(page, 'Issue gift card').last().click();
  await field(page, 'Amount').fill('25');
  await button(page, 'Choose a customer').click();
  await page.getByRole('searchbox', { name: /Search name/ }).fill('Olivia Inoue');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await button(page, 'Add customer').click();
  await expect(field(page, 'Name')).toHaveValue('Olivia Inoue');
  await button(page, 'Save').click();
  await expect(field(page, 'Name')).toBeHidden();
  await button(page.getByRole('dialog'), 'Issue gift card').click();
  await expect(page.getByText('Choose how the card was paid for.')).toBeVisible();
  await page.getByRole('radio', { name: 'No payment' }).click();
  await button(page.getByRole('dialog'), 'Issue gift card').click();
  const code = await page.getByTestId('gift-card-code').innerText();
  await button(page, 'Close').click();

  await shop.addGiftCard(900);
  await shop.place([[await shop.addProduct({ price: 1000 }), 1]], { giftCardCode: code });
  await expect(button(page, /Card ending/)).toHaveCount(2);
  await page.getByRole('searchbox').fill(code.toLowerCase().replaceAll(' ', '-'));
  await expect(button(page, /Card ending/)).toHaveText([/Olivia Inoue.*Active.*\$15\.00/]);
  await button(page, /Card ending/).click();
  await button(page, 'Void this card').click();
  await expect(page.getByText('Its balance of $15.00 can never be spent.')).toBeVisible();
  await button(page, 'Void').click();
  await expect(button(page, /Card ending/)).toHaveText([/Void/]);
});
