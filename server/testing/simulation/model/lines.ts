import { floored, spread, sum, within } from './basics';
import { grossOf, taxLines, taxRowsOf } from './tax';

export const isGoods = ({ kind }) => kind === 'product' || kind === 'service';

export const fullPrice = lines => sum(lines.map(line => line.unitPrice * line.qty));

const spreadOverGoods = (discount: number, drafts) =>
  spread(
    discount,
    drafts.map(draft => (isGoods(draft) ? fullPrice([draft]) : 0))
  );

function linesOf(taxMode: string, drafts, discounts: number[], removedUnits = []) {
  const lines = drafts.map((draft, index) => ({ ...draft, net: fullPrice([draft]) - discounts[index] }));
  taxLines(taxMode, lines, removedUnits);
  return lines;
}

/** A line of an order: its units one by one, each with its part of the net and the tax, and how many it holds of the stock. */
export function withUnits(line) {
  const { kind, unitPrice, taxPercent, qty } = line;
  const part = (whole: number, unit: number) => floored(whole, unit + 1, qty) - floored(whole, unit, qty);
  const units = Array.from({ length: qty }, (_, unit) => ({
    kind,
    unitPrice,
    taxPercent,
    net: part(line.net, unit),
    tax: part(line.tax, unit),
  }));
  return { ...line, units, held: 0 };
}

export function totalsOf(taxMode: string, lines, giftCardApplied: number) {
  const [subtotal, net] = [fullPrice(lines), sum(lines.map(line => line.net))];
  const taxAdded = taxMode === 'added' ? sum(lines.map(line => line.tax)) : 0;
  return { taxMode, subtotal, discount: subtotal - net, taxAdded, giftCardApplied, total: net + taxAdded - giftCardApplied };
}

export const expectedLine = ({ kind, qty, unitPrice, net, taxPercent, tax }) => ({ kind, qty, unitPrice, net, taxPercent, tax });

export function discountOn(drafts, coupon) {
  const goods = fullPrice(drafts.filter(isGoods));
  return !coupon ? 0 : coupon.type === 'percent' ? floored(goods, coupon.value, 100) : Math.min(coupon.value, goods);
}

export function priced({ drafts, taxMode, customer, coupon, giftCard }, giftBalance = giftCard?.balance ?? 0) {
  const lines = linesOf(taxMode, drafts, spreadOverGoods(discountOn(drafts, coupon), drafts));
  const taxes = taxRowsOf(taxMode, lines);
  return { lines, taxes, customer, coupon, giftCard, ...totalsOf(taxMode, lines, Math.min(giftBalance, grossOf(taxes))) };
}

const discountIn = units => sum(units.map(unit => unit.unitPrice - unit.net));

/** The discounts of the removed lines, if the added ones match them one for one in full price and percent. */
function matchedDiscounts(drafts, leaving) {
  const unmatched = leaving.filter(units => units.some(isGoods));
  const discounts = drafts.map(draft => {
    if (!isGoods(draft)) return 0;
    const index = unmatched.findIndex(
      units => units[0].taxPercent === draft.taxPercent && units[0].unitPrice * units.length === fullPrice([draft])
    );
    return index < 0 ? undefined : discountIn(unmatched.splice(index, 1)[0]);
  });
  return unmatched.length === 0 && !discounts.includes(undefined) ? discounts : undefined;
}

/** The lines that an edit adds. `leaving` has the removed units line by line, and `staying` all the others. */
export function addedLines(cart, drafts, leaving, staying) {
  const removed = leaving.flat();
  const freed = discountIn(removed);
  const growth = fullPrice(drafts.filter(isGoods)) - sum(removed.filter(isGoods).map(unit => unit.unitPrice));
  const offered =
    cart.coupon?.type === 'percent'
      ? freed + Math.floor((cart.coupon.value * growth) / 100)
      : Math.min(cart.discount - discountIn(staying), freed + Math.max(0, growth));
  const shares = spreadOverGoods(within(0, offered, fullPrice(drafts.filter(isGoods))), drafts);
  return linesOf(cart.taxMode, drafts, (cart.taxMode !== 'none' && matchedDiscounts(drafts, leaving)) || shares, removed);
}
