// The two ways to say yes to a new order: accept it now, or confirm it for a later day.
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { isToConfirm } from '@storefront/core/rules/orders/laterDay';
import { storeDay } from '@storefront/core/rules/time/calendar';
import { daysBetween } from '@storefront/core/rules/time/days';
import { t } from 'i18next';
import { useRef } from 'react';
import { useServices } from '../../../contexts/services';
import { useFormats } from '../../../contexts/shop';
import { useOrderAction, type OrderAction, type OrderActionOptions } from '../../../hooks/data/useOrderAction';
import { useStoreClock } from '../../../hooks/ui/useClock';
import { fileOrders } from '../../../services/orders/orderCache';
import type { OrderSheetProps } from './sheetKinds';
import { useStepDone } from './undo';

type Setting = Pick<OrderSheetProps, 'ask'> & Partial<Pick<OrderSheetProps, 'onClose'>> & Pick<OrderActionOptions, 'busyAfterMs'>;
type Accepting = Omit<OrderAction<'POST /orders/:id/accept'>, 'run'> & { run: (order: ShopOrder, readyBy?: string) => Promise<void> };

/** Accepts a whole order. If stock is short, it opens the shortage sheet. */
export function useAccept({ ask, onClose, busyAfterMs }: Setting): Accepting {
  const { cache } = useServices();
  const promised = useRef<string>(undefined);
  const accept = useOrderAction('POST /orders/:id/accept', {
    busyAfterMs,
    onDone: useStepDone('accept', onClose),
    onRefused({ code, details }, order) {
      if (code !== 'short_stock') return false;
      const short = { ...order, shortages: details.lines };
      fileOrders(cache, [short]);
      ask('shortage', short, { readyBy: promised.current });
      return true;
    },
  });
  return {
    ...accept,
    run(order, readyBy) {
      promised.current = readyBy;
      return accept.run(order, { readyBy });
    },
  };
}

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
