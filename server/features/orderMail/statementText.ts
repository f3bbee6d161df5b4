import type { StatementRow } from '@storefront/core/contract/buyerOrder';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { isGoods } from '@storefront/core/rules/money/pricing';
import { joinUnits, type Units } from '@storefront/core/rules/orders/orderItems';
import { statementOf } from '@storefront/core/rules/orders/statement';
import { priceText } from '../../priceText';

const chargeText = (name: string, qty: number): string => (qty > 1 ? `${name} (${qty} times)` : name);

export function unitsText(units: Units): string {
  const { qty, name, note } = units;
  return isGoods(units) ? `${qty} × ${name}${note ? ` (${note})` : ''}` : chargeText(name, qty);
}

function labelOf({ kind, name = '', qty = 1, percent }: StatementRow): string {
  const charge = chargeText(name, qty);
  const discount = name ? `Coupon ${name}` : 'Discount';
  return { goods: 'Subtotal', discount, charge, delivery: charge, lowered: 'Price lowered', tax: `${name} ${percent}%` }[kind];
}

/** The order's goods, and what it comes to. */
export function statementText(order: ShopOrder, currency: string): string {
  const { goods, rows, needsRows, giftCard, total, included } = statementOf(order);
  const priced = (label: string, amount: number): string => `${label}: ${priceText(amount, currency)}`;
  return [
    ...joinUnits(goods).map(unitsText),
    ...(needsRows || giftCard > 0 ? rows.map(row => priced(labelOf(row), row.amount)) : []),
    ...(giftCard > 0 ? [priced('Gift card', -giftCard)] : []),
    priced('Total', total),
    ...included.map(row => priced(`Includes ${labelOf(row)}`, row.amount)),
  ].join('\n');
}
