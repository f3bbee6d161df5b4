import type { DataLocation } from './db/open';

export interface Settings extends DataLocation {
  host: string;
  port: number;
  /** Where links point. Left out, it is the address served. */
  publicUrl?: string;
  smtpUrl?: string;
  mailFrom: string;
  /** The web build's folder. Left out, only the API is served. */
  webDir?: string;
  demo: boolean;
  testPayments: boolean;
  rateLimit: boolean;
  logRequests: boolean;
}

/** Modes that must never be reachable from another machine. */
export const isLocalOnly = (settings: Settings): boolean => settings.demo || settings.testPayments || !settings.rateLimit;
