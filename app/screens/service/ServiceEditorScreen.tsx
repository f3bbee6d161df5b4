import type { InputOf } from '@storefront/core/contract/endpoints';
import type { ShopService } from '@storefront/core/contract/services';
import { LIMITS } from '@storefront/core/rules/limits';
import type { Refusal } from '@storefront/core/rules/refusal';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { AwaitRead } from '../../components/AwaitRead';
import { FormCard } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { DeleteButton, deleteWords } from '../../components/DeleteButton';
import { SwitchField, TaxRateField } from '../../components/form/ChoiceFields';
import { AmountField, DurationField, WholeNumberField } from '../../components/form/NumberFields';
import { SaveButton } from '../../components/form/SaveButton';
import { TextField } from '../../components/form/TextField';
import { WeeklyHoursCard } from '../../components/form/WeeklyHoursCard';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useShop } from '../../contexts/shop';
import { useLatest, useRead } from '../../hooks/data/useRead';
import { useStoreEdit } from '../../hooks/data/useStoreEdit';
import { useWrite } from '../../hooks/data/useWrite';
import { filledIn, useEditor } from '../../hooks/forms/useEditor';
import { useScreenTitle } from '../../hooks/ui/useHeader';
import type { StackProps } from '../../navigation/routes';
import { failureReason } from '../../utils/failureReason';
import { hoursOf, mergeHours, OFFICE_HOURS, slotsOf, type Hours } from '../../utils/weeklyHours';

type ServiceBody = InputOf<'POST /stores/:id/services'>;

/** A number is null while its field is blank. */
type ServiceValues = Pick<ShopService, 'name' | 'description' | 'taxRateId' | 'active'> &
  Record<'price' | 'durationMin' | 'bufferMin' | 'capacity', number | null> & { hours: Hours[] };

const NEW_SERVICE: ServiceValues = {
  name: '',
  description: '',
  price: null,
  taxRateId: null,
  durationMin: 60,
  bufferMin: 0,
  capacity: 1,
  active: true,
  hours: OFFICE_HOURS,
};

const valuesOf = (service: ShopService): ServiceValues => filledIn(NEW_SERVICE, { ...service, hours: hoursOf(service.slots) });

/** For a form that has passed validation, so only the buffer can be blank. */
function bodyOf({ hours, bufferMin, ...rest }: Partial<ServiceValues>): ServiceBody {
  return { ...rest, ...(hours && { slots: slotsOf(hours) }), ...(bufferMin !== undefined && { bufferMin: bufferMin ?? 0 }) } as ServiceBody;
}

/** Asked once, when a shop has saved a further service, since one person cannot give two at once. */
function SameTimeQuestion({ onAnswered }: { onAnswered: () => void }): ReactElement {
  const save = useStoreEdit();
  const answer = (bookingCapacity: number | null): void =>
    // No limit is the default, so that answer holds even if it cannot be saved.
    void save.run({ body: { bookingCapacity } }).then(({ ok }) => (ok || !bookingCapacity) && onAnswered());
  return (
    <ConfirmDialog
      visible
      kind="primary"
      title={t('bookings.capacity.question')}
      message={t('bookings.capacity.explanation')}
      confirmLabel={t('bookings.capacity.oneAtATime')}
      cancelLabel={t('bookings.capacity.together')}
      progress={save}
      onConfirm={() => answer(1)}
      onCancel={() => answer(null)}
    />
  );
}

function ServiceForm({ service }: { service?: ShopService }): ReactElement {
  const params = { serviceId: service?.id ?? '' };
  const { form, changes, guard, outcome } = useEditor(service ? valuesOf(service) : NEW_SERVICE, {
    refresh: ['/services'],
    latest: useLatest('GET /stores/:id/services/:serviceId', service && { params }, valuesOf),
    merge: { hours: mergeHours },
  });
  const { control } = form;
  const { bookingCapacitySetAt } = useShop();
  const offered = useRead('GET /stores/:id/services', { query: { limit: 2 }, enabled: !service }).data?.items ?? [];
  const [isAsking, setIsAsking] = useState(false);

  function onAdded({ id }: ShopService): void {
    if (!bookingCapacitySetAt && offered.some(other => other.id !== id)) setIsAsking(true);
    else outcome.onDone();
  }
  function onRefused(refusal: Refusal): boolean {
    if (refusal.code !== 'over_capacity') return outcome.onRefused(refusal);
    const lowered = Number(form.getValues('capacity')) < Number(service?.capacity);
    form.setError(lowered ? 'capacity' : 'bufferMin', { message: failureReason(refusal) }, { shouldFocus: true });
    return true;
  }
  const add = useWrite('POST /stores/:id/services', { ...outcome, onRefused, onDone: onAdded });
  const edit = useWrite('PATCH /stores/:id/services/:serviceId', { ...outcome, onRefused });
  const remove = useWrite('DELETE /stores/:id/services/:serviceId', { ...outcome, onDone: () => guard.finish(t('services.deleted')) });
  const save = form.handleSubmit(values => (service ? edit.run({ params, body: bodyOf(changes()) }) : add.run({ body: bodyOf(values) })));

  return (
    <Screen footer={<SaveButton form={form} progress={service ? edit : add} onPress={save} />}>
      <FormCard>
        <TextField control={control} name="name" label={t('catalog.editor.name')} />
        <TextField control={control} name="description" label={t('catalog.editor.description')} kind="note" optional />
        <AmountField control={control} name="price" label={t('catalog.editor.price')} />
        <TaxRateField control={control} name="taxRateId" />
        <SwitchField control={control} name="active" label={t('catalog.editor.active')} hint={t('services.activeHint')} />
      </FormCard>
      <FormCard>
        <DurationField control={control} name="durationMin" />
        <WholeNumberField
          control={control}
          name="bufferMin"
          unit={t('services.minutesUnit')}
          label={t('services.buffer')}
          hint={t('services.bufferHint')}
          most={LIMITS.bufferMin}
          optional
        />
        <WholeNumberField
          control={control}
          name="capacity"
          label={t('services.capacity')}
          hint={t('services.capacityHint')}
          least={1}
          most={LIMITS.quantity}
        />
      </FormCard>
      <WeeklyHoursCard
        form={form}
        title={t('services.hours.title')}
        whenEmpty={<Notice tone="warning" message={t('services.hours.none')} />}
      />
      {service && <DeleteButton {...deleteWords('services', service.name)} progress={remove} onConfirm={() => remove.run({ params })} />}
      {isAsking && <SameTimeQuestion onAnswered={outcome.onDone} />}
      {guard.dialog}
    </Screen>
  );
}

export default function ServiceEditorScreen({ route }: StackProps<'ServiceEditor'>): ReactElement {
  const serviceId = route.params?.serviceId ?? '';
  const read = useRead('GET /stores/:id/services/:serviceId', { params: { serviceId }, enabled: serviceId !== '' });
  useScreenTitle(serviceId ? undefined : t('services.newTitle'));

  return serviceId ? <AwaitRead read={read}>{service => <ServiceForm key={service.id} service={service} />}</AwaitRead> : <ServiceForm />;
}
