import { LIMITS } from '@storefront/core/rules/limits';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { WholeNumberField } from '../../components/form/WholeNumberField';
import { useStoreForm } from '../../hooks/forms/useStoreForm';
import { FormSheet } from './FormSheet';

export function CapacitySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { form, changes, save } = useStoreForm(({ bookingCapacity }) => ({ bookingCapacity }));
  return (
    <FormSheet
      title={t('bookings.capacity.title')}
      form={form}
      progress={save}
      onSave={() => save.run({ body: changes() })}
      onClose={onClose}
    >
      <WholeNumberField
        optional
        control={form.control}
        name="bookingCapacity"
        least={1}
        most={LIMITS.quantity}
        label={t('bookings.capacity.field')}
        hint={t('bookings.capacity.hint')}
      />
    </FormSheet>
  );
}
