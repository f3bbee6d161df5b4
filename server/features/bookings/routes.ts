import { buyerBookingRecord, type BuyerBooking, type ShopBooking } from '@storefront/core/contract/bookings';
import type { Api } from '../../http/api';
import { readerOf } from '../../store/storeWriter';
import { loadPublishedStore } from '../stores/queries';
import { bookForCustomer, cancelBooking, requestBooking, rescheduleBooking, stepBooking } from './actions';
import { listBookings, listBuyerBookings, loadBooking, storeOfBuyerBooking } from './queries';
import { editService, freeTimes, freeTimesToMove } from './schedule';
import { loadService, loadBookableService } from '../services/queries';

/** Parsing drops every field that the buyer's schema does not name, such as the seller's name for them. */
const forBuyer = (booking: ShopBooking): BuyerBooking => buyerBookingRecord.parse(booking);

export function bookingRoutes({ handle }: Api): void {
  handle('GET /stores/:id/bookings', call => listBookings(call, call.query));
  handle('POST /stores/:id/bookings', call => call.write(tx => bookForCustomer(tx, call.body)));
  handle('GET /stores/:id/bookings/:bookingId', call => loadBooking(call, call.params.bookingId));

  handle('GET /stores/:id/services/:serviceId/free-times', async call => {
    const { day, bookingId } = call.query;
    if (bookingId) return { starts: await freeTimesToMove(call, call.params.serviceId, day, bookingId) };
    return { starts: await freeTimes(call, await loadService(call, call.params.serviceId), day) };
  });
  handle('GET /buyer/stores/:id/services/:serviceId/free-times', async ({ backend, params, query }) => {
    const reader = readerOf(backend, params.id);
    await loadPublishedStore(reader);
    return { starts: await freeTimes(reader, await loadBookableService(reader, params.serviceId), query.day) };
  });
  // Served here because the edit must still fit the service's bookings.
  handle('PATCH /stores/:id/services/:serviceId', call => call.write(tx => editService(tx, call.params.serviceId, call.body)));

  handle('POST /bookings/:id/confirm', call => call.write(tx => stepBooking(tx, call.params.id, 'confirm')));
  handle('POST /bookings/:id/decline', call => call.write(tx => stepBooking(tx, call.params.id, 'decline')));
  handle('POST /bookings/:id/cancel', call => call.write(tx => cancelBooking(tx, call.params.id, 'seller')));
  handle('POST /bookings/:id/complete', call => call.write(tx => stepBooking(tx, call.params.id, 'complete')));
  handle('POST /bookings/:id/no-show', call => call.write(tx => stepBooking(tx, call.params.id, 'noShow')));
  handle('POST /bookings/:id/reschedule', call => call.write(tx => rescheduleBooking(tx, call.params.id, call.body.start)));

  handle('POST /buyer/bookings', ({ writeTo, account, body }) =>
    writeTo(body.storeId, async tx => forBuyer(await requestBooking(tx, account, body)))
  );
  handle('GET /buyer/bookings', ({ db, account, query, now }) => listBuyerBookings(db, account.id, query, now));
  handle('GET /buyer/bookings/:id', async ({ backend, db, account, params }) => {
    const storeId = await storeOfBuyerBooking(db, account.id, params.id);
    return forBuyer(await loadBooking(readerOf(backend, storeId), params.id));
  });
  handle('POST /buyer/bookings/:id/cancel', async ({ db, writeTo, account, params }) =>
    writeTo(await storeOfBuyerBooking(db, account.id, params.id), async tx => forBuyer(await cancelBooking(tx, params.id, 'buyer')))
  );
}
