import { act, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { showToast } from '../services/toasts';
import { ToastHost } from './ToastHost';

const METRICS = { frame: { x: 0, y: 0, width: 390, height: 844 }, insets: { top: 0, left: 0, right: 0, bottom: 0 } };

test('a toast that comes just as the one before runs out stays for its own time', () => {
  jest.useFakeTimers();
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <ToastHost />
    </SafeAreaProvider>
  );
  act(() => showToast({ title: 'Saved' }));
  act(() => {
    jest.advanceTimersByTime(2999);
    showToast({ title: 'Order #1001 accepted', action: { label: 'Undo', onPress() {} } });
    jest.advanceTimersByTime(1);
  });

  act(() => jest.advanceTimersByTime(9000));
  expect(screen.getByText('Undo')).toBeTruthy();
  act(() => jest.advanceTimersByTime(1000));
  expect(screen.queryByText('Undo')).toBeNull();
});
