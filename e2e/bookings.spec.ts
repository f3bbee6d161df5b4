import { daysAhead, offerService } from '../server/testing/bookings';
import { button, field } from './controls';
import { expect, test } from './fixtures';
import { tillOn } from './till';

const day = daysAhead(3);
const at = (time: string) => `${day}T${time}:00.000Z`;
const dayName = (date: string) =>
  new Date(date).toLocaleDateString('en-US', { weekday: 'short', month: 'short', day: 'numeric', timeZone: 'UTC' });
const radio = (scope, name) => scope.getByRole('radio', { name, exact: true });
const summary = page => page.getByTestId('booking-summary');

test('7. Overbooking @tablet', async ({ page, shop, open }) => {
  const { book, request, reload } = await offerService(shop, { capacity: 1 });
  await book(at('10:00'));
  const second = await request(at('10:30'));
  await open(`bookings/${second.id}`);

  await button(page, 'Confirm').click();
  await expect(page.getByRole('alert').filter({ hasText: 'That time is fully booked.' })).toBeVisible();
  await expect(summary(page)).toContainText('Pending');
  expect((await reload(second)).status).toBe('pending');

  await button(page, 'Find another time').click();
  await expect(radio(page, '11:00 AM')).toBeVisible();
  await expect(radio(page, '10:45 AM')).toHaveCount(0);
  await radio(page, '11:00 AM').click();
  await page.getByRole('button', { name: /^Move to .*11:00/ }).click();
  await expect(page.getByText('That time is fully booked.')).toHaveCount(0);
  await button(page, 'Confirm').click();
  await expect(summary(page)).toContainText('Confirmed');
  expect(await reload(second)).toMatchObject({ status: 'confirmed', start: at('11:00') });
});

test("the list is grouped by the store's days, and a request is confirmed from it", async ({ page, shop, open }) => {
  await shop.seller.patch(shop.path, { timeZone: 'Asia/Tokyo' });
  const allDay = [0, 1, 2, 3, 4, 5, 6].map(weekday => ({ weekday, start: '00:00', end: '24:00' }));
  const { book, request } = await offerService(shop, { slots: allDay });
  await book(at('14:00'), 'Late Lena');
  await request(at('15:00'), 'Early Eli');
  await open('bookings');

  const cards = page.getByTestId('booking');
  await expect(cards).toHaveText([/11:00\sPM.*Late Lena.*Bread class.*Confirmed/, /12:00\sAM.*Early Eli.*Pending/]);
  await expect(page.getByRole('heading', { name: /\d/ })).toHaveCount(2);

  await page.getByRole('tab', { name: 'Pending 1' }).click();
  await expect(cards).toHaveCount(1);
  await page.getByRole('button', { name: /^Confirm: Early Eli/ }).click();
  await expect(page.getByText('No requests waiting')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Pending 0' })).toBeVisible();
  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(page.getByText('No past bookings')).toBeVisible();
});

test('a long list loads its later pages', async ({ page, shop, open }) => {
  const { book } = await offerService(shop, { capacity: 60 });
  await Promise.all(Array.from({ length: 55 }, () => book(at('09:00'))));
  await book(at('16:00'), 'Last Lou');
  await open('bookings');
  await page.getByTestId('booking').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('Last Lou')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

for (const [action, status, confirmed] of [
  ['Decline', 'declined', false],
  ['Mark no-show', 'no_show', true],
  ['Mark completed', 'completed', true],
  ['Cancel booking', 'cancelled', true],
] as const) {
  test(`${action} asks first`, async ({ page, shop, open }) => {
    const { book, request, reload } = await offerService(shop);
    const booking = await (confirmed ? book : request)(at('10:00'));
    await open(`bookings/${booking.id}`);
    await button(page, action).click();
    await expect(page.getByRole('dialog')).toContainText(action.startsWith('Mark') ? 'has not started yet' : 'cannot be undone');
    expect((await reload(booking)).status).toBe(booking.status);
    await button(page.getByRole('dialog'), action).click();
    await expect(button(page, action)).toHaveCount(0);
    expect((await reload(booking)).status).toBe(status);
  });
}

test('a booking is charged at the POS once, and then leads to its sale', async ({ page, shop, open }) => {
  const booking = await (await offerService(shop)).book(at('10:00'));
  await open(`bookings/${booking.id}`);
  await button(page, 'Charge at the POS').click();
  await tillOn(page).sellForCash();

  await open(`bookings/${booking.id}`);
  await expect(page.getByText('Charged at the POS')).toBeVisible();
  await expect(button(page, 'Charge at the POS')).toHaveCount(0);
  await page.getByText('Open the sale').click();
  await expect(page.getByRole('heading', { name: 'Order #1001' })).toBeVisible();
});

test('a booking is charged at its own price after its service is gone, and is free again once refunded @tablet', async ({
  page,
  shop,
  open,
}) => {
  const { book, path, reload } = await offerService(shop, { price: 3000 });
  const booking = await book(at('10:00'));
  await shop.seller.patch(path, { price: 4500 });
  await shop.seller.delete(path);
  await open(`bookings/${booking.id}`);
  await expect(summary(page)).toContainText('$30.00');
  await button(page, 'Charge at the POS').click();
  await tillOn(page).sellForCash();

  await open(`bookings/${booking.id}`);
  await expect(page.getByText('Refund it first to cancel')).toBeVisible();
  expect(await shop.act({ id: (await reload(booking)).orderId }, 'refund')).toMatchObject({ total: 3000 });
  await expect(button(page, 'Cancel booking')).toBeVisible();
  await expect(button(page, 'Charge at the POS')).toBeVisible();
});

test('a booking that the buyer cancels loses its buttons at once', async ({ page, shop, open }) => {
  const booking = await (await offerService(shop)).request(at('10:00'));
  await open(`bookings/${booking.id}`);
  await expect(summary(page)).toContainText('Answer by');
  await shop.buyer.post(`/buyer/bookings/${booking.id}/cancel`);
  await expect(summary(page)).toContainText('The buyer cancelled this booking.');
  await expect(button(page, 'Confirm')).toHaveCount(0);
});

test('the empty list books for a new customer, and a taken time is no longer offered @tablet', async ({ page, shop, open }) => {
  await offerService(shop, { name: 'Apron fitting' });
  const { book } = await offerService(shop);
  await open('bookings');
  await expect(page.getByText('No upcoming bookings')).toBeVisible();
  await button(page, 'New booking').last().click();

  await page.getByLabel('Service', { exact: true }).selectOption({ label: 'Bread class' });
  await radio(page, dayName(day)).click();
  await radio(page, '10:00 AM').click();
  await book(at('10:00'));
  await expect(radio(page, '10:00 AM')).toHaveCount(0);
  await expect(button(page, 'Choose a time')).toBeDisabled();

  await radio(page, '2:15 PM').click();
  await page.getByRole('button', { name: /^Book / }).click();
  await expect(page.getByText('Fill this in.')).toBeVisible();
  await page.getByLabel('Name', { exact: true }).fill('Noor Haddad');
  await page.getByRole('button', { name: /^Book / }).click();
  await expect(summary(page)).toContainText(/Confirmed.*Bread class.*2:15\sPM – 3:15\sPM/);
  expect((await shop.seller.get(`${shop.path}/bookings?q=noor`)).items).toMatchObject([{ start: at('14:15'), status: 'confirmed' }]);
});

test('with no service, New booking leads to adding one', async ({ page, open }) => {
  await open('bookings/new');
  await button(page, 'Add service').click();
  await page.getByLabel('Name', { exact: true }).fill('Tasting');
  await page.getByLabel('Price').fill('12');
  await button(page, 'Save').click();
  await expect(page.getByText('60 min · $12.00')).toBeVisible();
});

test('a request is announced on any screen, unless that alert is off', async ({ page, shop, open }) => {
  const { request } = await offerService(shop);
  await shop.seller.patch(shop.path, { notifications: { newBookingAlert: false } });
  await open('bookings');
  await expect(page.getByText('No upcoming bookings')).toBeVisible();
  await request(at('10:00'), 'Maya Chen');
  await expect(page.getByTestId('booking')).toHaveCount(1);
  expect(await page.getByText('New booking request').count()).toBe(0);

  await shop.seller.patch(shop.path, { notifications: { newBookingAlert: true }, name: 'Pantry Two' });
  await page.getByRole('link', { name: 'Go back' }).click();
  await expect(page.getByText('Pantry Two').first()).toBeVisible();
  await page.getByRole('button', { name: 'New booking request' }).click();
  await expect(summary(page)).toContainText(/10:00\sAM/);
});

test('a booking that is cancelled while it is in the cart is not sold, and is listed as cancelled', async ({ page, shop, open }) => {
  const offer = await offerService(shop);
  const booking = await offer.request(at('10:00'));
  await offer.tryTo(booking, 'confirm');
  await open(`bookings/${booking.id}`);
  await button(page, 'Charge at the POS').click();
  await expect(page.getByText('For a booking')).toBeVisible();
  await tillOn(page).charge();
  await expect(button(page, 'Take $45.00 in cash')).toBeVisible();
  await shop.buyer.post(`/buyer/bookings/${booking.id}/cancel`);
  await button(page, 'Back to the cart').click();
  await expect(page.getByText('This booking can no longer be charged')).toBeVisible();
  await button(page, 'Remove from the cart').click();
  await expect(page.getByText('For a booking')).toBeHidden();

  await page.goto(page.url().replace(/pos.*/, 'bookings'));
  await expect(page.getByText('No upcoming bookings')).toBeVisible();
  await page.getByRole('tab', { name: 'Cancelled' }).click();
  await expect(page.getByText('Bread class').first()).toBeVisible();
});

test('the second service asks whether they can run at the same time, and Settings changes the answer', async ({
  page,
  site,
  shop,
  open,
}) => {
  await offerService(shop);
  await open();
  async function addService(name) {
    await page.goto(`${site.url}/app/service`);
    await field(page, 'Name').fill(name);
    await field(page, 'Price').fill('20');
    await button(page, 'Save').click();
  }
  const saved = () => expect(page.getByTestId('toast').last()).toContainText('Saved');
  await addService('Cut');
  await expect(page.getByText('Can your services run at the same time?')).toBeVisible();
  await button(page, 'One at a time').click();
  await saved();
  expect((await shop.seller.get(shop.path)).bookingCapacity).toBe(1);

  await page.goto(`${site.url}/app/settings`);
  await page.getByRole('button', { name: /Bookings at the same time/ }).click();
  await field(page, 'Most bookings at once').fill('');
  await button(page, 'Save').click();
  await saved();
  expect((await shop.seller.get(shop.path)).bookingCapacity).toBeNull();
  await addService('Colour');
  await saved();
});

test('a shop that lets its services run together is not asked again', async ({ page, shop, open }) => {
  const first = await offerService(shop);
  async function addService(name) {
    await open('service');
    await field(page, 'Name').fill(name);
    await field(page, 'Price').fill('20');
    await button(page, 'Save').click();
  }
  await addService('Cut');
  await button(page, 'Yes, they can').click();
  await expect(page.getByTestId('toast').last()).toContainText('Saved');
  await shop.seller.delete(first.path);
  await addService('Colour');
  await expect(page.getByTestId('toast').last()).toContainText('Saved');
  expect((await shop.seller.get(shop.path)).bookingCapacity).toBeNull();
});
