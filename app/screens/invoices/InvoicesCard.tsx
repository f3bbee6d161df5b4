import type { ShopInvoice } from '@storefront/core/contract/invoices';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { SHORT_PAGE, ShortList } from '../../components/ShortList';
import { useFormats } from '../../contexts/shop';
import { usePagedList } from '../../hooks/data/usePagedList';
import { invoiceName } from './invoicePages';
import { InvoiceSheet } from './InvoiceSheet';

/** The invoices and credit notes of an order, or of a customer. */
export function InvoicesCard({ orderId, customerId }: { orderId?: string; customerId?: string }): ReactElement {
  const { money, day } = useFormats();
  const list = usePagedList('GET /stores/:id/invoices', { query: { orderId, customerId, limit: SHORT_PAGE } });
  const [opened, setOpened] = useState<ShopInvoice>();
  return (
    <>
      <ShortList
        title={t('invoices.title')}
        list={list}
        renderRow={invoice => (
          <ListRow
            key={invoice.id}
            title={invoiceName(invoice)}
            subtitle={[day(invoice.issuedOn), customerId && t('orders.title', { number: invoice.orderNumber })].filter(Boolean).join(' · ')}
            trailing={money(invoice.kind === 'invoice' ? invoice.total : 0 - invoice.total)}
            onPress={() => setOpened(invoice)}
          />
        )}
      />
      {opened && <InvoiceSheet opened={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}
