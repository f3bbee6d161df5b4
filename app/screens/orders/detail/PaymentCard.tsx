import type { OrderRefund, ShopOrder } from '@storefront/core/contract/orderRecord';
import { canTake, nextStep } from '@storefront/core/rules/orders/transitions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card, Divider } from '../../../components/Card';
import { Copy } from '../../../components/Copy';
import { Stack } from '../../../components/Stack';
import { StatusPill } from '../../../components/StatusPill';
import { ValueRow } from '../../../components/ValueRow';
import { useFormats } from '../../../contexts/shop';
import { clockTime, isReturnByHand, refundedItems, tendersUsed } from '../../../utils/orderWords';
import type { AboutOrder } from '../sheets/sheetKinds';

const REFUND_TONES = { pending: 'info', done: 'success', failed: 'danger' } as const;

function RefundRecord({ order, refund }: { order: ShopOrder; refund: OrderRefund }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const less = (amount: number): string => t('orders.minus', { amount: formats.money(amount) });
  const returnsMoney = refund.amount > refund.fromDue;
  const byHand = order.timeline.some(entry => entry.refundId === refund.id && isReturnByHand(entry));
  const restocked = refundedItems(order, refund, 'restocked');
  const writtenOff = refundedItems(order, refund, 'writtenOff');
  const facts = [
    refund.lines.some(line => line.qty > line.restocked + line.writtenOff) && refundedItems(order, refund, 'qty'),
    restocked && t('orders.refund.restocked', { items: restocked }),
    writtenOff && t('orders.refund.writtenOff', { items: writtenOff }),
  ];

  return (
    <Stack testID="refund-record" gap="xs">
      <Divider />
      <Stack row spread wrap>
        <Copy bold>{t(returnsMoney ? 'orders.refund.record' : 'orders.refund.removal', { time: clockTime(refund.at, formats) })}</Copy>
        {returnsMoney && <StatusPill label={t(`orders.refund.status.${refund.status}`)} tone={REFUND_TONES[refund.status]} />}
      </Stack>
      {tendersUsed(refund.to).map(tender => (
        <ValueRow
          key={tender}
          label={byHand && tender === 'gateway' ? t('orders.refund.byHand') : t(`orders.refund.went.${tender}`)}
          value={less(refund.to[tender])}
        />
      ))}
      {refund.fromDue > 0 && <ValueRow label={t('orders.refund.fromDue')} value={less(refund.fromDue)} />}
      <Copy variant="small" color="muted">
        {facts.filter(Boolean).join('\n')}
      </Copy>
    </Stack>
  );
}

export function PaymentCard({ order, ask }: AboutOrder): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  const tenders = tendersUsed(order.paid);

  return (
    <Card title={t('orders.payment.title')}>
      {tenders.map(tender => (
        <ValueRow key={tender} label={t(`orders.payment.paidBy.${tender}`)} value={money(order.paid[tender])} />
      ))}
      {tenders.length === 0 && order.due === 0 && <Copy color="muted">{t('orders.payment.nothing')}</Copy>}
      {order.due > 0 && <ValueRow color="warning" label={t(`orders.payment.toCollect.${order.paymentMethod}`)} value={money(order.due)} />}
      {canTake(order, 'recordPayment') && nextStep(order) !== 'recordPayment' && (
        <Button compact kind="secondary" icon="payments" label={t('orders.actions.payment')} onPress={() => ask('payment', order)} />
      )}
      {order.refunds.map(refund => (
        <RefundRecord key={refund.id} order={order} refund={refund} />
      ))}
    </Card>
  );
}
