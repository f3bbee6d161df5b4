import formBody from '@fastify/formbody';
import type { FastifyReply } from 'fastify';
import { driverReport, type DriverReport } from '@storefront/core/contract/deliveries';
import { isLive } from '@storefront/core/rules/delivery/deliverySteps';
import { LIMITS } from '@storefront/core/rules/limits';
import { onlyRefusal, Refusal } from '@storefront/core/rules/refusal';
import type { Api } from '../../http/api';
import { sendPage } from '../../http/page';
import { priceText } from '../../priceText';
import { readerOf, writeStore } from '../../store/storeWriter';
import { loadStore } from '../stores/queries';
import { reportOnRun } from './actions';
import { LAPSED_PAGE, runPage, type Remark } from './driverPage';
import { findByDriverKey, type RunInFull } from './runQueries';

interface Link {
  Params: { key: string };
  /** `check` names the stop whose Delivered did not go through. */
  Querystring: { check?: unknown };
}

/** A report that the run's page could have sent. The page of a single delivery need not name its stop. */
function readReport({ stops }: RunInFull, body: unknown): DriverReport | undefined {
  const { data: report } = driverReport.safeParse(body);
  if (!report || report.status === 'picked_up' || (report.status === 'undo' && !report.stop)) return report;
  const stop = stops.find(({ delivery }) => (report.stop ? delivery.id === report.stop : stops.length === 1));
  return stop && { ...report, stop: stop.delivery.id };
}

export async function driverRoutes({ app, backend }: Api): Promise<void> {
  await app.register(formBody);
  const options = { config: { access: 'open' }, schema: { hide: true }, bodyLimit: LIMITS.formBytes } as const;

  async function show(reply: FastifyReply, run: RunInFull | undefined, remark: Remark): Promise<FastifyReply> {
    if (!run) return sendPage(reply.code(404), 'Deliveries', LAPSED_PAGE);
    const store = await loadStore(readerOf(backend, run.storeId));
    const isApple = /iPhone|iPad|Macintosh/.test(reply.request.headers['user-agent'] ?? '');
    const price = (amount: number): string => priceText(amount, store.currency);
    return sendPage(reply, store.name, runPage(run, { store, now: backend.now(), price, isApple }, remark));
  }

  app.get<Link>('/driver/:key', options, async ({ params, query }, reply) =>
    show(reply, await findByDriverKey(backend, params.key), { check: query.check })
  );

  app.post<Link>('/driver/:key', options, async ({ params: { key }, body }, reply) => {
    const run = await findByDriverKey(backend, key);
    const report = run && readReport(run, body);
    if (!run || !report) return show(reply.code(422), run, { problem: 'That could not be read. Try again.' });
    if (report.status === 'failed' && !report.reason) return show(reply.code(422), run, { problem: 'Say what went wrong, and try again.' });

    const outcome = await writeStore(backend, run.storeId, tx => reportOnRun(tx, run.id, report)).catch(onlyRefusal);
    if (outcome instanceof Refusal) return show(reply.code(outcome.status), run, { problem: outcome.message });
    const stop = outcome.stops.find(({ deliveryId }) => deliveryId === report.stop);
    // Money is given back after a Delivered that was not recorded, so the driver must still tap Delivered.
    const isUnfinished =
      stop && (report.status === 'delivered' ? stop.status !== 'delivered' : report.status === 'gave_back' && isLive(stop.status));
    const check = isUnfinished ? `?check=${stop.deliveryId}` : '';
    // A redirect, so that a reload shows the run and sends nothing again.
    return reply.redirect(`${key}${check}${stop ? `#stop-${stop.deliveryId}` : ''}`, 303);
  });
}
