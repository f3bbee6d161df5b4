import type { ShopCustomer } from '@storefront/core/contract/customers';
import type { ShopInvoice } from '@storefront/core/contract/invoices';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { LIMITS } from '@storefront/core/rules/limits';
import type { Refusal } from '@storefront/core/rules/refusal';
import { t } from 'i18next';
import { useEffect, useEffectEvent, useState, type ComponentProps, type ReactElement } from 'react';
import { ReadPending } from '../../components/AwaitRead';
import { Button } from '../../components/Button';
import { Copy } from '../../components/Copy';
import { TextField } from '../../components/form/TextField';
import { Sheet } from '../../components/Sheet';
import { useShop } from '../../contexts/shop';
import { useOrderReload } from '../../hooks/data/useOrder';
import { useRead } from '../../hooks/data/useRead';
import { useStoreEdit } from '../../hooks/data/useStoreEdit';
import { useWrite } from '../../hooks/data/useWrite';
import { useRecordForm } from '../../hooks/forms/useRecordForm';
import { showFieldErrors } from '../../utils/failureReason';

interface Props {
  order: ShopOrder;
  /** Asks for every detail, and replaces the order's invoice. */
  reissue?: boolean;
  onIssued: (invoice: ShopInvoice) => void;
  onClose: () => void;
}

const PendingSheet = ({ onClose, ...read }: ComponentProps<typeof ReadPending> & Pick<Props, 'onClose'>): ReactElement => (
  <Sheet title={t('invoices.page.invoice')} onClose={onClose}>
    <ReadPending {...read} />
  </Sheet>
);

function DetailsForm({ order, customer, reissue = false, onIssued, onClose }: Props & { customer: ShopCustomer }): ReactElement {
  const store = useShop();
  const reloadOrder = useOrderReload();
  // Fixed as the sheet opens, so that no field goes away as it is saved.
  const [asks] = useState({
    buyer: reissue || !(order.invoiceNumber ?? customer.address),
    shop: reissue || !(order.invoiceNumber ?? store.legalName),
  });
  const { form, changes } = useRecordForm({
    name: customer.name,
    address: customer.address ?? order.deliveryAddress ?? '',
    taxNumber: customer.taxNumber ?? '',
    legalName: store.legalName ?? store.name,
    shopTaxNumber: store.tax.number ?? '',
    invoiceNote: store.invoiceNote ?? '',
  });
  const { control, formState } = form;
  const onRefused = (refusal: Refusal): boolean => showFieldErrors(form, refusal);
  const editCustomer = useWrite('PATCH /stores/:id/customers/:customerId', { refresh: ['/customers'], onRefused });
  const editStore = useStoreEdit(onRefused);
  const issue = useWrite('POST /orders/:id/invoice', {
    refresh: ['/invoices'],
    onDone: invoice => reloadOrder(order.id).then(() => onIssued(invoice)),
  });
  const send = (): Promise<{ ok: boolean }> => issue.run({ params: { id: order.id }, body: { reissue } });

  // These two may start as suggestions, so they are sent even if untouched.
  const submit = form.handleSubmit(async ({ legalName, address }) => {
    const { name, taxNumber, shopTaxNumber, invoiceNote } = changes();
    if (asks.buyer && !(await editCustomer.run({ params: { customerId: customer.id }, body: { name, address, taxNumber } })).ok) return;
    if (asks.shop && !(await editStore.run({ body: { legalName, invoiceNote, tax: { number: shopTaxNumber } } })).ok) return;
    await send();
  });
  const lacksNothing = !asks.buyer && !asks.shop;
  const issueAtOnce = useEffectEvent(() => lacksNothing && send().then(({ ok }) => ok || onClose()));
  useEffect(() => void issueAtOnce(), []);

  if (lacksNothing) return <PendingSheet retry={issue.retry} onClose={onClose} />;
  const progress = [editCustomer, editStore].find(write => write.busy) ?? issue;
  const button = (
    <Button label={t(reissue ? 'invoices.reissue' : 'invoices.issue')} busy={formState.isSubmitting} progress={progress} onPress={submit} />
  );
  return (
    <Sheet title={t('invoices.details')} dirty={formState.isDirty} onClose={onClose} footer={form.clash ?? button}>
      <Copy color="muted">{t(reissue ? 'invoices.correctHint' : 'invoices.askedOnce')}</Copy>
      {asks.buyer && (
        <>
          <TextField control={control} name="name" label={t('invoices.buyerName')} autoComplete="off" />
          <TextField control={control} name="address" kind="note" most={LIMITS.address} label={t('invoices.buyerAddress')} />
          <TextField control={control} name="taxNumber" kind="code" optional label={t('invoices.buyerTaxNumber')} />
        </>
      )}
      {asks.shop && (
        <>
          <TextField control={control} name="legalName" label={t('invoices.legalName')} />
          <TextField control={control} name="shopTaxNumber" kind="code" optional label={t('invoices.shopTaxNumber')} />
          <TextField control={control} name="invoiceNote" kind="note" optional label={t('invoices.note')} hint={t('invoices.noteHint')} />
        </>
      )}
    </Sheet>
  );
}

/** Asks for what an order's invoice still lacks, if anything, and issues it. An order that has its invoice gives that one. */
export function InvoiceDetailsSheet(props: Props): ReactElement {
  const read = useRead('GET /stores/:id/customers/:customerId', { params: { customerId: props.order.customerId ?? '' }, fresh: true });
  return read.data ? <DetailsForm {...props} customer={read.data} /> : <PendingSheet {...read} onClose={props.onClose} />;
}
