import type { OrderRefund, ShopOrder, Tender } from '@storefront/core/contract/orderRecord';
import type { ShopStore } from '@storefront/core/contract/stores';
import { sumOf } from '@storefront/core/rules/money/amounts';
import { isClosed } from '@storefront/core/rules/orders/orderFacts';
import { joinPriced } from '@storefront/core/rules/orders/orderItems';
import { methodOf, remainingValue } from '@storefront/core/rules/orders/orderMoney';
import { html, type Markup } from '@storefront/core/rules/text/markup';
import { storeDay } from '@storefront/core/rules/time/calendar';
import { t } from 'i18next';
import type { TillSale } from '../../repositories/queuedSales';
import type { StoreFormats } from '../../utils/formats';
import { isReturnByHand, refundedItems, shownUnits, shownValue, tendersUsed } from '../../utils/orderWords';
import { letterhead, onEveryPage, printedPage } from './printedPage';

interface Row {
  label: string;
  amount: number;
  /** An instant, shown after the label. */
  at?: string;
  aside?: string;
}

/** What a receipt says, whether of an order or of a sale that still waits on the device. */
export interface Receipt {
  number?: number;
  at: string;
  customerName?: string;
  /** Set for an order that was called off or refunded. */
  standing?: string;
  lines: { qty: number; name: string; unitPrice: number }[];
  reductions: Row[];
  payments: Row[];
  due: number;
  /** Facts that are not part of any sum, such as the change. */
  footnotes: Row[];
}

const subtotalOf = (lines: Receipt['lines']): number => sumOf(lines, line => line.qty * line.unitPrice);

const discountRow = (amount: number, code: string | null): Row => ({
  label: code ? t('receipts.coupon', { code }) : t('receipts.discount'),
  amount: -amount,
});

const giftCardRow = (amount: number, ending: string | null): Row => ({
  label: ending ? t('receipts.giftCard', { ending }) : t('takings.tenders.giftCard'),
  amount,
});

export const giftBalanceRow = (amount: number, ending: string): Row => ({ label: t('receipts.giftCardLeft', { ending }), amount });

/** Only the gateway's part of a refund can still be on its way, or have been returned some other way. */
function refundLabel(order: ShopOrder, { id, status }: OrderRefund, tender: Tender): string {
  if (tender === 'giftCard') return t('receipts.refunded.giftCard');
  if (tender === 'gateway' && status !== 'done') return t('receipts.refunded.owed');
  const byHand = tender === 'gateway' && order.timeline.some(entry => entry.refundId === id && isReturnByHand(entry));
  return t(`receipts.refunded.${byHand ? 'byHand' : methodOf(tender)}`);
}

const refundRows = (order: ShopOrder): Row[] =>
  order.refunds.flatMap(refund =>
    tendersUsed(refund.to).map((tender, index) => ({
      label: refundLabel(order, refund, tender),
      at: refund.at,
      aside: index === 0 ? refundedItems(order, refund, 'qty') : undefined,
      amount: -refund.to[tender],
    }))
  );

/** An open order is shown as it now stands, so its total is its payments less its refunds, plus what is due. */
export function receiptOfOrder(order: ShopOrder): Receipt {
  const lines = joinPriced(shownUnits(order));
  const reduction = subtotalOf(lines) - shownValue(order);
  const lowered = isClosed(order)
    ? 0
    : Math.min(
        reduction,
        sumOf(order.refunds, refund => (refund.lines.length === 0 ? refund.amount : 0))
      );
  return {
    number: order.number,
    at: order.createdAt,
    customerName: order.customer?.name,
    standing: isClosed(order) ? t(order.status === 'refunded' ? 'receipts.takenBack' : 'receipts.calledOff') : undefined,
    lines,
    reductions: [discountRow(reduction - lowered, order.couponCode), { label: t('receipts.lowered'), amount: -lowered }],
    payments: [
      giftCardRow(order.paid.giftCard, order.giftCardEnding),
      ...order.payments.map(({ method, at, amount }) => ({ label: t(`takings.tenders.${method}`), at, amount })),
      ...refundRows(order),
    ],
    due: order.due,
    footnotes: isClosed(order) && remainingValue(order) > 0 ? [{ label: t('receipts.kept'), amount: remainingValue(order) }] : [],
  };
}

export function receiptOfQueuedSale(sale: TillSale): Receipt {
  return {
    at: sale.soldAt,
    customerName: (sale.customer ?? sale.laterCustomer)?.name,
    lines: sale.lines,
    reductions: [discountRow(sale.discount, sale.couponCode)],
    payments: [
      giftCardRow(sale.giftCardApplied, sale.giftCardCode?.slice(-4) ?? null),
      { label: t(sale.paymentMethod === 'card' ? 'takings.tenders.card' : 'takings.tenders.cash'), amount: sale.total },
    ],
    due: 0,
    footnotes: [],
  };
}

export function receiptPage(receipt: Receipt, store: ShopStore, { money, day, time }: StoreFormats): string {
  const when = (at: string): string => t('receipts.when', { day: day(storeDay(at, store.timeZone)), time: time(at) });
  const row = ({ label, amount, at, aside }: Row, look = ''): Markup =>
    html`<tr class="${look}">
      <td colspan="2">
        <p>${at ? t('receipts.dated', { label, when: when(at) }) : label}</p>
        ${aside && html`<p class="aside">${aside}</p>`}
      </td>
      <td class="amount">${money(amount)}</td>
    </tr>`;
  const block = (rows: Row[], title?: string): Markup | false =>
    rows.length > 0 &&
    html`<section>
      ${title && html`<h2>${title}</h2>`}
      <table class="sums">
        ${rows.map(one => row(one))}
      </table>
    </section>`;
  const items = receipt.lines.map(
    ({ qty, name, unitPrice }) =>
      html`<tr>
        <td class="qty">${qty}</td>
        <td>
          <p class="typed">${name}</p>
          ${qty > 1 && html`<p class="aside">${t('receipts.each', { amount: money(unitPrice) })}</p>`}
        </td>
        <td class="amount">${money(qty * unitPrice)}</td>
      </tr>`
  );

  const { number, at, customerName, standing, due } = receipt;
  const subtotal = subtotalOf(receipt.lines);
  const reductions = receipt.reductions.filter(({ amount }) => amount !== 0);
  const total = { label: t('pos.total'), amount: subtotal + sumOf(reductions, ({ amount }) => amount) };
  const orderName = number ? t('packing.order', { number }) : null;
  const page = html`${letterhead(store, t('receipts.title'), [orderName, when(at)])}
    ${
      customerName &&
      html`<section>
        <h2>${t('pos.receipt.customer')}</h2>
        <p class="typed">${customerName}</p>
      </section>`
    }
    <table>
      <thead>
        <tr>
          <th class="qty">${t('packing.qty')}</th>
          <th>${t('packing.item')}</th>
          <th class="amount">${t('receipts.amount')}</th>
        </tr>
      </thead>
      <tbody>
        ${items}
      </tbody>
    </table>
    <section>
      <table class="sums">
        ${reductions.length > 0 && [{ label: t('pos.subtotal'), amount: subtotal }, ...reductions].map(one => row(one))}
        ${row(total, 'total')}
      </table>
    </section>
    ${block(
      receipt.payments.filter(({ amount }) => amount !== 0),
      t('receipts.payments')
    )}
    ${block(receipt.footnotes)}
    <section class="due">${standing ?? (due > 0 ? t('receipts.due', { amount: money(due) }) : t('receipts.paid'))}</section>`;
  return printedPage([t('receipts.title'), orderName].filter(Boolean).join(' · '), [orderName ? onEveryPage(orderName, page) : page]);
}
