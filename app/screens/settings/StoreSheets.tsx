import type { ShopStore } from '@storefront/core/contract/stores';
import { LIMITS } from '@storefront/core/rules/limits';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Copy } from '../../components/Copy';
import { AmountField, WholeNumberField } from '../../components/form/NumberFields';
import { TextField } from '../../components/form/TextField';
import { SELECT_ON_FOCUS } from '../../components/selectOnFocus';
import { useShop } from '../../contexts/shop';
import { useStoreForm } from '../../hooks/forms/useStoreForm';
import { ProfileFields } from '../setup/SetupFields';
import { FormSheet, type SettingProps } from './FormSheet';
import { TimeZoneField } from './TimeZoneField';

type Profile = Pick<ShopStore, 'name' | 'category' | 'currency' | 'audience' | 'timeZone' | 'legalName' | 'invoiceNote'>;

function profileOf({ name, category, currency, audience, timeZone, legalName, invoiceNote }: ShopStore): Profile {
  return { name, category, currency, audience, timeZone, legalName: legalName ?? '', invoiceNote: invoiceNote ?? '' };
}

export function ProfileSheet(sheet: SettingProps): ReactElement {
  const store = useShop();
  const { form, changes, save } = useStoreForm(profileOf, { refusalFields: { currency_locked: 'currency' } });
  const { control } = form;

  return (
    <FormSheet {...sheet} form={form} progress={save} onSave={() => save.run({ body: changes() })}>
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

const RATES = ['base', 'perKm', 'perKg'] as const;

export function RatesSheet(sheet: SettingProps): ReactElement {
  const { form, changes, save } = useStoreForm(store => store.deliveryRates);
  return (
    <FormSheet {...sheet} form={form} progress={save} onSave={() => save.run({ body: { deliveryRates: changes() } })}>
      <Copy color="muted">{t('settings.ratesIntro')}</Copy>
      {RATES.map(rate => (
        <AmountField key={rate} control={form.control} name={rate} label={t(`settings.${rate}`)} {...SELECT_ON_FOCUS} />
      ))}
    </FormSheet>
  );
}

export function CapacitySheet(sheet: SettingProps): ReactElement {
  const { form, changes, save } = useStoreForm(({ bookingCapacity }) => ({ bookingCapacity }));
  return (
    <FormSheet {...sheet} form={form} progress={save} onSave={() => save.run({ body: changes() })}>
      <WholeNumberField
        optional
        control={form.control}
        name="bookingCapacity"
        least={1}
        most={LIMITS.quantity}
        label={t('bookings.capacity.field')}
        hint={t('bookings.capacity.hint')}
      />
    </FormSheet>
  );
}
