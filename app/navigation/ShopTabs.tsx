import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { usePalette } from '../utils/theme';
import { headerLook, ScreenChrome, ScreenShield } from './chrome';
import { componentsOf } from './onDemand';
import { TAB_SCREENS, type TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();
const SCREENS = componentsOf(TAB_SCREENS);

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
      <ScreenShield />
    </>
  );
}
