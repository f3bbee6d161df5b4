import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

/** Replaces the screen's usual title, once there is another. */
export function useScreenTitle(title: string | undefined): void {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);
}
