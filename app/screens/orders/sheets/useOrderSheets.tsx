import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { useIsMutating } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useRef, useState, type ComponentType, type ReactElement } from 'react';
import { ShownFigures } from '../../../components/ActionSheet';
import { useFormats } from '../../../contexts/shop';
import { useOrder } from '../../../hooks/data/useOrder';
import { showToast } from '../../../services/toasts';
import { orderName, whatHappened } from '../../../utils/orderWords';
import { AddressSheet } from '../../delivery/AddressSheet';
import { OrderInvoiceSheet } from '../../invoices/InvoiceSheet';
import { CancelSheet, RejectSheet } from './ClosingSheets';
import { NoteSheet } from './NoteSheet';
import { OrderMenu } from './OrderMenu';
import { CorrectionSheet, FulfilSheet, PaymentSheet } from './PaymentSheets';
import { PickupSheet } from './PickupSheet';
import { RecountSheet } from './RecountSheet';
import { RefundSheet } from './RefundSheet';
import { applies, type Ask, type Carried, type OrderSheetProps, type SheetKind } from './sheetKinds';
import { ShortageSheet } from './ShortageSheet';
import { UndoSheet } from './undo';
import { AcceptWithTimeSheet, PromiseSheet } from './TimeSheets';

const SHEETS: Record<SheetKind, ComponentType<OrderSheetProps>> = {
  menu: OrderMenu,
  readyBy: AcceptWithTimeSheet,
  time: PromiseSheet,
  shortage: ShortageSheet,
  recount: RecountSheet,
  reject: RejectSheet,
  cancel: CancelSheet,
  fulfil: FulfilSheet,
  payment: PaymentSheet,
  pickup: PickupSheet,
  address: ({ order, onClose }) => <AddressSheet order={order} end="dropoff" onClose={onClose} />,
  refund: RefundSheet,
  correction: CorrectionSheet,
  undo: UndoSheet,
  invoice: OrderInvoiceSheet,
  note: NoteSheet,
};

const moneyOf = (order: ShopOrder): string => `${order.due} ${order.total} ${order.refunds.length}`;

/** Updates or closes a sheet when its order changes. Cash is handed over before the tap, so a refusal would come too late. */
function LiveSheet({ kind, order: opened, ...props }: OrderSheetProps & { kind: SheetKind }): ReactElement {
  const formats = useFormats();
  const [order, setOrder] = useState(opened);
  const present = useOrder(opened.id).data;
  // The feed may tell of the sheet's own action before its reply comes.
  const isSending = useIsMutating() > 0;
  const newer = present && !isSending && present.version >= order.version ? present : undefined;

  const follow = useEffectEvent((next: ShopOrder) => {
    const stays = applies(kind, next, order);
    const news = (!stays || moneyOf(next) !== moneyOf(order)) && whatHappened(order, next, formats);
    if (news) showToast({ tone: 'danger', title: news, detail: orderName(order) });
    if (stays) setOrder(next);
    else props.onClose();
  });
  useEffect(() => newer && follow(newer), [newer]);

  const Shown = SHEETS[kind];
  return (
    <ShownFigures value={JSON.stringify([order.status, moneyOf(order), order.shortages])}>
      <Shown order={order} {...props} />
    </ShownFigures>
  );
}

interface OrderSheets {
  ask: Ask;
  sheet: ReactElement | null;
  /** The order that the open sheet is about. */
  askedId: string | undefined;
}

/** One sheet at a time for a whole screen, so that it outlives the card or button that opened it. */
export function useOrderSheets(): OrderSheets {
  const [open, setOpen] = useState<Carried & { serial: number; kind: SheetKind; order: ShopOrder }>();
  const serials = useRef(0);
  const ask = useCallback<Ask>((kind, order, carried) => setOpen({ ...carried, serial: ++serials.current, kind, order }), []);
  if (!open) return { ask, sheet: null, askedId: undefined };

  const { serial, ...question } = open;
  // A slow reply may come when the seller has moved on to another sheet.
  const close = (): void => setOpen(now => (now?.serial === serial ? undefined : now));
  return { ask, sheet: <LiveSheet key={serial} {...question} ask={ask} onClose={close} />, askedId: open.order.id };
}
