// An invoice as the app prints it and the server mails it. Each of them brings its own style sheet.
import type { InvoiceLine, InvoiceParty, ShopInvoice } from '../../contract/invoices';
import type { ShopOrder } from '../../contract/orderRecord';
import { sumOf } from '../money/amounts';
import { subtotalOf } from '../money/pricing';
import { taxOn } from '../money/tax';
import { keptTotal, remainingValue } from '../orders/orderMoney';
import { html, type Markup } from '../text/markup';
import { INVOICE_WORDS } from './invoiceWords';

export interface InvoiceLanguage {
  words: typeof INVOICE_WORDS;
  money: (amount: number) => string;
  day: (day: string) => string;
}

/** What is printed as of today, since the invoice itself never changes. */
export interface InvoiceToday {
  order: ShopOrder;
  today: string;
  note: string | null;
}

export const invoiceTitle = ({ kind, number }: ShopInvoice, words = INVOICE_WORDS): string => `${words[kind]} ${number}`;

/** True once the order has been invoiced anew. */
export const isReplaced = (invoice: ShopInvoice, order: ShopOrder): boolean => invoice.number < (order.invoiceNumber ?? 0);

const fact = (label: string, value: string | number | null): Markup | false => value !== null && html`<p>${label}: ${value}</p>`;

const paragraphs = (text: string | null): Markup[] | undefined => text?.split('\n').map(part => html`<p>${part}</p>`);

const partyLines = ({ name, address, taxNumber }: InvoiceParty, { words }: InvoiceLanguage, nameLook = ''): Markup =>
  html`<p class="${nameLook}">${name}</p>
    ${paragraphs(address)} ${fact(words.taxNumber, taxNumber)}`;

const sumRow = (label: string, amount: string, look = ''): Markup =>
  html`<tr class="${look}">
    <td>${label}</td>
    <td class="amount">${amount}</td>
  </tr>`;

function lineTable({ lines, taxMode }: ShopInvoice, { words, money }: InvoiceLanguage): Markup {
  const hasTax = taxMode !== 'none';
  const aside = (label: string, amount: number): Markup => html`<p class="aside">${label}: ${money(amount)}</p>`;
  const row = ({ name, qty, unitPrice, net, taxPercent }: InvoiceLine): Markup => {
    const taxInside = taxMode === 'included' ? taxOn(Math.abs(unitPrice), taxPercent, taxMode) * Math.sign(unitPrice) : 0;
    return html`<tr>
      <td class="qty">${qty}</td>
      <td>
        <p class="typed">${name}</p>
        ${net !== qty * unitPrice && aside(words.discount, qty * unitPrice - net)}
      </td>
      ${hasTax && html`<td class="amount">${taxPercent}%</td>`}
      <td class="amount">${money(unitPrice)}${taxInside !== 0 && aside(words.beforeTax, unitPrice - taxInside)}</td>
      <td class="amount">${money(qty * unitPrice)}</td>
    </tr>`;
  };
  const figures = [...(hasTax ? [words.rate] : []), words.unitPrice, words.amount];
  return html`<table>
    <thead>
      <tr>
        <th class="qty">${words.qty}</th>
        <th>${words.item}</th>
        ${figures.map(label => html`<th class="amount">${label}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${lines.map(row)}
    </tbody>
  </table>`;
}

function rateTable({ taxes }: ShopInvoice, { words, money }: InvoiceLanguage): Markup {
  const row = (label: Markup | string, rates: ShopInvoice['taxes']): Markup =>
    html`<tr>
      <td>${label}</td>
      <td class="amount">${money(sumOf(rates, rate => rate.base))}</td>
      <td class="amount">${money(sumOf(rates, rate => rate.tax))}</td>
    </tr>`;
  return html`<table>
    <tr>
      <th>${words.rate}</th>
      <th class="amount">${words.beforeTax}</th>
      <th class="amount">${words.tax}</th>
    </tr>
    ${taxes.map(rate => row(html`<bdi>${rate.name}</bdi> ${rate.percent}%`, [rate]))} ${taxes.length > 1 && row(words.total, taxes)}
  </table>`;
}

export const totalLabel = ({ kind }: ShopInvoice, words: typeof INVOICE_WORDS): string =>
  kind === 'invoice' ? words.total : words.credited;

function totals(invoice: ShopInvoice, language: InvoiceLanguage): Markup {
  const [{ lines, taxes, taxMode, total }, { words, money }] = [invoice, language];
  const subtotal = subtotalOf(lines);
  const [discount, tax] = [sumOf(lines, line => line.net) - subtotal, sumOf(taxes, row => row.tax)];
  return html`<section class="halves">
    <div>${taxes.length > 0 && rateTable(invoice, language)}</div>
    <table class="sums">
      ${(discount !== 0 || taxMode === 'added') && sumRow(words.subtotal, money(subtotal))}
      ${discount !== 0 && sumRow(words.discount, money(discount))} ${taxMode === 'added' && sumRow(words.tax, money(tax))}
      ${sumRow(totalLabel(invoice, words), money(total), 'total')} ${taxMode === 'included' && sumRow(words.taxIncluded, money(tax))}
    </table>
  </section>`;
}

function standing(invoice: ShopInvoice, { words, money, day }: InvoiceLanguage, { order, today, note }: InvoiceToday): Markup {
  if (isReplaced(invoice, order)) return html`<section class="due">${words.replacedBy} ${order.invoiceNumber}</section>`;
  const value = remainingValue(order);
  const isWholeOrder = invoice.kind === 'invoice' && invoice.total === value;
  return html`<section class="halves">
    <div>${paragraphs(note)}</div>
    <div>
      <h2>${words.asOf} ${day(today)}</h2>
      <table class="sums">
        ${!isWholeOrder && sumRow(words.value, money(value))} ${sumRow(words.paid, money(keptTotal(order)))}
        ${sumRow(words.due, money(order.due), 'total')}
      </table>
    </div>
  </section>`;
}

export function invoicePage(invoice: ShopInvoice, language: InvoiceLanguage, today?: InvoiceToday): Markup {
  const { words, day } = language;
  const { seller, buyer, issuedOn, suppliedOn, orderNumber, corrects } = invoice;
  return html`<header>
      <div>${partyLines(seller, language, 'shop')}</div>
      <div>
        <h1>${invoiceTitle(invoice, words)}</h1>
        ${fact(words.issuedOn, day(issuedOn))} ${fact(words.suppliedOn, suppliedOn && day(suppliedOn))}
        ${fact(words.order, `#${orderNumber}`)} ${fact(words.corrects, corrects)}
      </div>
    </header>
    <section>
      <h2>${words.buyer}</h2>
      ${partyLines(buyer, language)}
    </section>
    ${lineTable(invoice, language)} ${totals(invoice, language)} ${today && standing(invoice, language, today)}`;
}
