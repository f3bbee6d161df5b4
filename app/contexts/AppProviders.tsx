import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { AppServices } from '../services/appServices';
import { PaletteContext, PALETTES } from '../utils/theme';
import { ServicesContext } from './services';

export function AppProviders({ services, children }: { services: AppServices; children: ReactNode }): ReactElement {
  const palette = useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.cache}>
        <PaletteContext value={palette}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>{children}</SafeAreaProvider>
        </PaletteContext>
      </QueryClientProvider>
    </ServicesContext>
  );
}
