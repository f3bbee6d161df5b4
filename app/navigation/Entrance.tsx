import { NavigationContainer } from '@react-navigation/native';
import { IsRestoringProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { AwaitRead } from '../components/AwaitRead';
import { useServices } from '../contexts/services';
import { ShopProvider, useShop } from '../contexts/shop';
import { useLiveReads } from './useLiveReads';
import { useRead } from '../hooks/data/useRead';
import { OtherAccountLink } from '../screens/signIn/OtherAccountLink';
import SignInScreen from '../screens/signIn/SignInScreen';
import { forgetOpenScreen } from '../services/device/incomingLinks';
import { usePalette } from '../utils/theme';
import { navigationTheme } from './chrome';
import { LINKS } from './links';
import { onDemand } from './onDemand';
import { ShopStack } from './ShopStack';

const StoreSetupScreen = onDemand('setup/StoreSetupScreen');

function ShopNavigation(): ReactElement {
  const colors = usePalette();
  const { ownerId } = useShop();
  const { crashes } = useServices();
  useEffect(() => {
    crashes.identify(ownerId);
    return () => crashes.identify('');
  }, [crashes, ownerId]);
  const theme = useMemo(() => navigationTheme(colors), [colors]);
  return (
    <NavigationContainer theme={theme} linking={LINKS} documentTitle={{ enabled: false }}>
      <StatusBar style="light" />
      <ShopStack />
    </NavigationContainer>
  );
}

function LoadedShop(): ReactElement {
  return (
    <AwaitRead read={useRead('GET /stores/:id')}>
      {store => (
        <ShopProvider store={store}>
          <ShopNavigation />
        </ShopProvider>
      )}
    </AwaitRead>
  );
}

function LiveShop(): ReactElement {
  // Saved data shows at once. Fetching waits for the feed's cursor, or a change between the two would be missed.
  return (
    <IsRestoringProvider value={!useLiveReads()}>
      <LoadedShop />
    </IsRestoringProvider>
  );
}

/** Sign-in, then Store Setup, then the shop. The address that was asked for is opened once the shop is. */
export function Entrance(): ReactElement {
  const { state } = useServices().session;
  const storeId = useStore(state, ({ tokens }) => tokens?.storeId);
  const hasLeft = useStore(state, ({ endedBy }) => endedBy === 'seller');
  // Otherwise the next sign-in would open on Settings.
  useEffect(() => void (hasLeft && forgetOpenScreen()), [hasLeft]);
  if (storeId === undefined) return <SignInScreen />;
  return (
    <>
      {/* First, so that it reads the link before the navigator rewrites the address. */}
      <OtherAccountLink />
      {storeId === null ? <StoreSetupScreen /> : <LiveShop key={storeId} />}
    </>
  );
}
