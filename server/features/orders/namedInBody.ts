import { z } from 'zod';
import { recordId } from '@storefront/core/contract/common';
import { LIMITS } from '@storefront/core/rules/limits';
import { missing } from '@storefront/core/rules/refusal';
import type { Db } from '../../db/database';
import { loadCustomer } from '../customers/queries';
import { productsById } from '../products/queries';
import { servicesById } from '../services/queries';
import { loadPublishedStore } from '../stores/queries';
import type { StoreScope } from '../../store/storeWriter';
import { loadOrder } from './queries';

// 404 comes before 422, so these look up whatever ids can still be read from a body that failed validation.

interface InvalidCall {
  db: Db;
  request: { body: unknown };
}

const id = recordId.optional().catch(undefined);
const item = z.object({ productId: id, serviceId: id });
const ids = z
  .object({ storeId: id, orderId: id, customerId: id, serviceId: id, lines: z.array(z.unknown()).max(LIMITS.orderLines).catch([]) })
  .catch({ lines: [] });

async function requireItems(scope: StoreScope, { serviceId, lines }: z.output<typeof ids>, isSold: boolean): Promise<void> {
  const items = [{ serviceId }, ...lines].flatMap(line => item.safeParse(line).data ?? []);
  for (const [kind, byId] of [
    ['product', productsById],
    ['service', servicesById],
  ] as const) {
    const named = items.flatMap(line => line[`${kind}Id`] ?? []);
    const records = await byId(scope, named);
    for (const record of named.map(one => records.get(one))) {
      if (!record || (!isSold && (record.deleted || !record.active))) throw missing(kind);
    }
  }
}

/** A sale that has already happened (`isSold`) may name items that have since been deleted or switched off. */
export async function requireNamedBySeller(call: InvalidCall & StoreScope, isSold = false): Promise<void> {
  const named = ids.parse(call.request.body);
  if (named.orderId) await loadOrder(call, named.orderId);
  if (named.customerId) await loadCustomer(call, named.customerId);
  await requireItems(call, named, isSold);
}

export async function requireNamedByBuyer({ db, request }: InvalidCall): Promise<void> {
  const named = ids.parse(request.body);
  if (!named.storeId) return;
  const scope = { db, storeId: named.storeId };
  await loadPublishedStore(scope);
  await requireItems(scope, named, false);
}
