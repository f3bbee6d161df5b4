import { useNavigation } from '@react-navigation/native';
import type { StoreSummary } from '@storefront/core/contract/stores';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Copy, Hint } from '../../components/Copy';
import { Icon, type IconName } from '../../components/Icon';
import { IconSquare } from '../../components/IconSquare';
import { Stack } from '../../components/Stack';
import { useFormats } from '../../contexts/shop';
import { useLargeText } from '../../hooks/ui/useLayout';
import type { TabProps, TabRoutes } from '../../navigation/routes';
import type { Tone } from '../../utils/theme';
import { LOW_STOCK, TO_PREPARE } from './HomeLists';

interface Tile {
  figure: 'newOrders' | 'toPrepare' | 'late' | 'awaitingPickup' | 'pendingBookings' | 'lowStock';
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

function CountTile({ figure, count, icon, tone, onPress }: Tile & { count: number }): ReactElement {
  return (
    <Card onPress={onPress} style={[styles.count, useLargeText() && styles.wide]}>
      <IconSquare icon={icon} tone={count > 0 ? tone : 'neutral'} size={36} />
      <Stack gap="none" style={styles.words}>
        <Copy variant="figure" color={count > 0 ? 'text' : 'muted'}>
          {count}
        </Copy>
        <Hint>{t(`home.${figure}`)}</Hint>
      </Stack>
    </Card>
  );
}

export function TodayTiles({ summary }: { summary: StoreSummary }): ReactElement {
  const { money } = useFormats();
  const iconFits = !useLargeText();
  const { navigate } = useNavigation<TabProps<'Home'>['navigation']>();
  const orders = (params: TabRoutes['Orders']) => (): void => navigate('Orders', params);
  const tiles: Tile[] = [
    { figure: 'newOrders', icon: 'receipt-long', tone: 'info', onPress: orders({ tab: 'new' }) },
    { figure: 'toPrepare', icon: 'pending-actions', tone: 'info', onPress: orders(TO_PREPARE) },
    { figure: 'late', icon: 'schedule', tone: 'danger', onPress: orders({ filter: 'late' }) },
    { figure: 'awaitingPickup', icon: 'shopping-bag', tone: 'success', onPress: orders({ tab: 'in_progress', stage: 'awaitingPickup' }) },
    { figure: 'pendingBookings', icon: 'event', tone: 'info', onPress: () => navigate('Bookings', { view: 'pending' }) },
    { figure: 'lowStock', icon: 'inventory-2', tone: 'warning', onPress: () => navigate('Catalog', LOW_STOCK) },
  ];

  return (
    <Stack style={styles.grid}>
      <Card onPress={() => navigate('Takings')}>
        <Stack row gap="md">
          {iconFits && <IconSquare icon="payments" tone="success" size={48} />}
          <Stack grow gap="none">
            <Hint>{t('home.salesToday')}</Hint>
            <Copy variant="display" maxFontSizeMultiplier={1.4}>
              {money(summary.salesToday)}
            </Copy>
          </Stack>
          <Icon name="chevron-right" size={20} />
        </Stack>
      </Card>
      <Stack row wrap style={styles.grid}>
        {tiles.map(tile => (
          <CountTile key={tile.figure} {...tile} count={summary[tile.figure]} />
        ))}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  words: { flexShrink: 1 },
  grid: { gap: 12, alignItems: 'stretch' },
  count: { flexGrow: 1, flexBasis: '28%', padding: 12 },
  wide: { flexBasis: '100%', flexDirection: 'row', alignItems: 'center' },
});
