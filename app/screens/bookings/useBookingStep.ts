import type { ShopBooking } from '@storefront/core/contract/bookings';
import type { Refusal } from '@storefront/core/rules/refusal';
import { t } from 'i18next';
import { useServices } from '../../contexts/services';
import { readKey, refreshReads, type RoutePart } from '../../services/api/reads';
import { showToast } from '../../services/toasts';
import { useWrite, type WriteProgress } from '../../hooks/data/useWrite';

const ROUTES = {
  confirm: 'POST /bookings/:id/confirm',
  decline: 'POST /bookings/:id/decline',
  cancel: 'POST /bookings/:id/cancel',
  complete: 'POST /bookings/:id/complete',
  noShow: 'POST /bookings/:id/no-show',
  reschedule: 'POST /bookings/:id/reschedule',
} as const;

export const BOOKING_READS: RoutePart[] = ['/bookings', '/free-times', '/summary'];

export const bookingKey = (bookingId: string): ReturnType<typeof readKey> =>
  readKey('GET /stores/:id/bookings/:bookingId', { params: { bookingId } });

interface Options {
  onDone?: () => void;
  /** The time is full or outside the hours. Return true if that is now shown in place. */
  onBlocked?: (refusal: Refusal) => boolean | void;
}

/** One of the seller's steps on a booking. A refusal means that this phone was behind, so it reads the bookings again. */
export function useBookingStep(
  { id }: ShopBooking,
  step: keyof typeof ROUTES,
  { onDone, onBlocked }: Options = {}
): WriteProgress & { run: (body?: { start: string }) => void } {
  const { cache } = useServices();
  const { run, ...progress } = useWrite(ROUTES[step] as typeof ROUTES.reschedule, {
    refresh: BOOKING_READS,
    onDone(booking) {
      cache.setQueryData(bookingKey(id), booking);
      showToast({ title: t(`bookings.done.${step}`), detail: booking.customerName });
      onDone?.();
    },
    onRefused(refusal) {
      refreshReads(cache, BOOKING_READS);
      if (refusal.code === 'slot_full' || refusal.code === 'outside_hours') return onBlocked?.(refusal);
      if (refusal.code === 'wrong_status') showToast({ tone: 'danger', title: t('bookings.changed') });
      return refusal.code === 'wrong_status';
    },
  });
  return { ...progress, run: body => void run({ params: { id }, body: body as { start: string } }) };
}
