import type { OrderStatus, ShopOrder } from '@storefront/core/contract/orderRecord';
import { isConfirmed } from '@storefront/core/rules/orders/laterDay';
import { awaitsDriver } from '@storefront/core/rules/orders/orderFacts';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { statusWord, unfinishedRefund } from '../utils/orderWords';
import type { Tone } from '../utils/theme';
import { StatusPill } from './StatusPill';

const TONES: Record<OrderStatus, Tone> = {
  new: 'warning',
  accepted: 'info',
  ready: 'success',
  out_for_delivery: 'info',
  fulfilled: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
  refunded: 'neutral',
};

/** The order's status, unless that alone would claim more than has happened. */
export function OrderStatusPill({ order }: { order: ShopOrder }): ReactElement {
  const unfinished = order.status === 'refunded' && unfinishedRefund(order.refunds);
  if (isConfirmed(order)) return <StatusPill label={t('due.later.confirmed')} tone="info" />;
  if (unfinished) return <StatusPill {...unfinished} />;
  return (
    <StatusPill label={t(awaitsDriver(order) ? 'orders.awaitsDriver' : `orders.status.${statusWord(order)}`)} tone={TONES[order.status]} />
  );
}
