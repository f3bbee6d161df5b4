import { LIMITS } from '@storefront/core/rules/limits';
import { t } from 'i18next';
import { useEffect, type ReactElement } from 'react';
import { AwaitRead } from '../../components/AwaitRead';
import { EmptyState } from '../../components/EmptyState';
import { usePagedList } from '../../hooks/data/usePagedList';
import type { StackProps } from '../../navigation/routes';
import { NewBookingForm } from './NewBookingForm';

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
