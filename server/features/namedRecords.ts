import { z } from 'zod';
import { recordId } from '@storefront/core/contract/common';
import type { Route } from '@storefront/core/contract/endpoints';
import { LIMITS } from '@storefront/core/rules/limits';
import { paymentOn } from '@storefront/core/rules/orders/paymentSteps';
import { missing } from '@storefront/core/rules/refusal';
import type { Backend } from '../backend';
import type { UncheckedCall } from '../http/api';
import type { StoreScope } from '../store/storeWriter';
import { loadBooking } from './bookings/queries';
import { loadCoupon } from './coupons/queries';
import { loadCustomer } from './customers/queries';
import { loadDelivery } from './deliveries/queries';
import { loadRun } from './deliveries/runQueries';
import { loadGiftCard } from './giftCards/queries';
import { loadBuyerOrder, loadOrder } from './orders/queries';
import { loadProduct, productsById } from './products/queries';
import { loadService, servicesById } from './services/queries';
import { loadPublishedStore } from './stores/queries';

type Loader = (call: UncheckedCall, id: string, backend: Backend) => Promise<unknown>;

/** The record that a path names, by how the path starts. Its id is the last parameter of that start. */
const IN_PATH: Record<string, Loader> = {
  '/bookings/:id': (call, id, { now }) => loadBooking(call, id, now()),
  '/buyer/orders/:id': ({ db, account }, id) => loadBuyerOrder(db, account.id, id),
  '/buyer/stores/:id': ({ db }, storeId) => loadPublishedStore({ db, storeId }),
  '/deliveries/:id': (call, id, { publicUrl }) => loadDelivery(call, id, publicUrl),
  '/orders/:id': loadOrder,
  '/orders/:id/payments/:paymentId': async (call, id) => paymentOn(await loadOrder(call, call.params.id ?? ''), id),
  '/stores/:id/coupons/:couponId': loadCoupon,
  '/stores/:id/customers/:customerId': loadCustomer,
  '/stores/:id/gift-cards/:giftCardId': loadGiftCard,
  '/stores/:id/products/:productId': loadProduct,
  '/stores/:id/runs/:runId': loadRun,
  '/stores/:id/services/:serviceId': loadService,
};

const id = recordId.optional().catch(undefined);
const list = z.array(z.unknown()).max(LIMITS.orderLines).catch([]);
const item = z.object({ productId: id, serviceId: id });
/** Whatever ids can still be read from a body that failed validation. */
const inBody = z
  .object({
    storeId: id,
    orderId: id,
    customerId: id,
    serviceId: id,
    paymentRef: id,
    offline: z.unknown().optional(),
    lines: list,
    add: list,
  })
  .catch({ lines: [], add: [] });

async function loadItems(scope: StoreScope, { serviceId, lines, add, paymentRef }: z.output<typeof inBody>): Promise<void> {
  const items = [{ serviceId }, ...lines, ...add].flatMap(line => item.safeParse(line).data ?? []);
  for (const [kind, byId] of [
    ['product', productsById],
    ['service', servicesById],
  ] as const) {
    const named = items.flatMap(line => line[`${kind}Id`] ?? []);
    const records = await byId(scope, named);
    for (const record of named.map(one => records.get(one))) {
      // A sale that a card has paid for may name items that have since been deleted or switched off.
      if (!record || (!paymentRef && (record.deleted || !record.active))) throw missing(kind);
    }
  }
}

/** Loads the records that an invalid request names, because 404 comes before 422. */
export async function loadNamedRecords(backend: Backend, route: Route, call: UncheckedCall): Promise<void> {
  for (const [start, load] of Object.entries(IN_PATH)) {
    if (route.includes(` ${start}`)) await load(call, call.params[start.slice(start.lastIndexOf(':') + 1)] ?? '', backend);
  }
  const named = inBody.parse(call.body);
  if (route.includes(' /buyer/')) {
    if (!named.storeId) return;
    const scope = { db: call.db, storeId: named.storeId };
    await loadPublishedStore(scope);
    return loadItems(scope, named);
  }
  if (!call.storeId) return;
  if (named.storeId && named.storeId !== call.storeId) throw missing('store');
  // A sale that has already happened is recorded whatever it names.
  if (named.offline) return;
  if (named.orderId) await loadOrder(call, named.orderId);
  if (named.customerId) await loadCustomer(call, named.customerId);
  await loadItems(call, named);
}
