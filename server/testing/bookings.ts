import type { Shop } from './shop';

/** A date some days from now, in UTC. */
export const daysAhead = (days: number) => new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10);

/** A service of 60 minutes for one customer at a time, open from 09:00 to 17:00 every day, and ways to book it. */
export async function offerService(shop: Shop, fields = {}) {
  const slots = [0, 1, 2, 3, 4, 5, 6].map(weekday => ({ weekday, start: '09:00', end: '17:00' }));
  const service = await shop.seller.post(`${shop.path}/services`, {
    name: 'Bread class',
    price: 4500,
    durationMin: 60,
    capacity: 1,
    slots,
    ...fields,
  });
  const requestBody = (start: string, name = 'Sample Buyer') => ({
    storeId: shop.store.id,
    serviceId: service.id,
    start,
    customer: { name, phone: '+1 503 555 0100' },
  });
  return {
    service,
    path: `${shop.path}/services/${service.id}`,
    requestBody,
    /** The buyer asks, which leaves the booking pending. */
    request: (start: string, name?: string) => shop.buyer.post('/buyer/bookings', requestBody(start, name)),
    /** The seller books, which confirms it. */
    book: (start: string, name = 'Walk-in') =>
      shop.seller.post(`${shop.path}/bookings`, { serviceId: service.id, start, customer: { name } }),
    tryTo: (booking, action: string, body?: unknown) => shop.seller.send('POST', `/bookings/${booking.id}/${action}`, body),
    reload: booking => shop.seller.get(`${shop.path}/bookings/${booking.id}`),
  };
}
