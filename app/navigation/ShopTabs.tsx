import { createBottomTabNavigator, type BottomTabBarButtonProps, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { t } from 'i18next';
import { memo, useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { Pressable, type GestureResponderEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/Icon';
import { useOpenWindows } from '../components/OverlayWindow';
import { TapCover } from '../components/TapShield';
import { useQueuedSaleCount } from '../hooks/data/useQueuedSaleCount';
import { useRead } from '../hooks/data/useRead';
import { useTapPause } from '../hooks/ui/useTapPause';
import { pressOnSpace } from '../utils/spaceKey';
import { FONT, themedStyles, usePalette } from '../utils/theme';
import { headerLook, ScreenChrome } from './chrome';
import { componentsOf } from './onDemand';
import { TAB_SCREENS, type TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();
const SCREENS = componentsOf(TAB_SCREENS);

const BAR_HEIGHT = 58;
const MOST_COUNTED = 99;

const ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'home',
  Catalog: 'inventory-2',
  Orders: 'receipt-long',
  Pos: 'point-of-sale',
  More: 'more-horiz',
};

/** The library's button does not show that it is pressed, and ignores the space bar. */
function TabButton({ href, ref, style, ...props }: BottomTabBarButtonProps): ReactElement {
  const styles = useStyles();
  const onSpace = pressOnSpace(() => props.onPress?.({} as GestureResponderEvent));
  return <Pressable {...props} {...onSpace} style={({ pressed }) => [style, pressed && styles.pressed]} />;
}

/** The second half of a double tap on a sheet's or an editor's last button must not land on the tab that was under it. */
function ReturnShield(): ReactNode {
  const isCovered = useOpenWindows(count => count > 0);
  const isInFront = useIsFocused() && !isCovered;
  return useTapPause(isInFront) && isInFront && <TapCover />;
}

const BadgedTabs = memo(function BadgedTabs(counts: Partial<Record<keyof TabRoutes, number>>): ReactElement {
  const colors = usePalette();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();

  function optionsOf(name: keyof TabRoutes): BottomTabNavigationOptions {
    const [title, count = 0] = [t(`titles.${name}`), counts[name]];
    const badge = count > MOST_COUNTED ? `${MOST_COUNTED}+` : count || undefined;
    return {
      ...headerLook(colors),
      title,
      tabBarBadge: badge,
      tabBarAccessibilityLabel: badge ? `${title} ${badge}` : title,
      tabBarButtonTestID: `tab-${name}`,
      tabBarButton: props => <TabButton {...props} />,
      tabBarIcon: ({ focused }) => <Icon name={ICONS[name]} color={focused ? 'primary' : 'muted'} />,
      tabBarInactiveTintColor: colors.muted,
      tabBarAllowFontScaling: false,
      tabBarLabelPosition: 'below-icon',
      tabBarLabelStyle: styles.label,
      tabBarStyle: { height: BAR_HEIGHT + bottom },
    };
  }

  return (
    <>
      <Tabs.Navigator
        backBehavior="history"
        screenLayout={({ children }) => <ScreenChrome>{children}</ScreenChrome>}
        screenOptions={({ route }) => optionsOf(route.name)}
      >
        {SCREENS.map(([name, component]) => (
          <Tabs.Screen key={name} name={name} component={component} />
        ))}
      </Tabs.Navigator>
      <ReturnShield />
    </>
  );
});

export function ShopTabs(): ReactElement {
  // A new badge redraws the navigator, so the list that the seller just tapped is drawn first.
  const newOrders = useDeferredValue(useRead('GET /stores/:id/summary').data?.newOrders);
  return <BadgedTabs Orders={newOrders} Pos={useQueuedSaleCount(MOST_COUNTED + 1)} />;
}

const useStyles = themedStyles(colors => ({ label: { fontSize: FONT.caption }, pressed: { backgroundColor: colors.pressed } }));
