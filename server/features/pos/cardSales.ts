import type { ReplyOf } from '@storefront/core/contract/endpoints';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import type { ChargedCart } from '@storefront/core/contract/payments';
import type { SaleBody } from '@storefront/core/contract/pos';
import { asReceipt, priceReceipt } from '@storefront/core/rules/money/pricing';
import { cleanCouponCode, cleanGiftCardCode } from '@storefront/core/rules/text/codes';
import { conflict } from '@storefront/core/rules/refusal';
import { catalogFlags } from '@storefront/core/rules/till/sale';
import { findCustomer } from '../customers/queries';
import { changePayment, claimPayment, openPayment } from '../payments/actions';
import { findPayment, loadPayment, type Payment } from '../payments/queries';
import type { StoreTx } from '../../store/storeWriter';
import { recordReceipt, saveSale } from './recordSale';
import { checkedCart, listSale, type ListedSale, type NamedSale } from './saleCart';
import { findSale } from '../orders/queries';

/** It has been paid at the till, and has neither a sale nor a refund. */
type UnspentPayment = Payment & { sale: ChargedCart };

const UNCONFIRMED: ShopOrder['attention'][number] = {
  code: 'card_unconfirmed',
  message: "The till saw this card paid, but the server's record of that was lost in a restore.",
};

/** The parts of a cart that decide its price, as one text to compare. */
function fingerprintOf({ lines, couponCode, giftCardCode }: SaleBody): string {
  const units = lines
    .map(({ productId, serviceId, taxRateId, qty, unitPrice }) => `${productId ?? serviceId ?? taxRateId ?? ''} ${qty} ${unitPrice}`)
    .sort();
  return JSON.stringify([units, cleanCouponCode(couponCode ?? ''), cleanGiftCardCode(giftCardCode ?? '')]);
}

async function requireUnsold(tx: StoreTx, offlineId: string): Promise<void> {
  const sold = await findSale(tx, offlineId);
  if (sold) throw conflict('already_sold', `That sale is already recorded, as order #${sold.number}.`);
}

/** Checks a cart as a connected sale, and opens a payment for its total. Nothing is taken until the sale is recorded. */
export async function openCharge(tx: StoreTx, body: SaleBody): Promise<ReplyOf<'POST /pos/charge'>> {
  const cart = await checkedCart(tx, { ...body, paymentMethod: 'card' });
  await requireUnsold(tx, body.offlineId);
  if (cart.total === 0) throw conflict('nothing_due', 'Nothing is left to pay by card.');
  const sale: ChargedCart = { ...asReceipt(cart), fingerprint: fingerprintOf(body) };
  return openPayment(tx, { amount: cart.total, sale });
}

function unspent(payment: Payment | undefined): UnspentPayment {
  if (payment?.status !== 'paid') throw conflict('payment_not_paid', 'That card payment has not been paid.');
  if (!payment.sale || payment.orderId || payment.refundStatus)
    throw conflict('payment_used', 'That card payment already has a sale or a refund.');
  return { ...payment, sale: payment.sale };
}

/** A paid sale is never refused, so it goes on without a customer who is gone, such as one whom release 0.2.0 merged away. */
async function listPaidSale(tx: StoreTx, sale: NamedSale, charged?: ChargedCart | null): Promise<ListedSale> {
  const isGone = sale.customerId && sale.customerId === charged?.customerId && !(await findCustomer(tx, sale.customerId));
  return listSale(tx, isGone ? { ...sale, customerId: null } : sale);
}

async function savePaid(tx: StoreTx, payment: UnspentPayment, listed: ListedSale, flags: ShopOrder['attention'] = []): Promise<ShopOrder> {
  const { id: paymentRef, tender, paidAt } = payment;
  const { fingerprint, ...cart } = { ...payment.sale, ...listed.names, ...priceReceipt(payment.sale, listed.tax) };
  const attention = [...flags, ...catalogFlags(listed.lines)];
  const order = await saveSale(tx, cart, { paymentMethod: 'card', paymentRef, tender, soldAt: paidAt ?? tx.now, attention });
  await claimPayment(tx, paymentRef, order.id);
  return order;
}

/** The money has moved, so the sale stands at the amounts that were charged, whatever has changed since. */
export async function recordCardSale(tx: StoreTx, body: SaleBody): Promise<ShopOrder> {
  const { offline, paymentRef } = body;
  const stored = await findPayment(tx, paymentRef ?? '');
  // A till queues a card sale only once it was told that the card paid. Only a restore can make the server forget that.
  const mayBeForgotten = offline && paymentRef && offline.soldAt < (tx.counters.restoredAt ?? '');
  if (mayBeForgotten && !stored) {
    // With no payment there is nothing to send a refund to, so it goes back by hand, as on the shop's terminal.
    return recordReceipt(tx, { ...body, offline }, { paymentMethod: 'card', tender: 'terminal', attention: [UNCONFIRMED] });
  }
  const outcome = mayBeForgotten && stored?.status === 'pending' && ({ status: 'paid', paidAt: offline.soldAt } as const);
  if (outcome && paymentRef) await changePayment(tx, paymentRef, outcome);

  const listed = await listPaidSale(tx, body, stored?.sale);
  const payment = unspent(stored && { ...stored, ...outcome });
  if (payment.sale.fingerprint !== fingerprintOf(body)) throw conflict('payment_mismatch', 'That card payment was made for another cart.');
  return savePaid(tx, payment, listed, outcome ? [UNCONFIRMED] : []);
}

/** Records the sale of a paid payment that its till never finished. */
export async function completePayment(tx: StoreTx, ref: string): Promise<ShopOrder> {
  const payment = unspent(await loadPayment(tx, ref));
  await requireUnsold(tx, payment.sale.offlineId);
  return savePaid(tx, payment, await listPaidSale(tx, payment.sale, payment.sale));
}
