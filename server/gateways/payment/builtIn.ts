import type { PaymentGateway } from './gateway';

export const OWN_TERMINAL: PaymentGateway = {
  name: 'terminal',
  tender: 'terminal',
  checkout: {
    title: 'Card payment',
    instruction: "Take this amount on the shop's card terminal, then say how it went.",
    buttons: [
      { outcome: 'paid', status: 'paid', label: 'Paid on the terminal', look: 'pay' },
      { outcome: 'failed', status: 'failed', label: 'Declined', look: 'danger' },
    ],
  },
};

/** The test page's chosen outcome is saved as the `chargeId`, so that a refund knows whether to fail. */
export function testGateway(): PaymentGateway {
  const stalled = new Set<string>();
  return {
    name: 'test',
    tender: 'gateway',
    checkout: {
      title: 'Test payment',
      warning: 'This is a test: no money moves.',
      instruction: 'Choose what the card does.',
      buttons: [
        { outcome: 'paid', status: 'paid', label: 'Approve', look: 'pay' },
        { outcome: 'failed', status: 'failed', label: 'Decline', look: 'danger' },
        { outcome: 'stall', status: 'pending', label: 'Stall', look: 'plain' },
        { outcome: 'paid_refund_fails', status: 'paid', label: 'Approve; refunds fail once', look: 'plain' },
        { outcome: 'paid_refund_stalls', status: 'paid', label: 'Approve; refunds stall once', look: 'plain' },
      ],
    },
    async refund({ chargeId, attempt, idempotencyKey }) {
      if (chargeId === 'paid_refund_stalls' && !stalled.delete(idempotencyKey)) {
        stalled.add(idempotencyKey);
        throw Object.assign(new Error('The test gateway gave no answer.'), { code: 'test_stall' });
      }
      return chargeId === 'paid_refund_fails' && attempt === 1 ? 'refused' : 'done';
    },
    setPayoutAccount: async () => 'done',
  };
}
