import type { WeeklyHours } from '@storefront/core/contract/services';
import { weekFrom } from '@storefront/core/rules/time/days';
import { t } from 'i18next';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AwaitRead } from '../../components/AwaitRead';
import { Notice } from '../../components/Notice';
import { Stack } from '../../components/Stack';
import { useFormats } from '../../contexts/shop';
import { useRead } from '../../hooks/data/useRead';
import { useStoreDay } from '../../hooks/ui/useStoreDay';
import { TimeGrid } from './TimeGrid';
import { WeekStrip } from './WeekStrip';

interface Props {
  serviceId: string;
  slots: readonly WeeklyHours[] | undefined;
  /** A booking that is being moved. Its own place counts as free. */
  moving?: { bookingId: string; day: string };
  value: string | undefined;
  onChange: (start: string | undefined) => void;
}

const weekdaysOf = ({ weekday, start, end }: WeeklyHours): number[] =>
  end < start && end !== '00:00' ? [weekday, (weekday + 1) % 7] : [weekday];

/** A day, and then one of the times that are free on it. */
export function TimeChooser({ serviceId, slots, moving, value, onChange }: Props): ReactElement {
  const { calendar } = useFormats();
  const { today } = useStoreDay();
  const isOpen = (day: string): boolean => slots?.some(slot => weekdaysOf(slot).includes(new Date(day).getUTCDay())) ?? true;
  const [day, setDay] = useState(() => (moving && moving.day >= today ? moving.day : (weekFrom(today).find(isOpen) ?? today)));
  const read = useRead('GET /stores/:id/services/:serviceId/free-times', {
    params: { serviceId },
    query: { day, bookingId: moving?.bookingId },
  });

  // A chosen time is dropped when the day changes, and when someone else takes it.
  const stillFree = value === undefined || read.data?.starts.includes(value);
  useEffect(() => {
    if (!stillFree) onChange(undefined);
  }, [stillFree, onChange]);

  return (
    <Stack>
      <WeekStrip today={today} value={day} isOpen={isOpen} onChange={setDay} />
      <Stack style={styles.times}>
        <AwaitRead read={read}>
          {({ starts }) =>
            starts.length === 0 ? (
              <Notice tone="neutral" icon="event-busy" message={t('bookings.noTimes', { date: calendar.date(day) })} />
            ) : (
              <TimeGrid starts={starts} value={value} onChange={onChange} />
            )
          }
        </AwaitRead>
      </Stack>
    </Stack>
  );
}

// Keeps the days from jumping about while each one's times load.
const styles = StyleSheet.create({ times: { minHeight: 176 } });
