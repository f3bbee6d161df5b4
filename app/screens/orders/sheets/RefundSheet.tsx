import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { sumOf } from '@storefront/core/rules/money/amounts';
import { remainingQty } from '@storefront/core/rules/orders/orderFacts';
import { keptTotal } from '@storefront/core/rules/orders/orderMoney';
import { amountReturned, planRefund } from '@storefront/core/rules/orders/refunds';
import { canTake } from '@storefront/core/rules/orders/transitions';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Card';
import { Copy } from '../../../components/Copy';
import { Notice } from '../../../components/Notice';
import { Stack } from '../../../components/Stack';
import { useFormats } from '../../../contexts/shop';
import { useOrderAction } from '../../../hooks/data/useOrderAction';
import { ActionSheet } from '../../../components/ActionSheet';
import { closeAndAnnounceRefund } from './announce';
import { GoodsQuestion, useGoodsFate, wentWithDriver } from './goodsFate';
import { RefundLine } from './RefundLine';
import { RefundPreview } from './RefundPreview';
import type { OrderSheetProps } from './sheetKinds';

/** Before fulfilment, units of an order that nothing was paid for are removed, not refunded. */
export const onlyRemoves = (order: ShopOrder): boolean => !canTake(order, 'refundAll') && keptTotal(order) === 0;

export const mayRefund = (order: ShopOrder): boolean =>
  canTake(order, 'refundAll') || (canTake(order, 'refundSome') && sumOf(order.lines, remainingQty) > 1);

const LEAST_FOOTER_HEIGHT = 130;
/** On a shorter screen, or with larger text, a pinned preview would leave the lines no room. */
const ROOM_TO_PIN_PREVIEW = 700;

/** Never shrinks, so that the steppers above it stay under the finger while the preview changes. */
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

export function RefundSheet({ order, ask, onClose }: OrderSheetProps): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  const { height, fontScale } = useWindowDimensions();
  const isPinned = height / fontScale >= ROOM_TO_PIN_PREVIEW;
  const mayTakeAll = canTake(order, 'refundAll');
  const [presetToAll, setPresetToAll] = useState(mayTakeAll);
  const [quantities, setQuantities] = useState<Record<string, number | undefined>>({});
  const fate = useGoodsFate(wentWithDriver(order));

  const refund = useOrderAction('POST /orders/:id/refund', { onDone: closeAndAnnounceRefund(onClose, money) });

  const isUnanswered = fate.answer === undefined;
  const picks = order.lines
    .filter(line => remainingQty(line) > 0)
    .map(line => ({
      line,
      qty: Math.min(quantities[line.id] ?? (presetToAll ? Infinity : 0), remainingQty(line)),
    }));
  const lines = fate.split(picks);
  const plan = planRefund(order, { lines });
  const returned = amountReturned(plan);
  const label =
    returned > 0
      ? t('orders.refund.confirm', { amount: money(returned) })
      : t('orders.refund.confirmRemove', { amount: money(plan.amount) });

  const preset = (toAll: boolean): void => {
    setPresetToAll(toAll);
    setQuantities({});
  };
  const mustCancel = plan.takesAll && !mayTakeAll;
  const preview = lines.length > 0 && !isUnanswered && !mustCancel && <RefundPreview order={order} plan={plan} />;
  const footer = mustCancel ? (
    <>
      <Notice tone="warning" message={t('orders.refund.cancelInstead')} />
      <Button kind="danger" label={t('orders.actions.cancel')} onPress={() => ask('cancel', order, { writtenOff: fate.writtenOff })} />
    </>
  ) : (
    <>
      {isPinned && preview}
      <Button
        kind="danger"
        label={lines.length > 0 ? label : t('orders.refund.choose')}
        disabled={lines.length === 0 || isUnanswered}
        progress={refund}
        onPress={() => refund.run(order, { lines })}
      />
    </>
  );

  return (
    <ActionSheet
      title={t(onlyRemoves(order) ? 'orders.refund.removeTitle' : 'orders.refund.title', { number: order.number })}
      onClose={onClose}
      sending={refund.busy}
      footer={<Steady least={isPinned ? LEAST_FOOTER_HEIGHT : 0}>{footer}</Steady>}
    >
      {wentWithDriver(order) && <GoodsQuestion order={order} fate={fate} />}
      <Stack>
        {mayTakeAll && picks.length > 1 && (
          <Stack row spread>
            <Copy color="muted">{t(plan.takesAll ? 'orders.refund.whole' : 'orders.refund.part')}</Copy>
            <Button
              compact
              kind="quiet"
              label={t(plan.takesAll ? 'orders.batch.none' : 'orders.batch.all')}
              onPress={() => preset(!plan.takesAll)}
            />
          </Stack>
        )}
        {picks.map(({ line, qty }, index) => (
          <Fragment key={line.id}>
            {index > 0 && <Divider />}
            <RefundLine
              line={line}
              qty={qty}
              fate={fate}
              onQty={next => setQuantities(last => ({ ...last, [line.id]: next }))}
            />
          </Fragment>
        ))}
      </Stack>
      {!isPinned && <Steady>{preview}</Steady>}
    </ActionSheet>
  );
}

const styles = StyleSheet.create({ footer: { justifyContent: 'flex-end' } });
