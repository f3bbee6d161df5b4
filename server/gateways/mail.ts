import { isLoopback } from '../loopback';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  replyTo?: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
  close(): void;
}

const TIMEOUT_MS = 8000;

/** A 5xx answer to the recipient or the message. One to our login or sender is the operator's to fix, so that mail waits. */
export function isRefusedForGood(error: unknown): error is { responseCode: number } {
  const { responseCode = 0, command } = error as { responseCode?: number; command?: string };
  return responseCode >= 500 && responseCode !== 530 && (command === 'RCPT TO' || command === 'DATA');
}

export async function smtpMailer(url: string, from: string): Promise<Mailer> {
  const { createTransport } = await import('nodemailer');
  // A relay on this machine usually signs its own certificate, and nobody can stand between it and us.
  const trust = isLoopback(new URL(url).hostname) ? { tls: { rejectUnauthorized: false } } : {};
  const transport = createTransport({
    url,
    ...trust,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    // As an object, the address is never read as a list of recipients.
    send: async ({ to, ...mail }) => void (await transport.sendMail({ ...mail, from, to: { name: '', address: to } })),
    close: () => transport.close(),
  };
}
