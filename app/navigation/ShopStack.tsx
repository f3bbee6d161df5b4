import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { t } from 'i18next';
import { useEffect, type ReactElement } from 'react';
import { AlertBannerContext } from '../components/AlertSlot';
import { useServices } from '../contexts/services';
import { TillProvider, useTill } from '../contexts/till';
import { AlertBanner } from './alerts/AlertBanner';
import { Alerts } from './alerts/Alerts';
import { keepOfflineCopy } from '../services/device/offlineCopy';
import { followOrderEvents } from '../services/orders/orderFeed';
import { usePalette } from '../utils/theme';
import { headerLook, ScreenChrome } from './chrome';
import { keepOpenRecords } from './keepOpenRecords';
import { componentsOf, preloadScreens } from './onDemand';
import { STACK_SCREENS, type StackRoutes } from './routes';
import { ShopTabs } from './ShopTabs';
import { forgetVersions } from '../services/orders/orderCache';

const Stack = createNativeStackNavigator<StackRoutes>();
const SCREENS = componentsOf(STACK_SCREENS);

/** Work that goes on whichever screen is open. It has a component of its own so that it never re-renders the screens. */
function BackgroundWork(): null {
  const { api, cache, push } = useServices();
  useEffect(() => push.onMessage(followOrderEvents(api, cache)), [api, cache, push]);
  useEffect(() => () => forgetVersions(cache), [cache]);
  const till = useTill();
  useEffect(() => till.run(), [till]);
  useEffect(() => void preloadScreens().then(keepOfflineCopy), []);
  return null;
}

export function ShopStack(): ReactElement {
  const colors = usePalette();
  return (
    <TillProvider>
      <AlertBannerContext value={AlertBanner}>
        <Stack.Navigator
          UNSTABLE_router={keepOpenRecords}
          screenOptions={{ ...headerLook(colors), headerBackButtonDisplayMode: 'minimal' }}
        >
          <Stack.Screen name="Tabs" component={ShopTabs} options={{ headerShown: false, title: t('common.back') }} />
          <Stack.Group screenLayout={({ children }) => <ScreenChrome>{children}</ScreenChrome>}>
            {SCREENS.map(([name, component]) => (
              <Stack.Screen key={name} name={name} component={component} options={{ title: t(`titles.${name}`) }} />
            ))}
          </Stack.Group>
        </Stack.Navigator>
      </AlertBannerContext>
      <Alerts />
      <BackgroundWork />
    </TillProvider>
  );
}
