import { useTestServer } from '../../testing/server';
import { openShop } from '../../testing/shop';

const server = useTestServer();
const words = (text: string) => text.split(/\s+/);

test("a buyer keeps every field that release 0.2.0 gave them, and sees none of the seller's", async () => {
  const shop = await openShop(server);
  const placed = await shop.place([[await shop.addProduct(), 2]]);
  await shop.act(placed, 'payment', { method: 'cash' });
  await shop.act(placed, 'notes', { text: 'Private' });
  await shop.act(placed, 'refund', { amount: 100, reason: 'Private' });
  const seen = await shop.buyer.get(`/buyer/orders/${placed.id}`);

  for (const [part, fields] of [
    [
      seen,
      `id storeId number version channel status customerId customer note lines subtotal discount giftCardApplied total couponCode
       couponPercent giftCardEnding payments due paymentStatus paymentMethod paymentRef fulfilment deliveryAddress deliveryLat deliveryLng
       delivery wantedAt readyBy dueAt rejectReason offlineId createdAt fulfilledAt refunds timeline`,
    ],
    [seen.customer, 'name email phone'],
    [seen.lines[0], 'id productId serviceId name unitPrice qty refundedQty net'],
    [seen.payments[0], 'id at method amount'],
    [seen.refunds[0], 'id at amount fromDue toPayment toGiftCard status'],
    [seen.timeline[1], 'type at status amount'],
  ]) {
    expect(Object.keys(part)).toEqual(expect.arrayContaining(words(fields)));
  }
  expect(seen.timeline.map(entry => entry.type)).toEqual(['placed', 'paid', 'amount_refunded']);
  expect(JSON.stringify(seen)).not.toMatch(/Private|attention|takenQty|restocked|tender|buyerId|position|packedLineIds/);
});
