import type { ShopBooking } from '@storefront/core/contract/bookings';
import type { WeeklyHours } from '@storefront/core/contract/services';
import { addDays, daysBetween, weekFrom } from '@storefront/core/rules/time/days';
import { t } from 'i18next';
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { AwaitRead } from '../../components/AwaitRead';
import { Chip } from '../../components/Chip';
import { Copy } from '../../components/Copy';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Stack } from '../../components/Stack';
import { Tappable } from '../../components/Tappable';
import { useFormats } from '../../contexts/shop';
import { useRead } from '../../hooks/data/useRead';
import { useStoreDay } from '../../hooks/ui/useClock';
import { RADIUS, SIZE, SPACE, themedStyles } from '../../utils/theme';

const NARROWEST_COLUMN = 104;

interface Props {
  serviceId: string;
  slots: readonly WeeklyHours[] | undefined;
  /** A booking that is being moved. Its own place counts as free. */
  moving?: ShopBooking;
  value: string | undefined;
  onChange: (start: string | undefined) => void;
}

interface WeekProps {
  today: string;
  value: string;
  isOpen: (day: string) => boolean;
  onChange: (day: string) => void;
}

/** Seven days at a time, counted from today. The arrows keep the weekday. */
function WeekStrip({ today, value, isOpen, onChange }: WeekProps): ReactElement {
  const styles = useStyles();
  const { calendar } = useFormats();
  const weeksAhead = Math.floor(daysBetween(today, value) / 7);

  return (
    <Stack gap="xs">
      <Stack row gap="xs">
        <Copy bold grow>
          {calendar.month(value)}
        </Copy>
        <IconButton
          icon="chevron-left"
          label={t('bookings.earlierWeek')}
          disabled={weeksAhead <= 0}
          onPress={() => onChange(addDays(value, -7))}
        />
        <IconButton icon="chevron-right" label={t('bookings.laterWeek')} onPress={() => onChange(addDays(value, 7))} />
      </Stack>
      <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrolled}>
        <View role="radiogroup" aria-label={t('bookings.day')} style={styles.week}>
          {weekFrom(addDays(today, weeksAhead * 7)).map(day => {
            const chosen = day === value;
            const closed = !chosen && !isOpen(day);
            return (
              <Tappable
                key={day}
                role="radio"
                aria-label={calendar.date(day)}
                aria-checked={chosen}
                disabled={closed}
                fades={chosen}
                onPress={() => onChange(day)}
                style={[styles.day, chosen && styles.chosen, closed && styles.closed]}
              >
                <Copy variant="caption" color={chosen ? 'onFill' : 'muted'}>
                  {calendar.weekday(day)}
                </Copy>
                <Copy variant="heading" color={chosen ? 'onFill' : 'text'}>
                  {calendar.dayOfMonth(day)}
                </Copy>
              </Tappable>
            );
          })}
        </View>
      </ScrollView>
    </Stack>
  );
}

/** Times in even columns, which are quicker to scan than a ragged row. */
function TimeGrid({ starts, value, onChange }: Pick<Props, 'value' | 'onChange'> & { starts: string[] }): ReactElement {
  const styles = useStyles();
  const { time } = useFormats();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(3 * NARROWEST_COLUMN);
  const columns = Math.max(1, Math.floor(width / (NARROWEST_COLUMN * fontScale)));
  const cell = { width: `${Math.floor(1000 / columns) / 10}%` } as const;

  return (
    <View
      role="radiogroup"
      aria-label={t('bookings.time')}
      style={styles.grid}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {starts.map(start => (
        <View key={start} style={[styles.cell, cell]}>
          <Chip role="radio" label={time(start)} selected={start === value} onPress={() => onChange(start)} />
        </View>
      ))}
    </View>
  );
}

const weekdaysOf = ({ weekday, start, end }: WeeklyHours): number[] =>
  end < start && end !== '00:00' ? [weekday, (weekday + 1) % 7] : [weekday];

/** A day, and then one of the times that are free on it. */
export function TimeChooser({ serviceId, slots, moving, value, onChange }: Props): ReactElement {
  const { calendar } = useFormats();
  const { today, dayOf } = useStoreDay();
  const ownDay = moving && dayOf(moving.start);
  const isOpen = (day: string): boolean => slots?.some(slot => weekdaysOf(slot).includes(new Date(day).getUTCDay())) ?? true;
  const [day, setDay] = useState(() => (ownDay && ownDay >= today ? ownDay : (weekFrom(today).find(isOpen) ?? today)));
  const read = useRead('GET /stores/:id/services/:serviceId/free-times', {
    params: { serviceId },
    query: { day, bookingId: moving?.id },
  });

  // A chosen time is dropped when the day changes, and when someone else takes it.
  const stillFree = value === undefined || read.data?.starts.includes(value);
  useEffect(() => {
    if (!stillFree) onChange(undefined);
  }, [stillFree, onChange]);

  return (
    <Stack>
      <WeekStrip today={today} value={day} isOpen={isOpen} onChange={setDay} />
      <Stack style={useStyles().times}>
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

const useStyles = themedStyles(colors => ({
  scrolled: { flexGrow: 1 },
  week: { flexGrow: 1, flexDirection: 'row' },
  day: {
    flexGrow: 1,
    minWidth: SIZE.target,
    alignItems: 'center',
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.md,
  },
  chosen: { backgroundColor: colors.primary },
  closed: { opacity: 0.35 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACE.xs },
  cell: { paddingHorizontal: SPACE.xs },
  // Keeps the days from jumping about while each one's times load.
  times: { minHeight: 176 },
}));
