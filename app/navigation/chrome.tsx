import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigationState, type Theme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { t } from 'i18next';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AlertSlot } from '../components/AlertSlot';
import { Banner } from '../components/Banner';
import { CrashBoundary } from '../components/CrashBoundary';
import { useOpenWindows } from '../components/OverlayWindow';
import { ReturnShield } from '../components/TapShield';
import { useOnline } from '../hooks/data/useOnline';
import { useOutOfReach } from '../hooks/ui/useOutOfReach';
import { useRead } from '../hooks/data/useRead';
import { headerEnds } from '../services/toasts';
import { FONT, PALETTES, type Palette } from '../utils/theme';

const FONTS: Theme['fonts'] = {
  regular: { fontFamily: 'System', fontWeight: '400' },
  medium: { fontFamily: 'System', fontWeight: '500' },
  bold: { fontFamily: 'System', fontWeight: '600' },
  heavy: { fontFamily: 'System', fontWeight: '700' },
};

export function navigationTheme(colors: Palette): Theme {
  const { primary, background, surface, text, divider, danger } = colors;
  return {
    dark: colors === PALETTES.dark,
    fonts: FONTS,
    colors: { primary, background, card: surface, text, border: divider, notification: danger },
  };
}

type HeaderLook = BottomTabNavigationOptions & NativeStackNavigationOptions;

export const headerLook = (colors: Palette): HeaderLook => ({
  headerStyle: { backgroundColor: colors.header },
  headerTintColor: colors.onHeader,
  headerTitleStyle: { fontSize: FONT.title, fontWeight: '600' },
  headerShadowVisible: false,
});

function DemoMark(): ReactNode {
  return useRead('GET /health').data?.demo && <Banner icon="science" tone="info" message={t('account.demoMark')} />;
}

/** For when a sheet or another screen has closed above this one. The tabs share one, which covers their bar too. */
export function ScreenShield(): ReactElement {
  const isCovered = useOpenWindows(count => count > 0);
  return <ReturnShield isInFront={useIsFocused() && !isCovered} />;
}

/** What every screen has around its content. */
export function ScreenChrome({ children }: { children: ReactNode }): ReactElement {
  const online = useOnline();
  const focused = useIsFocused();
  const hasBack = useNavigationState(state => state.type === 'stack');
  useEffect(() => void (focused && headerEnds.setState({ start: Number(hasBack) })), [focused, hasBack]);
  return (
    <SafeAreaView edges={['left', 'right']} style={styles.fill} {...useOutOfReach()}>
      {focused && <DemoMark />}
      {focused && !online && <Banner icon="cloud-off" message={t('common.offline')} />}
      <CrashBoundary>{children}</CrashBoundary>
      <AlertSlot place="screenFoot" />
      {hasBack && <ScreenShield />}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
