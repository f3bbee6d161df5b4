import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { useIsMutating } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useFormats } from '../../../contexts/shop';
import { useOrder } from '../../../hooks/data/useOrder';
import { showToast } from '../../../services/toasts';
import { orderName, whatHappened } from '../../../utils/orderWords';
import { isOutdated, type OrderSheetProps, type SheetKind } from './sheetKinds';

/** Speaks up when an open sheet has stopped being true. Cash changes hands before the tap, so a refusal would come too late. */
export function OrderWatch({ kind, order, onOvertaken }: { kind: SheetKind } & Pick<OrderSheetProps, 'order' | 'onOvertaken'>): null {
  const formats = useFormats();
  const present = useOrder(order.id).data;
  // The feed may tell of the sheet's own action before its reply comes.
  const isSending = useIsMutating() > 0;
  const overtaking = present && !isSending && isOutdated(kind, order, present) ? present : undefined;

  const tell = useEffectEvent((changed: ShopOrder) => {
    const news = whatHappened(order, changed, formats);
    if (news) showToast({ tone: 'danger', title: news, detail: orderName(order) });
    onOvertaken(changed);
  });
  useEffect(() => overtaking && tell(overtaking), [overtaking]);
  return null;
}
