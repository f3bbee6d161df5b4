import type { PayMethod, ShopOrder } from '@storefront/core/contract/orderRecord';
import { isClosed } from '@storefront/core/rules/orders/orderFacts';
import { PAY_METHODS } from '@storefront/core/rules/orders/orderMoney';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { ActionSheet } from '../../../components/ActionSheet';
import { Button } from '../../../components/Button';
import { Copy, Hint } from '../../../components/Copy';
import { AmountField, partOf } from '../../../components/form/NumberFields';
import { SELECT_ON_FOCUS } from '../../../components/selectOnFocus';
import { Stack } from '../../../components/Stack';
import { useFormats } from '../../../contexts/shop';
import { useOrderAction } from '../../../hooks/data/useOrderAction';
import { useRecordForm } from '../../../hooks/forms/useRecordForm';
import { METHOD_ICONS, orderName } from '../../../utils/orderWords';
import { announce, useSheetAction } from './announce';
import type { OrderSheetProps } from './sheetKinds';
import { useStepDone } from './undo';
import { useAnswers, type Answer } from './useAnswers';

/** One button for each way to pay. The way that the buyer meant to pay stands out. */
function collectButtons(order: ShopOrder, answer: Answer, onCollected: (method: PayMethod) => void): ReactElement[] {
  const planned = order.paymentMethod === 'card' ? 'card' : 'cash';
  return PAY_METHODS.map(method => (
    <Button
      key={method}
      kind={method === planned ? 'pay' : 'secondary'}
      icon={METHOD_ICONS[method]}
      {...answer(t(`orders.collect.${method}`), () => onCollected(method))}
    />
  ));
}

function Figure({ amount, caption }: { amount: number; caption: string }): ReactElement {
  const { money } = useFormats();
  return (
    <Stack gap="xs">
      <Copy center variant="display">
        {money(amount)}
      </Copy>
      <Copy center color="muted">
        {caption}
      </Copy>
    </Stack>
  );
}

export function FulfilSheet({ order, onClose }: OrderSheetProps): ReactElement {
  const fulfil = useOrderAction('POST /orders/:id/fulfil', { onDone: useStepDone('fulfil', onClose) });
  const answer = useAnswers(fulfil);
  const footer = (
    <>
      {collectButtons(order, answer, collect => void fulfil.run(order, { collect }))}
      <Button kind="quiet" {...answer(t('orders.collect.later'), () => void fulfil.run(order))} />
    </>
  );
  return (
    <ActionSheet title={t('orders.collect.fulfilTitle')} onClose={onClose} footer={footer}>
      <Figure amount={order.due} caption={orderName(order)} />
    </ActionSheet>
  );
}

export function PaymentSheet({ order, onClose }: OrderSheetProps): ReactElement {
  const { money } = useFormats();
  const due = money(order.due);
  const { form } = useRecordForm<{ amount: number | null }>({ amount: order.due }, { unasked: ['amount'] });
  const pay = useSheetAction('POST /orders/:id/payment', onClose, after => announce(after.due > 0 ? 'partPayment' : 'payment', after));
  const send = (method: PayMethod): void => void form.handleSubmit(({ amount }) => pay.run(order, { method, amount: amount ?? 0 }))();
  const footer = collectButtons(order, useAnswers(pay), send);
  return (
    <ActionSheet title={t('orders.collect.paymentTitle')} onClose={onClose} sending={pay.busy} footer={footer}>
      <AmountField
        {...SELECT_ON_FOCUS}
        control={form.control}
        name="amount"
        label={t('orderChanges.amount')}
        hint={t('orderChanges.payment.hint', { due, order: orderName(order) })}
        check={partOf(order.due, money)}
      />
    </ActionSheet>
  );
}

export function CorrectionSheet({ order, paymentId, onClose }: OrderSheetProps): ReactElement | null {
  const correct = useSheetAction('POST /orders/:id/payments/:paymentId/correct', onClose, after => announce('correction', after));
  const answer = useAnswers(correct);
  const payment = order.payments.find(({ id }) => id === paymentId);
  if (!payment) return null;
  const offered = [...PAY_METHODS, 'none' as const].filter(method => (method === 'none' ? !isClosed(order) : method !== payment.method));
  const footer = offered.map(method => (
    <Button
      key={method}
      kind={method === 'none' ? 'quietDanger' : 'secondary'}
      icon={method === 'none' ? undefined : METHOD_ICONS[method]}
      {...answer(t(`orderChanges.correction.${method}`), () => void correct.run(order, { method }, { paymentId: payment.id }))}
    />
  ));
  return (
    <ActionSheet title={t('orderChanges.correction.title')} onClose={onClose} footer={footer}>
      <Figure amount={payment.amount} caption={t(`orders.payment.paidBy.${payment.tender}`)} />
      <Hint>{t(isClosed(order) ? 'orders.collect.mendsRecord' : 'orderChanges.correction.hint')}</Hint>
    </ActionSheet>
  );
}
