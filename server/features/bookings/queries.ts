import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { buyerBookingRecord, type BuyerBooking, type ShopBooking } from '@storefront/core/contract/bookings';
import type { ListQuery, Page } from '@storefront/core/contract/common';
import type { QueryOf } from '@storefront/core/contract/endpoints';
import { bookingStatusAt } from '@storefront/core/rules/bookings/bookingSteps';
import { MOST_ALERTS } from '@storefront/core/rules/orders/alerts';
import { dayBounds } from '@storefront/core/rules/time/dayBounds';
import { found } from '@storefront/core/rules/refusal';
import type { Db } from '../../db/database';
import { matching, pageThrough, type Listed } from '../../db/lists';
import type { Tables } from '../../db/tables';
import { rowsOf, type Rows } from '../../store/records';
import type { StoreReader, StoreScope } from '../../store/storeWriter';
import { keptCustomerId } from '../customers/queries';
import { storeZone } from '../stores/queries';

type NamedRow = Omit<ShopBooking, 'mailFailed'> & Tables['bookings'] & Pick<Listed, 'searchText'>;

/** A store's bookings with their service and customer, as those stand now. */
function namedBookings({ db, storeId }: StoreScope): SelectQueryBuilder<Tables & { named: NamedRow }, 'named', NamedRow> {
  const joined = db
    .selectFrom('bookings')
    .innerJoin('services', 'services.id', 'bookings.serviceId')
    .innerJoin('customers', 'customers.id', 'bookings.customerId')
    .selectAll('bookings')
    .select([
      'services.name as serviceName',
      'services.taxRateId',
      'customers.name as customerName',
      'customers.phone as customerPhone',
      'customers.email as customerEmail',
      sql<string>`customers."searchText" || services."searchText"`.as('searchText'),
    ])
    .where('bookings.storeId', '=', storeId);
  return db.selectFrom(joined.as('named')).selectAll();
}

/** A request that nobody has answered, and that has not lapsed. */
const isPending = ({ now }: StoreReader): RawBuilder<boolean> => sql`(status = 'pending' and "expiresAt" > ${now})`;

export const pendingRequests = (reader: StoreReader): Rows<'bookings', object> => rowsOf(reader, 'bookings').where(isPending(reader));

function toBooking({ startKey, buyerId, searchText, ...row }: NamedRow, now: string): ShopBooking {
  return { ...row, status: bookingStatusAt(row, now), mailFailed: row.mailFailed === 1 };
}

export async function loadBooking(reader: StoreReader, id: string): Promise<ShopBooking> {
  return toBooking(found(await namedBookings(reader).where('id', '=', id).executeTakeFirst(), 'booking'), reader.now);
}

/** The store of a booking that this buyer made. */
export async function storeOfBuyerBooking(db: Db, buyerId: string, id: string): Promise<string> {
  const row = await db.selectFrom('bookings').select('storeId').where('id', '=', id).where('buyerId', '=', buyerId).executeTakeFirst();
  return found(row, 'booking').storeId;
}

export async function listBookings(reader: StoreReader, query: QueryOf<'GET /stores/:id/bookings'>): Promise<Page<ShopBooking>> {
  const { now } = reader;
  const today = new Date(dayBounds(now, await storeZone(reader))[0]).toISOString();
  let rows = namedBookings(reader).where(matching(query.q));
  if (query.customerId) rows = rows.where('customerId', '=', keptCustomerId(query.customerId));
  if (query.view === 'pending') rows = rows.where(isPending(reader));
  const isCalledOff = sql<boolean>`(status in ('declined', 'cancelled') or (status = 'pending' and "expiresAt" <= ${now}))`;
  if (query.view === 'upcoming') rows = rows.where('startKey', '>=', today).where(eb => eb.not(isCalledOff));
  if (query.view === 'past') rows = rows.where('startKey', '<', today);
  if (query.view === 'cancelled') rows = rows.where(isCalledOff);
  const isLatestFirst = query.view ? query.view === 'past' || query.view === 'cancelled' : Boolean(query.customerId);
  return pageThrough(rows, ['startKey', isLatestFirst ? 'desc' : 'asc'], query, row => toBooking(row, now));
}

/** An id starts with the time at which it was made. */
export function listBuyerBookings(db: Db, buyerId: string, query: ListQuery, now: string): Promise<Page<BuyerBooking>> {
  const own = db
    .selectFrom('bookings')
    .innerJoin('services', 'services.id', 'bookings.serviceId')
    .selectAll('bookings')
    .select(['services.name as serviceName', 'services.searchText', 'bookings.id as madeKey'])
    .where('buyerId', '=', buyerId);
  const rows = db.selectFrom(own.as('own')).selectAll().where(matching(query.q));
  // Parsing drops every field that the buyer's schema does not name.
  return pageThrough(rows, ['madeKey', 'desc'], query, row => buyerBookingRecord.parse({ ...row, status: bookingStatusAt(row, now) }));
}

/** The newest requests that nobody has answered. */
export async function waitingRequests(reader: StoreReader): Promise<ShopBooking[]> {
  const newest = namedBookings(reader).where(isPending(reader)).orderBy('createdAt', 'desc').limit(MOST_ALERTS);
  return (await newest.execute()).map(row => toBooking(row, reader.now));
}
