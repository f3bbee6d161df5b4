import { openDeliveringShop } from '../../testing/deliveries';
import { useTestServer } from '../../testing/server';

const server = useTestServer();

async function startJob(fields?) {
  const shop = await openDeliveringShop(server);
  const { order, delivery } = await shop.outForDelivery(fields);
  async function open(form?: Record<string, string>) {
    const response = await fetch(delivery.driverUrl, form && { method: 'POST', body: new URLSearchParams(form) });
    return { status: response.status, page: await response.text() };
  }
  return { shop, order, delivery, open, reload: () => shop.reload(order) };
}

test("the page shows this delivery alone, with people's text as text", async () => {
  const { shop, order, open } = await startJob({ customer: { name: 'Ann <b>Lee</b>', phone: '+1 (503) 555-0100' }, note: 'Ring & wait' });
  await shop.act(order, 'notes', { text: 'Slow payer' });
  await shop.outForDelivery({ deliveryAddress: '99 Other Road' });
  const { page } = await open();
  for (const shown of ['1 Market Street', '8 Alder Lane', 'tel:+15035550100', '$20.00', 'Ann &lt;b&gt;Lee', 'Ring &amp; wait'])
    expect(page).toContain(shown);
  for (const hidden of ['Slow payer', '99 Other Road', shop.buyer.email, '$9.50', '<script']) expect(page).not.toContain(hidden);
});

test('Picked up counts once, however often it is pressed', async () => {
  const { order, open, reload } = await startJob();
  const replies = await Promise.all(Array.from({ length: 10 }, () => open({ status: 'picked_up' })));
  expect(replies.map(reply => reply.status)).toEqual(Array(10).fill(200));
  expect(await reload()).toMatchObject({ version: order.version + 1, delivery: { status: 'picked_up' } });
});

test('Delivered asks about what is due, records it once, and ends the link', async () => {
  const { order, open, reload } = await startJob();
  expect((await open({ status: 'delivered' })).page).toContain('Did you collect this?');
  expect(await reload()).toEqual(order);
  await Promise.all(Array.from({ length: 10 }, () => open({ status: 'delivered', collect: 'cash', due: '2000' })));
  expect(await reload()).toMatchObject({ status: 'fulfilled', version: order.version + 1, paid: { cash: 2000 } });
  for (const reply of [await open(), await open({ status: 'failed', reason: 'Late' })]) {
    expect(reply.status).toBe(404);
    expect(reply.page).not.toContain('Alder');
  }
});

test('an amount other than the one shown is never recorded', async () => {
  const { shop, order, open, reload } = await startJob();
  const reduced = await shop.act(order, 'refund', { lines: [{ lineId: order.lines[0].id, qty: 1 }] });
  expect(await open({ status: 'delivered', collect: 'cash', due: '2000' })).toEqual({
    status: 409,
    page: expect.stringContaining('$10.00'),
  });
  expect((await open({ status: 'delivered', collect: 'cash' })).status).toBe(409);
  expect(await reload()).toEqual(reduced);

  await shop.act(order, 'payment', { method: 'card' });
  expect(await open({ status: 'delivered', collect: 'cash', due: '1000' })).toEqual({
    status: 409,
    page: expect.stringContaining('It is paid'),
  });
  await open({ status: 'delivered' });
  expect(await reload()).toMatchObject({ status: 'fulfilled', paid: { cash: 0, terminal: 1000 } });
});

test('Not collected leaves the order fulfilled and unpaid', async () => {
  const { open, reload } = await startJob();
  await open({ status: 'delivered', collect: 'none', due: '2000' });
  expect(await reload()).toMatchObject({ status: 'fulfilled', paymentStatus: 'unpaid', due: 2000 });
});

test('Failed needs a reason, and the old link does not open the next delivery', async () => {
  const { shop, order, open, reload } = await startJob();
  expect((await open({ status: 'failed', reason: '  ' })).page).toContain('Say what went wrong.');
  expect(await reload()).toEqual(order);
  await open({ status: 'failed', reason: ' Dog at the gate ' });
  expect(await reload()).toMatchObject({ status: 'ready', attention: [{ code: 'delivery_failed', detail: 'Dog at the gate' }] });
  await shop.send(order);
  expect((await open({ status: 'delivered', collect: 'none' })).status).toBe(404);
});

test('a form that the page cannot send changes nothing, and a mistyped link opens nothing', async () => {
  const { order, delivery, open, reload } = await startJob();
  for (const form of [{}, { status: 'cancelled' }, { status: 'failed', reason: 'x'.repeat(2001) }])
    expect((await open(form)).status).toBe(422);
  expect(await reload()).toEqual(order);
  for (const key of [delivery.id, 'a%00b']) expect((await fetch(`${server.url}/driver/${key}`)).status).toBe(404);
});
