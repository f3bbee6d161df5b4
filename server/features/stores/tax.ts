import { v7 as newId } from 'uuid';
import type { ShopStore } from '@storefront/core/contract/stores';
import type { StoreTax, StoreTaxEdit } from '@storefront/core/contract/tax';
import { conflict, invalidField } from '@storefront/core/rules/refusal';
import { rowsOf } from '../../store/records';
import type { StoreScope } from '../../store/storeWriter';

export function editedTax(before: StoreTax, edit: StoreTaxEdit = {}): StoreTax {
  const unclaimed = new Set(before.rates.map(rate => rate.id));
  const rates = edit.rates?.map(({ id, name, percent }, index) => {
    if (id && !unclaimed.delete(id)) throw invalidField(`tax.rates.${index}.id`, 'Name each rate once, and leave out the id of a new one.');
    return { id: id ?? newId(), name, percent };
  });
  const tax = { ...before, ...edit, rates: rates ?? before.rates };
  if (tax.mode !== 'none' && tax.rates.length === 0) throw invalidField('tax.rates', 'Give at least one rate.');
  return tax;
}

/** The name of something that has this `taxRateId`, if anything does. */
async function takerOf(scope: StoreScope, { ordering }: ShopStore, taxRateId: string | null): Promise<string | undefined> {
  if (ordering.deliveryTaxRateId === taxRateId && (taxRateId || ordering.deliveryFee > 0)) return 'The delivery fee';
  for (const table of ['products', 'services'] as const) {
    const row = await rowsOf(scope, table, { deleted: 0, taxRateId }).select('name').limit(1).executeTakeFirst();
    if (row) return row.name;
  }
  return undefined;
}

/** Refuses an edit that would silently give something another rate. */
export async function requireRatesKept(scope: StoreScope, before: StoreTax, store: ShopStore): Promise<void> {
  const { rates } = store.tax;
  for (const [index, { id, name }] of before.rates.entries()) {
    const isRemoved = !rates.some(rate => rate.id === id);
    const losesFirstPlace = index === 0 && rates[0]?.id !== id;
    const taker = (isRemoved && (await takerOf(scope, store, id))) || (losesFirstPlace && (await takerOf(scope, store, null)));
    if (taker) throw conflict('rate_in_use', `${taker} is taxed at “${name}”. Give it another rate first.`);
  }
}
