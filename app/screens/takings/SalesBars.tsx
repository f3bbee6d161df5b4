import type { SalesChart, TakingsDays } from '@storefront/core/contract/takings';
import { addDays, daysBetween } from '@storefront/core/rules/time/days';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Caption, Copy, Hint } from '../../components/Copy';
import { Stack } from '../../components/Stack';
import { useFormats } from '../../contexts/shop';
import { useRead } from '../../hooks/data/useRead';
import type { StoreFormats } from '../../utils/formats';
import { SPACE, themedStyles } from '../../utils/theme';

const HEIGHT = 96;
const USUAL_HOURS = [8, 18];

const countFrom = (first: number, last: number): number[] => Array.from({ length: last - first + 1 }, (_, index) => first + index);
const monthIndex = (day: string): number => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7)) - 1;
const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** Each bar's name in the server's answer, and in words. Quiet hours and days keep their place. */
function barsOf({ unit, sales }: SalesChart, { from, to }: TakingsDays, formats: StoreFormats): [name: string, label: string][] {
  const names = Object.keys(sales).sort();
  if (unit === 'hour') {
    const hours = [...USUAL_HOURS, ...names.map(Number)];
    return countFrom(Math.min(...hours), Math.max(...hours)).map(hour => [twoDigits(hour), formats.timeOfDay(hour * 60)]);
  }
  if (unit === 'day')
    return countFrom(0, daysBetween(from, to)).map(count => [addDays(from, count), formats.calendar.date(addDays(from, count))]);
  // A period of years starts with its first sale.
  return countFrom(monthIndex(daysBetween(from, to) > 366 ? (names[0] ?? to) : from), monthIndex(to)).map(index => {
    const month = `${Math.floor(index / 12)}-${twoDigits((index % 12) + 1)}`;
    return [month, formats.calendar.month(`${month}-01`)];
  });
}

/** It keeps its height while it loads, so that the figures below it stay put. */
export function SalesBars({ days }: { days: TakingsDays }): ReactElement {
  const styles = useStyles();
  const formats = useFormats();
  const chart = useRead('GET /stores/:id/takings/chart', { query: days }).data;
  const bars = chart ? barsOf(chart, days, formats).map(([name, label]) => ({ name, label, amount: chart.sales[name] ?? 0 })) : [];
  const amounts = bars.map(bar => bar.amount);
  // Refunds can take an hour or a day below zero.
  const [highest, lowest] = [Math.max(0, ...amounts), Math.min(0, ...amounts)];
  const scale = HEIGHT / (highest - lowest || 1);
  const best = highest > 0 ? bars.find(bar => bar.amount === highest) : undefined;
  const title = chart ? t(`takings.chart.${chart.unit}`) : ' ';
  const spoken = bars.flatMap(({ label, amount }) => (amount === 0 ? [] : `${label} ${formats.money(amount)}`));

  return (
    <Stack gap="xs" style={styles.chart}>
      <Stack row spread wrap>
        <Hint>{title}</Hint>
        {best && <Copy variant="small">{t('takings.best', { when: best.label, amount: formats.money(best.amount) })}</Copy>}
      </Stack>
      <View accessible role="img" aria-label={[title, ...spoken].join(', ')} aria-hidden={!chart} style={styles.plot}>
        {bars.map(({ name, amount }) => {
          const size = { height: Math.max(2, Math.abs(amount) * scale), marginBottom: (Math.min(0, amount) - lowest) * scale };
          return (
            <View key={name} style={styles.slot}>
              <View style={[styles.bar, amount === 0 && styles.quiet, amount < 0 && styles.loss, size]} />
            </View>
          );
        })}
      </View>
      <Stack row spread>
        {[bars[0], bars.at(-1)].map((bar, index) => (
          <Caption key={index}>{bar?.label ?? ' '}</Caption>
        ))}
      </Stack>
    </Stack>
  );
}

const useStyles = themedStyles(colors => ({
  chart: { padding: SPACE.md, paddingTop: 12 },
  plot: { height: HEIGHT, flexDirection: 'row', alignItems: 'flex-end' },
  slot: { flex: 1, alignItems: 'center' },
  bar: { width: '72%', maxWidth: 48, borderRadius: 2, backgroundColor: colors.primary },
  quiet: { backgroundColor: colors.divider },
  loss: { backgroundColor: colors.danger },
}));
