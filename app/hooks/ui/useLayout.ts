import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE } from '../../utils/theme';

export const useTwoPane = (): boolean => useWindowDimensions().width >= SIZE.twoPane;

/** True where the phone's text is so large that words and figures no longer fit side by side. */
export const useLargeText = (): boolean => useWindowDimensions().fontScale > 1.4;

/** The room to leave for the home bar. Inside the tabs, the tab bar has left it already. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;
}
