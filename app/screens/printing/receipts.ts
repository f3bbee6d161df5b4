import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import type { ShopStore } from '@storefront/core/contract/stores';
import { priceReceipt } from '@storefront/core/rules/money/pricing';
import { isClosed } from '@storefront/core/rules/orders/orderFacts';
import { methodOf } from '@storefront/core/rules/orders/orderMoney';
import { statementOf, sumsOfCart, type Return, type Statement } from '@storefront/core/rules/orders/statement';
import { html, type Markup } from '@storefront/core/rules/text/markup';
import { storeDay } from '@storefront/core/rules/time/calendar';
import { t } from 'i18next';
import type { TillSale } from '../../repositories/queuedSales';
import type { StoreFormats } from '../../utils/formats';
import { listOfUnits } from '../../utils/orderWords';
import { includedLabel, rowLabel } from '../../utils/sumWords';
import { aside, letterhead, onEveryPage, printedPage, table, typed, typedSection } from './printedPage';

interface Row {
  label: string;
  amount?: number;
  /** An instant, shown after the label. */
  at?: string;
  note?: string;
}

/** What a receipt says, whether of an order or of a sale that still waits on the device. */
export interface Receipt extends Statement {
  number?: number;
  at: string;
  customerName?: string;
  /** Set for an order that was called off or refunded. */
  standing?: string;
  giftCardEnding?: string | null;
  /** Facts that are not part of any sum, such as the change. */
  footnotes: Row[];
}

export const giftBalanceRow = (amount: number, ending: string): Row => ({ label: t('receipts.giftCardLeft', { ending }), amount });

function paidRow({ tender, at, amount }: Statement['paid'][number], ending: Receipt['giftCardEnding']): Row {
  if (tender !== 'giftCard') return { label: t(`takings.tenders.${methodOf(tender)}`), at, amount };
  return { label: ending ? t('receipts.giftCard', { ending }) : t('takings.tenders.giftCard'), amount };
}

function returnRows({ at, units, parts }: Return): Row[] {
  const [first = { label: t('receipts.returned'), at }, ...rest] = parts.map(({ way, amount }) => ({
    label: t(`receipts.refunded.${way}`),
    at,
    amount: -amount,
  }));
  return [{ ...first, note: listOfUnits(units) }, ...rest];
}

export function receiptOfOrder(order: ShopOrder): Receipt {
  const statement = statementOf(order);
  return {
    ...statement,
    number: order.number,
    at: order.createdAt,
    customerName: order.customer?.name,
    standing: isClosed(order) ? t(order.status === 'refunded' ? 'receipts.takenBack' : 'receipts.calledOff') : undefined,
    giftCardEnding: order.giftCardEnding,
    footnotes: statement.kept > 0 ? [{ label: t('receipts.kept'), amount: statement.kept }] : [],
  };
}

export function receiptOfQueuedSale(sale: TillSale, { tax }: ShopStore): Receipt {
  const paid: Statement['paid'] = [
    { tender: 'giftCard', amount: sale.giftCardApplied },
    { tender: sale.paymentMethod === 'card' ? 'terminal' : 'cash', amount: sale.total },
  ];
  return {
    ...sumsOfCart(priceReceipt(sale, tax), sale.couponCode),
    at: sale.soldAt,
    customerName: (sale.customer ?? sale.laterCustomer)?.name,
    giftCardEnding: sale.giftCardCode?.slice(-4),
    paid: paid.filter(({ amount }) => amount > 0),
    returns: [],
    due: 0,
    kept: 0,
    footnotes: [],
  };
}

export function receiptPage(receipt: Receipt, store: ShopStore, { money, day, time }: StoreFormats): string {
  const when = (at: string): string => t('due.dayAndTime', { day: day(storeDay(at, store.timeZone)), time: time(at) });
  const row = ({ label, amount, at, note }: Row, look = ''): Markup =>
    html`<tr class="${look}">
      <td colspan="2">
        <p>${at ? t('receipts.dated', { label, when: when(at) }) : label}</p>
        ${aside(note)}
      </td>
      <td class="amount">${amount !== undefined && money(amount)}</td>
    </tr>`;
  const block = (rows: Row[], title?: string): Markup | false =>
    rows.length > 0 &&
    html`<section>
      ${title && html`<h2>${title}</h2>`}
      <table class="sums">
        ${rows.map(one => row(one))}
      </table>
    </section>`;
  const each = ({ qty, unitPrice }: Receipt['goods'][number]): Markup => aside(qty > 1 && t('sums.each', { amount: money(unitPrice) }));
  const items = table(receipt.goods, [
    { heading: t('invoices.page.qty'), look: 'qty', cell: line => line.qty },
    { heading: t('invoices.page.item'), cell: line => [typed(line.name), each(line)] },
    { heading: t('invoices.page.amount'), look: 'amount', cell: line => money(line.amount) },
  ]);

  const { number, at, customerName, standing, rows, included, due } = receipt;
  const taxNumber = store.tax.number && t('receipts.taxNumber', { number: store.tax.number });
  const orderName = number ? t('orders.title', { number }) : null;
  const page = html`${letterhead(store, t('receipts.title'), [orderName, when(at), taxNumber])}
    ${customerName && typedSection(t('newOrder.customer'), [customerName])} ${items}
    <section>
      <table class="sums">
        ${receipt.needsRows && rows.map(sum => row({ label: rowLabel(sum), amount: sum.amount }))}
        ${row({ label: t('sums.total'), amount: receipt.value }, 'total')}
        ${included.map(sum => row({ label: includedLabel(sum), amount: sum.amount }))}
      </table>
    </section>
    ${block([...receipt.paid.map(part => paidRow(part, receipt.giftCardEnding)), ...receipt.returns.flatMap(returnRows)], t('receipts.payments'))}
    ${block(receipt.footnotes)}
    <section class="due">${standing ?? (due > 0 ? t('receipts.due', { amount: money(due) }) : t('receipts.paid'))}</section>`;
  return printedPage([t('receipts.title'), orderName].filter(Boolean).join(' · '), [orderName ? onEveryPage(orderName, page) : page]);
}
