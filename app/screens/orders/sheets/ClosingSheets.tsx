import { remainingQty } from '@storefront/core/rules/orders/orderFacts';
import { itemsOf } from '@storefront/core/rules/orders/orderItems';
import { keptTotal } from '@storefront/core/rules/orders/orderMoney';
import { amountReturned, planRefund } from '@storefront/core/rules/orders/refunds';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { ChipChoices } from '../../../components/Chip';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { AmountField, partOf } from '../../../components/form/AmountField';
import { LabelledChips } from '../../../components/form/LabelledChips';
import { TextField } from '../../../components/form/TextField';
import { Stack } from '../../../components/Stack';
import { useFormats } from '../../../contexts/shop';
import { useOrderAction } from '../../../hooks/data/useOrderAction';
import { orders } from '../../../locales/en/orders';
import { closeAndAnnounce } from './announce';
import { GoodsQuestion, holdsGoods, RestockSwitch, useGoodsFate, wentWithDriver } from './goodsFate';
import { RefundPreview, useVia } from './RefundPreview';
import type { OrderSheetProps } from './sheetKinds';
import { useMailsBuyer } from './useMailsBuyer';

const KEEPS = ['nothing', 'part', 'all'] as const;

interface ClosingValues {
  reason: string;
  keep: number | null;
}

interface Reason {
  form: UseFormReturn<ClosingValues>;
  readyMade: string[];
  text: string;
  /** True for a reason that was typed, not picked. Only then does closing ask first. */
  isTyped: boolean;
}

function useReason(keys: (keyof typeof orders.close.reasons)[], isPreset = false): Reason {
  const readyMade: string[] = keys.map(key => t(`orders.close.reasons.${key}`));
  const form = useForm<ClosingValues>({ defaultValues: { reason: (isPreset && readyMade[0]) || '', keep: null } });
  const text = useWatch({ control: form.control, name: 'reason' }).trim();
  return { form, readyMade, text, isTyped: text !== '' && !readyMade.includes(text) };
}

function ReasonField({ reason, ...field }: { reason: Reason; hint: string; optional?: boolean }): ReactElement {
  const { form, readyMade, text } = reason;
  return (
    <>
      <ChipChoices
        label={t('orders.close.commonReasons')}
        choices={readyMade.map(label => ({ value: label, label }))}
        value={text}
        onChange={picked => form.setValue('reason', picked, { shouldValidate: true })}
      />
      <TextField control={form.control} name="reason" kind="note" multiline={false} label={t('orders.close.reason')} {...field} />
    </>
  );
}

export function RejectSheet({ order, onClose }: OrderSheetProps): ReactElement {
  const { money } = useFormats();
  const isShort = (order.shortages ?? []).length > 0;
  const reason = useReason(['stock', 'busy', 'closed', 'asked', ...(order.fulfilment === 'delivery' ? (['far'] as const) : [])], isShort);
  const payout = useVia();
  const reject = useOrderAction('POST /orders/:id/reject', { onDone: closeAndAnnounce('reject', onClose) });
  const plan = planRefund(order);
  const told = useMailsBuyer(order) ? 'byMail' : order.buyerId ? 'inApp' : 'never';
  const returned = amountReturned(plan);

  return (
    <ConfirmSheet
      title={t('orders.close.rejectTitle', { number: order.number })}
      onClose={onClose}
      dirty={reason.isTyped}
      kind="danger"
      label={returned > 0 ? t('orders.close.rejectAndRefund', { amount: money(returned) }) : t('orders.close.reject')}
      progress={reject}
      onPress={reason.form.handleSubmit(() => reject.run(order, { reason: reason.text, via: payout.via }))}
    >
      <ReasonField reason={reason} hint={t(`orders.close.told.${told}`)} />
      <RefundPreview order={order} plan={plan} {...payout} />
    </ConfirmSheet>
  );
}

export function CancelSheet({ order, writtenOff, onClose }: OrderSheetProps): ReactElement {
  const { money } = useFormats();
  const reason = useReason(['asked', order.status === 'ready' ? 'uncollected' : 'stock']);
  const payout = useVia();
  const cancel = useOrderAction('POST /orders/:id/cancel', { onDone: closeAndAnnounce('cancel', onClose) });
  const { control, handleSubmit } = reason.form;
  const saysMissing = reason.text.toLowerCase().includes(t('orders.close.reasons.stock').toLowerCase());
  const fate = useGoodsFate(order, wentWithDriver(order) || (saysMissing && holdsGoods(order)), writtenOff);
  const leaving = itemsOf(order)
    .map(line => ({ line, qty: remainingQty(line) }))
    .filter(({ qty }) => qty > 0);
  const lines = fate.split(leaving);
  const paid = keptTotal(order);
  const [keeps, setKeeps] = useState<(typeof KEEPS)[number]>('nothing');
  const typed = useWatch({ control, name: 'keep' }) ?? 0;
  const keep = { nothing: 0, part: typed > 0 && typed <= paid ? typed : 0, all: paid }[keeps];
  const plan = planRefund(order, { lines, keep });
  const returned = amountReturned(plan);

  return (
    <ConfirmSheet
      title={t('orders.close.cancelTitle', { number: order.number })}
      onClose={onClose}
      dirty={reason.isTyped}
      kind="danger"
      label={returned > 0 ? t('orders.close.cancelAndRefund', { amount: money(returned) }) : t('orders.close.cancel')}
      disabled={!fate.answer}
      progress={cancel}
      onPress={handleSubmit(() => cancel.run(order, { reason: reason.text, lines, keep, via: payout.via }))}
    >
      <ReasonField optional reason={reason} hint={t('orders.close.privateReason')} />
      {paid > 0 && (
        <LabelledChips
          label={t('orderChanges.keep.question', { amount: money(paid) })}
          choices={KEEPS.map(value => ({ value, label: t(`orderChanges.keep.${value}`) }))}
          value={keeps}
          onChange={setKeeps}
        />
      )}
      {paid > 0 && keeps === 'part' && (
        <AmountField autoFocus control={control} name="keep" label={t('orderChanges.keep.amount')} check={partOf(paid, money)} />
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
