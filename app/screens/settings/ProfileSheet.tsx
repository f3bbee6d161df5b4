import { t } from 'i18next';
import type { ReactElement } from 'react';
import { TextField } from '../../components/form/TextField';
import { useShop } from '../../contexts/shop';
import { useStoreEdit } from '../../hooks/data/useStoreEdit';
import { useStoreForm } from '../../hooks/forms/useStoreForm';
import { failureReason } from '../../utils/failureReason';
import { showFieldErrors } from '../../utils/formErrors';
import { ProfileFields } from '../setup/ProfileFields';
import { FormSheet } from './FormSheet';
import { TimeZoneField } from './TimeZoneField';

export function ProfileSheet({ onClose }: { onClose: () => void }): ReactElement {
  const store = useShop();
  const { form, changes } = useStoreForm(({ name, category, currency, audience, timeZone, legalName, invoiceNote }) => ({
    name,
    category,
    currency,
    audience,
    timeZone,
    legalName: legalName ?? '',
    invoiceNote: invoiceNote ?? '',
  }));
  const save = useStoreEdit(refusal => {
    if (refusal.code !== 'currency_locked') return showFieldErrors(form, refusal);
    form.setError('currency', { message: failureReason(refusal) });
    return true;
  });

  return (
    <FormSheet title={t('settings.profile')} form={form} progress={save} onSave={() => save.run({ body: changes() })} onClose={onClose}>
      <ProfileFields />
      <TimeZoneField />
      {!!(store.legalName ?? store.invoiceNote) && (
        <>
          <TextField control={form.control} name="legalName" optional label={t('invoices.legalName')} />
          <TextField
            control={form.control}
            name="invoiceNote"
            kind="note"
            optional
            label={t('invoices.note')}
            hint={t('invoices.noteHint')}
          />
        </>
      )}
    </FormSheet>
  );
}
