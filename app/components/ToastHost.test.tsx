import { act, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { showToast } from '../services/toasts';
import { ToastHost } from './ToastHost';

const METRICS = { frame: { x: 0, y: 0, width: 390, height: 844 }, insets: { top: 0, left: 0, right: 0, bottom: 0 } };

test.each([
  [{ title: 'Not saved', tone: 'danger' as const }, 6000],
  [{ title: 'Order #1001 accepted', action: { label: 'Undo', onPress() {} } }, 10_000],
])('a toast that comes just as the one before runs out stays for its own time: %j', (note, ms) => {
  jest.useFakeTimers();
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <ToastHost />
    </SafeAreaProvider>
  );
  act(() => showToast({ title: 'Saved' }));
  act(() => {
    jest.advanceTimersByTime(2999);
    showToast(note);
    jest.advanceTimersByTime(1);
  });

  // React draws only at the end of each `act`.
  for (let passed = 0; passed < 100; passed++) act(() => jest.advanceTimersByTime(1));
  act(() => jest.advanceTimersByTime(ms - 1100));
  expect(screen.getByText(note.title)).toBeTruthy();
  act(() => jest.advanceTimersByTime(1000));
  expect(screen.queryByText(note.title)).toBeNull();
});
