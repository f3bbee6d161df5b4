import { StatusBar } from 'expo-status-bar';
import { t } from 'i18next';
import { useDeferredValue, useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CrashBoundary } from './components/CrashBoundary';
import { ToastHost } from './components/ToastHost';
import { AppProviders } from './contexts/AppProviders';
import { useServices } from './contexts/services';
import { Entrance } from './navigation/Entrance';
import { startServices, type AppServices } from './services/appServices';
import { log } from './utils/log';
import { showToast } from './services/toasts';
import { themedStyles } from './utils/theme';

const starting = startServices();

function tellOfEarlierWrite(news: object | null): void {
  showToast({ tone: news ? 'success' : 'danger', title: t(news ? 'common.savedBeforeRestart' : 'common.notSavedBeforeRestart') });
}

function Backdrop(): ReactElement {
  // Toasts need the animation library, which the first screen should not wait for.
  const isDrawn = useDeferredValue(true, false);
  const { writes } = useServices();
  useEffect(() => {
    // Any sooner, there would be nowhere to show the outcome.
    if (isDrawn) writes.resume({ onLateNews: tellOfEarlierWrite }).catch(error => log.warn('Unanswered writes were not read', error));
  }, [isDrawn, writes]);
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
