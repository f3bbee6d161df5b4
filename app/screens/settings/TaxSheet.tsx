import type { ShopStore } from '@storefront/core/contract/stores';
import type { StoreTaxEdit, TaxMode } from '@storefront/core/contract/tax';
import { LIMITS } from '@storefront/core/rules/limits';
import { minorDigits } from '@storefront/core/rules/money/amounts';
import { addedTax, readPercent, taxOn } from '@storefront/core/rules/money/tax';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button, SmallButton } from '../../components/Button';
import { Hint } from '../../components/Copy';
import { useField } from '../../components/form/FieldFrame';
import { LabelledChips } from '../../components/form/LabelledChips';
import { NumericField } from '../../components/form/NumberFields';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { Stack } from '../../components/Stack';
import { SELECT_ON_FOCUS } from '../../components/selectOnFocus';
import { useFormats } from '../../contexts/shop';
import { useStoreForm } from '../../hooks/forms/useStoreForm';
import { FormSheet, type SettingProps } from './FormSheet';

interface TaxValues {
  mode: TaxMode;
  number: string;
  rates: { id?: string; name: string; percent: number | null }[];
}

interface Props {
  control: Control<TaxValues>;
}

const MODES = ['none', 'included', 'added'] as const;

const blankRate = (): TaxValues['rates'][number] => ({ name: t('tax.defaultName'), percent: null });

const valuesOf = ({ tax }: ShopStore): TaxValues => ({
  ...tax,
  number: tax.number ?? '',
  rates: tax.rates.length > 0 ? tax.rates : [blankRate()],
});

function RateFields({ control }: Props): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: 'rates' });
  return (
    <>
      {fields.map(({ id, percent }, index) => {
        const number = index + 1;
        return (
          <Stack key={id} gap="none">
            <Stack row wrap style={styles.rate}>
              <Stack style={styles.percent}>
                <NumericField
                  control={control}
                  name={`rates.${index}.percent`}
                  label={t('tax.percent')}
                  aria-label={t('tax.percentOf', { number })}
                  inputMode="decimal"
                  autoFocus={percent === null}
                  read={text => readPercent(text) ?? t('tax.notPercent', { decimals: LIMITS.taxDecimals })}
                  write={String}
                />
              </Stack>
              <Stack style={styles.name}>
                <TextField
                  {...SELECT_ON_FOCUS}
                  control={control}
                  name={`rates.${index}.name`}
                  label={t('tax.name')}
                  aria-label={t('tax.nameOf', { number })}
                />
              </Stack>
            </Stack>
            {index > 0 && (
              <Button compact kind="quietDanger" label={t('tax.remove', { number })} style={styles.remove} onPress={() => remove(index)} />
            )}
          </Stack>
        );
      })}
      {fields.length < LIMITS.taxRates && (
        <SmallButton icon="add" label={t('tax.add')} onPress={() => append(blankRate(), { shouldFocus: false })} />
      )}
      <Hint>{t('tax.firstRate')}</Hint>
    </>
  );
}

function Example({ control }: Props): ReactElement {
  const { money, currency } = useFormats();
  const [mode, percent] = useWatch({ control, name: ['mode', 'rates.0.percent'] });
  const price = 10 * 10 ** Math.max(2, minorDigits(currency));
  const tax = taxOn(price, percent || 0, mode);
  return (
    <Notice message={t(`tax.example.${mode}`, { price: money(price), tax: money(tax), total: money(price + addedTax([{ tax }], mode)) })} />
  );
}

export function TaxSheet(sheet: SettingProps): ReactElement {
  const { form, changes, save } = useStoreForm(valuesOf, { refusalFields: { rate_in_use: 'root' } });
  const { control, formState } = form;
  const mode = useField({ control, name: 'mode' });
  function send(): ReturnType<typeof save.run> {
    // With no tax the rates are out of view and unchecked, so they stay as they were.
    const { rates, ...rest } = changes();
    return save.run({ body: { tax: mode.value === 'none' ? rest : { ...rest, rates: rates as StoreTaxEdit['rates'] } } });
  }
  const inUse = formState.errors.root?.message;

  return (
    <FormSheet {...sheet} form={form} progress={save} onSave={send}>
      <LabelledChips {...mode} label={t('tax.mode')} choices={MODES.map(value => ({ value, label: t(`tax.modes.${value}`) }))} />
      <Example control={control} />
      {mode.value !== 'none' && <RateFields control={control} />}
      {!!inUse && <Notice revealed tone="danger" message={inUse} />}
      <TextField optional control={control} name="number" kind="code" label={t('tax.number')} hint={t('tax.numberHint')} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  rate: { alignItems: 'flex-start' },
  percent: { flexGrow: 1, flexBasis: 110 },
  name: { flexGrow: 2, flexBasis: 150 },
  remove: { alignSelf: 'flex-end' },
});
