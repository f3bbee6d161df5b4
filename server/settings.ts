import type { DataLocation } from './db/open';
import { isLoopback } from './loopback';

export interface EnvironmentSettings extends Pick<DataLocation, 'databaseUrl'> {
  /** Where links point. Left out, it is the address served. */
  publicUrl?: string;
  smtpUrl?: string;
  mailFrom: string;
  /** The operator's own Nominatim, with no trailing slash. */
  nominatimUrl?: string;
  /** The absolute path of the operator's payment gateway module. */
  paymentGateway?: string;
  /** The proxies whose `X-Forwarded-For` is believed: addresses, ranges or `loopback`. */
  trustProxy?: string[];
  /** Who may open a store: addresses, `@domain`s or `anyone`. */
  sellers?: string[];
}

export interface Settings extends EnvironmentSettings, DataLocation {
  host: string;
  port: number;
  /** The web build's folder. Left out, only the API is served. */
  webDir?: string;
  demo: boolean;
  testPayments: boolean;
  rateLimit: boolean;
  logRequests: boolean;
}

/** Modes that must never be reachable from another machine. */
export const isLocalOnly = (settings: Settings): boolean => settings.demo || settings.testPayments || !settings.rateLimit;

export const isReachable = ({ host, publicUrl }: Settings): boolean =>
  !isLoopback(host) || (publicUrl !== undefined && !isLoopback(new URL(publicUrl).hostname));
