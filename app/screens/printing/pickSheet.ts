import type { ShopStore } from '@storefront/core/contract/stores';
import { startsCategory } from '@storefront/core/rules/catalog/families';
import { html, type Markup } from '@storefront/core/rules/text/markup';
import { t } from 'i18next';
import type { StoreFormats } from '../../utils/formats';
import { notesOf, stockWords, type PickItem } from '../../utils/pickWords';
import { aside, isolated, letterhead, printedPage, table, typed, type Column } from './printedPage';

const wordsOf = (item: PickItem): Markup[] => [
  typed([isolated(item.name), item.sku].filter(Boolean).join(' · ')),
  html`<p>${stockWords(item)}</p>`,
  aside(item.orders.map(need => t('packing.orderUnits', { number: need.number, qty: need.qty })).join(', ')),
  typed(...item.orders.flatMap(need => notesOf(need).map(note => t('packing.noteOf', { number: need.number, note: isolated(note) })))),
];

/** A day's pick list, with a box to tick for each product. */
export function pickSheet(items: PickItem[], day: string, store: ShopStore, formats: StoreFormats): string {
  const categoryRow = ({ category }: PickItem, place: number): Markup | false =>
    startsCategory(items, place) &&
    html`<tr>
      <th colspan="3" class="typed">${category ? isolated(category) : t('catalog.noCategory')}</th>
    </tr>`;
  const columns: Column<PickItem>[] = [
    { heading: '', look: 'box' },
    { heading: t('invoices.page.qty'), look: 'qty', cell: item => item.qty },
    { heading: t('invoices.page.item'), cell: wordsOf },
  ];
  const times = [formats.day(day), t('packing.printedAt', { time: formats.dateTime(Date.now()) })];
  const sheet = html`${letterhead(store, t('orders.pickList'), times)} ${table(items, columns, categoryRow)}`;
  return printedPage(t('due.pickListFor', { day: formats.day(day) }), [sheet]);
}
