import { useIsFocused } from '@react-navigation/native';
import { Platform } from 'react-native';

/** Props that keep a browser's keyboard out of a tab that lies behind another. */
export function useOutOfReach(): object {
  const focused = useIsFocused();
  return Platform.OS === 'web' ? { inert: !focused } : {};
}
