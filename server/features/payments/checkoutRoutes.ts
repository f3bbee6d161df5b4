import formBody from '@fastify/formbody';
import type { FastifyInstance, RouteShorthandOptions } from 'fastify';
import { LIMITS } from '@storefront/core/rules/limits';
import { conflict, found, invalidField, missing, Refusal } from '@storefront/core/rules/refusal';
import type { Backend } from '../../backend';
import type { PaymentReport } from '../../gateways/payment/gateway';
import type { Api } from '../../http/api';
import { readerOf } from '../../store/storeWriter';
import { checkoutUrlOf } from '../orders/buyerView';
import { findOrder } from '../orders/queries';
import { answerOf } from './actions';
import { endingOf, sendCheckoutPage, sendProblemPage, type CheckoutState } from './checkoutPage';
import { recordOutcome } from './outcomes';
import { findCheckout, type Checkout } from './queries';

interface Link {
  Params: { ref: string };
  Body: { outcome?: unknown } | null | undefined;
}

const open = (summary: string): RouteShorthandOptions => ({
  config: { access: 'open' },
  schema: { summary, tags: ['checkout'], security: [] },
});

const loadCheckout = async ({ database }: Backend, ref: string): Promise<Checkout> =>
  found(await findCheckout(database.db, ref), 'payment');

async function readState(backend: Backend, ref: string): Promise<CheckoutState> {
  const checkout = await loadCheckout(backend, ref);
  const { storeId, orderId } = checkout;
  const order = orderId ? await findOrder(readerOf(backend, storeId), orderId) : undefined;
  return { checkout, order: order?.channel === 'online' ? order : undefined };
}

async function takeFormOutcome(backend: Backend, ref: string, outcome: unknown): Promise<CheckoutState> {
  const checkout = await loadCheckout(backend, ref);
  const { name, checkout: form } = backend.gateway;
  if (typeof form === 'function' || checkout.gateway !== name) {
    throw conflict('wrong_gateway', 'Only the payment service that made this payment can finish it.');
  }
  const button = form.buttons.find(choice => choice.outcome === outcome);
  if (!button) throw invalidField('outcome', `Send one of ${form.buttons.map(choice => choice.outcome).join(', ')}.`);
  const { status, outcome: chargeId } = button;
  const recorded = status === 'pending' ? null : await recordOutcome(backend, checkout, { status, chargeId, replaces: ['pending'] });
  return recorded ?? readState(backend, ref);
}

async function takeReport(backend: Backend, report: PaymentReport | null): Promise<void> {
  const checkout = report && (await findCheckout(backend.database.db, report.paymentRef));
  if (!report || checkout?.gateway !== backend.gateway.name) return;
  if (report.status === 'paid' && report.amount !== checkout.amount) {
    backend.print(`The payment gateway took ${report.amount}, not ${checkout.amount}, in charge ${report.chargeId}. It was not counted.`);
    throw conflict('payment_mismatch', 'The amount paid is not the amount asked for. Contact the shop.');
  }
  // A processor may let a second card pay after the first was declined. That money is real, so it is counted.
  await recordOutcome(backend, checkout, { ...report, replaces: report.status === 'paid' ? ['pending', 'failed'] : ['pending'] });
}

async function pageRoutes(app: FastifyInstance, backend: Backend): Promise<void> {
  await app.register(formBody);
  app.setErrorHandler((error, request, reply) => {
    if (!(error instanceof Refusal) || !request.headers.accept?.includes('text/html')) throw error;
    return sendProblemPage(reply.code(error.status), backend, error.message);
  });

  app.get<Link>('/checkout/:ref', open("The checkout page, or a redirect to the processor's"), async ({ params }, reply) => {
    const state = await readState(backend, params.ref);
    const { checkout: openAtProcessor } = backend.gateway;
    if (typeof openAtProcessor !== 'function' || endingOf(backend, state)) return sendCheckoutPage(reply, backend, state);
    const { id: paymentRef, storeId, storeName, amount, currency } = state.checkout;
    const returnUrl = `${checkoutUrlOf(backend, paymentRef)}/return`;
    const request = { paymentRef, storeId, storeName, amount, currency, returnUrl, idempotencyKey: `checkout-${paymentRef}` };
    return reply.header('cache-control', 'no-store').redirect(await answerOf(backend, openAtProcessor(request)), 303);
  });

  const formSummary = 'Form field `outcome=paid` or `failed`, on the own terminal and the test gateway. The first outcome stands';
  app.post<Link>('/checkout/:ref', { ...open(formSummary), bodyLimit: LIMITS.formBytes }, async ({ params, body }, reply) =>
    sendCheckoutPage(reply, backend, await takeFormOutcome(backend, params.ref, body?.outcome))
  );

  app.get<Link>('/checkout/:ref/return', open('Where a processor sends the payer back to'), async ({ params, query }, reply) => {
    const { id: paymentRef, status, gateway } = await loadCheckout(backend, params.ref);
    if (typeof backend.gateway.checkout !== 'function') return reply.redirect(checkoutUrlOf(backend, paymentRef), 303);
    const { name, readReturn } = backend.gateway;
    if (readReturn && gateway === name && status !== 'paid')
      await takeReport(backend, await answerOf(backend, readReturn({ paymentRef, query })));
    return sendCheckoutPage(reply, backend, await readState(backend, paymentRef));
  });
}

async function webhookRoute(app: FastifyInstance, backend: Backend): Promise<void> {
  // A signature is over the bytes as they were sent.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
  app.post<{ Body?: Buffer }>('/payments/webhook', open('Where a processor reports outcomes'), async (request, reply) => {
    const { readWebhook } = backend.gateway;
    if (!readWebhook) throw missing('route');
    await takeReport(backend, await answerOf(backend, readWebhook({ headers: request.headers, body: request.body ?? Buffer.alloc(0) })));
    return reply.code(204).send();
  });
}

export function checkoutRoutes({ app, backend }: Api): void {
  app.register(scope => pageRoutes(scope, backend));
  app.register(scope => webhookRoute(scope, backend));
}
