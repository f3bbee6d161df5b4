import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { t } from 'i18next';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Copy } from '../components/Copy';
import { Icon, type IconName } from '../components/Icon';
import { useQueuedSaleCount } from '../hooks/data/useQueuedSaleCount';
import { useRead } from '../hooks/data/useRead';
import { pressOnSpace } from '../utils/spaceKey';
import { RADIUS, SPACE, themedStyles } from '../utils/theme';
import type { TabRoutes } from './routes';

type TabName = keyof TabRoutes;

const MOST_COUNTED = 99;

const ICONS: Record<TabName, IconName> = {
  Home: 'home',
  Catalog: 'inventory-2',
  Orders: 'receipt-long',
  Pos: 'point-of-sale',
  More: 'more-horiz',
};

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  name: TabName;
  params?: object;
  selected: boolean;
  count?: number;
}

const Tab = memo(function Tab({ navigation, name, params, selected, count }: TabProps): ReactElement {
  const styles = useStyles();
  const ink = selected ? 'primary' : 'muted';
  const title = t(`titles.${name}`);
  const badge = count && (count > MOST_COUNTED ? `${MOST_COUNTED}+` : count);
  const open = (): void => navigation.navigate(name, params);
  return (
    <Pressable
      role="tab"
      aria-selected={selected}
      aria-label={badge ? `${title} ${badge}` : title}
      testID={`tab-${name}`}
      onPress={open}
      {...pressOnSpace(open)}
      style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
    >
      <Icon name={ICONS[name]} color={ink} />
      {!!badge && (
        <Copy bold center variant="caption" color="onFill" allowFontScaling={false} style={styles.badge}>
          {badge}
        </Copy>
      )}
      <Copy variant="caption" color={ink} numberOfLines={1} allowFontScaling={false} style={styles.title}>
        {title}
      </Copy>
    </Pressable>
  );
});

/** The library's own bar redraws a hundred components at each change of tab or badge. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  // A new badge is drawn after the list that the seller just tapped.
  const newOrders = useDeferredValue(useRead('GET /stores/:id/summary').data?.newOrders);
  const counts: Partial<Record<string, number>> = { Orders: newOrders, Pos: useQueuedSaleCount(MOST_COUNTED + 1) };
  const clearOfEdges = { paddingBottom: insets.bottom, paddingHorizontal: Math.max(insets.left, insets.right) };
  return (
    <View role="tablist" style={[useStyles().bar, clearOfEdges]}>
      {state.routes.map(({ key, name, params }, index) => (
        <Tab
          key={key}
          navigation={navigation}
          name={name as TabName}
          params={params}
          selected={index === state.index}
          count={counts[name]}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: { flexDirection: 'row', backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.divider },
  tab: { flex: 1, height: 57, alignItems: 'center', justifyContent: 'center', gap: 2 },
  pressed: { backgroundColor: colors.pressed },
  title: { fontWeight: '500' },
  badge: {
    position: 'absolute',
    top: SPACE.xs,
    start: '50%',
    marginStart: SPACE.xs,
    minWidth: 18,
    paddingHorizontal: SPACE.xs,
    paddingVertical: 1,
    borderRadius: RADIUS.full,
    overflow: 'hidden',
    backgroundColor: colors.danger,
  },
}));
