import type { ReplyOf } from '@storefront/core/contract/endpoints';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Copy } from '../../../components/Copy';
import { Stack } from '../../../components/Stack';
import { RADIUS, SIZE, SPACE, themedStyles } from '../../../utils/theme';

const ORDERS_AT_FIRST = 5;
const ORDERS_PER_TAP = 50;

interface Props {
  item: ReplyOf<'GET /stores/:id/pick-list'>['items'][number];
  onOpenOrder: (orderId: string) => void;
}

/** One product: how many to gather, and which orders they go to. */
export function PickCard({ item, onOpenOrder }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [shown, setShown] = useState(ORDERS_AT_FIRST);
  const hidden = item.orders.length - shown;

  return (
    <Card testID="pick-item">
      <Stack row gap="md">
        <View style={styles.count}>
          <Copy center variant="figure" color="info">
            {item.qty}
          </Copy>
        </View>
        <Stack grow gap="none">
          <Copy variant="heading">{item.name}</Copy>
          {!!item.sku && (
            <Copy variant="small" color="muted">
              {item.sku}
            </Copy>
          )}
        </Stack>
      </Stack>
      <Stack row wrap gap="none" style={styles.orders}>
        {item.orders.slice(0, shown).map(order => (
          <Chip key={order.id} label={t('packing.orderUnits', order)} onPress={() => onOpenOrder(order.id)} />
        ))}
        {hidden > 0 && (
          <Chip icon="expand-more" label={t('packing.moreOrders', { count: hidden })} onPress={() => setShown(shown + ORDERS_PER_TAP)} />
        )}
      </Stack>
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  count: {
    minWidth: SIZE.control,
    minHeight: SIZE.control,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.md,
    backgroundColor: colors.tones.info.tint,
  },
  orders: { columnGap: SPACE.sm, marginBottom: -SPACE.xs },
}));
