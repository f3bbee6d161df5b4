// What becomes of the units that leave an order: back in stock, or written off.
import type { OrderRefund, ShopOrder } from '@storefront/core/contract/orderRecord';
import { heldQty, remainingQty } from '@storefront/core/rules/orders/orderFacts';
import { itemsOf, linesToRemove, type OrderItem } from '@storefront/core/rules/orders/orderItems';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { Copy } from '../../../components/Copy';
import { LabelledChips } from '../../../components/form/LabelledChips';
import type { IconName } from '../../../components/Icon';
import { Stack } from '../../../components/Stack';
import { Stepper } from '../../../components/Stepper';
import { SwitchRow } from '../../../components/SwitchRow';
import { useRead } from '../../../hooks/data/useRead';
import { refundedItems } from '../../../utils/orderWords';

const ANSWERS = ['back', 'gone', 'some'] as const;
type Answer = (typeof ANSWERS)[number];

/** By item id. A number past the item's units means all of them. */
export type WrittenOff = Record<string, number>;

export interface LeavingUnits {
  line: OrderItem;
  qty: number;
}

export interface GoodsFate {
  /** Undefined until the seller has answered, where a guess could leave the stock count wrong. */
  answer: Answer | undefined;
  setAnswer: (answer: Answer) => void;
  writtenOff: WrittenOff;
  writtenOffOf: (units: LeavingUnits) => number;
  canRestock: (line: OrderItem) => boolean;
  writeOff: (lineId: string, qty: number) => void;
  /** The `lines` of a request. A line that is split is named twice. */
  split: (leaving: LeavingUnits[]) => { lineId: string; qty: number; restock: boolean }[];
}

/** All that could still leave the order, item by item. */
export const unitsStillOn = (order: ShopOrder): LeavingUnits[] =>
  itemsOf(order).flatMap(line => (remainingQty(line) > 0 ? { line, qty: remainingQty(line) } : []));

export const holdsGoods = (order: ShopOrder): boolean => order.lines.some(line => heldQty(line) > 0);

/** A driver has had the goods, or may have had them, and did not hand them over. */
export const wentWithDriver = (order: ShopOrder): boolean =>
  !order.fulfilledAt && holdsGoods(order) && order.timeline.some(({ type }) => type === 'delivery_picked_up' || type === 'delivery_failed');

/** The ids of the order's lines whose product has been deleted, and so has no stock to go back to. */
function useDeletedLines(order: ShopOrder, enabled: boolean): Set<string> {
  const catalog = useRead('GET /stores/:id/orders/:orderId/products', { params: { orderId: order.id }, enabled }).data;
  const listed = new Set(catalog?.items.map(product => product.id));
  return new Set(order.lines.flatMap(({ id, productId }) => (catalog && productId && !listed.has(productId) ? id : [])));
}

/** What becomes of the units that a refund takes, in words that serve before and after it is made. */
export function useStockFates(order: ShopOrder, { lines }: Pick<OrderRefund, 'lines'>): { icon: IconName; label: string }[] {
  const restocks = lines.some(line => line.restocked > 0);
  const deleted = useDeletedLines(order, restocks);
  const returning = (isDeleted: boolean): string =>
    refundedItems(order, { lines: lines.filter(line => deleted.has(line.lineId) === isDeleted) }, 'restocked');
  const fates = [
    ['inventory-2', 'restocked', returning(false)],
    ['remove-shopping-cart', 'deleted', returning(true)],
    ['delete-outline', 'writtenOff', refundedItems(order, { lines }, 'writtenOff')],
  ] as const;
  return fates.flatMap(([icon, fate, items]) => (items ? { icon, label: t(`orders.refund.${fate}`, { items }) } : []));
}

/** `carried` is what the seller chose in the sheet or screen before this one. */
export function useGoodsFate(order: ShopOrder, inDoubt: boolean, carried: WrittenOff = {}): GoodsFate {
  const deleted = useDeletedLines(order, holdsGoods(order));
  const [writtenOff, setWrittenOff] = useState(carried);
  const [given, setGiven] = useState<Answer | undefined>(Object.values(carried).some(qty => qty > 0) ? 'some' : undefined);
  const answer = given ?? (inDoubt ? undefined : 'back');
  const writtenOffOf = ({ line, qty }: LeavingUnits): number =>
    heldQty(line) > 0 ? Math.min(qty, writtenOff[line.id] ?? (answer === 'gone' ? qty : 0)) : 0;

  return {
    answer,
    writtenOff,
    writtenOffOf,
    canRestock: line => heldQty(line) > 0 && !deleted.has(line.id),
    setAnswer(next) {
      setGiven(next);
      if (next !== 'some') setWrittenOff({});
    },
    writeOff: (lineId, qty) => setWrittenOff(last => ({ ...last, [lineId]: qty })),
    split: leaving => leaving.flatMap(units => linesToRemove(units.line, units.qty, writtenOffOf(units))),
  };
}

export function GoodsQuestion({ order, fate }: { order: ShopOrder; fate: GoodsFate }): ReactElement {
  const words = wentWithDriver(order) ? 'driver' : 'shop';
  const label = t(`orders.goods.${words}.question`);
  const choices = ANSWERS.map(value => ({ value, label: t(`orders.goods.${words}.${value}`) }));
  return <LabelledChips label={label} choices={choices} value={fate.answer} onChange={fate.setAnswer} />;
}

type RestockProps = LeavingUnits & { fate: GoodsFate; label?: string; hint?: string };

/** Switched off, it writes all the units off, and a stepper then brings some of them back. */
export function RestockSwitch({ line, qty, fate, label, hint }: RestockProps): ReactElement | null {
  if (!fate.canRestock(line) || !fate.answer) return null;
  const lost = fate.writtenOffOf({ line, qty });
  return (
    <>
      <SwitchRow
        label={label ?? t('orders.refund.restock')}
        hint={hint}
        spokenLabel={t('orders.refund.restockOf', { name: line.name })}
        value={qty > 0 && lost === 0}
        disabled={qty === 0}
        onChange={restock => fate.writeOff(line.id, restock ? 0 : line.qty)}
      />
      {lost > 0 && qty > 1 && (
        <Stack row spread wrap>
          <Copy color="muted">{t('orders.goods.writeOff')}</Copy>
          <Stepper
            typable
            name={t('orders.goods.writtenOffOf', { name: line.name })}
            value={lost}
            min={1}
            max={qty}
            onChange={count => fate.writeOff(line.id, count)}
          />
        </Stack>
      )}
    </>
  );
}
