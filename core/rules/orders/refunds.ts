import type { OrderLine, OrderRefund, OrderStatus, ShopOrder, TimelineEntry } from '../../contract/orderRecord';
import { sumOf } from '../money/amounts';
import { isGoods } from '../money/pricing';
import { unitsShare } from '../money/shares';
import { addedTax, lessTaxes, refundedTaxes } from '../money/tax';
import { changed, type Moment } from './orderChange';
import { heldQty, remainingQty } from './orderFacts';
import { byTender, keptIn, keptTotal, remainingValue } from './orderMoney';
import { taxesOfLines } from './orderTaxes';
import { conflict, invalid } from '../refusal';

export interface RefundChoice {
  /** Left out, it means all that is left. */
  lines?: readonly { lineId: string; qty: number; restock?: boolean }[];
  restock?: boolean;
  /** In place of units: an amount to take off the order's value. */
  amount?: number;
  /** For a cancel: how much of what was paid the shop keeps. */
  keep?: number;
}

export interface RefundPlan extends Pick<OrderRefund, 'amount' | 'fromDue' | 'toPayment' | 'toGiftCard' | 'to' | 'taxes' | 'lines'> {
  /** The refunded units, each as `unitsOf` gives them. */
  units: OrderLine[];
  linesAfter: OrderLine[];
  /** True when no unit is left afterwards. */
  takesAll: boolean;
}

/** What a refund gives back to the buyer, as against what it only takes off what is due. */
export const amountReturned = ({ amount, fromDue }: Pick<OrderRefund, 'amount' | 'fromDue'>): number => amount - fromDue;

/** Some units of a line, as a line of their own with the net and tax that they carry once `before` others have gone. */
export const unitsOf = (line: OrderLine, qty: number, before = line.refundedQty): OrderLine => ({
  ...line,
  qty,
  refundedQty: 0,
  net: unitsShare(line.net, line.qty, before, qty),
  tax: unitsShare(line.tax, line.qty, before, qty),
});

/** Until it is fulfilled, an order needs goods: a charge alone leaves nothing to hand over. */
export const lacksGoods = ({ fulfilledAt }: ShopOrder, lines: readonly OrderLine[]): boolean =>
  fulfilledAt === null && !lines.some(line => isGoods(line) && remainingQty(line) > 0);

function refundUnits(order: ShopOrder, line: OrderLine, qty: number, restock: boolean): OrderRefund['lines'][number] {
  const left = remainingQty(line);
  if (qty > left) throw conflict('over_refund', `Only ${left} of ${line.name} can still be refunded.`);
  const amount = unitsOf(line, qty).net;
  // A line may hold fewer units than it has, and only what was taken comes back. Before handover, the missing units leave first.
  const held = heldQty(line);
  const spare = Math.max(0, held - (left - qty));
  const restocked = !restock ? 0 : order.fulfilledAt ? Math.min(qty, held) : spare;
  const writtenOff = restock ? 0 : spare;
  return { lineId: line.id, qty, amount, restocked, writtenOff };
}

/** Takes an amount from what is due, and then from each tender in turn. */
function splitByTender(order: ShopOrder, amount: number): Pick<RefundPlan, 'amount' | 'fromDue' | 'toPayment' | 'toGiftCard' | 'to'> {
  const fromDue = Math.min(amount, order.due);
  let rest = amount - fromDue;
  const to = byTender(tender => {
    const part = Math.min(rest, keptIn(order, tender));
    rest -= part;
    return part;
  });
  return { amount, fromDue, toPayment: amount - fromDue - to.giftCard, toGiftCard: to.giftCard, to };
}

function planAmount(order: ShopOrder, amount: number): RefundPlan {
  if (amount > remainingValue(order)) throw conflict('over_refund', 'That is more than the order is still worth.');
  const taxes = refundedTaxes(order.taxes, amount);
  return { ...splitByTender(order, amount), taxes, lines: [], units: [], linesAfter: order.lines, takesAll: false };
}

/** What a refund would do to money and stock. The app's preview and the server's action both run this. */
export function planRefund(order: ShopOrder, choice: RefundChoice = {}): RefundPlan {
  const { keep = 0 } = choice;
  if (choice.amount !== undefined) return planAmount(order, choice.amount);
  if (keep > keptTotal(order)) throw conflict('over_refund', 'That is more than the shop holds for this order.');
  const after = new Map(order.lines.map(line => [line.id, { ...line }]));
  const wanted: NonNullable<RefundChoice['lines']> =
    choice.lines ?? order.lines.map(line => ({ lineId: line.id, qty: remainingQty(line) })).filter(({ qty }) => qty > 0);
  const picks = wanted.map(({ lineId, qty, restock }) => {
    const line = after.get(lineId);
    if (!line) throw invalid('unknown_line', 'That line is not on this order.');
    return { line, qty, restock: restock ?? choice.restock ?? true };
  });
  const units: OrderLine[] = [];
  const lines = picks.map(({ line, qty, restock }) => {
    const refunded = refundUnits(order, line, qty, restock);
    units.push(unitsOf(line, qty));
    line.refundedQty += qty;
    line.restockedQty += refunded.restocked;
    line.writtenOffQty += refunded.writtenOff;
    return refunded;
  });
  const linesAfter = [...after.values()];
  // After a refund of an amount, the units may be worth more than the order is.
  const amount = Math.min(sumOf(units, line => line.net) + addedTax(units, order.taxMode), remainingValue(order) - keep);
  const taxes = refundedTaxes(order.taxes, amount, keep > 0 ? [] : taxesOfLines(order, units));
  return { ...splitByTender(order, amount), taxes, lines, units, linesAfter, takesAll: linesAfter.every(line => remainingQty(line) === 0) };
}

/** The order once a planned refund is made, with `entry` on its timeline. */
export function withRefund(
  order: ShopOrder,
  { units, linesAfter, takesAll, ...amounts }: RefundPlan,
  status: OrderStatus,
  entry: Omit<TimelineEntry, 'at' | 'status'>,
  moment: Moment
): ShopOrder {
  const refund = { id: moment.newId(), at: moment.now, ...amounts, status: amounts.to.gateway > 0 ? 'pending' : 'done' } as const;
  const fields = { status, lines: linesAfter, taxes: lessTaxes(order.taxes, refund.taxes), refunds: [...order.refunds, refund] };
  return changed(order, fields, { ...entry, refundId: refund.id, amount: refund.amount }, moment);
}
