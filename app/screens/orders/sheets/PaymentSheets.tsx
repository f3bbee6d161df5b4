import type { PayMethod, ShopOrder } from '@storefront/core/contract/orderRecord';
import { isClosed } from '@storefront/core/rules/orders/orderFacts';
import { PAY_METHODS } from '@storefront/core/rules/orders/orderMoney';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { ActionSheet } from '../../../components/ActionSheet';
import { Button, type ButtonKind } from '../../../components/Button';
import { Copy, Hint } from '../../../components/Copy';
import { AmountField, partOf } from '../../../components/form/AmountField';
import type { IconName } from '../../../components/Icon';
import { Stack } from '../../../components/Stack';
import { useFormats } from '../../../contexts/shop';
import { useOrderAction } from '../../../hooks/data/useOrderAction';
import type { WriteProgress } from '../../../hooks/data/useWrite';
import { useRecordForm } from '../../../hooks/forms/useRecordForm';
import { orderName } from '../../../utils/orderWords';
import { announce, closeAndAnnounce } from './announce';
import type { OrderSheetProps } from './sheetKinds';
import { useStepDone } from './undo';

const ICONS = { cash: 'payments', card: 'credit-card', transfer: 'account-balance' } as const;

interface Answer {
  label: string;
  kind: ButtonKind;
  icon?: IconName;
  onPress: () => void;
}

/** Buttons that each send the same write. Only the one that was tapped shows its progress. */
function Answers({ answers, progress }: { answers: Answer[]; progress: WriteProgress }): ReactElement[] {
  const [given, setGiven] = useState<string>();
  return answers.map(({ onPress, ...look }) => (
    <Button
      key={look.label}
      {...look}
      progress={look.label === given ? progress : undefined}
      disabled={progress.busy}
      onPress={() => {
        setGiven(look.label);
        onPress();
      }}
    />
  ));
}

/** The way that the buyer meant to pay stands out. */
function useCollectAnswers(order: ShopOrder, onCollected: (method: PayMethod) => void): Answer[] {
  const planned = order.paymentMethod === 'card' ? 'card' : 'cash';
  return PAY_METHODS.map(method => ({
    label: t(`orders.collect.${method}`),
    kind: method === planned ? 'pay' : 'secondary',
    icon: ICONS[method],
    onPress: () => onCollected(method),
  }));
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
  const collected = useCollectAnswers(order, collect => void fulfil.run(order, { collect }));
  const later: Answer = { label: t('orders.collect.later'), kind: 'quiet', onPress: () => void fulfil.run(order) };
  return (
    <ActionSheet
      title={t('orders.collect.fulfilTitle')}
      onClose={onClose}
      footer={<Answers answers={[...collected, later]} progress={fulfil} />}
    >
      <Figure amount={order.due} caption={orderName(order)} />
    </ActionSheet>
  );
}

export function PaymentSheet({ order, onClose }: OrderSheetProps): ReactElement {
  const { money } = useFormats();
  const due = money(order.due);
  const { form } = useRecordForm<{ amount: number | null }>({ amount: order.due }, { unasked: ['amount'] });
  const pay = useOrderAction('POST /orders/:id/payment', {
    onDone(after) {
      onClose();
      announce(after.due > 0 ? 'partPayment' : 'payment', after);
    },
  });
  const answers = useCollectAnswers(
    order,
    method => void form.handleSubmit(({ amount }) => pay.run(order, { method, amount: amount ?? 0 }))()
  );
  return (
    <ActionSheet
      title={t('orders.collect.paymentTitle')}
      onClose={onClose}
      sending={pay.busy}
      footer={<Answers answers={answers} progress={pay} />}
    >
      <AmountField
        selectTextOnFocus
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
  const correct = useOrderAction('POST /orders/:id/payments/:paymentId/correct', { onDone: closeAndAnnounce('correction', onClose) });
  const payment = order.payments.find(({ id }) => id === paymentId);
  if (!payment) return null;
  const offered = [...PAY_METHODS, 'none' as const].filter(method => (method === 'none' ? !isClosed(order) : method !== payment.method));
  const answers = offered.map((method): Answer => ({
    label: t(`orderChanges.correction.${method}`),
    kind: method === 'none' ? 'quietDanger' : 'secondary',
    icon: method === 'none' ? undefined : ICONS[method],
    onPress: () => void correct.run(order, { method }, { paymentId: payment.id }),
  }));
  return (
    <ActionSheet title={t('orderChanges.correction.title')} onClose={onClose} footer={<Answers answers={answers} progress={correct} />}>
      <Figure amount={payment.amount} caption={t(`orders.payment.paidBy.${payment.tender}`)} />
      <Hint>{t(isClosed(order) ? 'orders.collect.mendsRecord' : 'orderChanges.correction.hint')}</Hint>
    </ActionSheet>
  );
}
