import formBody from '@fastify/formbody';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { text } from '@storefront/core/contract/common';
import type { DeliveryUpdate } from '@storefront/core/contract/deliveries';
import { LIMITS } from '@storefront/core/rules/limits';
import type { Markup } from '@storefront/core/rules/text/markup';
import { Refusal } from '@storefront/core/rules/refusal';
import type { Backend } from '../../backend';
import type { Api } from '../../http/api';
import { sendPage } from '../../http/page';
import { loadOrder } from '../orders/queries';
import { loadStore } from '../stores/queries';
import { writeStore } from '../../store/storeWriter';
import { updateDelivery } from './actions';
import { collectPage, jobPage, messagePage, reasonPage, type DriverJob } from './driverPages';
import { findByDriverKey } from './queries';

const driverForm = z.object({
  status: z.enum(['picked_up', 'delivered', 'failed']),
  collect: z.enum(['cash', 'card', 'none']).optional(),
  due: z.coerce.number().optional().describe('The amount that the page showed'),
  reason: text(LIMITS.note).optional(),
});

type DriverForm = z.output<typeof driverForm>;

const ENDED = messagePage('This link no longer works', 'The delivery has ended. Ask the shop if you need anything more.');
const LAST_PAGES = {
  delivered: messagePage('Delivered', 'The shop has been told. Thank you.'),
  failed: messagePage('Reported as failed', 'The shop has been told. Please take the parcel back.'),
};

async function findJob(backend: Backend, key: string): Promise<DriverJob | undefined> {
  const delivery = await findByDriverKey(backend, key);
  if (!delivery) return undefined;
  const scope = { db: backend.database.db, storeId: delivery.storeId };
  return { delivery, order: await loadOrder(scope, delivery.orderId), store: await loadStore(scope) };
}

const show = (reply: FastifyReply, job: DriverJob | undefined, page: (job: DriverJob) => Markup): FastifyReply =>
  job ? sendPage(reply, `Order #${job.order.number}`, page(job)) : sendPage(reply.code(404), 'Delivery', ENDED);

/** The page that must be answered before a form can be applied, if there is one. */
function openQuestion(job: DriverJob, { status, collect, due, reason }: DriverForm): { code: number; page: Markup } | null {
  if (status === 'failed' && !reason) return { code: 200, page: reasonPage(reason === '' ? 'Say what went wrong.' : undefined) };
  if (status !== 'delivered') return null;
  if (!collect) return job.order.due > 0 ? { code: 200, page: collectPage(job) } : null;
  if (collect === 'none' || due === job.order.due) return null;
  const problem = 'The amount to collect has changed, so nothing was recorded. Give back anything that you took above it.';
  return { code: 409, page: job.order.due > 0 ? collectPage(job, problem) : jobPage(job, problem) };
}

/** False if the order changed after `job` was read. The version is what ties a payment to the amount that the driver saw. */
async function apply(backend: Backend, { delivery, order }: DriverJob, { status, collect, reason }: DriverForm): Promise<boolean> {
  const update: DeliveryUpdate = { status, reason, collect: collect === 'none' ? null : collect };
  try {
    await writeStore(backend, delivery.storeId, tx => updateDelivery(tx, delivery.id, update, order.version));
    return true;
  } catch (error) {
    if (error instanceof Refusal && error.status === 409) return false;
    throw error;
  }
}

export async function driverRoutes({ app, backend }: Api): Promise<void> {
  await app.register(formBody);
  const options = { config: { access: 'open' }, schema: { hide: true } } as const;

  app.get<{ Params: { key: string } }>('/driver/:key', options, async ({ params }, reply) =>
    show(reply, await findJob(backend, params.key), jobPage)
  );

  app.post<{ Params: { key: string } }>('/driver/:key', options, async ({ params, body }, reply) => {
    const job = await findJob(backend, params.key);
    const { data: form } = driverForm.safeParse(body);
    if (!job || !form) return show(reply.code(422), job, same => jobPage(same, 'That could not be read. Try again.'));
    const question = openQuestion(job, form);
    if (question) return show(reply.code(question.code), job, () => question.page);

    const isApplied = await apply(backend, job, form);
    const { status } = form;
    if (isApplied && status !== 'picked_up') return show(reply, job, () => LAST_PAGES[status]);
    const now = await findJob(backend, params.key);
    if (now?.delivery.status === status) return reply.redirect(params.key, 303);
    return show(reply.code(409), now, changed => jobPage(changed, 'The shop has just changed this order. Check it and try again.'));
  });
}
