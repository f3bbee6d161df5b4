import type { ShopService } from '@storefront/core/contract/services';
import { LIMITS } from '@storefront/core/rules/limits';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { AwaitRead } from '../../components/AwaitRead';
import { FormCard } from '../../components/Card';
import { DeleteButton } from '../../components/DeleteButton';
import { AmountField } from '../../components/form/AmountField';
import { SaveButton } from '../../components/form/SaveButton';
import { SwitchField } from '../../components/form/SwitchField';
import { TaxRateField } from '../../components/form/TaxRateField';
import { TextField } from '../../components/form/TextField';
import { WeeklyHoursCard } from '../../components/form/WeeklyHoursCard';
import { WholeNumberField } from '../../components/form/WholeNumberField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useRead } from '../../hooks/data/useRead';
import { useScreenTitle } from '../../hooks/ui/useScreenTitle';
import type { StackProps } from '../../navigation/routes';
import { SameTimeQuestion } from './SameTimeQuestion';
import { useServiceEditor } from './useServiceEditor';

function ServiceForm({ service }: { service?: ShopService }): ReactElement {
  const { form, leaveDialog, onSameTimeAnswered, save, saving, remove, removing } = useServiceEditor(service);
  const { control } = form;
  const inMinutes = { control, unit: t('services.minutesUnit') };

  return (
    <Screen footer={<SaveButton form={form} progress={saving} onPress={save} />}>
      <FormCard>
        <TextField control={control} name="name" label={t('services.name')} />
        <TextField control={control} name="description" label={t('services.description')} kind="note" optional />
        <AmountField control={control} name="price" label={t('services.price')} />
        <TaxRateField control={control} name="taxRateId" />
        <SwitchField control={control} name="active" label={t('services.active')} hint={t('services.activeHint')} />
      </FormCard>
      <FormCard>
        <WholeNumberField
          {...inMinutes}
          name="durationMin"
          label={t('services.duration')}
          least={LIMITS.minDuration}
          most={LIMITS.maxDuration}
        />
        <WholeNumberField
          {...inMinutes}
          name="bufferMin"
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
      {service && (
        <DeleteButton
          label={t('services.delete')}
          question={t('services.deleteTitle', { name: service.name })}
          consequence={t('services.deleteMessage')}
          progress={removing}
          onConfirm={remove}
        />
      )}
      {onSameTimeAnswered && <SameTimeQuestion onAnswered={onSameTimeAnswered} />}
      {leaveDialog}
    </Screen>
  );
}

export default function ServiceEditorScreen({ route }: StackProps<'ServiceEditor'>): ReactElement {
  const serviceId = route.params?.serviceId ?? '';
  const read = useRead('GET /stores/:id/services/:serviceId', { params: { serviceId }, enabled: serviceId !== '' });
  useScreenTitle(serviceId ? undefined : t('services.newTitle'));

  return serviceId ? <AwaitRead read={read}>{service => <ServiceForm key={service.id} service={service} />}</AwaitRead> : <ServiceForm />;
}
