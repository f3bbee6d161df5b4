import type { ShopCustomer } from '@storefront/core/contract/customers';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Lookalikes, type CustomerDraft } from '../../components/customers/CustomerFields';
import { CustomerPickerSheet } from '../../components/customers/CustomerPickerSheet';
import { Notice } from '../../components/Notice';
import { useWrite } from '../../hooks/data/useWrite';

interface Props {
  customerId: string;
  saved: CustomerDraft;
  control: Control<CustomerDraft>;
}

/** The other record's details that a merge loses, because the kept record has its own. */
const droppedDetails = (kept: CustomerDraft, other: ShopCustomer): string =>
  (['phone', 'email', 'address', 'taxNumber'] as const)
    .flatMap(field => (kept[field] && other[field] && kept[field] !== other[field] ? other[field] : []))
    .join(' · ');

/** Folds a second record of one person into the record that is being edited. */
export function MergeCustomer({ customerId, saved, control }: Props): ReactElement {
  const [other, setOther] = useState<ShopCustomer | 'choosing'>();
  const close = (): void => setOther(undefined);
  const merge = useWrite('POST /stores/:id/customers/:customerId/merge', {
    refresh: ['/customers', '/orders', '/bookings', '/gift-cards'],
    says: t('customers.merged'),
    onDone: close,
  });
  const details = typeof other === 'object' && droppedDetails(saved, other);
  return (
    <>
      <Lookalikes control={control} except={customerId} action={t('customers.merge')} onPick={setOther} />
      <Button kind="quiet" icon="merge" label={t('customers.mergeAnother')} onPress={() => setOther('choosing')} />
      {other === 'choosing' && <CustomerPickerSheet otherThan={customerId} onPick={setOther} onClose={close} />}
      {typeof other === 'object' && (
        <ConfirmDialog
          visible
          title={t('customers.mergeTitle', { name: saved.name })}
          message={t('customers.mergeMessage', { other: other.name })}
          confirmLabel={t('customers.merge')}
          progress={merge}
          onConfirm={() => void merge.run({ params: { customerId }, body: { customerId: other.id } })}
          onCancel={close}
        >
          {!!details && <Notice tone="warning" message={t('customers.mergeDrops', { details })} />}
        </ConfirmDialog>
      )}
    </>
  );
}
