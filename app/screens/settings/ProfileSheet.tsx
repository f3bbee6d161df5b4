import type { ShopStore } from '@storefront/core/contract/stores';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { TextField } from '../../components/form/TextField';
import { useShop } from '../../contexts/shop';
import { useStoreForm } from '../../hooks/forms/useStoreForm';
import { ProfileFields } from '../setup/ProfileFields';
import { FormSheet } from './FormSheet';
import { TimeZoneField } from './TimeZoneField';

type Profile = Pick<ShopStore, 'name' | 'category' | 'currency' | 'audience' | 'timeZone' | 'legalName' | 'invoiceNote'>;

function profileOf({ name, category, currency, audience, timeZone, legalName, invoiceNote }: ShopStore): Profile {
  return { name, category, currency, audience, timeZone, legalName: legalName ?? '', invoiceNote: invoiceNote ?? '' };
}

export function ProfileSheet({ onClose }: { onClose: () => void }): ReactElement {
  const store = useShop();
  const { form, changes, save } = useStoreForm(profileOf, { refusalFields: { currency_locked: 'currency' } });
  const { control } = form;

  return (
    <FormSheet title={t('settings.profile')} form={form} progress={save} onSave={() => save.run({ body: changes() })} onClose={onClose}>
      <ProfileFields />
      <TimeZoneField />
      {!!(store.legalName ?? store.invoiceNote) && (
        <>
          <TextField control={control} name="legalName" optional label={t('invoices.legalName')} />
          <TextField control={control} name="invoiceNote" kind="note" optional label={t('invoices.note')} hint={t('invoices.noteHint')} />
        </>
      )}
    </FormSheet>
  );
}
