import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { Fragment, useCallback, useRef, useState, type ComponentType, type ReactElement } from 'react';
import { CancelSheet, RejectSheet } from './ClosingSheets';
import { FulfilSheet, PaymentSheet } from './CollectSheets';
import { NoteSheet } from './NoteSheet';
import { OrderWatch } from './OrderWatch';
import { PickupSheet } from './PickupSheet';
import { ReadyBySheet } from './ReadyBySheet';
import { RecountSheet } from './RecountSheet';
import { RefundSheet } from './RefundSheet';
import { stillApplies, type Ask, type OrderSheetProps, type SheetKind } from './sheetKinds';
import { ShortageSheet } from './ShortageSheet';

const SHEETS: Record<SheetKind, ComponentType<OrderSheetProps>> = {
  readyBy: ReadyBySheet,
  shortage: ShortageSheet,
  recount: RecountSheet,
  reject: RejectSheet,
  cancel: CancelSheet,
  fulfil: FulfilSheet,
  payment: PaymentSheet,
  pickup: PickupSheet,
  refund: RefundSheet,
  note: NoteSheet,
};

interface Question {
  serial: number;
  kind: SheetKind;
  order: ShopOrder;
  readyBy?: string;
}

/** One sheet at a time for a whole screen, so that it outlives the card or button that opened it. */
export function useOrderSheets(): { ask: Ask; sheet: ReactElement | null } {
  const [question, setQuestion] = useState<Question | null>(null);
  const serials = useRef(0);
  const ask = useCallback<Ask>((kind, order, readyBy) => setQuestion({ serial: ++serials.current, kind, order, readyBy }), []);
  if (!question) return { ask, sheet: null };

  const { serial, kind, order, readyBy } = question;
  const Shown = SHEETS[kind];
  // A slow reply may come when the seller has moved on to another sheet.
  const replaceWith = (next: Question | null): void => setQuestion(open => (open?.serial === serial ? next : open));
  const follow = (present: ShopOrder): void => replaceWith(stillApplies(kind, order, present) ? { ...question, order: present } : null);
  return {
    ask,
    sheet: (
      <Fragment key={serial}>
        <Shown order={order} readyBy={readyBy} ask={ask} onClose={() => replaceWith(null)} onOvertaken={follow} />
        <OrderWatch kind={kind} order={order} onOvertaken={follow} />
      </Fragment>
    ),
  };
}
