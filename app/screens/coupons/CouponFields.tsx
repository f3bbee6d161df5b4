import { LIMITS } from '@storefront/core/rules/limits';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { FormCard } from '../../components/Card';
import { AmountField } from '../../components/form/AmountField';
import { DateField } from '../../components/form/DateField';
import { LabelledChips } from '../../components/form/LabelledChips';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { WholeNumberField } from '../../components/form/WholeNumberField';
import type { CouponDraft } from './couponDraft';

const TYPES = ['percent', 'fixed'] as const;

export function CouponFields({ form }: { form: UseFormReturn<CouponDraft> }): ReactElement {
  const { control } = form;
  const { field: type } = useController({ control, name: 'type' });
  const types = TYPES.map(value => ({ value, label: t(`coupons.types.${value}`) }));

  return (
    <>
      <FormCard>
        <TextField control={control} name="code" kind="code" label={t('coupons.code')} hint={t('coupons.codeHint')} />
        <LabelledChips label={t('coupons.type')} choices={types} value={type.value} onChange={type.onChange} />
        {type.value === 'percent' ? (
          <WholeNumberField control={control} name="percent" least={1} most={100} unit="%" label={t('coupons.percent')} />
        ) : (
          <AmountField control={control} name="amount" aboveZero label={t('coupons.amount')} />
        )}
        <SwitchField control={control} name="active" label={t('coupons.active')} />
      </FormCard>
      <FormCard title={t('coupons.limits')}>
        <AmountField control={control} name="minSubtotal" optional label={t('coupons.minSubtotal')} />
        <DateField control={control} name="startsAt" label={t('coupons.startsAt')} />
        <DateField
          control={control}
          name="endsAt"
          optional
          label={t('coupons.endsAt')}
          hint={t('coupons.endsHint')}
          check={day => (day < form.getValues('startsAt') ? t('coupons.endsTooEarly') : undefined)}
        />
        <WholeNumberField
          control={control}
          name="maxUses"
          optional
          least={1}
          most={LIMITS.stock}
          label={t('coupons.maxUses')}
          hint={t('coupons.maxUsesHint')}
        />
      </FormCard>
    </>
  );
}
