import type { ShopBooking } from '../../contract/bookings';
import { conflict } from '../refusal';

type Status = ShopBooking['status'];
type Standing = Pick<ShopBooking, 'status' | 'orderId'>;

interface Transition {
  from: readonly Status[];
  /** Left out where the status stays. */
  to?: Status;
  onlyUncharged?: boolean;
}

const TABLE = {
  confirm: { from: ['pending'], to: 'confirmed' },
  decline: { from: ['pending'], to: 'declined' },
  reschedule: { from: ['pending', 'confirmed'] },
  complete: { from: ['confirmed'], to: 'completed' },
  noShow: { from: ['confirmed'], to: 'no_show' },
  charge: { from: ['confirmed', 'completed'], onlyUncharged: true },
  cancel: { from: ['pending', 'confirmed'], to: 'cancelled', onlyUncharged: true },
} satisfies Record<string, Transition>;

export type BookingStep = keyof typeof TABLE;

/** Which step is allowed from which status. The server enforces it and the app draws its buttons from it. */
const BOOKING_TRANSITIONS: Record<BookingStep, Transition> = TABLE;

export function bookingAllows(booking: Standing, step: BookingStep): boolean {
  const { from, onlyUncharged } = BOOKING_TRANSITIONS[step];
  return from.includes(booking.status) && !(onlyUncharged && booking.orderId);
}

/** The status after a step. Refuses a step that the table does not allow. */
export function bookingStatusAfter(booking: Standing, step: BookingStep): Status {
  if (bookingAllows(booking, step)) return BOOKING_TRANSITIONS[step].to ?? booking.status;
  const standing = `${booking.status.replace('_', '-')}${booking.orderId ? ' and paid for' : ''}`;
  throw conflict('wrong_status', `That step is not possible for this booking: it is ${standing}.`);
}

export function requireChargeable(booking: Standing): void {
  if (booking.orderId) throw conflict('booking_charged', 'That booking has already been charged.');
  bookingStatusAfter(booking, 'charge');
}

/** A pending booking is declined from the moment that it expires, whether or not that has been stored yet. */
export const bookingStatusAt = ({ status, expiresAt }: Pick<ShopBooking, 'status' | 'expiresAt'>, now: string): Status =>
  status === 'pending' && expiresAt !== null && expiresAt <= now ? 'declined' : status;
