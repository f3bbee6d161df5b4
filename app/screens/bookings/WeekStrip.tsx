import { addDays, daysBetween, weekFrom } from '@storefront/core/rules/time/days';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Copy } from '../../components/Copy';
import { IconButton } from '../../components/IconButton';
import { Stack } from '../../components/Stack';
import { Tappable } from '../../components/Tappable';
import { useFormats } from '../../contexts/shop';
import { RADIUS, SIZE, SPACE, themedStyles } from '../../utils/theme';

interface Props {
  today: string;
  value: string;
  isOpen: (day: string) => boolean;
  onChange: (day: string) => void;
}

/** Seven days at a time, counted from today. The arrows keep the weekday. */
export function WeekStrip({ today, value, isOpen, onChange }: Props): ReactElement {
  const styles = useStyles();
  const { calendar } = useFormats();
  const weeksAhead = Math.floor(daysBetween(today, value) / 7);

  return (
    <Stack gap="xs">
      <Stack row gap="xs">
        <Copy bold style={styles.fill}>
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

const useStyles = themedStyles(colors => ({
  fill: { flex: 1 },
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
}));
