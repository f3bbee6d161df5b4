import type { StoreEvent } from '@storefront/core/contract/stores';
import { useEffect, useState } from 'react';
import { useServices } from '../contexts/services';
import { refreshReads, type RoutePart } from '../services/api/reads';
import { useStoreEvents } from '../hooks/data/useStoreEvents';

/**
 * The reads that each event makes out of date. Orders' own reads are left to `followOrderEvents`.
 * The products, customer, coupon and gift card that an order changes each send their own event.
 */
const OUTDATED_BY: Record<StoreEvent['type'], RoutePart[]> = {
  'order.placed': ['/summary', '/alerts', '/takings'],
  'order.changed': ['/summary', '/alerts', '/takings', '/deliveries', '/runs', '/pick-list', '/invoices'],
  'booking.placed': ['/summary', '/alerts', '/bookings', '/free-times'],
  'booking.changed': ['/summary', '/alerts', '/bookings', '/free-times'],
  'product.changed': ['/summary', '/products', '/pick-list', '/runs/plan'],
  'service.changed': ['/summary', '/services', '/bookings'],
  'customer.changed': ['/customers', '/bookings', '/gift-cards', '/invoices'],
  'coupon.changed': ['/coupons'],
  'gift_card.changed': ['/gift-cards', '/takings'],
  'payment.changed': ['/summary', '/alerts', '/payments'],
  'run.changed': ['/runs'],
  'store.changed': [],
  'feed.reset': ['/'],
};

/** Follows the store's events and refreshes what they touch. True once a read can no longer miss a change. */
export function useLiveReads(): boolean {
  const { push, cache } = useServices();
  const [listening, setListening] = useState(false);

  useStoreEvents(events => {
    refreshReads(cache, [...new Set(events.flatMap(event => OUTDATED_BY[event.type] ?? []))]);
    // A setting may bear on any figure or quote, but changes no row of a list.
    if (events.some(event => event.type === 'store.changed')) refreshReads(cache, ['/'], { withPages: false });
  });
  useEffect(() => {
    void push.register().then(() => setListening(true));
    return () => push.unregister();
  }, [push]);

  return listening;
}
