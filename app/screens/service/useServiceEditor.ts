import type { InputOf } from '@storefront/core/contract/endpoints';
import type { ShopService, WeeklyHours } from '@storefront/core/contract/services';
import { clockTimeAt, minutesIntoDay } from '@storefront/core/rules/time/clockTime';
import type { Refusal } from '@storefront/core/rules/refusal';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { RoutePart } from '../../services/api/reads';
import { failureReason } from '../../utils/failureReason';
import { showFieldErrors } from '../../utils/formErrors';
import { useEditorExit } from '../../hooks/forms/useEditorExit';
import { useRecordForm } from '../../hooks/forms/useRecordForm';
import { useWrite, type WriteProgress } from '../../hooks/data/useWrite';

type ServiceBody = InputOf<'POST /stores/:id/services'>;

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
  leaveDialog: ReactElement;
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

const slotsOf = (hours: Hours[]): WeeklyHours[] =>
  hours.flatMap(({ weekdays, start, end }) =>
    weekdays.map(weekday => ({ weekday, start: clockTimeAt(Number(start)), end: clockTimeAt(Number(end)) }))
  );

/** For a form that has passed validation, so only the buffer can be blank. */
function bodyOf({ hours, bufferMin, ...rest }: Partial<ServiceValues>): ServiceBody {
  return { ...rest, ...(hours && { slots: slotsOf(hours) }), ...(bufferMin !== undefined && { bufferMin: bufferMin ?? 0 }) } as ServiceBody;
}

/** With no service, it adds one. */
export function useServiceEditor(service: ShopService | undefined): ServiceEditor {
  const { form, changes } = useRecordForm(service ? valuesOf(service) : NEW_SERVICE);
  const exit = useEditorExit(form.formState.isDirty);

  const onRefused = (refusal: Refusal): boolean => {
    if (refusal.code !== 'over_capacity') return showFieldErrors(form, refusal);
    const lowered = Number(form.getValues('capacity')) < Number(service?.capacity);
    form.setError(lowered ? 'capacity' : 'bufferMin', { message: failureReason(refusal) }, { shouldFocus: true });
    return true;
  };
  const refresh: RoutePart[] = ['/services'];
  const saving = { refresh, onRefused, onDone: () => exit.finish(t('common.saved')) };
  const add = useWrite('POST /stores/:id/services', saving);
  const edit = useWrite('PATCH /stores/:id/services/:serviceId', saving);
  const removing = useWrite('DELETE /stores/:id/services/:serviceId', { refresh, onDone: () => exit.finish(t('services.deleted')) });

  const params = { serviceId: service?.id ?? '' };
  return {
    form,
    leaveDialog: exit.dialog,
    save: form.handleSubmit(values => (service ? edit.run({ params, body: bodyOf(changes()) }) : add.run({ body: bodyOf(values) }))),
    saving: service ? edit : add,
    remove: () => void removing.run({ params }),
    removing,
  };
}
