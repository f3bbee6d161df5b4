import type { OrderingTerms } from '@storefront/core/contract/terms';
import { LIMITS } from '@storefront/core/rules/limits';
import { plainDigits } from '@storefront/core/rules/money/amounts';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { Card, FormCard } from '../../components/Card';
import { Copy, Hint } from '../../components/Copy';
import { NoticeField, SwitchField, TaxRateField } from '../../components/form/ChoiceFields';
import { AmountField, NumericField } from '../../components/form/NumberFields';
import { SaveButton } from '../../components/form/SaveButton';
import { WeeklyHoursCard } from '../../components/form/WeeklyHoursCard';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useLeaveGuard } from '../../hooks/forms/useLeaveGuard';
import { useStoreForm } from '../../hooks/forms/useStoreForm';
import { useStoreDay } from '../../hooks/ui/useClock';
import { hoursOf, mergeHours, slotsOf, type Hours } from '../../utils/weeklyHours';
import { allClosedDays, ClosedDaysCard, type ClosedDaysValues } from './ClosedDaysCard';

const AMOUNTS = ['deliveryFee', 'freeDeliveryFrom', 'deliveryMinimum'] as const;

type OrderingValues = Omit<OrderingTerms, 'hours' | 'deliveryFee'> & ClosedDaysValues & { hours: Hours[]; deliveryFee: number | null };

function readKilometres(typed: string): number | string {
  const [, number] = /^(\d*[.,]?\d{1,2})\s*(km)?$/i.exec(plainDigits(typed).trim()) ?? [];
  const km = Number(number?.replace(',', '.'));
  return km > 0 && km <= LIMITS.radiusKm ? km : t('ordering.notDistance');
}

export default function OrderingScreen(): ReactElement {
  const { today } = useStoreDay();
  const { form, changes, save } = useStoreForm<OrderingValues>(
    ({ ordering, closedDays }) => ({
      ...ordering,
      deliveryFee: ordering.deliveryFee || null,
      hours: hoursOf(ordering.hours),
      closedDays: closedDays.filter(day => day >= today),
      closedFrom: null,
      closedUntil: null,
    }),
    { merge: { hours: mergeHours }, together: [['pickup', 'delivery']] }
  );
  const { control } = form;
  const guard = useLeaveGuard(form.formState.isDirty);
  const offersNothing = !useWatch({ control, name: ['pickup', 'delivery'] }).includes(true);

  const submit = form.handleSubmit(async values => {
    const { hours, closedDays, closedFrom, closedUntil, ...terms } = changes();
    const body = {
      ordering: { ...terms, hours: hours && slotsOf(hours) },
      closedDays: closedDays || closedFrom ? allClosedDays(values) : undefined,
    };
    if ((await save.run({ body })).ok) guard.finish(t('common.saved'));
  });
  const blocker = offersNothing && <Notice tone="danger" message={t('ordering.neither')} />;

  return (
    <Screen footer={<SaveButton form={form} blocker={blocker} progress={save} onPress={submit} />}>
      <Card>
        <Hint>{t('ordering.intro')}</Hint>
        <SwitchField control={control} name="pickup" label={t('ordering.pickup')} />
        <SwitchField control={control} name="delivery" label={t('ordering.delivery')} />
        <NoticeField control={control} name="noticeMinutes" hint={t('ordering.noticeHint')} />
      </Card>
      <FormCard title={t('ordering.deliveryTerms')}>
        {AMOUNTS.map(name => (
          <AmountField optional key={name} control={control} name={name} label={t(`ordering.${name}`)} hint={t(`ordering.hints.${name}`)} />
        ))}
        <TaxRateField control={control} name="deliveryTaxRateId" label={t('ordering.feeTaxRate')} />
        <NumericField
          optional
          control={control}
          name="deliveryRadiusKm"
          label={t('ordering.radius')}
          hint={t('ordering.radiusHint')}
          inputMode="decimal"
          unit={t('ordering.km')}
          read={readKilometres}
          write={String}
        />
      </FormCard>
      <WeeklyHoursCard form={form} title={t('ordering.hours')} whenEmpty={<Copy>{t('ordering.noHours')}</Copy>} />
      <FormProvider {...form}>
        <ClosedDaysCard />
      </FormProvider>
      {guard.dialog}
    </Screen>
  );
}
