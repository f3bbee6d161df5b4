import type { OrderRefund, PayMethod, ShopOrder } from '@storefront/core/contract/orderRecord';
import { canDismiss } from '@storefront/core/rules/orders/orderSteps';
import { t } from 'i18next';
import { useEffect, useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../../../components/ActionSheet';
import { Button, SmallButton } from '../../../components/Button';
import { Copy } from '../../../components/Copy';
import { MethodChoices } from '../../../components/form/LabelledChips';
import { Notice } from '../../../components/Notice';
import { useFormats } from '../../../contexts/shop';
import { useOrderAction } from '../../../hooks/data/useOrderAction';
import { showToast, withdrawToast } from '../../../services/toasts';
import { clockTime } from '../../../utils/orderWords';

function FailedRefund({ order, refund }: { order: ShopOrder; refund: OrderRefund }): ReactElement {
  const amount = useFormats().money(refund.to.gateway);
  const [asking, setAsking] = useState(false);
  const [via, setVia] = useState<PayMethod>('cash');
  const retry = useOrderAction('POST /orders/:id/refunds/:refundId/retry', {
    onDone: () => showToast({ tone: 'info', about: refund.id, title: t('orders.refund.retried') }),
  });
  const settle = useOrderAction('POST /orders/:id/refunds/:refundId/settle', {
    onDone: () => showToast({ title: t('orders.done.refund', { amount }) }),
  });
  const params = { refundId: refund.id };
  useEffect(() => withdrawToast(refund.id), [refund.id, order.version]);

  return (
    <>
      <Notice tone="danger" title={t('orders.flags.refund_failed')} message={t('orders.refund.failed', { amount })}>
        <Button compact icon="refresh" label={t('orders.refund.retry')} progress={retry} onPress={() => retry.run(order, {}, params)} />
        <SmallButton label={t('orders.refund.byHand')} disabled={retry.busy} onPress={() => setAsking(true)} />
      </Notice>
      {asking && (
        <ConfirmSheet
          title={t('orders.refund.byHandTitle', { amount })}
          onClose={() => setAsking(false)}
          kind="danger"
          label={t('orders.refund.byHandConfirm')}
          progress={settle}
          onPress={() => settle.run(order, { via }, params)}
        >
          <Copy color="muted">{t('orders.refund.byHandMessage')}</Copy>
          <MethodChoices label={t('orders.refund.via')} value={via} onChange={setVia} />
        </ConfirmSheet>
      )}
    </>
  );
}

function Flag({ order, flag: { code, amount, detail } }: { order: ShopOrder; flag: ShopOrder['attention'][number] }): ReactElement {
  const { money } = useFormats();
  const dismiss = useOrderAction('POST /orders/:id/dismiss');
  const advice = t(`orders.advice.${code}`, { amount: money(amount ?? 0) });
  return (
    <Notice tone="warning" icon="flag" title={t(`orders.flags.${code}`)} message={[detail, advice].filter(Boolean).join('\n')}>
      <SmallButton label={t('orders.dismiss')} progress={dismiss} onPress={() => dismiss.run(order, { code })} />
    </Notice>
  );
}

/** What the seller must look at, each with its fix. */
export function AttentionNotices({ order }: { order: ShopOrder }): ReactElement {
  const formats = useFormats();
  const withdrawal = order.timeline.find(entry => entry.type === 'cancelled_by_buyer');
  return (
    <>
      {withdrawal && <Notice tone="danger" icon="block" message={t('orders.withdrawn', { time: clockTime(withdrawal.at, formats) })} />}
      {order.refunds.map(refund => refund.status === 'failed' && <FailedRefund key={refund.id} order={order} refund={refund} />)}
      {order.attention.map(flag => canDismiss(flag.code) && <Flag key={flag.code} order={order} flag={flag} />)}
    </>
  );
}
