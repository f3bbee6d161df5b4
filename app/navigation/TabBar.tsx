import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { t } from 'i18next';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Copy } from '../components/Copy';
import { CountBadge } from '../components/CountBadge';
import { TAB_ROLE } from '../components/FilterTabs';
import { Icon, type IconName } from '../components/Icon';
import { Tappable } from '../components/Tappable';
import { useQueuedSaleCount } from '../hooks/data/useQueuedSaleCount';
import { useRead } from '../hooks/data/useRead';
import { CENTRED, SPACE, themedStyles } from '../utils/theme';
import type { TabRoutes } from './routes';

const MOST_COUNTED = 99;

const ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'home',
  Catalog: 'inventory-2',
  Orders: 'receipt-long',
  Pos: 'point-of-sale',
  More: 'more-horiz',
};

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  name: keyof TabRoutes;
  selected: boolean;
  count?: number;
}

const Tab = memo(function Tab({ navigation, name, selected, count = 0 }: TabProps): ReactElement {
  const styles = useStyles();
  const ink = selected ? 'primary' : 'muted';
  const title = t(`titles.${name}`);
  const badge = count > MOST_COUNTED ? `${MOST_COUNTED}+` : count;
  return (
    <Tappable
      role={TAB_ROLE}
      aria-selected={selected}
      aria-label={badge ? `${title} ${badge}` : title}
      // The words keep their size, so an iPhone with large text shows them on a long press.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      testID={`tab-${name}`}
      onPress={() => selected || navigation.navigate(name, undefined, { merge: true })}
      style={styles.tab}
    >
      <Icon name={ICONS[name]} color={ink} />
      {!!badge && (
        <View style={styles.badge}>
          <CountBadge count={badge} fill="danger" allowFontScaling={false} />
        </View>
      )}
      <Copy variant="caption" color={ink} numberOfLines={1} allowFontScaling={false}>
        {title}
      </Copy>
    </Tappable>
  );
});

/** The library's own bar redraws a hundred components at each change of tab, and the whole navigator for a new badge. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const newOrders = useRead('GET /stores/:id/summary').data?.newOrders;
  const counts: Partial<Record<string, number>> = { Orders: newOrders, Pos: useQueuedSaleCount(MOST_COUNTED + 1) };
  const clearOfEdges = { paddingBottom: insets.bottom, paddingHorizontal: Math.max(insets.left, insets.right) };
  return (
    <View role="tablist" style={[useStyles().bar, clearOfEdges]}>
      {state.routes.map(({ key, name }, index) => (
        <Tab key={key} navigation={navigation} name={name as keyof TabRoutes} selected={index === state.index} count={counts[name]} />
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: { flexDirection: 'row', backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.divider },
  tab: { ...CENTRED, flex: 1, height: 57, gap: 2 },
  badge: { position: 'absolute', top: 2, start: '50%', marginStart: SPACE.xs },
}));
