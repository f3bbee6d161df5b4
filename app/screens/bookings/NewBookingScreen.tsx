import { StackActions } from '@react-navigation/native';
import type { ShopService } from '@storefront/core/contract/services';
import { LIMITS } from '@storefront/core/rules/limits';
import { t } from 'i18next';
import { useEffect, useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { AwaitRead } from '../../components/AwaitRead';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Hint } from '../../components/Copy';
import { CustomerEntry } from '../../components/customers/CustomerEntry';
import { Dropdown } from '../../components/Dropdown';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useServices } from '../../contexts/services';
import { useFormats } from '../../contexts/shop';
import { usePagedList } from '../../hooks/data/usePagedList';
import { useWrite } from '../../hooks/data/useWrite';
import { useLeaveGuard } from '../../hooks/forms/useLeaveGuard';
import type { StackProps } from '../../navigation/routes';
import { refreshReads } from '../../services/api/reads';
import { showToast } from '../../services/toasts';
import { namedCustomer, NO_CUSTOMER } from '../../utils/customerValues';
import { showFieldErrors } from '../../utils/failureReason';
import { TimeChooser } from './TimeChooser';
import { BOOKING_READS, bookingKey } from './useBookingStep';

function NewBookingForm({ services }: { services: ShopService[] }): ReactElement | null {
  const { cache } = useServices();
  const { money, dateTime } = useFormats();
  const form = useForm({ defaultValues: { customer: NO_CUSTOMER } });
  const guard = useLeaveGuard(form.formState.isDirty);
  const [chosen, setChosen] = useState<{ serviceId?: string; start?: string }>({});

  const create = useWrite('POST /stores/:id/bookings', {
    refresh: BOOKING_READS,
    onDone(booking) {
      cache.setQueryData(bookingKey(booking.id), booking);
      showToast({ title: t('bookings.done.confirm'), detail: booking.customerName });
      guard.leave(StackActions.replace('BookingDetail', { bookingId: booking.id }));
    },
    onRefused(refusal) {
      refreshReads(cache, BOOKING_READS);
      return showFieldErrors(form, refusal);
    },
  });

  const service = services.find(({ id }) => id === chosen.serviceId) ?? services[0];
  if (!service) return null;
  const serviceId = service.id;
  const start = chosen.serviceId === serviceId ? chosen.start : undefined;
  const choose = (time?: string): void => setChosen({ serviceId, start: time });
  const footer = (
    <Button
      label={start ? t('bookings.book', { when: dateTime(start) }) : t('bookings.chooseTime')}
      disabled={!start}
      progress={create}
      onPress={form.handleSubmit(({ customer }) => start && create.run({ body: { serviceId, start, ...namedCustomer(customer) } }))}
    />
  );

  return (
    <Screen footer={footer}>
      <FormProvider {...form}>
        <CustomerEntry />
      </FormProvider>
      <Card title={t('bookings.service')}>
        <Dropdown
          label={t('bookings.service')}
          choices={services.map(({ id, name }) => ({ value: id, label: name }))}
          value={serviceId}
          onChange={id => setChosen({ serviceId: id })}
        />
        <Hint>{t('bookings.serviceTerms', { minutes: service.durationMin, price: money(service.price) })}</Hint>
      </Card>
      <Card>
        <TimeChooser key={serviceId} serviceId={serviceId} slots={service.slots} value={start} onChange={choose} />
      </Card>
      {guard.dialog}
    </Screen>
  );
}

export default function NewBookingScreen({ navigation }: StackProps<'NewBooking'>): ReactElement {
  const list = usePagedList('GET /stores/:id/services', { query: { active: true, limit: LIMITS.pageSize } });
  // Loads all pages, since the dropdown lists every service.
  useEffect(() => void (list.error || list.loadMore()));
  const addService = { label: t('catalog.services.add'), onPress: () => navigation.navigate('ServiceEditor') };

  return (
    <AwaitRead read={list}>
      {services =>
        services.length > 0 ? (
          <NewBookingForm services={services} />
        ) : (
          <EmptyState icon="event" title={t('bookings.noServices')} message={t('bookings.noServicesHint')} action={addService} />
        )
      }
    </AwaitRead>
  );
}
