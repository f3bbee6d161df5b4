import type { ShopInvoice } from '@storefront/core/contract/invoices';
import { found } from '@storefront/core/rules/refusal';
import { matching, pageThrough } from '../../db/lists';
import type { Tables } from '../../db/tables';
import type { Api } from '../../http/api';
import { rowsOf } from '../../store/records';
import type { StoreScope } from '../../store/storeWriter';
import { keptCustomerId } from '../customers/queries';
import { requireVersion } from '../orders/changeOrder';
import { invoiceAnew, invoiceNumbered } from '../orders/effects/invoices';
import { loadOrder } from '../orders/queries';
import { saveOrder } from '../orders/saveOrder';
import { queueInvoiceMail } from './mail';

type Row = Tables['invoices'];

const toInvoice = (row: Row): ShopInvoice => JSON.parse(row.record);

const loadRow = async (scope: StoreScope, id: string): Promise<Row> =>
  found(await rowsOf(scope, 'invoices', { id }).selectAll().executeTakeFirst(), 'invoice');

export function invoiceRoutes({ handle }: Api): void {
  handle('POST /orders/:id/invoice', ({ write, params, body, answerWith }) =>
    write(async tx => {
      const order = await loadOrder(tx, params.id);
      if (order.invoiceNumber && !body.reissue) {
        answerWith(200);
        return (await invoiceNumbered(tx, order.invoiceNumber)).invoice;
      }
      requireVersion(order, body.version);
      const invoiced = await invoiceAnew(tx, order);
      await saveOrder(tx, order, invoiced);
      return (await invoiceNumbered(tx, invoiced.invoiceNumber)).invoice;
    })
  );
  handle('GET /stores/:id/invoices', call => {
    const { orderId, customerId, q } = call.query;
    let rows = rowsOf(call, 'invoices', { orderId }).selectAll().where(matching(q));
    if (customerId) rows = rows.where('customerId', '=', keptCustomerId(customerId));
    return pageThrough(rows, ['number', 'desc'], call.query, toInvoice);
  });
  handle('GET /stores/:id/invoices/:invoiceId', async call => toInvoice(await loadRow(call, call.params.invoiceId)));
  handle('POST /stores/:id/invoices/:invoiceId/mail', ({ write, params }) =>
    write(async tx => {
      const row = await loadRow(tx, params.invoiceId);
      await queueInvoiceMail(tx, toInvoice(row), row.customerId);
      return toInvoice(row);
    })
  );
}
