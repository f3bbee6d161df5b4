import { remainingQty } from '@storefront/core/rules/orders/orderFacts';
import { itemsOf } from '@storefront/core/rules/orders/orderItems';
import { keptTotal } from '@storefront/core/rules/orders/orderMoney';
import { amountReturned, planRefund } from '@storefront/core/rules/orders/refunds';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { ChipChoices } from '../../../components/Chip';
import { AmountField, partOf } from '../../../components/form/AmountField';
import { LabelledChips } from '../../../components/form/LabelledChips';
import { TextField } from '../../../components/form/TextField';
import { Stack } from '../../../components/Stack';
import { useFormats } from '../../../contexts/shop';
import { useOrderAction } from '../../../hooks/data/useOrderAction';
import { useMailsBuyer } from './useMailsBuyer';
import { orders } from '../../../locales/en/orders';
import { ActionSheet } from '../../../components/ActionSheet';
import { closeAndAnnounce } from './announce';
import { GoodsQuestion, holdsGoods, RestockSwitch, useGoodsFate, wentWithDriver } from './goodsFate';
import { RefundPreview, useVia } from './RefundPreview';
import type { OrderSheetProps } from './sheetKinds';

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

function ReasonField({
  reason: { form, readyMade, text },
  hint,
  optional,
}: {
  reason: Reason;
  hint: string;
  optional?: boolean;
}): ReactElement {
  return (
    <>
      <ChipChoices
        label={t('orders.close.commonReasons')}
        choices={readyMade.map(label => ({ value: label, label }))}
        value={text}
        onChange={reason => form.setValue('reason', reason, { shouldValidate: true })}
      />
      <TextField
        control={form.control}
        name="reason"
        kind="note"
        multiline={false}
        optional={optional}
        label={t('orders.close.reason')}
        hint={hint}
      />
    </>
  );
}

export function RejectSheet({ order, onClose }: OrderSheetProps): ReactElement {
  const { money } = useFormats();
  const isShort = (order.shortages ?? []).length > 0;
  const reason = useReason(['stock', 'busy', 'closed', 'asked', ...(order.fulfilment === 'delivery' ? (['far'] as const) : [])], isShort);
  const handing = useVia();
  const reject = useOrderAction('POST /orders/:id/reject', { onDone: closeAndAnnounce('reject', onClose) });
  const plan = planRefund(order);
  const told = useMailsBuyer(order) ? 'byMail' : order.buyerId ? 'inApp' : 'never';
  const returned = amountReturned(plan);

  return (
    <ActionSheet
      title={t('orders.close.rejectTitle', { number: order.number })}
      onClose={onClose}
      dirty={reason.isTyped}
      sending={reject.busy}
      footer={
        <Button
          kind="danger"
          label={returned > 0 ? t('orders.close.rejectAndRefund', { amount: money(returned) }) : t('orders.close.reject')}
          progress={reject}
          onPress={reason.form.handleSubmit(() => reject.run(order, { reason: reason.text, via: handing.via }))}
        />
      }
    >
      <ReasonField reason={reason} hint={t(`orders.close.told.${told}`)} />
      <RefundPreview order={order} plan={plan} {...handing} />
    </ActionSheet>
  );
}

export function CancelSheet({ order, writtenOff, onClose }: OrderSheetProps): ReactElement {
  const { money } = useFormats();
  const reason = useReason(['asked', order.status === 'ready' ? 'uncollected' : 'stock']);
  const handing = useVia();
  const cancel = useOrderAction('POST /orders/:id/cancel', { onDone: closeAndAnnounce('cancel', onClose) });
  const saysMissing = reason.text.toLowerCase().includes(t('orders.close.reasons.stock').toLowerCase());
  const fate = useGoodsFate(order, wentWithDriver(order) || (saysMissing && holdsGoods(order)), writtenOff);
  const leaving = itemsOf(order)
    .map(line => ({ line, qty: remainingQty(line) }))
    .filter(({ qty }) => qty > 0);
  const lines = fate.split(leaving);
  const held = keptTotal(order);
  const [keeps, setKeeps] = useState<(typeof KEEPS)[number]>('nothing');
  const typed = useWatch({ control: reason.form.control, name: 'keep' }) ?? 0;
  const keep = { nothing: 0, part: typed > 0 && typed <= held ? typed : 0, all: held }[keeps];
  const plan = planRefund(order, { lines, keep });
  const returned = amountReturned(plan);

  return (
    <ActionSheet
      title={t('orders.close.cancelTitle', { number: order.number })}
      onClose={onClose}
      dirty={reason.isTyped}
      sending={cancel.busy}
      footer={
        <Button
          kind="danger"
          label={returned > 0 ? t('orders.close.cancelAndRefund', { amount: money(returned) }) : t('orders.close.cancel')}
          disabled={!fate.answer}
          progress={cancel}
          onPress={reason.form.handleSubmit(() => cancel.run(order, { reason: reason.text, lines, keep, via: handing.via }))}
        />
      }
    >
      <ReasonField optional reason={reason} hint={t('orders.close.privateReason')} />
      {held > 0 && (
        <LabelledChips
          label={t('orderChanges.keep.question', { amount: money(held) })}
          choices={KEEPS.map(value => ({ value, label: t(`orderChanges.keep.${value}`) }))}
          value={keeps}
          onChange={setKeeps}
        />
      )}
      {held > 0 && keeps === 'part' && (
        <AmountField
          autoFocus
          control={reason.form.control}
          name="keep"
          label={t('orderChanges.keep.amount')}
          check={partOf(held, money)}
        />
      )}
      {holdsGoods(order) && <GoodsQuestion order={order} fate={fate} />}
      {fate.answer === 'some' && (
        <Stack gap="none">
          {leaving.map(({ line, qty }) => (
            <RestockSwitch key={line.id} line={line} qty={qty} fate={fate} label={t('orders.refund.restockOf', { name: line.name })} />
          ))}
        </Stack>
      )}
      {fate.answer && <RefundPreview order={order} plan={plan} kept={keep} {...handing} />}
    </ActionSheet>
  );
}
