import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { t } from 'i18next';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { useOpenWindows } from '../components/OverlayWindow';
import { TapCover } from '../components/TapShield';
import { useTapPause } from '../hooks/ui/useTapPause';
import { usePalette } from '../utils/theme';
import { headerLook, ScreenChrome } from './chrome';
import type { TabRoutes } from './routes';
import { TAB_SCREENS } from './screens';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

/** The second half of a double tap on a sheet's or an editor's last button must not land on the tab that was under it. */
function ReturnShield(): ReactNode {
  const isCovered = useOpenWindows(count => count > 0);
  const isInFront = useIsFocused() && !isCovered;
  return useTapPause(isInFront) && isInFront && <TapCover />;
}

export function ShopTabs(): ReactElement {
  const colors = usePalette();
  return (
    <>
      <Tabs.Navigator
        backBehavior="history"
        tabBar={props => <TabBar {...props} />}
        screenLayout={({ children }) => <ScreenChrome>{children}</ScreenChrome>}
        screenOptions={({ route }) => ({ ...headerLook(colors), title: t(`titles.${route.name}`) })}
      >
        {Object.entries(TAB_SCREENS).map(([name, screen]) => (
          <Tabs.Screen key={name} name={name as keyof TabRoutes} component={screen as ComponentType} />
        ))}
      </Tabs.Navigator>
      <ReturnShield />
    </>
  );
}
