import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import type { AddedItem } from '@storefront/core/contract/orders';
import { deliveryLine, productLine, unitPriceFor, type DraftLine } from '@storefront/core/rules/money/pricing';
import { NO_TAX, requireRate, taxTermsFor, type TaxTerms } from '@storefront/core/rules/money/tax';
import { found } from '@storefront/core/rules/refusal';
import type { StoreScope } from '../../store/storeWriter';
import { loadCustomer } from '../customers/queries';
import { offersFor } from '../products/queries';
import { loadStore } from '../stores/queries';

/** The lines that an edit adds, and the tax rates for them. A product with no price named is at this customer's price today. */
export async function addedLines(
  scope: StoreScope,
  order: ShopOrder,
  items: AddedItem[] = [],
  deliveryFee = 0
): Promise<{ add: DraftLine[]; tax: TaxTerms }> {
  if (items.length + deliveryFee === 0) return { add: [], tax: NO_TAX };
  const { audience, tax, ordering } = await loadStore(scope);
  const customer = order.customerId ? await loadCustomer(scope, order.customerId) : null;
  const products = await offersFor(scope, items);
  const add = items.map(({ productId = null, name = '', qty, unitPrice, taxRateId, note }, index): DraftLine => {
    if (productId === null) {
      requireRate(tax, taxRateId, `add.${index}.taxRateId`);
      return { productId, serviceId: null, name, unitPrice: unitPrice ?? 0, qty, taxRateId, note: note ?? undefined };
    }
    const product = found(products.get(productId), 'product');
    return { ...productLine(product, qty, unitPrice ?? unitPriceFor(product, audience, customer)), note: note ?? undefined };
  });
  if (deliveryFee > 0) add.push(deliveryLine(deliveryFee, ordering.deliveryTaxRateId));
  return { add, tax: taxTermsFor(tax, customer) };
}
