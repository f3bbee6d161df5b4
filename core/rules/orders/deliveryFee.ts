import type { ShopOrder } from '../../contract/orderRecord';
import type { OrderingTerms } from '../../contract/terms';
import { sumOf } from '../money/amounts';
import { isGoods, type Cart } from '../money/pricing';
import { remainingQty } from './orderFacts';
import { unitsOf } from './refunds';

/** The fee that a new order is priced with. One that the seller names holds however large the order is. */
export function deliveryFeeOf(
  terms: OrderingTerms,
  { fulfilment, deliveryFee: named }: Pick<ShopOrder, 'fulfilment'> & { deliveryFee?: number }
): Cart['delivery'] {
  if (fulfilment === 'pickup') return null;
  return {
    fee: named ?? terms.deliveryFee,
    freeFrom: named === undefined ? terms.freeDeliveryFrom : null,
    taxRateId: terms.deliveryTaxRateId,
  };
}

/** The delivery fee that an order still has, as the lines of a refund. */
export const feeUnits = ({ lines }: ShopOrder): { lineId: string; qty: number }[] =>
  lines.filter(line => line.kind === 'delivery' && remainingQty(line) > 0).map(line => ({ lineId: line.id, qty: remainingQty(line) }));

/** What a pickup order would have paid as a delivery. */
export function feeToOffer({ deliveryFee, freeDeliveryFrom }: OrderingTerms, { fulfilment, lines }: ShopOrder): number {
  const goods = sumOf(lines.filter(isGoods), line => unitsOf(line, remainingQty(line)).net);
  return fulfilment === 'pickup' && goods < (freeDeliveryFrom ?? Infinity) ? deliveryFee : 0;
}
