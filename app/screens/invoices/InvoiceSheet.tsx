import type { ShopInvoice } from '@storefront/core/contract/invoices';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { isReplaced, totalLabel } from '@storefront/core/rules/invoices/invoicePage';
import { canInvoice } from '@storefront/core/rules/invoices/invoiceSums';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { ReadPending } from '../../components/AwaitRead';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Card';
import { Copy } from '../../components/Copy';
import { CustomerPickerSheet } from '../../components/customers/CustomerPickerSheet';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { ValueRow } from '../../components/ValueRow';
import { useFormats } from '../../contexts/shop';
import { useOrder } from '../../hooks/data/useOrder';
import { useOrderAction } from '../../hooks/data/useOrderAction';
import { useRead } from '../../hooks/data/useRead';
import { useWrite } from '../../hooks/data/useWrite';
import { useStoreDay } from '../../hooks/ui/useClock';
import { rateLabel } from '../../utils/sumWords';
import { usePrinting } from '../printing/usePrinting';
import { InvoiceDetailsSheet } from './InvoiceDetailsSheet';
import { invoiceName, invoiceWords, printedInvoices } from './invoicePages';

function WaysToSend({ invoice, order }: { invoice: ShopInvoice; order: ShopOrder }): ReactElement {
  const { today } = useStoreDay();
  const title = invoiceName(invoice);
  const printing = usePrinting(title, (store, formats) =>
    printedInvoices(title, [invoice], formats, { order, today, note: store.invoiceNote })
  );
  const sendsMail = useRead('GET /health').data?.mail;
  const mail = useWrite('POST /stores/:id/invoices/:invoiceId/mail', { says: t('invoices.mailed', { title }) });
  const send = (): void => void mail.run({ params: { invoiceId: invoice.id } });
  return (
    <>
      {printing.buttons}
      {sendsMail && <Button kind="secondary" icon="mail-outline" label={t('invoices.mail')} progress={mail} onPress={send} />}
    </>
  );
}

/** An invoice or a credit note in short, with the ways to get it to the buyer. */
export function InvoiceSheet({ opened, onClose }: { opened: ShopInvoice; onClose: () => void }): ReactElement {
  const { money, day } = useFormats();
  const [{ invoice, isCorrecting }, setShown] = useState({ invoice: opened, isCorrecting: false });
  const show = (next: ShopInvoice): void => setShown({ invoice: next, isCorrecting: false });
  const correct = (): void => setShown({ invoice, isCorrecting: true });
  const { data: order, ...read } = useOrder(invoice.orderId);
  const { buyer } = invoice;

  if (isCorrecting && order) return <InvoiceDetailsSheet reissue order={order} onIssued={show} onClose={() => show(invoice)} />;
  return (
    <Sheet title={invoiceName(invoice)} onClose={onClose} footer={order && <WaysToSend invoice={invoice} order={order} />}>
      <Stack gap="xs">
        <Copy bold>{buyer.name}</Copy>
        {!!(buyer.address ?? buyer.taxNumber) && <Copy color="muted">{[buyer.address, buyer.taxNumber].filter(Boolean).join('\n')}</Copy>}
      </Stack>
      <Divider />
      <Stack>
        <ValueRow label={t('invoices.page.issuedOn')} value={day(invoice.issuedOn)} />
        {invoice.taxes.map(row => (
          <ValueRow key={row.percent} label={rateLabel(row)} value={money(row.tax)} />
        ))}
        <ValueRow strong label={totalLabel(invoice, invoiceWords())} value={money(invoice.total)} />
      </Stack>
      {!order && <ReadPending {...read} />}
      {order && isReplaced(invoice, order) && <Notice message={`${t('invoices.page.replacedBy')} ${order.invoiceNumber}`} />}
      {order?.invoiceNumber === invoice.number && canInvoice(order) && (
        <Button compact kind="quiet" icon="edit" label={t('invoices.correct')} onPress={correct} />
      )}
    </Sheet>
  );
}

/** Invoice, in an order's menu: finds a customer and any missing details, and opens the order's invoice. */
export function OrderInvoiceSheet({ order, onClose }: { order: ShopOrder; onClose: () => void }): ReactElement {
  const [invoice, setInvoice] = useState<ShopInvoice>();
  const attach = useOrderAction('POST /orders/:id/customer');
  if (invoice) return <InvoiceSheet opened={invoice} onClose={onClose} />;
  if (order.customerId) return <InvoiceDetailsSheet order={order} onIssued={setInvoice} onClose={onClose} />;
  return <CustomerPickerSheet onPick={({ id }) => void attach.run(order, { customerId: id })} onClose={onClose} />;
}
