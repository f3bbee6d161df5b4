import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';
import { cleanEmail, isEmail } from '@storefront/core/rules/text/email';
import { isLoopback } from '../loopback';
import { OperatorError } from '../operatorError';
import { isLocalOnly, type EnvironmentSettings, type Settings } from '../settings';

type Variables = Record<string, string | undefined>;

const PROXY = z.union([z.enum(['loopback', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const urlOf = (text: string, protocol: RegExp): URL | undefined => {
  const url = URL.parse(text);
  return url?.hostname && protocol.test(url.protocol) ? url : undefined;
};

/** `parse` returns nothing for a wrong value. The value is not repeated, since it may hold a password. */
function read<T>(variables: Variables, name: string, expected: string, parse: (text: string) => T | undefined | false): T | undefined {
  const text = variables[name]?.trim();
  if (!text) return undefined;
  const value = parse(text);
  if (!value) throw new OperatorError(`${name} must be ${expected}.`);
  return value;
}

export const readDatabaseUrl = (variables: Variables): string | undefined =>
  read(variables, 'DATABASE_URL', 'like postgres://user:password@host/database', text => /^postgres(ql)?:\/\//.test(text) && text);

export const readPublicUrl = (variables: Variables): string | undefined =>
  read(variables, 'PUBLIC_URL', 'an address with no path, like https://shop.example.com', text => {
    const url = urlOf(text, /^https?:$/);
    return url && url.href === `${url.origin}/` && url.origin;
  });

export function readEnvironment(variables: Variables): EnvironmentSettings {
  const publicUrl = readPublicUrl(variables);
  const mailFrom = read(variables, 'MAIL_FROM', 'like shop@example.com or "Shop <shop@example.com>"', text => {
    const address = /^[^<>\r\n]*<(.+)>$/.exec(text)?.[1] ?? text;
    return z.regexes.html5Email.test(address) && text;
  });
  return {
    publicUrl,
    databaseUrl: readDatabaseUrl(variables),
    smtpUrl: read(variables, 'SMTP_URL', 'like smtp://host:587 or smtps://user:password@host', text => urlOf(text, /^smtps?:$/) && text),
    mailFrom: mailFrom ?? `storefront@${publicUrl ? new URL(publicUrl).hostname : 'localhost'}`,
    nominatimUrl: read(variables, 'NOMINATIM_URL', 'like http://host:8080', text => urlOf(text, /^https?:$/)?.href.replace(/\/+$/, '')),
    paymentGateway: read(
      variables,
      'PAYMENT_GATEWAY',
      'the path of a JavaScript module that exists',
      text => existsSync(text) && resolve(text)
    ),
    sellers: read(variables, 'SELLERS', '"anyone", or a list of addresses and domains, like ana@example.com,@example.org', text => {
      const sellers = text
        .split(/[\s,;]+/)
        .filter(Boolean)
        .map(cleanEmail);
      return sellers.length > 0 && sellers.every(seller => seller === 'anyone' || isEmail(seller.replace(/^@/, 'any@'))) && sellers;
    }),
    trustProxy: read(variables, 'TRUST_PROXY', 'a list of addresses or ranges, like loopback or 10.0.0.5,10.1.0.0/16', text => {
      const proxies = text.split(/[\s,]+/);
      return proxies.every(proxy => PROXY.safeParse(proxy).success && !proxy.endsWith('/0')) && proxies;
    }),
  };
}

/** Refuses settings that are each right but unsafe together. */
export function requireSafe(settings: Settings): void {
  const { host, publicUrl, smtpUrl, demo } = settings;
  if (isLocalOnly(settings)) {
    const mode = demo ? 'The demo' : `With ${settings.testPayments ? '--test-payments' : '--no-rate-limit'}, the server`;
    if (!isLoopback(host)) throw new OperatorError(`${mode} serves loopback only, so --host cannot be ${host}.`);
    if (publicUrl && !isLoopback(new URL(publicUrl).hostname)) {
      throw new OperatorError(`${mode} serves loopback only, so PUBLIC_URL cannot be ${publicUrl}.`);
    }
  }
  if (settings.testPayments && settings.paymentGateway) throw new OperatorError('Use either --test-payments or PAYMENT_GATEWAY, not both.');
  if (publicUrl?.startsWith('https:') && !smtpUrl) {
    throw new OperatorError('An https PUBLIC_URL needs SMTP_URL, or nobody could receive a sign-in code.');
  }
}
