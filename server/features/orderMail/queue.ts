import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { isRefusedForGood, type Mail } from '../../gateways/mail';
import type { JobHandler } from '../../store/outbox/jobs';
import { writeStore, type StoreTx } from '../../store/storeWriter';

export const sendMail: JobHandler<'mail'> = async ({ mailer, print }, _storeId, mail) => {
  await mailer?.send(mail).catch((error: unknown) => {
    if (!isRefusedForGood(error)) throw error;
    print(`The mail server refused a mail for good (${error.responseCode}), so it was dropped.`);
  });
};

async function oldestWaiting({ db }: StoreTx, orderId: string): Promise<number | undefined> {
  const row = await db
    .selectFrom('orderMails')
    .select('version')
    .where('orderId', '=', orderId)
    .orderBy('version')
    .limit(1)
    .executeTakeFirst();
  return row?.version;
}

/** The outbox runs jobs side by side, so only an order's oldest mail has one. Sending that mail queues the next. */
export async function joinMailQueue(tx: StoreTx, { id: orderId, version }: ShopOrder, mail: Mail): Promise<void> {
  if (!(await oldestWaiting(tx, orderId))) tx.enqueue('orderMail', { orderId, version });
  await tx.db
    .insertInto('orderMails')
    .values({ storeId: tx.storeId, orderId, version, mail: JSON.stringify(mail) })
    .execute();
}

export const sendOrderMail: JobHandler<'orderMail'> = async (backend, storeId, { orderId, version }) => {
  const { db } = backend.database;
  const row = await db
    .selectFrom('orderMails')
    .select('mail')
    .where('orderId', '=', orderId)
    .where('version', '=', version)
    .executeTakeFirst();
  if (!row) return;
  await sendMail(backend, storeId, JSON.parse(row.mail));
  await writeStore(backend, storeId, async tx => {
    const sent = await tx.db.deleteFrom('orderMails').where('orderId', '=', orderId).where('version', '=', version).executeTakeFirst();
    const next = sent.numDeletedRows ? await oldestWaiting(tx, orderId) : undefined;
    if (next) tx.enqueue('orderMail', { orderId, version: next });
  });
};
