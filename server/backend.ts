import { EventEmitter } from 'node:events';
import type { Database } from './db/database';
import type { RecordUpgrade } from './db/migrate';
import { openDatabase } from './db/open';
import { ownDriver, type Courier } from './gateways/courier';
import { chooseGeocoder } from './gateways/geocoder/nominatim';
import type { Geocoder } from './gateways/geocoder/geocoder';
import { smtpMailer, type Mailer } from './gateways/mail';
import type { PaymentGateway } from './gateways/payment/gateway';
import type { Settings } from './settings';
import { OWN_TERMINAL, testGateway } from './gateways/payment/builtIn';
import { loadGatewayModule } from './gateways/payment/operatorModule';

async function openGateway({ testPayments, paymentGateway }: Settings): Promise<PaymentGateway> {
  if (testPayments) return testGateway();
  return paymentGateway ? loadGatewayModule(paymentGateway) : OWN_TERMINAL;
}

/** What actions depend on. It is built once, and tests replace its parts. */
export interface Backend {
  settings: Settings;
  database: Database;
  /** The time in UTC, as ISO 8601. */
  now: () => string;
  /** With no trailing slash. Known once the server listens. */
  publicUrl: string;
  /** Null when no SMTP server is set. */
  mailer: Mailer | null;
  gateway: PaymentGateway;
  courier: Courier;
  geocoder: Geocoder;
  /** Shows a line to the operator. */
  print: (line: string) => void;
  /** Emits `job`, with its kind and store, when one joins the outbox. */
  outbox: EventEmitter;
  /** Aborted when the server starts to shut down. */
  stopping: AbortController;
}

export async function openBackend(
  settings: Settings,
  upgradeRecords: RecordUpgrade,
  replacements: Partial<Backend> = {}
): Promise<Backend> {
  const { print = line => void process.stdout.write(`${line}\n`) } = replacements;
  return {
    settings,
    gateway: await openGateway(settings),
    database: replacements.database ?? (await openDatabase(settings, upgradeRecords)),
    now: () => new Date().toISOString(),
    publicUrl: settings.publicUrl ?? '',
    mailer: settings.smtpUrl ? await smtpMailer(settings.smtpUrl, settings.mailFrom) : null,
    courier: ownDriver,
    geocoder: chooseGeocoder(settings.nominatimUrl, print),
    print,
    outbox: new EventEmitter(),
    stopping: new AbortController(),
    ...replacements,
  };
}
