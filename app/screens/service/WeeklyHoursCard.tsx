import { LIMITS } from '@storefront/core/rules/limits';
import { t } from 'i18next';
import { Fragment, type ReactElement } from 'react';
import { useFieldArray, useFormState, type UseFormReturn } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { Copy } from '../../components/Copy';
import { Notice } from '../../components/Notice';
import { useShop } from '../../contexts/shop';
import { zoneLabel } from '../../utils/timeZones';
import type { ServiceValues } from './useServiceEditor';
import { HoursFields } from './HoursFields';

/** Each group of hours can hold a slot for every weekday. */
const MOST_GROUPS = Math.floor(LIMITS.slots / 7);

export function WeeklyHoursCard({ form }: { form: UseFormReturn<ServiceValues> }): ReactElement {
  const { timeZone } = useShop();
  // `rules` registers the list itself, so that it follows the server even while it is empty.
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'hours', rules: {} });
  const problem = useFormState({ control: form.control, name: 'hours' }).errors.hours?.message;
  const add = (): void => append({ weekdays: [], start: null, end: null }, { shouldFocus: false });

  return (
    <Card title={t('services.hours.title')}>
      <Copy variant="small" color="muted">
        {t('services.hours.zone', { zone: zoneLabel(timeZone) })}
      </Copy>
      {!!problem && <Notice tone="danger" message={problem} />}
      {fields.length === 0 && <Notice tone="warning" message={t('services.hours.none')} />}
      {fields.map((field, index) => (
        <Fragment key={field.id}>
          <HoursFields form={form} index={index} onRemove={() => remove(index)} />
          <Divider />
        </Fragment>
      ))}
      {fields.length < MOST_GROUPS && <Button kind="quiet" icon="add" label={t('services.hours.add')} onPress={add} />}
    </Card>
  );
}
