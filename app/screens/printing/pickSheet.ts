import type { ReplyOf } from '@storefront/core/contract/endpoints';
import type { ShopStore } from '@storefront/core/contract/stores';
import { startsCategory } from '@storefront/core/rules/catalog/families';
import { html } from '@storefront/core/rules/text/markup';
import { t } from 'i18next';
import type { StoreFormats } from '../../utils/formats';
import { notesOf, stockWords } from '../../utils/pickWords';
import { column, isolated, letterhead, printedPage, table } from './printedPage';

/** A day's pick list, with a box to tick for each product. */
export function pickSheet({ items }: ReplyOf<'GET /stores/:id/pick-list'>, day: string, store: ShopStore, formats: StoreFormats): string {
  const heading = (category: string | null): ReturnType<typeof html> =>
    html`<tr>
      <th colspan="3" class="typed">${category ? isolated(category) : t('catalog.noCategory')}</th>
    </tr>`;
  const rows = items.map(
    ({ qty, name, sku, category, orders, inStock, missing }, place) =>
      html`${startsCategory(items, place) && heading(category)}
        <tr>
          <td class="box"></td>
          <td class="qty">${qty}</td>
          <td>
            <p class="typed">${[isolated(name), sku].filter(Boolean).join(' · ')}</p>
            <p>${stockWords({ qty, orders, inStock, missing })}</p>
            <p class="aside">${orders.map(need => t('packing.orderUnits', { number: need.number, qty: need.qty })).join(', ')}</p>
            ${orders.flatMap(need => notesOf(need).map(note => html`<p class="typed">${t('packing.noteOf', { number: need.number, note: isolated(note) })}</p>`))}
          </td>
        </tr>`
  );
  const sheet = html`${letterhead(store, t('orders.pickList'), [formats.day(day), t('packing.printedAt', { time: formats.dateTime(Date.now()) })])}
  ${table([column(''), column(t('packing.qty'), 'qty'), column(t('packing.item'))], rows)}`;
  return printedPage(t('due.pickListFor', { day: formats.day(day) }), [sheet]);
}
