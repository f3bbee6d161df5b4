import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { t } from 'i18next';
import { memo, useDeferredValue, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/Icon';
import { useOpenWindows } from '../components/OverlayWindow';
import { useQueuedSaleCount } from '../hooks/data/useQueuedSaleCount';
import { useRead } from '../hooks/data/useRead';
import { useTapPause } from '../hooks/ui/useTapPause';
import { FONT, usePalette } from '../utils/theme';
import { headerLook, ScreenChrome } from './chrome';
import type { TabRoutes } from './routes';
import { TAB_SCREENS } from './screens';

const Tabs = createBottomTabNavigator<TabRoutes>();

const ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'home',
  Catalog: 'inventory-2',
  Orders: 'receipt-long',
  Pos: 'point-of-sale',
  More: 'more-horiz',
};

const badgeFor = (count = 0): string | number | undefined => (count > 99 ? '99+' : count || undefined);

const BadgedTabs = memo(function BadgedTabs({ newOrders }: { newOrders?: number }): ReactElement {
  const colors = usePalette();
  const { bottom } = useSafeAreaInsets();
  const counts: Partial<Record<keyof TabRoutes, number>> = { Orders: newOrders, Pos: useQueuedSaleCount(100) };

  return (
    <Tabs.Navigator
      backBehavior="history"
      screenLayout={({ children }) => <ScreenChrome>{children}</ScreenChrome>}
      screenOptions={({ route }) => ({
        ...headerLook(colors),
        title: t(`titles.${route.name}`),
        tabBarButtonTestID: `tab-${route.name}`,
        tabBarIcon: ({ focused }) => <Icon name={ICONS[route.name]} color={focused ? 'primary' : 'muted'} />,
        tabBarInactiveTintColor: colors.muted,
        // The bar's height is fixed.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontSize: FONT.caption, lineHeight: 16 },
        tabBarStyle: { height: 58 + bottom },
        tabBarBadgeStyle: { color: colors.onFill, fontSize: FONT.caption, fontWeight: '600', start: 20, end: 'auto' },
        tabBarBadge: badgeFor(counts[route.name]),
      })}
    >
      {Object.entries(TAB_SCREENS).map(([name, screen]) => (
        <Tabs.Screen key={name} name={name as keyof TabRoutes} component={screen as ComponentType} />
      ))}
    </Tabs.Navigator>
  );
});

/** The second half of a double tap on a sheet's or an editor's last button must not land on the tab that was under it. */
function ReturnShield(): ReactNode {
  const isCovered = useOpenWindows(count => count > 0);
  const isInFront = useIsFocused() && !isCovered;
  return useTapPause(isInFront) && isInFront && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}

export function ShopTabs(): ReactElement {
  // A new badge redraws the whole navigator, which must not hold up the list that the seller just tapped.
  const newOrders = useDeferredValue(Math.min(100, useRead('GET /stores/:id/summary').data?.newOrders ?? 0));
  return (
    <>
      <BadgedTabs newOrders={newOrders} />
      <ReturnShield />
    </>
  );
}
