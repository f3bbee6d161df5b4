// The record gives added units a line of their own. A person reads one row for each thing.
import type { OrderLine, OrderRefund, ShopOrder } from '../../contract/orderRecord';
import { groupBy } from '../groupBy';
import { sumOf } from '../money/amounts';
import { isGoods } from '../money/pricing';
import type { Taxable } from '../money/tax';
import { remainingQty } from './orderFacts';

export type Units = Pick<OrderLine, 'name' | 'qty'> & Partial<Pick<OrderLine, 'kind' | 'productId' | 'serviceId' | 'note'>>;

/** The lines of one thing at one price, added up under the first one's id. */
export interface OrderItem extends OrderLine {
  parts: OrderLine[];
}

/** Two cakes with different words on them are two things. */
const thingOf = ({ productId, serviceId, name, note = '' }: Units): string => `${productId ?? serviceId ?? name}\n${note}`;
const thingAndPriceOf = (line: Units & Taxable & { unitPrice: number }): string =>
  `${line.unitPrice} ${line.taxRateId ?? ''} ${thingOf(line)}`;

const grouped = <Line>(lines: readonly Line[], keyOf: (line: Line) => string): [Line, ...Line[]][] => [...groupBy(lines, keyOf).values()];

const withAllUnits = <Line extends Units>(group: [Line, ...Line[]]): Line => ({ ...group[0], qty: sumOf(group, line => line.qty) });

/** One row for each thing, whatever its prices. Rows with no units are left out. */
export const joinUnits = (units: readonly Units[]): Units[] =>
  grouped(units, thingOf)
    .map(withAllUnits)
    .filter(({ qty }) => qty > 0);

/** One row for each thing at each price and chosen rate. Only `qty` is added up. */
export const joinPriced = <Line extends Units & { unitPrice: number }>(lines: readonly Line[]): Line[] =>
  grouped(lines, thingAndPriceOf).map(withAllUnits);

/** What goes in the parcel. */
export const unitsLeft = ({ lines }: Pick<ShopOrder, 'lines'>): Units[] =>
  joinUnits(lines.filter(isGoods).map(line => ({ ...line, qty: remainingQty(line) })));

export const itemsOf = ({ lines }: Pick<ShopOrder, 'lines'>): OrderItem[] =>
  grouped(lines, thingAndPriceOf).map(parts => ({
    ...withAllUnits(parts),
    net: sumOf(parts, line => line.net),
    tax: sumOf(parts, line => line.tax),
    refundedQty: sumOf(parts, line => line.refundedQty),
    takenQty: sumOf(parts, line => line.takenQty),
    restockedQty: sumOf(parts, line => line.restockedQty),
    writtenOffQty: sumOf(parts, line => line.writtenOffQty),
    parts,
  }));

/** The `lines` of a request that takes units off an item. The newest go first, so taking back an addition undoes its price too. */
export function linesToRemove(item: OrderItem, qty: number, writtenOff: number): { lineId: string; qty: number; restock: boolean }[] {
  let [toTake, toWriteOff] = [qty, writtenOff];
  return [...item.parts].reverse().flatMap(line => {
    const taken = Math.min(toTake, remainingQty(line));
    const lost = Math.min(toWriteOff, taken);
    toTake -= taken;
    toWriteOff -= lost;
    return [
      { lineId: line.id, qty: taken - lost, restock: true },
      { lineId: line.id, qty: lost, restock: false },
    ].filter(pick => pick.qty > 0);
  });
}

/** By line id: how many of some refunded units have the given fate. */
export function unitsByLine(lines: OrderRefund['lines'], fate: 'qty' | 'restocked' | 'writtenOff'): Map<string, number> {
  const units = new Map<string, number>();
  for (const line of lines) units.set(line.lineId, (units.get(line.lineId) ?? 0) + line[fate]);
  return units;
}
