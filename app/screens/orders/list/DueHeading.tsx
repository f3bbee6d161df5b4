import { useNavigation } from '@react-navigation/native';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { isLate, workDayOf, type StoreClock } from '@storefront/core/rules/orders/orderTimes';
import { storeDay } from '@storefront/core/rules/time/calendar';
import { t } from 'i18next';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Heading } from '../../../components/Copy';
import { Stack } from '../../../components/Stack';
import { useFormats } from '../../../contexts/shop';
import { dayName } from '../../../utils/dueWords';
import { SIZE } from '../../../utils/theme';

/** 'late', or a day. */
const dueGroupOf = (order: ShopOrder, clock: StoreClock): string => (isLate(order, clock.now) ? 'late' : workDayOf(order, clock));

interface Props {
  order: ShopOrder;
  above: ShopOrder | undefined;
  clock: StoreClock;
}

/** Stands above the first order of each group. Late orders are today's work, so those two groups share one pick list. */
export const DueHeading = memo(function DueHeading({ order, above, clock }: Props): ReactElement | null {
  const navigation = useNavigation();
  const formats = useFormats();
  const group = dueGroupOf(order, clock);
  if (above && dueGroupOf(above, clock) === group) return null;
  const [day, today] = [workDayOf(order, clock), storeDay(clock.now, clock.zone)];
  const name = group === 'late' ? t('due.late') : dayName(group, today, formats);
  return (
    <Stack row spread style={styles.heading}>
      <Heading color={group === 'late' ? 'danger' : 'text'}>{name}</Heading>
      {!(above && workDayOf(above, clock) === day) && (
        <Button
          compact
          kind="quiet"
          label={t('orders.pickList')}
          spokenLabel={day === today ? undefined : t('due.pickListFor', { day: name })}
          onPress={() => navigation.navigate('PickList', { day })}
        />
      )}
    </Stack>
  );
});

const styles = StyleSheet.create({ heading: { minHeight: SIZE.target } });
