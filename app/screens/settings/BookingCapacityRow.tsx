import { LIMITS } from '@storefront/core/rules/limits';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { WholeNumberField } from '../../components/form/WholeNumberField';
import { useShop } from '../../contexts/shop';
import { useRead } from '../../hooks/data/useRead';
import { useStoreForm } from '../../hooks/forms/useStoreForm';
import { FormSheet } from './FormSheet';
import { SheetRow } from './SheetRow';

function CapacitySheet({ onClose }: { onClose: () => void }): ReactElement {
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

/** Shown only to a shop that has services. */
export function BookingCapacityRow(): ReactElement | null {
  const count = useShop().bookingCapacity;
  const services = useRead('GET /stores/:id/services', { query: { limit: 1 } }).data?.items;
  if (!services?.length) return null;
  const subtitle = count ? t('bookings.capacity.most', { count }) : t('bookings.capacity.none');
  return <SheetRow icon="event" title={t('bookings.capacity.title')} subtitle={subtitle} opens={CapacitySheet} />;
}
