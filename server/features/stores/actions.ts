import { v7 as newId } from 'uuid';
import type { BodyOf } from '@storefront/core/contract/endpoints';
import type { ShopStore } from '@storefront/core/contract/stores';
import type { OrderingTerms } from '@storefront/core/contract/terms';
import { requireRate } from '@storefront/core/rules/money/tax';
import { conflict, invalidField } from '@storefront/core/rules/refusal';
import type { Db } from '../../db/database';
import { listedAs, type Listed } from '../../db/lists';
import { FIRST_COUNTERS } from '../../store/counters';
import { asStored, insertRow, rowsOf } from '../../store/records';
import { changeStore, loadStore, withoutEndedPause } from './queries';
import { editedTax, requireRatesKept } from './tax';
import type { StoreTx } from '../../store/storeWriter';
import type { Tables } from '../../db/tables';

const DEFAULTS = {
  lat: null,
  lng: null,
  published: false,
  pausedUntil: null,
  pauseMessage: null,
  legalName: null,
  invoiceNote: null,
  lastSentBy: 'driver' as const,
  lastCarrier: null,
  deliveryRates: { base: 0, perKm: 0, perKg: 0 },
  notifications: { newOrderAlert: true, newBookingAlert: true, waitingOrdersMail: true, newOrderMail: false, buyerMail: true },
  tax: { mode: 'none' as const, number: null, rates: [] },
  ordering: {
    pickup: true,
    delivery: true,
    deliveryFee: 0,
    deliveryTaxRateId: null,
    freeDeliveryFrom: null,
    deliveryMinimum: null,
    deliveryRadiusKm: null,
    hours: [],
    noticeMinutes: 0,
  },
  closedDays: [],
  bookingCapacity: null,
  bookingCapacitySetAt: null,
};

const PRICED_TERMS = ['deliveryFee', 'freeDeliveryFrom', 'deliveryMinimum'] as const;
const PRICED_TABLES = ['products', 'services', 'coupons', 'giftCards', 'orders'] as const;

export const listedStore = (store: Pick<ShopStore, 'id' | 'name' | 'category' | 'pickupAddress'>): Listed =>
  listedAs(store.id, store.name, [store.name, store.category, store.pickupAddress]);

const toRow = (store: ShopStore): Tables['stores'] => ({ ...asStored(store), ...listedStore(store) });

function editedTerms(before: OrderingTerms, edit: Partial<OrderingTerms> | undefined): OrderingTerms {
  const terms = { ...before, ...edit };
  if (!terms.pickup && !terms.delivery) throw invalidField('ordering.pickup', 'Offer pickup, delivery or both.');
  return terms;
}

const edited = (store: ShopStore, body: BodyOf<'PATCH /stores/:id'>): ShopStore => ({
  ...store,
  ...body,
  deliveryRates: { ...store.deliveryRates, ...body.deliveryRates },
  notifications: { ...store.notifications, ...body.notifications },
  tax: editedTax(store.tax, body.tax),
  ordering: editedTerms(store.ordering, body.ordering),
});

export async function openStore(db: Db, ownerId: string, body: BodyOf<'POST /stores'>, now: string): Promise<ShopStore> {
  const store = edited({ ...body, ...DEFAULTS, id: newId(), ownerId, createdAt: now }, body);
  requireRate(store.tax, store.ordering.deliveryTaxRateId, 'ordering.deliveryTaxRateId');
  const inserted = await db
    .insertInto('stores')
    .values(toRow(store))
    .onConflict(clash => clash.column('ownerId').doNothing())
    .executeTakeFirst();
  if (!inserted.numInsertedOrUpdatedRows) throw conflict('store_exists', 'This account already has a store.');
  await db.insertInto('storeNumbers').values({ storeId: store.id }).execute();
  await insertRow({ db, storeId: store.id }, 'storeCounters', asStored({ writes: 0, counters: FIRST_COUNTERS }));
  return store;
}

async function hasPrices(tx: StoreTx): Promise<boolean> {
  for (const table of PRICED_TABLES) if (await rowsOf(tx, table).select('id').limit(1).executeTakeFirst()) return true;
  return false;
}

export async function editStore(tx: StoreTx, body: BodyOf<'PATCH /stores/:id'>): Promise<ShopStore> {
  const before = withoutEndedPause(await loadStore(tx), tx.now);
  // The old coordinates would send a driver to the old address.
  const hasMoved = body.pickupAddress !== undefined && body.pickupAddress !== before.pickupAddress;
  const kept = { ...before, ...(hasMoved && { lat: null, lng: null }), ...(body.pausedUntil === null && { pauseMessage: null }) };
  if (body.bookingCapacity !== undefined) kept.bookingCapacitySetAt = tx.now;
  const store = withoutEndedPause(edited(kept, body), tx.now);
  if (store.currency !== before.currency && (await hasPrices(tx))) {
    throw conflict('currency_locked', 'The currency cannot change once something has a price.');
  }
  const keepsARate = Object.entries(before.deliveryRates).some(([name, rate]) => rate > 0 && !(name in (body.deliveryRates ?? {})));
  if (store.currency !== before.currency && keepsARate) {
    throw conflict('currency_locked', `The delivery rates are in ${before.currency}. Set them to 0 before you change the currency.`);
  }
  if (store.currency !== before.currency && PRICED_TERMS.some(name => before.ordering[name] && !(name in (body.ordering ?? {})))) {
    throw conflict('currency_locked', `The amounts under Ordering are in ${before.currency}. Clear them before you change the currency.`);
  }
  await requireRatesKept(tx, before.tax, store);
  requireRate(store.tax, store.ordering.deliveryTaxRateId, 'ordering.deliveryTaxRateId');
  const { id, ownerId, ...row } = toRow(store);
  await changeStore(tx, row);
  // Days start at other instants now, and a confirmed order's may have come.
  if (store.timeZone !== before.timeZone) tx.enqueue('dayStart', {});
  tx.emit({ type: 'store.changed' });
  return store;
}
