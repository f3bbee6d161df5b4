import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import type { AddedItem } from '@storefront/core/contract/orders';
import type { DraftLine } from '@storefront/core/rules/orders/newOrder';
import { unitPriceFor } from '@storefront/core/rules/money/pricing';
import { missing } from '@storefront/core/rules/refusal';
import type { StoreScope } from '../../store/storeWriter';
import { loadCustomer } from '../customers/queries';
import { productsById } from '../products/queries';
import { loadStore } from '../stores/queries';

/** The lines that an edit adds. A product with no price named is at this customer's price today. */
export async function addedLines(scope: StoreScope, order: ShopOrder, items: AddedItem[] = []): Promise<DraftLine[]> {
  if (items.length === 0) return [];
  const { audience } = await loadStore(scope);
  const customer = order.customerId ? await loadCustomer(scope, order.customerId) : null;
  const products = await productsById(
    scope,
    items.flatMap(item => item.productId ?? [])
  );
  return items.map(({ productId = null, name = '', qty, unitPrice }) => {
    if (productId === null) return { productId, serviceId: null, name, unitPrice: unitPrice ?? 0, qty };
    const product = products.get(productId);
    if (!product?.active || product.deleted) throw missing('product');
    return { productId, serviceId: null, name: product.name, unitPrice: unitPrice ?? unitPriceFor(product, audience, customer), qty };
  });
}
