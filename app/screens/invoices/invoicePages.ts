import type { Page } from '@storefront/core/contract/common';
import type { ShopCustomer } from '@storefront/core/contract/customers';
import type { ShopInvoice } from '@storefront/core/contract/invoices';
import type { ShopStore } from '@storefront/core/contract/stores';
import { invoicePage, invoiceTitle, type InvoiceLanguage, type InvoiceToday } from '@storefront/core/rules/invoices/invoicePage';
import { LIMITS } from '@storefront/core/rules/limits';
import { sumOf } from '@storefront/core/rules/money/amounts';
import { keptTotal, remainingValue } from '@storefront/core/rules/orders/orderMoney';
import { html } from '@storefront/core/rules/text/markup';
import { storeDay } from '@storefront/core/rules/time/calendar';
import { t } from 'i18next';
import type { Api } from '../../services/api/api';
import type { StoreFormats } from '../../utils/formats';
import { isolated, letterhead, onEveryPage, printedPage, table } from '../printing/printedPage';

export const invoiceWords = (): InvoiceLanguage['words'] => t('invoices.page', { returnObjects: true });

export const invoiceName = (invoice: ShopInvoice): string => invoiceTitle(invoice, invoiceWords());

export function printedInvoices(title: string, invoices: ShopInvoice[], formats: StoreFormats, today?: InvoiceToday): string {
  const language = { ...formats, words: invoiceWords() };
  const pages = invoices.map(invoice => onEveryPage(invoiceTitle(invoice, language.words), invoicePage(invoice, language, today)));
  return printedPage(title, pages);
}

async function wholeList<Item>(readPage: (query: { cursor?: string; limit: number }) => Promise<Page<Item>>): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await readPage({ cursor, limit: LIMITS.pageSize });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

/** Every invoice and credit note of the store as one document, oldest first. */
export async function everyInvoice(api: Api, formats: StoreFormats): Promise<string> {
  const invoices = await wholeList(query => api.call('GET /stores/:id/invoices', { query }));
  return printedInvoices(t('invoices.title'), invoices.reverse(), formats);
}

/** Each order that a customer owes on, oldest first. */
export async function customerStatement(api: Api, customer: ShopCustomer, store: ShopStore, { money, day }: StoreFormats): Promise<string> {
  const owed = await wholeList(page => api.call('GET /stores/:id/orders', { query: { ...page, customerId: customer.id, owed: true } }));
  const dayOf = (at: string): string => day(storeDay(at, store.timeZone));
  const [title, balance, names] = [t('invoices.statement'), t('invoices.balance'), invoiceWords()];
  owed.sort((a, b) => a.createdAt.localeCompare(b.createdAt));
  const debts = table(owed, [
    { heading: names.issuedOn, cell: order => dayOf(order.createdAt) },
    { heading: names.order, cell: order => `#${order.number}` },
    { heading: names.invoice, cell: order => order.invoiceNumber },
    { heading: t('invoices.value'), look: 'amount', cell: order => money(remainingValue(order)) },
    { heading: names.paid, look: 'amount', cell: order => money(keptTotal(order)) },
    { heading: balance, look: 'amount', cell: order => money(order.due) },
  ]);
  const page = html`${letterhead({ ...store, name: store.legalName ?? store.name }, title, [dayOf(new Date().toISOString())])}
    <section>
      <p>${customer.name}</p>
      <p class="typed">${customer.address}</p>
    </section>
    ${debts}
    <section class="due">${balance}: ${money(sumOf(owed, order => order.due))}</section>
    <section><p class="typed">${store.invoiceNote}</p></section>`;
  return printedPage(`${title} · ${customer.name}`, [onEveryPage(`${title} · ${isolated(customer.name)}`, page)]);
}
