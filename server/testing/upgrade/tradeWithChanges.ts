/** A second shop, in Los Angeles, uses all that release 0.2.0 added, across a midnight. Returns what that release said of its books. */
export async function tradeWithChanges(server, { openTill, madeOffline, placePaid, withDeliveries }) {
  server.setTime('2027-01-03T07:30:00Z');
  const shop = await withDeliveries(await openTill(server));
  const { seller, act, place, path } = shop;
  await seller.patch(path, { timeZone: 'America/Los_Angeles' });
  const [cake, tart] = [
    await shop.addProduct({ name: 'Cake', stock: 100 }),
    await shop.addProduct({ name: 'Tart', price: 600, stock: 100 }),
  ];
  const handOver = async (order, body?) => act(await act(await act(order, 'accept'), 'ready'), 'fulfil', body);
  const swap = order => act(order, 'edit', { remove: [{ lineId: order.lines[0].id, qty: 1 }], add: [{ productId: tart.id, qty: 1 }] });
  const sell = fields => seller.post('/pos/orders', shop.saleBody([[cake, 2]], fields));
  const [stays, merged] = [
    await seller.post(`${path}/customers`, { name: 'Ada' }),
    await seller.post(`${path}/customers`, { name: 'Ada L' }),
  ];

  const charged = await place([[cake, 2]], { couponCode: (await shop.addCoupon({ value: 15 })).code });
  await act(charged, 'edit', { add: [{ name: 'Delivery', qty: 1, unitPrice: 1000 }] });
  await act(charged, 'payment', { method: 'transfer', amount: 700 });
  const swapped = await swap(
    await place([[cake, 1]], { couponCode: (await shop.addCoupon({ code: 'FIVE', type: 'fixed', value: 500 })).code })
  );
  const exchanged = await handOver(await place([[cake, 2]]), { collect: 'cash' });
  const undone = await handOver(await place([[cake, 1]]), { collect: 'card' });
  const corrected = await sell({ customerId: merged.id });
  const kept = await act(await place([[cake, 3]]), 'payment', { method: 'cash', amount: 1000 });
  const card = await seller.post(`${path}/gift-cards`, { initial: 5000, paidBy: 'card' });

  server.setTime('2027-01-03T08:10:00Z');
  await handOver(charged);
  await swap(exchanged);
  await act(undone, 'undo');
  await act(corrected, `payments/${corrected.payments[0].id}/correct`, { method: 'card' });
  await act(kept, 'cancel', { keep: 400 });
  await seller.patch(`${path}/gift-cards/${card.id}`, { paidBy: 'cash' });
  await sell({ paymentMethod: 'gift_card', giftCardCode: card.code });
  const byHand = await act(await placePaid(shop, [[cake, 1]], {}, 'paid_refund_fails'), 'cancel');
  await server.runJobs();

  server.setTime('2027-01-03T08:20:00Z');
  await act(byHand, `refunds/${byHand.refunds[0].id}/settle`);
  await act(exchanged, 'refund', { amount: 150 });
  await sell(madeOffline({ soldAt: '2027-01-02T01:00:00Z' }));
  await seller.post(`${path}/customers/${charged.customerId}/settle`, { method: 'cash', amount: 800 });
  await seller.post(`${path}/customers/${stays.id}/merge`, { customerId: merged.id });
  const stops = [await shop.accepted(), await shop.accepted()];
  const run = await seller.post(`${path}/runs`, { orderIds: stops.map(({ id }) => id) });
  await seller.post(`/deliveries/${run.stops[0].deliveryId}/status`, { status: 'delivered', collect: 'cash' });

  const reads = {};
  for (const [from, to] of [
    [1, 1],
    [2, 2],
    [3, 3],
    [1, 3],
  ]) {
    for (const part of ['', '/chart', '.csv']) {
      const url = `${path}/takings${part}?from=2027-01-0${from}&to=2027-01-0${to}`;
      reads[url] = await seller.get(url);
    }
  }
  for (const url of [`${path}/customers`, `${path}/gift-cards`]) reads[url] = await seller.get(url);
  const ids = Object.entries({ charged, swapped, corrected, kept, card, cake, run }).map(([name, { id }]) => [name, id]);
  return { email: seller.email, path, reads, ids: Object.fromEntries(ids), driverPath: new URL(run.driverUrl).pathname };
}
