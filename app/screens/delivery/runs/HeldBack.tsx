import type { HeldBackOrder } from '@storefront/core/contract/runs';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { LostAddressNotice } from '../AddressNotice';
import { WeightsForm } from '../WeightsForm';

/** The orders that cannot go as they stand. What several of them share is asked for once. */
export function HeldBack({ orders, onFixed }: { orders: HeldBackOrder[]; onFixed: () => Promise<void> }): ReactElement | null {
  if (orders.length === 0) return null;
  const blockers = orders.flatMap(order => order.blockers ?? []);
  const pickup = orders.flatMap(({ orderId, blockers: own = [] }) =>
    own.filter(({ problem }) => problem === 'pickup_not_found').map(blocker => ({ orderId, blocker }))
  )[0];
  const nameOf = ({ number, customerName }: HeldBackOrder): string => t('orders.name', { number, customer: customerName });
  const lineOf = (order: HeldBackOrder): string =>
    order.blockers ? nameOf(order) : t(order.code === 'quote_too_large' ? 'runs.tooLarge' : 'runs.notWaiting', { name: nameOf(order) });

  return (
    <>
      <Notice tone="warning" title={t('runs.heldBack', { count: orders.length })} message={orders.map(lineOf).join(' · ')} />
      <WeightsForm blockers={blockers} onSaved={onFixed} />
      {pickup && <LostAddressNotice {...pickup} />}
      {orders.map(order => {
        const blocker = order.blockers?.find(({ problem }) => problem === 'dropoff_not_found');
        return blocker && <LostAddressNotice key={order.orderId} orderId={order.orderId} blocker={blocker} title={nameOf(order)} />;
      })}
    </>
  );
}
