import type { OrderRefund, ShopOrder } from '@storefront/core/contract/orderRecord';
import { isClosed } from '@storefront/core/rules/orders/orderFacts';
import { keptTotal } from '@storefront/core/rules/orders/orderMoney';
import { correctionProblem } from '@storefront/core/rules/orders/paymentSteps';
import { amountReturned } from '@storefront/core/rules/orders/refunds';
import { partsOf } from '@storefront/core/rules/orders/statement';
import { canTake, nextStep } from '@storefront/core/rules/orders/transitions';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { SmallButton } from '../../../components/Button';
import { Card, Divider } from '../../../components/Card';
import { Copy, Hint } from '../../../components/Copy';
import { Stack } from '../../../components/Stack';
import { StatusPill } from '../../../components/StatusPill';
import { ValueRow } from '../../../components/ValueRow';
import { useFormats } from '../../../contexts/shop';
import { clockTime, isPartOfEdit, refundedItems, TENDER_ICONS } from '../../../utils/orderWords';
import { useStockFates } from '../sheets/goodsFate';
import type { AboutOrder } from '../sheets/sheetKinds';
import { FactRow } from './FactRow';

const REFUND_TONES = { pending: 'info', done: 'success', failed: 'danger' } as const;

function RefundRecord({ order, refund }: { order: ShopOrder; refund: OrderRefund }): ReactElement | null {
  const formats = useFormats();
  const less = (amount: number): string => t('orders.minus', { amount: formats.money(amount) });
  const returnsMoney = amountReturned(refund) > 0;
  const facts = [
    refund.lines.some(line => line.qty > line.restocked + line.writtenOff) && refundedItems(order, refund, 'qty'),
    ...useStockFates(order, refund).map(fate => fate.label),
  ];
  const isEdit = isPartOfEdit(order, refund);
  // An edit that sent no money back shows in the items alone.
  if (isEdit && !returnsMoney) return null;
  const title = returnsMoney ? 'orders.refund.record' : refund.lines.length > 0 ? 'orders.refund.removal' : 'orderChanges.refund.lowered';

  return (
    <Stack testID="refund-record" gap="xs">
      <Divider />
      <Stack row spread wrap>
        <Copy bold>{t(title, { time: clockTime(refund.at, formats) })}</Copy>
        {returnsMoney && <StatusPill label={t(`orders.refund.status.${refund.status}`)} tone={REFUND_TONES[refund.status]} />}
      </Stack>
      {partsOf(order, refund).map(({ way, amount }) => (
        <ValueRow
          key={way}
          label={t(way === 'byHand' ? 'orders.refund.byHand' : `orders.refund.went.${way === 'owed' ? 'gateway' : way}`)}
          value={less(amount)}
        />
      ))}
      {refund.fromDue > 0 && !isEdit && <ValueRow label={t('orders.refund.fromDue')} value={less(refund.fromDue)} />}
      <Hint>{facts.filter(Boolean).join('\n')}</Hint>
    </Stack>
  );
}

export function PaymentCard({ order, ask }: AboutOrder): ReactElement {
  const formats = useFormats();
  const { money } = formats;
  const { giftCard } = order.paid;

  return (
    <Card title={t('orders.payment.title')}>
      {giftCard > 0 && <FactRow icon={TENDER_ICONS.giftCard} title={t('orders.payment.paidBy.giftCard')} amount={money(giftCard)} />}
      {order.payments.map(payment => (
        <FactRow
          key={payment.id}
          icon={TENDER_ICONS[payment.tender]}
          title={t(`orders.payment.paidBy.${payment.tender}`)}
          detail={clockTime(payment.at, formats)}
          amount={money(payment.amount)}
          change={
            !correctionProblem(order, payment) && {
              label: t('orderChanges.correction.title'),
              onPress: () => ask('correction', order, { paymentId: payment.id }),
            }
          }
        />
      ))}
      {order.payments.length + giftCard + order.due === 0 && <Copy color="muted">{t('orders.payment.nothing')}</Copy>}
      {order.due > 0 && (
        <FactRow icon="hourglass-empty" title={t(`orders.payment.toCollect.${order.paymentMethod}`)} amount={money(order.due)} />
      )}
      {canTake(order, 'recordPayment') && nextStep(order) !== 'recordPayment' && (
        <SmallButton icon="payments" label={t('orders.actions.payment')} onPress={() => ask('payment', order)} />
      )}
      {order.refunds.map(refund => (
        <RefundRecord key={refund.id} order={order} refund={refund} />
      ))}
      {isClosed(order) && keptTotal(order) > 0 && (
        <>
          <Divider />
          <ValueRow strong label={t('orderChanges.keep.kept')} value={money(keptTotal(order))} />
        </>
      )}
    </Card>
  );
}
