import type { InputOf } from '@storefront/core/contract/endpoints';
import type { ShopService } from '@storefront/core/contract/services';
import { clockTimeAt, minutesIntoDay } from '@storefront/core/rules/clockTime';
import type { Refusal } from '@storefront/core/rules/refusal';
import { t } from 'i18next';
import { useEffect, useEffectEvent } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { showToast } from '../services/toasts';
import { failureReason } from '../utils/failureReason';
import { showFieldErrors } from '../utils/formErrors';
import { useWrite, type WriteProgress } from './useWrite';

/** The slots that share their times, which is how a seller thinks of them. Times are minutes after midnight. */
interface Hours {
  weekdays: number[];
  start: number | null;
  end: number | null;
}

export interface ServiceValues extends Pick<ShopService, 'name' | 'description' | 'active'> {
  price: number | null;
  durationMin: number | null;
  bufferMin: number | null;
  capacity: number | null;
  hours: Hours[];
}

interface ServiceEditor {
  form: UseFormReturn<ServiceValues>;
  save: () => void;
  saving: WriteProgress;
  remove: () => void;
  removing: WriteProgress;
}

const NEW_SERVICE: ServiceValues = {
  name: '',
  description: '',
  price: null,
  durationMin: 60,
  bufferMin: 0,
  capacity: 1,
  active: true,
  hours: [{ weekdays: [1, 2, 3, 4, 5], start: 9 * 60, end: 17 * 60 }],
};

function valuesOf({ name, description, price, durationMin, bufferMin, capacity, active, slots }: ShopService): ServiceValues {
  const hours = new Map<string, Hours>();
  for (const { weekday, start, end } of slots) {
    const weekdays = [...new Set([...(hours.get(start + end)?.weekdays ?? []), weekday])].sort();
    hours.set(start + end, { weekdays, start: minutesIntoDay(start), end: minutesIntoDay(end) });
  }
  return { name, description, price, durationMin, bufferMin, capacity, active, hours: [...hours.values()] };
}

function bodyOf({ hours, price, durationMin, bufferMin, capacity, ...rest }: ServiceValues): InputOf<'POST /stores/:id/services'> {
  const slots = hours.flatMap(({ weekdays, start, end }) =>
    weekdays.map(weekday => ({ weekday, start: clockTimeAt(Number(start)), end: clockTimeAt(Number(end)) }))
  );
  return { ...rest, slots, price: Number(price), durationMin: Number(durationMin), bufferMin: bufferMin ?? 0, capacity: Number(capacity) };
}

/** With no service, it adds one. `onFinished` runs after a save or a delete. */
export function useServiceEditor(service: ShopService | undefined, onFinished: () => void): ServiceEditor {
  const form = useForm({ defaultValues: service ? valuesOf(service) : NEW_SERVICE });
  const { isDirty } = form.formState;

  // The form may have opened on a saved copy that is out of date.
  const showLatest = useEffectEvent((latest: ShopService) => isDirty || form.reset(valuesOf(latest)));
  useEffect(() => void (service && showLatest(service)), [service]);

  const finishWith = (title: string) => (): void => {
    showToast({ title });
    onFinished();
  };
  const onRefused = (refusal: Refusal): boolean => {
    if (refusal.code !== 'over_capacity') return showFieldErrors(form, refusal);
    const lowered = Number(form.getValues('capacity')) < Number(service?.capacity);
    form.setError(lowered ? 'capacity' : 'bufferMin', { message: failureReason(refusal) }, { shouldFocus: true });
    return true;
  };
  const add = useWrite('POST /stores/:id/services', { refresh: ['/services'], onDone: finishWith(t('common.saved')), onRefused });
  const edit = useWrite('PATCH /stores/:id/services/:serviceId', {
    refresh: ['/services'],
    onDone: finishWith(t('common.saved')),
    onRefused,
  });
  const removing = useWrite('DELETE /stores/:id/services/:serviceId', {
    refresh: ['/services'],
    onDone: finishWith(t('services.deleted')),
  });

  const params = { serviceId: service?.id ?? '' };
  return {
    form,
    save: form.handleSubmit(values => (service ? edit.run({ params, body: bodyOf(values) }) : add.run({ body: bodyOf(values) }))),
    saving: service ? edit : add,
    remove: () => void removing.run({ params }),
    removing,
  };
}
