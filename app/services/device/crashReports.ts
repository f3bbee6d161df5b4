import Constants from 'expo-constants';
import { log } from '../../utils/log';

export interface CrashReports {
  record(error: Error): void;
  identify(ownerId: string): void;
}

type Crashlytics = typeof import('@react-native-firebase/crashlytics');

function withCrashlytics(use: (crashlytics: Crashlytics) => unknown): void {
  if (!Constants.expoConfig?.extra?.crashlytics) return;
  // Loading it throws in a build without Firebase, so it is required only here. A report that cannot be sent is dropped.
  Promise.resolve()
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    .then(() => use(require('@react-native-firebase/crashlytics')))
    .catch(() => undefined);
}

export const crashReports = (): CrashReports => ({
  record(error) {
    log.error(error);
    withCrashlytics(({ getCrashlytics, recordError }) => recordError(getCrashlytics(), error));
  },
  identify: ownerId => withCrashlytics(({ getCrashlytics, setUserId }) => setUserId(getCrashlytics(), ownerId)),
});
