import type { ShopCustomer } from '@storefront/core/contract/customers';
import { useState, type ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { contactLine, Lookalikes, type CustomerDraft } from '../../components/customers/CustomerFields';
import { CustomerPickerSheet } from '../../components/customers/CustomerPickerSheet';
import { useWrite } from '../../hooks/data/useWrite';
import { showToast } from '../../services/toasts';

/** Folds a second record of one person into the record that is being edited. */
export function MergeCustomer({
  customerId,
  name,
  control,
}: {
  customerId: string;
  name: string;
  control: Control<CustomerDraft>;
}): ReactElement {
  const { t } = useTranslation();
  const [other, setOther] = useState<ShopCustomer | 'choosing'>();
  const close = (): void => setOther(undefined);
  const merge = useWrite('POST /stores/:id/customers/:customerId/merge', {
    refresh: ['/customers', '/orders', '/bookings', '/gift-cards'],
    onDone() {
      close();
      showToast({ title: t('customers.merged') });
    },
  });
  return (
    <>
      <Lookalikes control={control} except={customerId} action={t('customers.merge')} onPick={setOther} />
      <Button kind="quiet" icon="merge" label={t('customers.mergeAnother')} onPress={() => setOther('choosing')} />
      {other === 'choosing' && <CustomerPickerSheet onPick={setOther} onClose={close} />}
      {typeof other === 'object' && (
        <ConfirmDialog
          visible
          title={t('customers.mergeTitle', { name })}
          message={t('customers.mergeMessage', { other: contactLine(other), name })}
          confirmLabel={t('customers.merge')}
          progress={merge}
          onConfirm={() => void merge.run({ params: { customerId }, body: { customerId: other.id } })}
          onCancel={close}
        />
      )}
    </>
  );
}
