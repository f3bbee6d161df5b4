import { remainingQty } from '@storefront/core/rules/orders/orderFacts';
import { remainingValue } from '@storefront/core/rules/orders/orderMoney';
import { amountReturned, lacksGoods, planRefund } from '@storefront/core/rules/orders/refunds';
import { canTake } from '@storefront/core/rules/orders/transitions';
import { t } from 'i18next';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { ActionSheet } from '../../../components/ActionSheet';
import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Card';
import { Copy } from '../../../components/Copy';
import { FilterTabs } from '../../../components/FilterTabs';
import { AmountField, partOf } from '../../../components/form/NumberFields';
import { TextField } from '../../../components/form/TextField';
import { Notice } from '../../../components/Notice';
import { Stack } from '../../../components/Stack';
import { useFormats } from '../../../contexts/shop';
import { announceRefund, useSheetAction } from './announce';
import { CountedRow } from './CountedRow';
import { GoodsQuestion, RestockSwitch, unitsStillOn, useGoodsFate, wentWithDriver, type GoodsFate, type LeavingUnits } from './goodsFate';
import { RefundPreview, useVia } from './RefundPreview';
import type { OrderSheetProps } from './sheetKinds';

const WAYS = ['items', 'amount'] as const;

/** `counts` holds what the seller has set, by item id. The other items are taken in full or not at all. */
type ChosenUnits = { restInFull: boolean; counts?: Record<string, number> };

const LEAST_FOOTER_HEIGHT = 130;
/** On a shorter screen, or with larger text, a pinned preview would leave the lines no room. */
const ROOM_TO_PIN_PREVIEW = 700;

/** Past this many units, the number can be typed too. */
const MOST_STEPS = 9;

function RefundLine({ line, qty, fate, onQty }: LeavingUnits & { fate: GoodsFate; onQty: (qty: number) => void }): ReactElement {
  const left = remainingQty(line);
  const words = line.net < line.unitPrice * line.qty ? 'ofDiscountedUnits' : 'ofUnits';
  const facts = t(`orders.refund.${words}`, { count: left, amount: useFormats().money(line.unitPrice) });
  return (
    <CountedRow name={line.name} facts={facts} value={qty} max={left} typable={left > MOST_STEPS} onChange={onQty}>
      <RestockSwitch line={line} qty={qty} fate={fate} />
    </CountedRow>
  );
}

/** Keeps its greatest height, so that the steppers above it do not move while the preview changes. */
function Steady({ least = 0, children }: { least?: number; children: ReactNode }): ReactElement {
  const [minHeight, setMinHeight] = useState(least);
  return (
    <Stack
      style={[styles.footer, { minHeight }]}
      onLayout={({ nativeEvent }) => setMinHeight(Math.max(minHeight, Math.floor(nativeEvent.layout.height)))}
    >
      {children}
    </Stack>
  );
}

export function RefundSheet({ order, ask, onClose, writtenOff: carried, refundBy = 'items' }: OrderSheetProps): ReactElement {
  const [by, setBy] = useState(refundBy);
  const form = useForm<{ amount: number | null; reason: string }>({ defaultValues: { amount: null, reason: '' } });
  const amount = useWatch({ control: form.control, name: 'amount' }) ?? 0;
  const { money } = useFormats();
  const { height, fontScale } = useWindowDimensions();
  const isPinned = height / fontScale >= ROOM_TO_PIN_PREVIEW;
  const mayTakeAll = canTake(order, 'refundAll');
  const [chosen, setChosen] = useState<ChosenUnits>({ restInFull: mayTakeAll });
  const payout = useVia();
  const fate = useGoodsFate(order, wentWithDriver(order), carried);

  const refund = useSheetAction('POST /orders/:id/refund', onClose, after => announceRefund(after, money));

  const countOf = (id: string): number => chosen.counts?.[id] ?? (chosen.restInFull ? Infinity : 0);
  const picks = unitsStillOn(order).map(({ line, qty }) => ({ line, qty: Math.min(countOf(line.id), qty) }));
  const lines = fate.split(picks);
  const value = remainingValue(order);
  const isChosen = by === 'items' ? lines.length > 0 && !!fate.answer : amount > 0 && amount <= value;
  const choice = by === 'amount' ? { amount: isChosen ? amount : 0 } : { lines };
  const plan = planRefund(order, choice);
  const send = form.handleSubmit(({ reason }) => refund.run(order, { ...choice, via: payout.via, ...(by === 'amount' && { reason }) }));

  function label(): string {
    if (by === 'items' && lines.length === 0) return t('orders.refund.choose');
    if (by === 'amount' && !isChosen) return t('orders.actions.refund');
    const returned = amountReturned(plan);
    return t(returned > 0 ? 'orders.refund.confirm' : 'orders.refund.confirmRemove', { amount: money(returned || plan.amount) });
  }

  const setCount = (id: string, qty: number): void => setChosen(last => ({ ...last, counts: { ...last.counts, [id]: qty } }));
  const writtenOff = Object.fromEntries(picks.map(units => [units.line.id, fate.writtenOffOf(units)]));
  const leavesCharges = by === 'items' && !plan.takesAll && lacksGoods(order, plan.linesAfter);
  const mustCancel = (plan.takesAll || leavesCharges) && !mayTakeAll;
  const result = leavesCharges ? (
    <Notice tone="warning" message={t('sums.onlyCharges')} />
  ) : (
    <RefundPreview order={order} plan={plan} {...payout} />
  );
  const preview = isChosen && !mustCancel && result;
  const footer = mustCancel ? (
    <>
      <Notice tone="warning" message={t('orders.refund.cancelInstead')} />
      <Button kind="danger" label={t('orders.actions.cancel')} onPress={() => ask('cancel', order, { writtenOff })} />
    </>
  ) : (
    <>
      {isPinned && preview}
      <Button kind="danger" label={label()} disabled={leavesCharges || (by === 'items' && !isChosen)} progress={refund} onPress={send} />
    </>
  );

  const itemFields = (
    <>
      {wentWithDriver(order) && <GoodsQuestion order={order} fate={fate} />}
      <Stack>
        {mayTakeAll && picks.length > 1 && (
          <Stack row spread>
            <Copy color="muted">{t(plan.takesAll ? 'orders.refund.whole' : 'orders.refund.part')}</Copy>
            <Button
              compact
              kind="quiet"
              label={t(plan.takesAll ? 'orders.batch.none' : 'orders.batch.all')}
              onPress={() => setChosen({ restInFull: !plan.takesAll })}
            />
          </Stack>
        )}
        {picks.map(({ line, qty }, index) => (
          <Fragment key={line.id}>
            {index > 0 && <Divider />}
            <RefundLine line={line} qty={qty} fate={fate} onQty={next => setCount(line.id, next)} />
          </Fragment>
        ))}
      </Stack>
    </>
  );
  const amountFields = (
    <>
      <AmountField
        autoFocus
        control={form.control}
        name="amount"
        label={t('orderChanges.amount')}
        hint={t(order.status === 'cancelled' ? 'orderChanges.keep.refundHint' : 'orderChanges.refund.amountHint', { most: money(value) })}
        check={partOf(value, money)}
      />
      <TextField optional control={form.control} name="reason" label={t('orders.close.reason')} hint={t('orders.close.privateReason')} />
    </>
  );

  return (
    <ActionSheet
      title={t('orders.refund.title', { number: order.number })}
      onClose={onClose}
      dirty={form.formState.isDirty}
      sending={refund.busy}
      footer={<Steady least={isPinned ? LEAST_FOOTER_HEIGHT : 0}>{footer}</Steady>}
    >
      {canTake(order, 'refundSome') && (
        <FilterTabs tabs={WAYS.map(way => ({ value: way, label: t(`orderChanges.refund.by.${way}`) }))} value={by} onChange={setBy} />
      )}
      {by === 'items' ? itemFields : amountFields}
      {!isPinned && <Steady>{preview}</Steady>}
    </ActionSheet>
  );
}

const styles = StyleSheet.create({ footer: { justifyContent: 'flex-end' } });
