import type { OrderStage, ShopOrder } from '@storefront/core/contract/orderRecord';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../utils/theme';
import { StatusPill } from './StatusPill';

const TONES: Record<OrderStage, Tone> = {
  new: 'warning',
  accepted: 'info',
  ready: 'success',
  out_for_delivery: 'info',
  fulfilled: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
  refunded: 'neutral',
};

export function OrderStatusPill({ order }: { order: Pick<ShopOrder, 'status'> }): ReactElement {
  const { t } = useTranslation();
  return <StatusPill label={t(`orders.status.${order.status}`)} tone={TONES[order.status]} />;
}
