import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { useRef } from 'react';
import { useServices } from '../../../contexts/services';
import { useOrderAction, type OrderAction, type OrderActionOptions } from '../../../hooks/data/useOrderAction';
import { fileOrders } from '../../../services/orders/orderCache';
import type { OrderSheetProps } from './sheetKinds';
import { useStepDone } from './undo';

type Setting = Pick<OrderSheetProps, 'ask'> & Partial<Pick<OrderSheetProps, 'onClose'>> & Pick<OrderActionOptions, 'busyAfterMs'>;

/** Accepts a whole order. If stock is short, it opens the shortage sheet. */
export function useAccept({ ask, onClose, busyAfterMs }: Setting): Omit<OrderAction<'POST /orders/:id/accept'>, 'run'> & {
  run: (order: ShopOrder, readyBy?: string) => Promise<void>;
} {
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
