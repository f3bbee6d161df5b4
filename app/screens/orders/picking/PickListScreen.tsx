import { FlashList } from '@shopify/flash-list';
import { sumOf } from '@storefront/core/rules/money/amounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AwaitRead } from '../../../components/AwaitRead';
import { Copy } from '../../../components/Copy';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { useBottomInset } from '../../../hooks/ui/useBottomInset';
import { useRead } from '../../../hooks/data/useRead';
import type { StackProps } from '../../../navigation/routes';
import { COLUMN, SPACE } from '../../../utils/theme';
import { PickCard } from './PickCard';

export default function PickListScreen({ navigation }: StackProps<'PickList'>): ReactElement {
  const { t } = useTranslation();
  const read = useRead('GET /stores/:id/pick-list');
  const padding = { paddingTop: SPACE.sm, paddingBottom: SPACE.md + useBottomInset() };
  const openOrder = (orderId: string): void => navigation.navigate('OrderDetail', { orderId });
  const seeNewOrders = (): void => navigation.navigate('Tabs', { screen: 'Orders', params: { tab: 'new' } }, { pop: true });

  return (
    <Screen scroll={false}>
      <AwaitRead read={read}>
        {({ items, orderCount }) =>
          items.length === 0 ? (
            <EmptyState
              icon="checklist"
              title={t('packing.nothingToPick')}
              message={t('packing.nothingToPickHint')}
              action={{ label: t('packing.seeNewOrders'), icon: 'receipt-long', onPress: seeNewOrders }}
            />
          ) : (
            <FlashList
              data={items}
              keyExtractor={item => item.productId}
              contentContainerStyle={padding}
              maintainVisibleContentPosition={{ disabled: true }}
              ListHeaderComponent={
                <Copy bold color="muted" style={styles.row}>
                  {t('packing.summary', { count: orderCount, units: t('packing.units', { count: sumOf(items, item => item.qty) }) })}
                </Copy>
              }
              renderItem={({ item }) => (
                <View style={styles.row}>
                  <PickCard key={item.productId} item={item} onOpenOrder={openOrder} />
                </View>
              )}
            />
          )
        }
      </AwaitRead>
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { ...COLUMN, paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs } });
