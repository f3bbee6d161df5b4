import { Refusal } from '@storefront/core/rules/refusal';
import { DAY, later } from '@storefront/core/rules/time/durations';
import type { Backend } from '../../backend';
import { failureCodeOf, isRefusedForGood, type Mail } from '../../gateways/mail';
import { spentOn, type Allowance } from '../../http/limits/rateLimits';
import { TryLater, type JobHandler, type JobOrigin } from '../../store/outbox/jobs';

/** Long enough for a daily quota to start again, or for an operator to mend a login. */
const GIVE_UP_AFTER = 2 * DAY;

/** A seller can type any address, so this bounds what a store can send to people who never asked for it. */
async function allowanceFor({ database }: Backend, storeId: string, { to }: Mail): Promise<Allowance | undefined> {
  const account = await database.db.selectFrom('accounts').select('id').where('email', '=', to).executeTakeFirst();
  return account ? undefined : { who: `mail to strangers ${storeId}`, most: 250, per: DAY };
}

/** One try of a job's mail. False if the mail is given up. It throws if the job should try again. */
export async function trySending(backend: Backend, storeId: string, mail: Mail, { id, createdAt }: JobOrigin): Promise<boolean> {
  const { mailer, now, print } = backend;
  if (!mailer) return true;
  const allowance = await allowanceFor(backend, storeId, mail);
  const send = (): Promise<void> =>
    mailer.send(mail, id).catch((error: unknown) => Promise.reject(new TryLater(failureCodeOf(error), { cause: error })));
  try {
    await spentOn(backend, allowance, send);
    return true;
  } catch (error) {
    const isFinal = error instanceof TryLater && (isRefusedForGood(error.cause) || later(createdAt, GIVE_UP_AFTER) <= now());
    if (!isFinal && !(error instanceof Refusal)) throw error;
    print(`The mail of job ${id} was given up (${isFinal ? error.message : "its store's daily limit"}).`);
    return false;
  }
}

export const sendOwnerMail: JobHandler<'mail'> = async (...job) => void (await trySending(...job));
