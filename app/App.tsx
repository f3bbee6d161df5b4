import { StatusBar } from 'expo-status-bar';
import { useDeferredValue, useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CrashBoundary } from './components/CrashBoundary';
import { ToastHost } from './components/ToastHost';
import { AppProviders } from './contexts/AppProviders';
import { Entrance } from './navigation/Entrance';
import { startServices, type AppServices } from './services/appServices';
import { themedStyles } from './utils/theme';

const starting = startServices();

function Backdrop(): ReactElement {
  // Toasts need the animation library, which the first screen should not wait for.
  const isDrawn = useDeferredValue(true, false);
  return (
    <View style={useStyles().backdrop}>
      <StatusBar style="auto" />
      <CrashBoundary>
        <Entrance />
      </CrashBoundary>
      {isDrawn && <ToastHost />}
    </View>
  );
}

export function App(): ReactElement | null {
  const [services, setServices] = useState<AppServices>();
  useEffect(() => void starting.then(setServices), []);
  if (!services) return null;
  return (
    <AppProviders services={services}>
      <Backdrop />
    </AppProviders>
  );
}

const useStyles = themedStyles(colors => ({ backdrop: { flex: 1, overflow: 'hidden', backgroundColor: colors.background } }));
