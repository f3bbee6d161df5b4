import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { planUndo, type UndoableStep } from '@storefront/core/rules/orders/undo';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../../components/ActionSheet';
import { useServices } from '../../../contexts/services';
import { useFormats } from '../../../contexts/shop';
import { useOrderAction } from '../../../hooks/data/useOrderAction';
import { cachedOrders, newestById } from '../../../services/orders/orderCache';
import { showToast } from '../../../services/toasts';
import { announce, useSheetAction } from './announce';
import { Effect, EffectList, StockBack } from './RefundPreview';
import type { OrderSheetProps } from './sheetKinds';

/** Names a payment that went with the step, since that money may be in the drawer. */
function useAnnounceUndone(): (order: ShopOrder) => void {
  const { money } = useFormats();
  return ({ number, status, timeline, scheduled }) => {
    const amount = timeline.findLast(entry => entry.type === 'undone')?.amount;
    const detail = amount ? t('orderChanges.undo.nowDue', { amount: money(amount) }) : undefined;
    showToast({
      title: t('orderChanges.undo.done', { number, status: t(scheduled ? 'due.later.confirmed' : `orders.status.${status}`) }),
      detail,
    });
  };
}

/** The `onDone` of a forward step. Its toast offers Undo, which still works once the card or sheet has gone. */
export function useStepDone(step: 'schedule' | 'accept' | 'ready' | 'fulfil' | 'post', onClose?: () => void): (order: ShopOrder) => void {
  const { cache } = useServices();
  const undo = useOrderAction('POST /orders/:id/undo', { onDone: useAnnounceUndone() });
  return order => {
    function takeBack(): void {
      // The newest version is sent only while the status is the same, so that the server refuses to undo a later step.
      const present = newestById(cachedOrders(cache)).get(order.id);
      void undo.run(present?.status === order.status && present.version > order.version ? present : order);
    }
    onClose?.();
    announce(step, order, { label: t('orderChanges.undo.action'), onPress: takeBack });
  };
}

export const undoLabel = ({ parcels }: ShopOrder, step: UndoableStep): string =>
  parcels.length > 0 ? t('parcels.undo') : t(`orderChanges.undo.step.${step}`);

export function UndoSheet({ order, onClose }: OrderSheetProps): ReactElement | null {
  const undo = useSheetAction('POST /orders/:id/undo', onClose, useAnnounceUndone());
  const plan = planUndo(order);
  if (!plan) return null;
  const lines = plan.restocked.map(units => ({ ...units, amount: 0, restocked: units.qty, writtenOff: 0 }));
  const { step, payment } = plan;
  const staysConfirmed = step === 'accepted' && !!order.confirmedAt;

  return (
    <ConfirmSheet
      title={undoLabel(order, step)}
      onClose={onClose}
      icon="undo"
      label={t('orderChanges.undo.action')}
      progress={undo}
      onPress={() => undo.run(order)}
    >
      <EffectList>
        <Effect
          icon="undo"
          label={t(staysConfirmed ? 'orderChanges.undo.staysConfirmed' : `orderChanges.undo.result.${step}`, { number: order.number })}
        />
        <StockBack order={order} plan={{ lines }} />
        {step === 'accepted' && !staysConfirmed && !!order.readyBy && <Effect icon="schedule" label={t('orderChanges.undo.promise')} />}
        {payment && <Effect icon="payments" label={t('orderChanges.undo.dueAgain')} amount={payment.amount} />}
      </EffectList>
    </ConfirmSheet>
  );
}
