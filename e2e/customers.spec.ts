import { field } from './controls';
import { expect, test } from './fixtures';

test('Contacts denied', async ({ page, open }) => {
  await open('customers');
  await expect(page.getByText('No customers yet')).toBeVisible();
  await expect(page.getByRole('button', { name: /import/i })).toHaveCount(0);
  await page.getByRole('button', { name: 'Add customer' }).last().click();
  await field(page, 'Name').fill('Zoë Park');
  await field(page, 'Phone').fill('503 555 0142');
  await field(page, 'E-mail').fill('zoe at example');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Enter an e-mail address')).toBeVisible();
  await field(page, 'E-mail').fill(' Zoe@Example.test ');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: /Zoë Park/ })).toContainText('503 555 0142');
});

test('a customer is found, shows their orders and total, and becomes a business', async ({ page, shop, open }) => {
  const loaf = await shop.addProduct({ price: 1000 });
  const order = await shop.place([[loaf, 3]]);
  await shop.act(order, 'payment', { method: 'cash' });
  await shop.seller.post(`${shop.path}/customers`, { name: 'Someone else' });
  await open('customers');
  await page.getByRole('searchbox').fill('555-0100');
  await expect(page.getByText('Someone else')).toBeHidden();
  await page.getByRole('button', { name: /Sample Buyer/ }).click();
  const totalSpent = page.getByText('Total spent').locator('..');
  await expect(totalSpent).toContainText('$30.00');
  await shop.act(order, 'refund', { lines: [{ lineId: order.lines[0].id, qty: 1 }] });
  await expect(totalSpent).toContainText('$20.00');
  await shop.place([[loaf, 1]]);
  await expect(page.getByRole('button', { name: /Order #/ })).toHaveCount(2);

  await page.getByRole('button', { name: 'Edit customer' }).click();
  await page.getByRole('switch', { name: 'Business' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Customer since').locator('..')).toContainText('Business');
  await page.getByRole('button', { name: new RegExp(`#${order.number}`) }).click();
  await expect(page).toHaveURL(new RegExp(`/orders/${order.id}$`));
});

test('the editor offers a customer who is already saved, and merges two', async ({ page, shop, open }) => {
  const add = fields => shop.seller.post(`${shop.path}/customers`, fields);
  const ada = await add({ name: 'Ada Byron', phone: '+1 503-555-0142 ext. 12' });
  await add({ name: 'Ada Byron', email: 'ada@example.test' });
  await open('customers');
  await page.getByRole('button', { name: 'Add customer' }).last().click();
  await field(page, 'Phone').fill('(503) 555 0142 x12');
  await page.getByRole('button', { name: 'Open', exact: true }).click();
  await expect(page).toHaveURL(new RegExp(ada.id));

  await page.getByRole('button', { name: 'Edit customer' }).click();
  await page.getByRole('button', { name: 'Merge', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Merge' }).click();
  await expect(page.getByTestId('toast').last()).toContainText('Customers merged');
  expect((await shop.seller.get(`${shop.path}/customers`)).items).toMatchObject([{ id: ada.id, email: 'ada@example.test' }]);
});

test('a merge offers only other customers, and names the details that it would drop', async ({ page, shop, open }) => {
  const add = fields => shop.seller.post(`${shop.path}/customers`, fields);
  const ada = await add({ name: 'Ada Byron', phone: '503 555 0142' });
  await add({ name: 'Countess Lovelace', phone: '503 555 0199', email: 'ada@example.test' });
  await open(`customer/${ada.id}`);
  await page.getByRole('button', { name: 'Merge with another customer' }).click();
  const choices = page.getByRole('dialog').getByRole('button', { name: /555|Add customer/ });
  await expect(choices).toHaveText([/Countess Lovelace/]);
  await choices.click();
  await expect(page.getByText(/^Not kept/)).toHaveText(/: 503 555 0199$/);
});
