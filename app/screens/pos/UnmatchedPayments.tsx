import type { PayMethod } from '@storefront/core/contract/orderRecord';
import type { CardPayment } from '@storefront/core/contract/payments';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { Button, SmallButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Hint } from '../../components/Copy';
import { MethodChoices } from '../../components/form/LabelledChips';
import { Notice } from '../../components/Notice';
import { Stack } from '../../components/Stack';
import { useFormats } from '../../contexts/shop';
import { useRead } from '../../hooks/data/useRead';
import { useWrite } from '../../hooks/data/useWrite';
import type { RoutePart } from '../../services/api/reads';
import { showToast } from '../../services/toasts';
import { listOfUnits } from '../../utils/orderWords';

const refresh: RoutePart[] = ['/payments', '/summary'];

function PaymentCard({ payment }: { payment: CardPayment }): ReactElement {
  const { money, dateTime } = useFormats();
  const [asking, setAsking] = useState<'refund' | 'byHand' | null>(null);
  const [via, setVia] = useState<PayMethod>(payment.tender === 'terminal' ? 'card' : 'cash');
  const stopAsking = (): void => setAsking(null);
  const complete = useWrite('POST /payments/:ref/complete', {
    refresh,
    onDone: ({ number }) => showToast({ title: t('pos.unmatched.completed', { number }) }),
  });
  const refund = useWrite('POST /payments/:ref/refund', { refresh, onDone: stopAsking });
  const settle = useWrite('POST /payments/:ref/settle', { refresh, onDone: stopAsking });

  const { paymentRef, refundStatus, refundOverdueAt, paidAt, sale } = payment;
  const request = { params: { ref: paymentRef } };
  const amount = money(payment.amount);
  const isByHand = asking === 'byHand';
  const onTerminal = payment.tender === 'terminal';

  return (
    <Card title={t('pos.unmatched.title', { amount })}>
      <Hint>{[paidAt && dateTime(paidAt), listOfUnits(sale?.lines ?? [])].filter(Boolean).join(' · ')}</Hint>
      {refundStatus === 'pending' &&
        (refundOverdueAt ? <Notice tone="danger" message={t('pos.unmatched.overdue')} /> : <Notice message={t('pos.unmatched.pending')} />)}
      {refundStatus === 'failed' && (
        <Notice tone="danger" message={t('pos.unmatched.failed')}>
          <SmallButton label={t('common.retry')} progress={refund} onPress={() => void refund.run({ ...request, body: {} })} />
          <SmallButton label={t('orders.refund.byHand')} onPress={() => setAsking('byHand')} />
        </Notice>
      )}
      {refundStatus === null && (
        <Stack row>
          <SmallButton label={t('orders.actions.refund')} onPress={() => setAsking('refund')} />
          <Button compact grow label={t('pos.complete')} progress={complete} onPress={() => void complete.run(request)} />
        </Stack>
      )}
      <ConfirmDialog
        visible={asking !== null}
        title={t('pos.unmatched.refundTitle', { amount })}
        message={t(`pos.unmatched.${isByHand ? 'byHandMessage' : onTerminal ? 'onTerminal' : 'byGateway'}`, { amount })}
        confirmLabel={t(isByHand || onTerminal ? 'pos.unmatched.returned' : 'orders.actions.refund')}
        progress={isByHand ? settle : refund}
        onConfirm={() => void (isByHand ? settle : refund).run({ ...request, body: { via } })}
        onCancel={stopAsking}
      >
        {(isByHand || onTerminal) && <MethodChoices label={t('orders.refund.via')} value={via} onChange={setVia} />}
      </ConfirmDialog>
    </Card>
  );
}

/** Card payments that were paid at a till and never became a sale. */
export function UnmatchedPayments(): ReactElement | null {
  const payments = useRead('GET /stores/:id/payments').data?.items ?? [];
  if (payments.length === 0) return null;
  return (
    <Stack>
      {payments.map(payment => (
        <PaymentCard key={payment.paymentRef} payment={payment} />
      ))}
    </Stack>
  );
}
