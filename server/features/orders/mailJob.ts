import { withFlag } from '@storefront/core/rules/orders/orderChange';
import type { JobHandler } from '../../store/outbox/jobs';
import { writeStore } from '../../store/storeWriter';
import { trySending } from '../mail/sending';
import { loadOrder } from './queries';
import { saveOrder } from './saveOrder';

/** A mail that is given up flags its order, so that the seller can tell the buyer some other way. */
export const sendOrderMail: JobHandler<'orderMail'> = async (backend, storeId, { orderId, mail }, origin) => {
  if (await trySending(backend, storeId, mail, origin)) return;
  await writeStore(backend, storeId, async tx => {
    const order = await loadOrder(tx, orderId);
    const message = `The buyer could not be mailed at ${mail.to}. Tell them some other way.`;
    await saveOrder(tx, order, withFlag(order, { code: 'mail_failed', message, detail: mail.subject }));
  });
};
