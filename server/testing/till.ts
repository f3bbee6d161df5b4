import { randomUUID } from 'node:crypto';
import { openShop, type Site } from './shop';

export const madeOffline = (receipt = {}) => ({
  offline: { soldAt: new Date().toISOString(), discount: 0, giftCardApplied: 0, ...receipt },
});

/** A shop that sells in person. `lines` is a list of `[product or service, qty]`, sold at the price that the record holds. */
export async function openTill(site: Site) {
  const shop = await openShop(site);
  const saleBody = (lines, fields = {}) => ({
    storeId: shop.store.id,
    offlineId: randomUUID(),
    lines: lines.map(([item, qty]) => ({ ['stock' in item ? 'productId' : 'serviceId']: item.id, qty, unitPrice: item.price })),
    paymentMethod: 'cash',
    ...fields,
  });
  return {
    ...shop,
    saleBody,
    sell: (lines, fields = {}) => shop.seller.send('POST', '/pos/orders', saleBody(lines, fields)),
    read: (path: string) => shop.seller.get(`${shop.path}/${path}`),
  };
}
