import type { CrashReports } from './crashReports';
import { log } from '../../utils/log';

/** Crashlytics has no web version, so a browser keeps its errors in its console. */
export const crashReports = (): CrashReports => ({ record: error => log.error(error), identify() {} });
