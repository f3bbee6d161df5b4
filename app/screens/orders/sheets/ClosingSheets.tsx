import { keptTotal } from '@storefront/core/rules/orders/orderMoney';
import { amountReturned, planRefund } from '@storefront/core/rules/orders/refunds';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { AmountField, partOf } from '../../../components/form/AmountField';
import { LabelledChips } from '../../../components/form/LabelledChips';
import { Stack } from '../../../components/Stack';
import { useFormats } from '../../../contexts/shop';
import { useReasonField } from '../../../hooks/forms/useReasonField';
import { orders } from '../../../locales/en/orders';
import { announce, useSheetAction } from './announce';
import { GoodsQuestion, holdsGoods, RestockSwitch, unitsStillOn, useGoodsFate, wentWithDriver } from './goodsFate';
import { RefundPreview, useVia } from './RefundPreview';
import type { OrderSheetProps } from './sheetKinds';
import { useMailsBuyer } from './useMailsBuyer';

const KEEPS = ['nothing', 'part', 'all'] as const;

const reasons = (keys: (keyof typeof orders.close.reasons)[]): string[] => keys.map(key => t(`orders.close.reasons.${key}`));

export function RejectSheet({ order, onClose }: OrderSheetProps): ReactElement {
  const { money } = useFormats();
  const form = useForm({ defaultValues: { reason: order.shortages?.length ? t('orders.close.reasons.stock') : '' } });
  const usual = reasons(['stock', 'busy', 'closed', 'asked', ...(order.fulfilment === 'delivery' ? (['far'] as const) : [])]);
  const told = useMailsBuyer(order) ? 'byMail' : order.buyerId ? 'inApp' : 'never';
  const reason = useReasonField(form, usual, { hint: t(`orders.close.told.${told}`) });
  const payout = useVia();
  const reject = useSheetAction('POST /orders/:id/reject', onClose, after => announce('reject', after));
  const plan = planRefund(order);
  const returned = amountReturned(plan);

  return (
    <ConfirmSheet
      title={t('orders.close.rejectTitle', { number: order.number })}
      onClose={onClose}
      dirty={reason.isTyped}
      kind="danger"
      label={returned > 0 ? t('orders.close.rejectAndRefund', { amount: money(returned) }) : t('orders.close.reject')}
      progress={reject}
      onPress={form.handleSubmit(() => reject.run(order, { reason: reason.text, via: payout.via }))}
    >
      {reason.field}
      <RefundPreview order={order} plan={plan} {...payout} />
    </ConfirmSheet>
  );
}

export function CancelSheet({ order, writtenOff, onClose }: OrderSheetProps): ReactElement {
  const { money } = useFormats();
  const form = useForm<{ reason: string; keep: number | null }>({ defaultValues: { reason: '', keep: null } });
  const usual = reasons(['asked', order.status === 'ready' ? 'uncollected' : 'stock']);
  const reason = useReasonField(form, usual, { optional: true, hint: t('orders.close.privateReason') });
  const payout = useVia();
  const cancel = useSheetAction('POST /orders/:id/cancel', onClose, after => announce('cancel', after));
  const saysMissing = reason.text.toLowerCase().includes(t('orders.close.reasons.stock').toLowerCase());
  const fate = useGoodsFate(order, wentWithDriver(order) || (saysMissing && holdsGoods(order)), writtenOff);
  const leaving = unitsStillOn(order);
  const lines = fate.split(leaving);
  const paid = keptTotal(order);
  const [keeps, setKeeps] = useState<(typeof KEEPS)[number]>('nothing');
  const typed = useWatch({ control: form.control, name: 'keep' }) ?? 0;
  const keep = { nothing: 0, part: typed > 0 && typed <= paid ? typed : 0, all: paid }[keeps];
  const plan = planRefund(order, { lines, keep });
  const returned = amountReturned(plan);

  return (
    <ConfirmSheet
      title={t('orders.close.cancelTitle', { number: order.number })}
      onClose={onClose}
      dirty={reason.isTyped}
      kind="danger"
      label={returned > 0 ? t('orders.close.cancelAndRefund', { amount: money(returned) }) : t('orders.actions.cancel')}
      disabled={!fate.answer}
      progress={cancel}
      onPress={form.handleSubmit(() => cancel.run(order, { reason: reason.text, lines, keep, via: payout.via }))}
    >
      {reason.field}
      {paid > 0 && (
        <LabelledChips
          label={t('orderChanges.keep.question', { amount: money(paid) })}
          choices={KEEPS.map(value => ({ value, label: t(`orderChanges.keep.${value}`) }))}
          value={keeps}
          onChange={setKeeps}
        />
      )}
      {paid > 0 && keeps === 'part' && (
        <AmountField autoFocus control={form.control} name="keep" label={t('orderChanges.keep.amount')} check={partOf(paid, money)} />
      )}
      {holdsGoods(order) && <GoodsQuestion order={order} fate={fate} />}
      {fate.answer === 'some' && (
        <Stack gap="none">
          {leaving.map(({ line, qty }) => (
            <RestockSwitch key={line.id} line={line} qty={qty} fate={fate} label={t('orders.refund.restockOf', { name: line.name })} />
          ))}
        </Stack>
      )}
      {fate.answer && <RefundPreview order={order} plan={plan} kept={keep} {...payout} />}
    </ConfirmSheet>
  );
}
