import { useNavigation } from '@react-navigation/native';
import type { StockMove } from '@storefront/core/contract/products';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption, Copy } from '../../components/Copy';
import type { IconName } from '../../components/Icon';
import { CardRow, ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { ProductThumb } from '../../components/ProductThumb';
import { Screen } from '../../components/Screen';
import { StatusPill } from '../../components/StatusPill';
import { useFormats } from '../../contexts/shop';
import { usePagedList } from '../../hooks/data/usePagedList';
import { useRead } from '../../hooks/data/useRead';
import type { StackProps } from '../../navigation/routes';
import { SPACE } from '../../utils/theme';

const ICONS: Record<StockMove['cause'], IconName> = {
  opening: 'inventory-2',
  imported: 'upload-file',
  count: 'edit',
  found: 'edit',
  sold_before_count: 'edit',
  received: 'move-to-inbox',
  wasted: 'delete-outline',
  accept: 'receipt-long',
  handover: 'receipt-long',
  sale: 'point-of-sale',
  refund: 'undo',
  cancel: 'block',
  edit: 'swap-horiz',
  undo: 'undo',
};

const signed = (change: number): string => (change > 0 ? `+${change}` : String(change).replace('-', '−'));

function MoveRow({ move }: { move: StockMove }): ReactElement {
  const { navigate } = useNavigation();
  const { dateTime } = useFormats();
  const { cause, change, writtenOff, stockAfter, orderId, orderNumber } = move;
  const figures = (
    <View style={[styles.figures, !orderId && styles.inLine]}>
      <Copy variant="heading" color={change > 0 ? 'success' : 'text'}>
        {signed(change)}
      </Copy>
      <Caption>{t('catalog.inStock', { count: stockAfter })}</Caption>
    </View>
  );
  return (
    <CardRow
      icon={ICONS[cause]}
      tone={change > 0 ? 'success' : 'neutral'}
      title={t(`catalog.history.causes.${cause}`, { number: orderNumber ?? '' })}
      subtitle={dateTime(move.at)}
      trailing={figures}
      onPress={orderId ? () => navigate('OrderDetail', { orderId }) : undefined}
    >
      {writtenOff > 0 && <StatusPill tone="warning" label={t('catalog.history.writtenOff', { count: writtenOff })} />}
    </CardRow>
  );
}

export default function StockHistoryScreen({ route }: StackProps<'StockHistory'>): ReactElement {
  const params = { productId: route.params.productId };
  const product = useRead('GET /stores/:id/products/:productId', { params }).data;
  const moves = usePagedList('GET /stores/:id/products/:productId/stock-history', { params });
  const header = product && (
    <ListRow
      leading={<ProductThumb name={product.name} photo={product.photos[0]} />}
      title={product.name}
      subtitle={product.madeToOrder ? t('catalog.madeToOrder') : t('catalog.inStock', { count: product.stock })}
    />
  );
  const empty = { icon: 'history', title: t('catalog.history.empty') } as const;
  return (
    <Screen scroll={false}>
      <PagedList list={moves} header={header} renderRow={move => <MoveRow move={move} />} empty={empty} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-end' },
  // Leaves the room that a chevron takes, so that the figures form one column.
  inLine: { marginEnd: SPACE.lg },
});
