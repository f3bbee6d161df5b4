import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { keptTotal } from '@storefront/core/rules/orders/orderMoney';
import { amountReturned, planRefund, type RefundPlan } from '@storefront/core/rules/orders/refunds';
import { t } from 'i18next';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { ConfirmSheet } from '../../../components/ActionSheet';
import { LabelledChips } from '../../../components/form/LabelledChips';
import { AmountField, partOf } from '../../../components/form/NumberFields';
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

type Props = Omit<ComponentProps<typeof ConfirmSheet>, 'title' | 'label'> & {
  way: 'reject' | 'cancel';
  order: ShopOrder;
  plan: RefundPlan;
};

/** Its button names the money that goes back. */
function ClosingSheet({ way, order: { number }, plan, ...sheet }: Props): ReactElement {
  const returned = amountReturned(plan);
  const label = t(`orders.close.${way}.${returned > 0 ? 'andRefund' : 'alone'}`, { amount: useFormats().money(returned) });
  return <ConfirmSheet {...sheet} kind="danger" title={t(`orders.close.${way}.title`, { number })} label={label} />;
}

export function RejectSheet({ order, onClose }: OrderSheetProps): ReactElement {
  const form = useForm({ defaultValues: { reason: order.shortages?.length ? t('orders.close.reasons.stock') : '' } });
  const usual = reasons(['stock', 'busy', 'closed', 'asked', ...(order.fulfilment === 'delivery' ? (['far'] as const) : [])]);
  const told = useMailsBuyer(order) ? 'byMail' : order.buyerId ? 'inApp' : 'never';
  const reason = useReasonField(form, usual, { hint: t(`orders.close.told.${told}`) });
  const payout = useVia();
  const reject = useSheetAction('POST /orders/:id/reject', onClose, after => announce('reject', after));
  const plan = planRefund(order);
  const send = form.handleSubmit(() => reject.run(order, { reason: reason.text, via: payout.via }));

  return (
    <ClosingSheet way="reject" order={order} plan={plan} dirty={reason.isTyped} progress={reject} onPress={send} onClose={onClose}>
      {reason.field}
      <RefundPreview order={order} plan={plan} {...payout} />
    </ClosingSheet>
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
  const send = form.handleSubmit(() => cancel.run(order, { reason: reason.text, lines, keep, via: payout.via }));

  const sheet = { order, plan, dirty: reason.isTyped, onClose };
  return (
    <ClosingSheet {...sheet} way="cancel" disabled={!fate.answer} progress={cancel} onPress={send}>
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
    </ClosingSheet>
  );
}
