import { heldQty } from '@storefront/core/rules/orders/orderFacts';
import { amountReturned, planRefund } from '@storefront/core/rules/orders/refunds';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ChipChoices } from '../../../components/Chip';
import { TextField } from '../../../components/form/TextField';
import { SwitchRow } from '../../../components/SwitchRow';
import { useFormats } from '../../../contexts/shop';
import { useOrderAction } from '../../../hooks/data/useOrderAction';
import type { orders } from '../../../locales/en/orders';
import { ActionSheet } from '../../../components/ActionSheet';
import { closeAndAnnounce } from './announce';
import { GoodsBackQuestion, isWithDriver } from './GoodsBackQuestion';
import { RefundPreview } from './RefundPreview';
import type { OrderSheetProps } from './sheetKinds';

interface Reason {
  form: UseFormReturn<{ reason: string }>;
  readyMade: string[];
  text: string;
  /** Only typed words are worth a question before they are dropped. */
  isTyped: boolean;
}

function useReason(keys: (keyof typeof orders.close.reasons)[], isPreset = false): Reason {
  const { t } = useTranslation();
  const readyMade: string[] = keys.map(key => t(`orders.close.reasons.${key}`));
  const form = useForm({ defaultValues: { reason: (isPreset && readyMade[0]) || '' } });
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
  const { t } = useTranslation();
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
  const { t } = useTranslation();
  const { money } = useFormats();
  const isShort = (order.shortages ?? []).length > 0;
  const reason = useReason(['stock', 'busy', 'closed', ...(order.fulfilment === 'delivery' ? (['far'] as const) : [])], isShort);
  const reject = useOrderAction('POST /orders/:id/reject', { onDone: closeAndAnnounce('reject', onClose) });
  const plan = planRefund(order);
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
          onPress={reason.form.handleSubmit(() => reject.run(order, { reason: reason.text }))}
        />
      }
    >
      <ReasonField reason={reason} hint={t(order.customer?.email ? 'orders.close.sharedReason' : 'orders.close.unsentReason')} />
      <RefundPreview order={order} plan={plan} />
    </ActionSheet>
  );
}

export function CancelSheet({ order, onClose }: OrderSheetProps): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  const reason = useReason(['asked', order.status === 'ready' ? 'uncollected' : 'stock']);
  const cancel = useOrderAction('POST /orders/:id/cancel', { onDone: closeAndAnnounce('cancel', onClose) });
  const [answer, setAnswer] = useState<boolean>();
  const mustAnswer = isWithDriver(order);
  const restock = answer ?? (mustAnswer ? undefined : true);
  const plan = planRefund(order, { restock });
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
          disabled={restock === undefined}
          progress={cancel}
          onPress={reason.form.handleSubmit(() => cancel.run(order, { reason: reason.text, restock }))}
        />
      }
    >
      {mustAnswer && <GoodsBackQuestion value={answer} onChange={setAnswer} />}
      <ReasonField optional reason={reason} hint={t('orders.close.privateReason')} />
      {!mustAnswer && order.lines.some(line => heldQty(line) > 0) && (
        <SwitchRow label={t('orders.close.restock')} value={restock ?? true} onChange={setAnswer} />
      )}
      {restock !== undefined && <RefundPreview order={order} plan={plan} />}
    </ActionSheet>
  );
}
