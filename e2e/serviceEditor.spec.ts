import { daysAhead, offerService } from '../server/testing/bookings';
import { button, field } from './controls';
import { expect, test } from './fixtures';

const hours = (page, number) => page.getByRole('group', { name: `Hours ${number}` });
const saved = page => expect(page).not.toHaveURL(/\/service/);

test('a service is saved with every field, and times as people type them @tablet', async ({ page, shop, open }) => {
  await open('service');
  const typed = {
    Name: 'Bike fitting',
    Description: 'Bring your shoes',
    Price: '8,50',
    Duration: '45',
    Buffer: '15',
    'Capacity per slot': '2',
  };
  for (const [label, text] of Object.entries(typed)) await field(page, label).fill(text);
  await page.getByRole('switch', { name: 'Active' }).click();
  for (const name of ['Tue', 'Wed', 'Thu']) await page.getByRole('checkbox', { name }).click();
  await field(page, 'From').fill('9.30');
  await field(page, 'Until').fill('5pm');
  await expect(hours(page, 1)).toContainText(/9:30\sAM.*5:00\sPM/);

  await button(page, 'Add hours').click();
  await hours(page, 2).getByRole('checkbox', { name: 'Sun' }).click();
  await field(hours(page, 2), 'From').fill('0930');
  await field(hours(page, 2), 'Until').fill('midnight');
  await button(page, 'Save').click();
  await saved(page);

  const [service] = (await shop.seller.get(`${shop.path}/services`)).items;
  const terms = { price: 850, durationMin: 45, bufferMin: 15, capacity: 2, active: false };
  expect(service).toMatchObject({ name: 'Bike fitting', description: 'Bring your shoes', ...terms });
  expect(service.slots.map(slot => `${slot.weekday} ${slot.start} ${slot.end}`)).toEqual([
    '1 09:30 17:00',
    '5 09:30 17:00',
    '0 09:30 24:00',
  ]);

  await open(`service/${service.id}`);
  await button(page, 'Remove hours 1').click();
  await expect(field(page, 'Until')).toHaveValue('24:00');
  await button(page, 'Save').click();
  await saved(page);
  expect(await shop.seller.get(`${shop.path}/services/${service.id}`)).toMatchObject({ ...terms, slots: [{ weekday: 0, end: '24:00' }] });
});

test('hours may run past midnight, and are said back so', async ({ page, shop, open }) => {
  const { service, path } = await offerService(shop);
  await open(`service/${service.id}`);
  await field(page, 'From').fill('20:00');
  await field(page, 'Until').fill('2');
  await expect(hours(page, 1)).toContainText(/2:00\sAM the next day/);
  await button(page, 'Save').click();
  await saved(page);
  expect((await shop.seller.get(path)).slots[0]).toMatchObject({ start: '20:00', end: '02:00' });
});

test('each mistake is named beside its field, and what was typed stays', async ({ page, open }) => {
  await open('service');
  await field(page, 'Duration').fill('500');
  await field(page, 'Until').fill('5');
  await button(page, 'Add hours').click();
  await field(hours(page, 2), 'From').fill('morning');
  await button(page, 'Save').click();

  await expect(page.getByText('Enter 480 or less.')).toBeVisible();
  await expect(hours(page, 1)).toContainText('For the afternoon, type 5pm or 17:00.');
  await expect(hours(page, 2)).toContainText(/Choose at least one day.*Enter a time, such as/);
  await expect(field(hours(page, 2), 'From')).toHaveValue('morning');
  await page.getByRole('link', { name: 'Go back' }).click();
  await expect(page.getByText('Discard your changes?')).toBeVisible();
});

test('a capacity that confirmed bookings do not fit is refused in place', async ({ page, shop, open }) => {
  const { service, book } = await offerService(shop, { capacity: 2 });
  await Promise.all([1, 2].map(() => book(`${daysAhead(3)}T10:00:00Z`)));
  await open(`service/${service.id}`);
  await field(page, 'Capacity per slot').fill('1');
  await button(page, 'Save').click();
  await expect(page.getByText(/The confirmed bookings on \w+day \d+ [A-Z]\w+ would not fit/)).toBeVisible();
});

test('an open editor follows changes made elsewhere, and saves only its own', async ({ page, shop, open }) => {
  const { service, path } = await offerService(shop, { slots: [] });
  await open(`service/${service.id}`);
  await field(page, 'Name').fill('Rye class');
  for (const start of ['10:00', '11:00']) {
    await shop.seller.patch(path, { price: 5000, slots: [{ weekday: 2, start, end: '13:00' }] });
    await expect(field(page, 'From')).toHaveValue(start);
  }
  await button(page, 'Save').click();
  await saved(page);
  expect(await shop.seller.get(path)).toMatchObject({ name: 'Rye class', price: 5000, slots: [{ weekday: 2, start: '11:00' }] });
});

test('delete asks first', async ({ page, shop, open }) => {
  const { service } = await offerService(shop);
  const names = async () => (await shop.seller.get(`${shop.path}/services`)).items.map(item => item.name);
  await open(`service/${service.id}`);
  await button(page, 'Delete service').click();
  await expect(page.getByText('Delete “Bread class”?')).toBeVisible();
  expect(await names()).toEqual(['Bread class']);
  await button(page, 'Delete').click();
  await saved(page);
  expect(await names()).toEqual([]);
});
