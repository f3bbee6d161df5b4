import { isLive } from '@storefront/core/rules/delivery/deliverySteps';
import type { OrderEffect } from './ledgers';

/** A delivery's status is its order's to set, so closing or fulfilling the order ends the delivery too. */
export const followDelivery: OrderEffect = async (tx, before, { delivery, timeline }) => {
  if (!delivery || before?.delivery?.id !== delivery.id || before.delivery.status === delivery.status) return;
  const reason = isLive(delivery.status) ? null : (timeline.at(-1)?.reason ?? null);
  await tx.db.updateTable('deliveries').set({ status: delivery.status, updatedAt: tx.now, reason }).where('id', '=', delivery.id).execute();
};
