import sharp from 'sharp';
import { daysAhead, offerService } from './bookings';
import { placePaid, sendOutcome } from './cards';
import type { Client } from './client';
import type { TestServer } from './server';
import { openTill } from './till';

export async function uploadPhoto({ url, token }: Client): Promise<string> {
  const body = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  const response = await fetch(`${url}/uploads`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'image/png' },
    body,
  });
  return (await response.json()).url;
}

export type FurnishedShop = Awaited<ReturnType<typeof furnishShop>>;

/** A shop with one record of each kind, whose names all hold `word`. */
export async function furnishShop(server: TestServer, word: string) {
  const shop = await openTill(server);
  const { seller, path } = shop;
  const { tax } = await seller.patch(path, { tax: { rates: [{ name: 'VAT', percent: 20 }] } });
  const photo = await uploadPhoto(seller);
  const [product, customer, coupon, giftCard, offer] = await Promise.all([
    shop.addProduct({ name: `${word} jam`, stock: 100, shippable: true, weightGrams: 300, photos: [photo] }),
    seller.post(`${path}/customers`, { name: `${word} Café` }),
    shop.addCoupon({ code: word }),
    shop.addGiftCard(100_000),
    offerService(shop, { name: `${word} class`, capacity: 5 }),
  ]);
  const lines = [[product, 2]];
  const start = `${daysAhead(3)}T10:00:00.000Z`;
  const toDeliver = { fulfilment: 'delivery', deliveryAddress: `1 ${word} Road`, deliveryLat: 45.53, deliveryLng: -122.66 };
  async function quoted() {
    const { id: orderId } = await shop.act(await shop.place(lines, toDeliver), 'accept');
    return { orderId, quoteId: (await seller.post('/deliveries', { orderId })).quoteId };
  }
  const cardSale = shop.saleBody(lines, { paymentMethod: 'card' });
  const [order, quote, delivery, refunded, sale, payment, booking, confirmedBooking] = await Promise.all([
    shop.place(lines, { couponCode: coupon.code }),
    quoted(),
    quoted().then(body => seller.post('/deliveries', body)),
    placePaid(shop, lines, {}, 'paid_refund_fails').then(paid => shop.act(paid, 'refund')),
    seller.post('/pos/orders', shop.saleBody(lines, { giftCardCode: giftCard.code })),
    seller.post('/pos/charge', cardSale),
    offer.request(start),
    offer.book(start),
  ]);
  await sendOutcome(payment);
  const partPaid = await shop.act({ id: delivery.orderId }, 'payment', { method: 'cash', amount: 100 });
  const invoice = await shop.act(partPaid, 'invoice');
  await server.runJobs();
  const records = { product, customer, coupon, giftCard, service: offer.service, order, quote, delivery, refunded, sale, payment };
  return { ...shop, ...records, tax, partPaid, invoice, booking, confirmedBooking, cardSale, photo, start };
}
