import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { canTake } from '@storefront/core/rules/orders/transitions';
import { daysBetween } from '@storefront/core/rules/time/days';
import { t } from 'i18next';
import { useFormats } from '../../../contexts/shop';
import { useOrderAction, type OrderAction } from '../../../hooks/data/useOrderAction';
import { useStoreDay } from '../../../hooks/ui/useStoreDay';
import { useStepDone } from './undo';

/** "Confirm for Saturday", for a new order that would otherwise take today's stock for a later day. */
export function useConfirmLabel(order: ShopOrder): string | undefined {
  const { calendar } = useFormats();
  const { today, dayOf } = useStoreDay();
  if (!order.needsStock || !canTake(order, 'schedule') || !(order.readyBy ?? order.wantedAt)) return undefined;
  const day = dayOf(order.dueAt);
  const ahead = daysBetween(today, day);
  if (ahead < 1) return undefined;
  return ahead === 1
    ? t('due.later.confirmTomorrow')
    : t('due.later.confirm', { day: ahead < 7 ? calendar.fullWeekday(day) : calendar.date(day) });
}

export const useConfirm = (onClose?: () => void): OrderAction<'POST /orders/:id/schedule'> =>
  useOrderAction('POST /orders/:id/schedule', { onDone: useStepDone('schedule', onClose) });
