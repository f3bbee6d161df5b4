// A count of the shelf can find fewer units than open orders hold. Those orders then hold less than they need.
import type { OrderLine, ShopOrder } from '../../contract/orderRecord';
import { changed, withFlag, type Moment } from './orderChange';
import { heldQty, missingQty } from './orderFacts';
import { coveredUnits, type StockLevels } from './shortages';

/** Writes off `qty` of the units that the order holds of a product, and flags the order. */
export function loseHeldUnits(order: ShopOrder, productId: string, qty: number, moment: Moment): ShopOrder {
  let left = qty;
  const lines = order.lines.map(line => {
    const lost = line.productId === productId ? Math.min(left, heldQty(line)) : 0;
    left -= lost;
    return { ...line, writtenOffQty: line.writtenOffQty + lost };
  });
  const text = `${qty} × ${lines.find(line => line.productId === productId)?.name}`;
  const flagged = withFlag(order, { code: 'stock_missing', message: 'A count found fewer units than this order needs.' });
  return changed(flagged, { lines }, { type: 'stock_missing', text }, moment);
}

/** An order that is handed over whole has got its missing units from the shelf, as far as there is stock. */
export function takeMissingUnits(lines: OrderLine[], stock: StockLevels): OrderLine[] {
  const counted = new Map([...stock].filter(([, units]) => units !== Infinity));
  const covered = coveredUnits(
    lines.map(line => ({ ...line, qty: missingQty(line), refundedQty: 0 })),
    counted
  );
  return lines.map((line, index) => ({ ...line, takenQty: line.takenQty + (covered[index] ?? 0) }));
}
