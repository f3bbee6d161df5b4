import { recordError, setUserId } from '@react-native-firebase/crashlytics';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { crashReports } from '../services/device/crashReports';
import { renderScreen } from '../testing/renderScreen';
import { Copy } from './Copy';
import { CrashBoundary } from './CrashBoundary';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'crashlytics',
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('../utils/log', () => ({ log: { error() {} } }));

const failure = new Error('Broken screen');

async function crashAndRecover({ crashlytics }) {
  jest.clearAllMocks();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  Constants.expoConfig.extra.crashlytics = crashlytics;
  let broken = true;
  function Fragile() {
    if (broken) throw failure;
    return <Copy>Working</Copy>;
  }
  const crashes = crashReports();
  crashes.identify('owner-1');
  await renderScreen(
    <CrashBoundary>
      <Fragile />
    </CrashBoundary>,
    { services: { crashes } }
  );
  broken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Working')).toBeOnTheScreen();
}

test('a crash is reported under the owner, and the screen can be tried again', async () => {
  await crashAndRecover({ crashlytics: true });
  await waitFor(() => expect(recordError).toHaveBeenCalledWith('crashlytics', failure));
  expect(setUserId).toHaveBeenCalledWith('crashlytics', 'owner-1');
});

test('a report that cannot be sent is dropped silently', async () => {
  recordError.mockRejectedValue(new Error('Unreachable'));
  await crashAndRecover({ crashlytics: true });
  expect(recordError).toHaveBeenCalled();
});

test('a build without Firebase never calls it', async () => {
  await crashAndRecover({ crashlytics: false });
  expect(recordError).not.toHaveBeenCalled();
  expect(setUserId).not.toHaveBeenCalled();
});
