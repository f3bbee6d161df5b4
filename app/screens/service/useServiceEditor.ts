import type { InputOf } from '@storefront/core/contract/endpoints';
import type { ShopService } from '@storefront/core/contract/services';
import type { Refusal } from '@storefront/core/rules/refusal';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useShop } from '../../contexts/shop';
import type { RoutePart } from '../../services/api/reads';
import { failureReason } from '../../utils/failureReason';
import { showFieldErrors } from '../../utils/formErrors';
import { hoursOf, mergeHours, slotsOf, type Hours } from '../../utils/weeklyHours';
import { useLatest, useRead } from '../../hooks/data/useRead';
import { useEditorExit } from '../../hooks/forms/useEditorExit';
import { useRecordForm, type RecordForm } from '../../hooks/forms/useRecordForm';
import { useWrite, type WriteProgress } from '../../hooks/data/useWrite';

type ServiceBody = InputOf<'POST /stores/:id/services'>;

interface ServiceValues extends Pick<ShopService, 'name' | 'description' | 'taxRateId' | 'active'> {
  price: number | null;
  durationMin: number | null;
  bufferMin: number | null;
  capacity: number | null;
  hours: Hours[];
}

interface ServiceEditor {
  form: RecordForm<ServiceValues>['form'];
  leaveDialog: ReactElement;
  /** Set while the shop is to be asked whether its services can run at the same time. It ends the editor. */
  onSameTimeAnswered?: () => void;
  save: () => void;
  saving: WriteProgress;
  remove: () => void;
  removing: WriteProgress;
}

const NEW_SERVICE: ServiceValues = {
  name: '',
  description: '',
  price: null,
  taxRateId: null,
  durationMin: 60,
  bufferMin: 0,
  capacity: 1,
  active: true,
  hours: [{ weekdays: [1, 2, 3, 4, 5], start: 9 * 60, end: 17 * 60 }],
};

function valuesOf({ name, description, price, taxRateId, durationMin, bufferMin, capacity, active, slots }: ShopService): ServiceValues {
  return { name, description, price, taxRateId, durationMin, bufferMin, capacity, active, hours: hoursOf(slots) };
}

/** For a form that has passed validation, so only the buffer can be blank. */
function bodyOf({ hours, bufferMin, ...rest }: Partial<ServiceValues>): ServiceBody {
  return { ...rest, ...(hours && { slots: slotsOf(hours) }), ...(bufferMin !== undefined && { bufferMin: bufferMin ?? 0 }) } as ServiceBody;
}

/** With no service, it adds one. */
export function useServiceEditor(service: ShopService | undefined): ServiceEditor {
  const params = { serviceId: service?.id ?? '' };
  const latest = useLatest('GET /stores/:id/services/:serviceId', service && { params }, valuesOf);
  const { form, changes } = useRecordForm(service ? valuesOf(service) : NEW_SERVICE, { latest, merge: { hours: mergeHours } });
  const exit = useEditorExit(form.formState.isDirty);

  const onRefused = (refusal: Refusal): boolean => {
    if (refusal.code !== 'over_capacity') return showFieldErrors(form, refusal);
    const lowered = Number(form.getValues('capacity')) < Number(service?.capacity);
    form.setError(lowered ? 'capacity' : 'bufferMin', { message: failureReason(refusal) }, { shouldFocus: true });
    return true;
  };
  const refresh: RoutePart[] = ['/services'];
  const finish = (): void => exit.finish(t('common.saved'));
  const { bookingCapacitySetAt } = useShop();
  const offered = useRead('GET /stores/:id/services', { query: { limit: 2 }, enabled: !service }).data?.items ?? [];
  const [isAsking, setIsAsking] = useState(false);
  function onAdded({ id }: ShopService): void {
    if (!bookingCapacitySetAt && offered.some(other => other.id !== id)) setIsAsking(true);
    else finish();
  }
  const add = useWrite('POST /stores/:id/services', { refresh, onRefused, onDone: onAdded });
  const edit = useWrite('PATCH /stores/:id/services/:serviceId', { refresh, onRefused, onDone: finish });
  const removing = useWrite('DELETE /stores/:id/services/:serviceId', { refresh, onDone: () => exit.finish(t('services.deleted')) });

  return {
    form,
    leaveDialog: exit.dialog,
    onSameTimeAnswered: isAsking ? finish : undefined,
    save: form.handleSubmit(values => (service ? edit.run({ params, body: bodyOf(changes()) }) : add.run({ body: bodyOf(values) }))),
    saving: service ? edit : add,
    remove: () => void removing.run({ params }),
    removing,
  };
}
