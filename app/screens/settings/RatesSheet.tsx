import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Copy } from '../../components/Copy';
import { AmountField } from '../../components/form/AmountField';
import { SELECT_ON_FOCUS } from '../../components/selectOnFocus';
import { useStoreForm } from '../../hooks/forms/useStoreForm';
import { FormSheet } from './FormSheet';

const RATES = ['base', 'perKm', 'perKg'] as const;

export function RatesSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { form, changes, save } = useStoreForm(store => store.deliveryRates);
  return (
    <FormSheet
      title={t('settings.rates')}
      form={form}
      progress={save}
      onSave={() => save.run({ body: { deliveryRates: changes() } })}
      onClose={onClose}
    >
      <Copy color="muted">{t('settings.ratesIntro')}</Copy>
      {RATES.map(rate => (
        <AmountField key={rate} control={form.control} name={rate} label={t(`settings.${rate}`)} {...SELECT_ON_FOCUS} />
      ))}
    </FormSheet>
  );
}
