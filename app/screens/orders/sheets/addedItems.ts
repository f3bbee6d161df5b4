import type { AddedItem } from '@storefront/core/contract/orders';
import type { DraftLine } from '@storefront/core/rules/money/pricing';

/** The price is always named, so that the server charges what the preview showed. */
export const itemToAdd = ({ productId, name, qty, unitPrice, taxRateId, note }: DraftLine): AddedItem =>
  productId ? { productId, qty, unitPrice, note } : { name, qty, unitPrice, taxRateId };
