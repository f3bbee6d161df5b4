import type { ShortLine } from '../../contract/common';
import type { OrderLine } from '../../contract/orderRecord';
import type { ShopProduct } from '../../contract/products';
import { conflict } from '../refusal';
import { remainingQty, unitsByProduct } from './orderFacts';

type Wanted = Pick<OrderLine, 'id' | 'productId' | 'qty' | 'refundedQty'>;
/** Each product's `supplyOf`, by id. */
export type StockLevels = ReadonlyMap<string, number>;

/** How many units can be sold. There is no end to a product that is made to order. */
export const supplyOf = ({ stock, madeToOrder }: Pick<ShopProduct, 'stock' | 'madeToOrder'>): number => (madeToOrder ? Infinity : stock);

/** Whether the seller should restock. The server's list filter is the same test in SQL. */
export const isLowStock = (product: Pick<ShopProduct, 'stock' | 'madeToOrder' | 'lowStockAt' | 'active'>): boolean =>
  product.active && supplyOf(product) <= product.lowStockAt;

/** A line once `qty` more of its units have left stock. Only a counted product has stock to take. */
export function withUnitsTaken({ madeToOrder, ...line }: OrderLine, qty: number, stock: StockLevels): OrderLine {
  if (line.productId === null) return line;
  return stock.get(line.productId) === Infinity ? { ...line, madeToOrder: true } : { ...line, takenQty: line.takenQty + qty };
}

/** Every line of each product that stock cannot cover. `needed` is the product's total over its lines. */
export function shortLines(lines: readonly Wanted[], stock: StockLevels): ShortLine[] {
  const needs = unitsByProduct(lines, remainingQty);
  return lines.flatMap(line => {
    if (line.productId === null || remainingQty(line) === 0) return [];
    const needed = needs.get(line.productId) ?? 0;
    const available = stock.get(line.productId) ?? 0;
    return needed > available ? [{ lineId: line.id, productId: line.productId, needed, available }] : [];
  });
}

/** The lines with their remaining units taken from stock. Refuses unless stock covers them all. */
export function takeStock(lines: readonly OrderLine[], stock: StockLevels): OrderLine[] {
  const short = shortLines(lines, stock);
  if (short.length > 0) throw conflict('short_stock', 'There is not enough stock for this order.', { lines: short });
  return lines.map(line => withUnitsTaken(line, remainingQty(line), stock));
}

/** How many of each line's remaining units stock covers, earlier lines first. A service line takes none. */
export function coveredUnits(lines: readonly Wanted[], stock: StockLevels): number[] {
  const left = new Map(stock);
  return lines.map(line => {
    if (line.productId === null) return 0;
    const available = left.get(line.productId) ?? 0;
    const covered = Math.min(available, remainingQty(line));
    left.set(line.productId, available - covered);
    return covered;
  });
}

/** The units to remove so that what is left of an order can be accepted. */
export function unitsBeyondStock(lines: readonly Wanted[], shortages: readonly ShortLine[]): { lineId: string; qty: number }[] {
  const stock = new Map(shortages.map(short => [short.productId, short.available]));
  const short = lines.filter(line => line.productId !== null && stock.has(line.productId));
  const covered = coveredUnits(short, stock);
  return short.map((line, index) => ({ lineId: line.id, qty: remainingQty(line) - (covered[index] ?? 0) })).filter(({ qty }) => qty > 0);
}
