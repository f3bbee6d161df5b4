import { setMaxListeners } from 'node:events';
import { MINUTE, SECOND } from '@storefront/core/rules/time/durations';
import { isLoopback } from '../loopback';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html?: string;
  replyTo?: string;
}

export interface Mailer {
  /** Tries that share an `id` share a Message-ID, by which a mailbox can drop a second copy. */
  send(mail: Mail, id?: string): Promise<void>;
  /** Also breaks off the mails that are under way. */
  close(): void;
}

interface SmtpError {
  code?: string;
  command?: string;
  response?: string;
}

/** RFC 3463: no such mailbox or domain, a closed mailbox, a mail that is too large, or content that cannot be carried. */
const RECIPIENT_FAULT = /^5\.(1\.([1-46]|10)|2\.[13]|3\.4|6\.\d+)$/;

const enhancedCodeOf = (response: string): string | undefined => /^\d{3}[ -](\d\.\d+\.\d+)/.exec(response)?.[1];

/** Why a mail failed, without the server's own words, which may quote an address. */
export function failureCodeOf(error: unknown): string {
  const { code = 'unknown', response } = error as SmtpError;
  return response ? [response.slice(0, 3), enhancedCodeOf(response)].join(' ').trim() : code;
}

/** A bad login, a bad sender and a full quota also come as a 5xx to the recipient. Those can be mended, so their mail waits. */
export function isRefusedForGood(error: unknown): boolean {
  const { command, response = '' } = error as SmtpError;
  if (command !== 'RCPT TO' && command !== 'DATA') return false;
  const enhanced = enhancedCodeOf(response);
  if (enhanced) return RECIPIENT_FAULT.test(enhanced);
  // Exim gives no enhanced code, and says "550 relay not permitted".
  return command === 'RCPT TO' && /^55[013]/.test(response) && !/\b(relay|auth|sender|quota|limit)/i.test(response.replace(/\S+@\S+/g, ''));
}

export async function smtpMailer(url: string, from: string): Promise<Mailer> {
  const { createTransport } = await import('nodemailer');
  const { hostname, username } = new URL(url);
  // A relay on this machine usually signs its own certificate, and nobody can stand between it and us.
  const security = isLoopback(hostname) ? { tls: { rejectUnauthorized: false } } : username ? { requireTLS: true } : {};
  const transport = createTransport({
    url,
    ...security,
    // This covers the greeting and STARTTLS too.
    connectionTimeout: 15 * SECOND,
    // RFC 5321 gives a server this long to answer DATA. Hanging up sooner sends the mail twice.
    socketTimeout: 10 * MINUTE,
  });
  const domain = /@([^@>\s]+)>?$/.exec(from)?.[1];
  const closing = new AbortController();
  setMaxListeners(0, closing.signal);
  return {
    async send({ to, ...mail }, id) {
      // As an object, the address is never read as a list of recipients.
      const message = { ...mail, from, to: { name: '', address: to }, messageId: id && `<${id}@${domain}>`, signal: closing.signal };
      await transport.sendMail(message);
    },
    close: () => closing.abort(),
  };
}
