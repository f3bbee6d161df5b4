import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { useOpenWindows } from '../components/OverlayWindow';
import { TapCover } from '../components/TapShield';
import { useTapPause } from '../hooks/ui/useTapPause';
import { usePalette } from '../utils/theme';
import { headerLook, ScreenChrome } from './chrome';
import { componentsOf } from './onDemand';
import { TAB_SCREENS, type TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();
const SCREENS = componentsOf(TAB_SCREENS);

/** The second half of a double tap on a sheet's or an editor's last button must not land on the tab that was under it. */
function ReturnShield(): ReactNode {
  const isCovered = useOpenWindows(count => count > 0);
  const isInFront = useIsFocused() && !isCovered;
  return useTapPause(isInFront) && isInFront && <TapCover />;
}

export function ShopTabs(): ReactElement {
  return (
    <>
      <Tabs.Navigator
        backBehavior="history"
        tabBar={props => <TabBar {...props} />}
        screenLayout={({ children }) => <ScreenChrome>{children}</ScreenChrome>}
        screenOptions={headerLook(usePalette())}
      >
        {SCREENS.map(([name, component]) => (
          <Tabs.Screen key={name} name={name} component={component} options={{ title: t(`titles.${name}`) }} />
        ))}
      </Tabs.Navigator>
      <ReturnShield />
    </>
  );
}
