import type { BuyerBooking } from '@storefront/core/contract/bookings';

export interface BookingTables {
  /** `startKey` is the start and then the id, which orders a list. `buyerId` is null for a booking that the seller made. */
  bookings: Omit<BuyerBooking, 'serviceName'> & { startKey: string; buyerId: string | null };
}
