import { openShop, type Site } from './shop';

/** 10,000 m due north of the test store. */
const TEN_KM_AWAY = { deliveryAddress: '8 Alder Lane, Vancouver', deliveryLat: 45.605132, deliveryLng: -122.6784 };

/** Adds rates, a shippable product and the delivery steps to a shop. An order is for two of 1000 that weigh 750 g each. */
export async function withDeliveries(shop: Awaited<ReturnType<typeof openShop>>) {
  const { seller } = shop;
  await seller.patch(shop.path, { deliveryRates: { base: 300, perKm: 50, perKg: 100 } });
  const loaf = await shop.addProduct({ shippable: true, weightGrams: 750 });
  const placeForDelivery = (lines = [[loaf, 2]], fields = {}) => shop.place(lines, { fulfilment: 'delivery', ...TEN_KM_AWAY, ...fields });
  const accepted = async (lines?, fields?) => shop.act(await placeForDelivery(lines, fields), 'accept');
  const quote = order => seller.post('/deliveries', { orderId: order.id });
  const send = async order => seller.post('/deliveries', { orderId: order.id, quoteId: (await quote(order)).quoteId });
  return {
    ...shop,
    loaf,
    placeForDelivery,
    accepted,
    quote,
    send,
    tryRequest: (order, body = {}, headers?) => seller.send('POST', '/deliveries', { orderId: order.id, ...body }, headers),
    tryMove: (delivery, status: string, body = {}) => seller.send('POST', `/deliveries/${delivery.id}/status`, { status, ...body }),
    move: (delivery, status: string, body = {}) => seller.post(`/deliveries/${delivery.id}/status`, { status, ...body }),
    tryRun: (orders, body = {}) => seller.send('POST', `${shop.path}/runs`, { orderIds: orders.map(order => order.id), ...body }),
    async outForDelivery(fields?) {
      const order = await accepted(undefined, fields);
      const delivery = await send(order);
      return { order: await shop.reload(order), delivery };
    },
  };
}

export const openDeliveringShop = async (site: Site, storeFields?) => withDeliveries(await openShop(site, storeFields));

/** A browser at a driver's link. */
export function driverOf(url: string) {
  async function send(form?: Record<string, string>) {
    const response = await fetch(url, form && { method: 'POST', body: new URLSearchParams(form) });
    return { status: response.status, page: await response.text() };
  }
  return {
    open: () => send(),
    send,
    /** Loads the page, and returns a function that sends a stop's form with the hidden fields that this page had. */
    async stop(deliveryId: string) {
      const [section = ''] = (await send()).page.split(`id="stop-${deliveryId}"`)[1].split('</section>');
      const shown = Object.fromEntries([...section.matchAll(/type="hidden" name="(\w+)" value="(.*?)"/g)].map(match => match.slice(1)));
      return (form: Record<string, string>) => send({ ...shown, ...form });
    },
  };
}
