import { daysBetween } from '@storefront/core/rules/time/days';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Hint } from '../../components/Copy';
import { FilterTabs } from '../../components/FilterTabs';
import { Screen } from '../../components/Screen';
import { WorkList } from '../../components/WorkList';
import { useFormats } from '../../contexts/shop';
import { useStoreDay } from '../../hooks/ui/useClock';
import { useHeaderButtons } from '../../hooks/ui/useHeader';
import { usePagedList } from '../../hooks/data/usePagedList';
import { useRead } from '../../hooks/data/useRead';
import type { StackProps } from '../../navigation/routes';
import { SPACE } from '../../utils/theme';
import { BookingCard } from './BookingCard';

const VIEWS = ['upcoming', 'pending', 'past', 'cancelled'] as const;

export default function BookingsScreen({ navigation, route }: StackProps<'Bookings'>): ReactElement {
  const formats = useFormats();
  const { today, dayOf } = useStoreDay();
  const view = VIEWS.find(known => known === route.params?.view) ?? 'upcoming';
  const list = usePagedList('GET /stores/:id/bookings', { query: { view } });
  const pending = useRead('GET /stores/:id/summary').data?.pendingBookings;
  const create = { label: t('titles.NewBooking'), onPress: () => navigation.navigate('NewBooking') };
  useHeaderButtons([{ icon: 'add', ...create }]);

  function heading(day: string): string {
    const ahead = daysBetween(today, day);
    if (ahead === 0 || ahead === 1) return t(ahead ? 'bookings.tomorrow' : 'bookings.today', { date: formats.calendar.date(day) });
    return day.slice(0, 4) === today.slice(0, 4) ? formats.calendar.date(day) : formats.day(day);
  }
  const tabs = VIEWS.map(value => ({ value, label: t(`bookings.views.${value}`), count: value === 'pending' ? pending : undefined }));

  return (
    <Screen scroll={false} top={<FilterTabs tabs={tabs} value={view} onChange={chosen => navigation.setParams({ view: chosen })} />}>
      <WorkList
        key={view}
        list={list}
        onAlertShown={route.params?.show && (() => navigation.setParams({ show: undefined }))}
        empty={{ icon: 'event', title: t(`bookings.empty.${view}.title`), message: t(`bookings.empty.${view}.message`), action: create }}
        renderRow={(booking, index) => {
          const day = dayOf(booking.start);
          const before = list.data?.[index - 1];
          return (
            <>
              {(!before || dayOf(before.start) !== day) && (
                <Hint bold role="heading" style={styles.day}>
                  {heading(day)}
                </Hint>
              )}
              <BookingCard key={booking.id} booking={booking} />
            </>
          );
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ day: { paddingVertical: SPACE.sm, paddingHorizontal: SPACE.xs } });
