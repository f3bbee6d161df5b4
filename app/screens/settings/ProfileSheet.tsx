import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { useShop } from '../../contexts/shop';
import { useStoreEdit } from '../../hooks/data/useStoreEdit';
import { failureReason } from '../../utils/failureReason';
import { showFieldErrors } from '../../utils/formErrors';
import { phoneTimeZone, readTimeZone } from '../../utils/timeZones';
import { ProfileFields } from '../setup/ProfileFields';
import { FormSheet } from './FormSheet';

export function ProfileSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { name, category, currency, audience, timeZone } = useShop();
  const form = useForm({ defaultValues: { name, category, currency, audience, timeZone } });
  const typedZone = useWatch({ control: form.control, name: 'timeZone' });
  const zoneOf = (typed: string): string | undefined => (typed === timeZone ? timeZone : readTimeZone(typed));
  const save = useStoreEdit(refusal => {
    if (refusal.code !== 'currency_locked') return showFieldErrors(form, refusal);
    form.setError('currency', { message: failureReason(refusal) });
    return true;
  });

  return (
    <FormSheet
      title={t('settings.profile')}
      form={form}
      progress={save}
      onSave={values => save.run({ body: { ...values, timeZone: zoneOf(values.timeZone) } })}
      onClose={onClose}
    >
      <ProfileFields />
      <TextField
        control={form.control}
        name="timeZone"
        label={t('settings.timeZone')}
        hint={t('settings.timeZoneHint')}
        check={typed => (zoneOf(typed) ? undefined : t('settings.notATimeZone'))}
        autoCorrect={false}
      />
      {typedZone !== phoneTimeZone() && (
        <Button
          compact
          kind="quiet"
          icon="schedule"
          label={t('settings.usePhoneZone', { zone: phoneTimeZone() })}
          onPress={() => form.setValue('timeZone', phoneTimeZone(), { shouldDirty: true, shouldValidate: true })}
        />
      )}
    </FormSheet>
  );
}
