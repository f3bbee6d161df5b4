import { useNavigation } from '@react-navigation/native';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { isLate, workDayOf, type StoreClock } from '@storefront/core/rules/orders/orderTimes';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Copy } from '../../../components/Copy';
import { Stack } from '../../../components/Stack';
import { useFormats } from '../../../contexts/shop';
import { dayName } from '../../../utils/dueWords';
import { SIZE } from '../../../utils/theme';

/** 'late', or a day. */
export const dueGroupOf = (order: ShopOrder, clock: StoreClock): string => (isLate(order, clock.now) ? 'late' : workDayOf(order, clock));

export function DueHeading({ group, today }: { group: string; today: string }): ReactElement {
  const navigation = useNavigation();
  const formats = useFormats();
  const name = group === 'late' ? t('due.late') : dayName(group, today, formats);
  return (
    <Stack row spread style={styles.heading}>
      <Copy role="heading" variant="heading" color={group === 'late' ? 'danger' : 'text'}>
        {name}
      </Copy>
      {group !== 'late' && (
        <Button
          compact
          kind="quiet"
          label={t('orders.pickList')}
          spokenLabel={t('due.pickListFor', { day: name })}
          onPress={() => navigation.navigate('PickList', { day: group })}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ heading: { minHeight: SIZE.target } });
