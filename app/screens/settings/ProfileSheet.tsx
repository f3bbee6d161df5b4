import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useStoreEdit } from '../../hooks/data/useStoreEdit';
import { useStoreForm } from '../../hooks/forms/useStoreForm';
import { failureReason } from '../../utils/failureReason';
import { showFieldErrors } from '../../utils/formErrors';
import { ProfileFields } from '../setup/ProfileFields';
import { FormSheet } from './FormSheet';
import { TimeZoneField } from './TimeZoneField';

export function ProfileSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { form, changes } = useStoreForm(({ name, category, currency, audience, timeZone }) => ({
    name,
    category,
    currency,
    audience,
    timeZone,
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
    </FormSheet>
  );
}
