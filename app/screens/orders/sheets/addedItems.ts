import type { AddedItem } from '@storefront/core/contract/orders';
import type { ShopProduct } from '@storefront/core/contract/products';
import type { DraftLine } from '@storefront/core/rules/orders/newOrder';

export const draftOf = ({ id, name }: ShopProduct, qty: number, unitPrice: number): DraftLine => ({
  productId: id,
  serviceId: null,
  name,
  unitPrice,
  qty,
});

/** The price is always named, so that the server charges what the preview showed. */
export const itemToAdd = ({ productId, name, qty, unitPrice }: DraftLine): AddedItem =>
  productId ? { productId, qty, unitPrice } : { name, qty, unitPrice };
