import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { isToConfirm } from '@storefront/core/rules/orders/laterDay';
import { storeDay } from '@storefront/core/rules/time/calendar';
import { daysBetween } from '@storefront/core/rules/time/days';
import { t } from 'i18next';
import { useFormats } from '../../../contexts/shop';
import { useOrderAction, type OrderAction } from '../../../hooks/data/useOrderAction';
import { useStoreClock } from '../../../hooks/ui/useStoreClock';
import { useStepDone } from './undo';

/** "Confirm for Saturday", for a new order that would otherwise take today's stock for a later day. */
export function useConfirmLabel(order: ShopOrder): string | undefined {
  const { calendar } = useFormats();
  const clock = useStoreClock();
  if (!isToConfirm(order, clock)) return undefined;
  const day = storeDay(order.dueAt, clock.zone);
  const ahead = daysBetween(storeDay(clock.now, clock.zone), day);
  return ahead === 1
    ? t('due.later.confirmTomorrow')
    : t('due.later.confirm', { day: ahead < 7 ? calendar.fullWeekday(day) : calendar.date(day) });
}

export const useConfirm = (onClose?: () => void): OrderAction<'POST /orders/:id/schedule'> =>
  useOrderAction('POST /orders/:id/schedule', { onDone: useStepDone('schedule', onClose) });
