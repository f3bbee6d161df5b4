import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { t } from 'i18next';
import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PauseBanner } from '../../../components/PauseBanner';
import { useServices } from '../../../contexts/services';
import { endAlertsAbout } from '../../../hooks/data/useAlerts';
import { useHeaderButtons } from '../../../hooks/ui/useHeader';
import { useTwoPane } from '../../../hooks/ui/useLayout';
import type { TabProps } from '../../../navigation/routes';
import { themedStyles } from '../../../utils/theme';
import { OrderPane } from '../detail/OrderPane';
import { OrderList } from './OrderList';
import { PauseSheet } from './PauseSheet';
import { placeIn } from './orderPlaces';

export default function OrdersScreen({ navigation, route: { params } }: TabProps<'Orders'>): ReactElement {
  const styles = useStyles();
  const twoPane = useTwoPane();
  const [openId, setOpenId] = useState<string>();
  const [isPausing, setIsPausing] = useState(false);
  useHeaderButtons([
    { icon: 'pause-circle-outline', label: t('pause.title'), onPress: () => setIsPausing(true) },
    { icon: 'add', label: t('orders.create'), onPress: () => navigation.navigate('NewOrder') },
  ]);

  const services = useServices();
  const open = useCallback(
    ({ id }: ShopOrder) => {
      if (!twoPane) return navigation.navigate('OrderDetail', { orderId: id });
      setOpenId(id);
      // The first order opens beside the list by itself, so only one that was tapped has been seen.
      endAlertsAbout(services, [id]);
    },
    [navigation, services, twoPane]
  );

  return (
    <View style={styles.panes}>
      <View style={twoPane ? styles.list : styles.fill}>
        <PauseBanner />
        <OrderList
          {...placeIn(params)}
          onShow={navigation.setParams}
          onAlertShown={params?.show && (() => navigation.setParams({ show: undefined }))}
          openId={twoPane ? openId : undefined}
          onOpen={open}
          onFirst={twoPane ? setOpenId : undefined}
        />
      </View>
      {twoPane && (
        <View style={styles.fill}>
          <OrderPane orderId={openId} />
        </View>
      )}
      {isPausing && <PauseSheet onClose={() => setIsPausing(false)} />}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  list: { width: '38%', minWidth: 380, maxWidth: 480, borderEndWidth: 1, borderEndColor: colors.divider },
  fill: { flex: 1 },
}));
