import type { ShopBooking } from '@storefront/core/contract/bookings';
import { bookingAllows } from '@storefront/core/rules/bookings/bookingSteps';
import { t } from 'i18next';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useTill } from '../../contexts/till';
import { useRead } from '../../hooks/data/useRead';
import { EMPTY_CART } from '../../services/till/counter';
import { showToast } from '../../services/toasts';
import { failureReason } from '../../utils/failureReason';

/** Puts a booking's service and customer in the cart. It asks first if that would clear another sale. */
export function BookingHandover({ bookingId, onEnd }: { bookingId: string; onEnd: () => void }): ReactElement | null {
  const { counter, queue } = useTill();
  const { data: booking, error } = useRead('GET /stores/:id/bookings/:bookingId', { params: { bookingId } });
  const [asking, setAsking] = useState(false);

  function fillCart(): void {
    if (!booking) return;
    const { serviceId, serviceName, customerId, customerName, price, taxRateId } = booking;
    const lines = [{ id: serviceId, name: serviceName, qty: 1 }];
    counter.edit({
      ...EMPTY_CART,
      lines,
      customer: { id: customerId, name: customerName },
      booking: { id: bookingId, serviceId, price, taxRateId },
    });
    onEnd();
  }
  const arrive = useEffectEvent(() => {
    const { cart } = counter.state.getState();
    const isCharged = booking?.orderId || queue.state.getState().entries.some(({ sale }) => sale.bookingId === bookingId);
    if (!booking || isCharged) {
      showToast({ tone: 'danger', title: booking ? t('refusals.booking_charged') : failureReason(error) });
      onEnd();
    } else if (cart.booking?.id === bookingId && cart.booking.price === booking.price) onEnd();
    else if (cart.lines.length > 0) setAsking(true);
    else fillCart();
  });
  const hasAnswer = Boolean(booking ?? error);
  useEffect(() => void (hasAnswer && arrive()), [hasAnswer]);

  if (!booking) return null;
  return (
    <ConfirmDialog
      visible={asking}
      kind="primary"
      title={t('pos.booking.replaceTitle')}
      message={t('pos.booking.replaceMessage', { service: booking.serviceName, customer: booking.customerName })}
      confirmLabel={t('pos.booking.replace')}
      onConfirm={fillCart}
      onCancel={onEnd}
    />
  );
}

/** The booking in the cart, if it was called off before it was charged. */
export function useLapsedBooking(): ShopBooking | null {
  const { counter } = useTill();
  const bookingId = useStore(counter.state, ({ cart }) => cart.booking?.id ?? '');
  const booking = useRead('GET /stores/:id/bookings/:bookingId', { params: { bookingId }, enabled: bookingId !== '' }).data;
  return booking && !bookingAllows({ ...booking, orderId: null }, 'charge') ? booking : null;
}

export function LapsedBooking(): ReactElement | null {
  const { counter } = useTill();
  const booking = useLapsedBooking();
  if (!booking) return null;
  const facts = { service: booking.serviceName, customer: booking.customerName, status: t(`bookings.status.${booking.status}`) };
  return (
    <ConfirmDialog
      visible
      kind="secondary"
      title={t('bookings.lapsed.title')}
      message={t('bookings.lapsed.message', facts)}
      cancelLabel={t('bookings.lapsed.remove')}
      confirmLabel={t('bookings.lapsed.sell')}
      onCancel={() => counter.setQty(booking.serviceId, 0)}
      onConfirm={() => counter.edit({ booking: null })}
    />
  );
}
