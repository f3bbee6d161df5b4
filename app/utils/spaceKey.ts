import { Platform } from 'react-native';

/** Props that let Space work a tab, a radio or a checkbox on the web, where `Pressable` takes it for buttons alone. */
export function pressOnSpace(press: () => void): object {
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) press();
  };
  return Platform.OS === 'web' ? { onKeyDown } : {};
}
