import { LIMITS } from '@storefront/core/rules/limits';
import { t } from 'i18next';
import { Fragment, type ReactElement } from 'react';
import { useFieldArray, useFormState, type UseFormReturn } from 'react-hook-form';
import { Button } from '../Button';
import { Card, Divider } from '../Card';
import { Hint } from '../Copy';
import { Notice } from '../Notice';
import { useShop } from '../../contexts/shop';
import { zoneLabel } from '../../utils/timeZones';
import { HoursFields, type HoursValues } from './HoursFields';

/** Each group of hours can hold a slot for every weekday. */
const MOST_GROUPS = Math.floor(LIMITS.slots / 7);

interface Props<T extends HoursValues> {
  form: UseFormReturn<T>;
  title: string;
  /** Says what having no hours means. */
  whenEmpty: ReactElement;
}

export function WeeklyHoursCard<T extends HoursValues>({ form: wholeForm, title, whenEmpty }: Props<T>): ReactElement {
  // react-hook-form cannot type a part of a form.
  const form = wholeForm as unknown as UseFormReturn<HoursValues>;
  const { timeZone } = useShop();
  // `rules` registers the list itself, so that it follows the server even while it is empty.
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'hours', rules: {} });
  const problem = useFormState({ control: form.control, name: 'hours' }).errors.hours?.message;
  const add = (): void => append({ weekdays: [], start: null, end: null }, { shouldFocus: false });

  return (
    <Card title={title}>
      <Hint>{t('services.hours.zone', { zone: zoneLabel(timeZone) })}</Hint>
      {!!problem && <Notice tone="danger" message={problem} />}
      {fields.length === 0 && whenEmpty}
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
