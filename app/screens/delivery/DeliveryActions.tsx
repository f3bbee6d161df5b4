import type { DeliveryStatus, DeliveryUpdate } from '@storefront/core/contract/deliveries';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { canMoveDelivery } from '@storefront/core/rules/delivery/deliverySteps';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ConfirmSheet } from '../../components/ActionSheet';
import { Button, SmallButton } from '../../components/Button';
import { Copy } from '../../components/Copy';
import { Stack } from '../../components/Stack';
import { useWrite, type WriteProgress } from '../../hooks/data/useWrite';
import { useReasonField } from '../../hooks/forms/useReasonField';
import { useKeepDelivery } from './useKeepDelivery';

type FailureProps = { progress: WriteProgress; onFail: (reason: string) => void; onClose: () => void };

function FailureSheet({ onFail, ...sheet }: FailureProps): ReactElement {
  const form = useForm({ defaultValues: { reason: '' } });
  const usual = Object.values(t('delivery.reasons', { returnObjects: true }));
  const { isTyped, field } = useReasonField(form, usual, { multiline: true, hint: t('delivery.failHint') });
  const fail = form.handleSubmit(({ reason }) => onFail(reason));
  return (
    <ConfirmSheet {...sheet} title={t('delivery.failTitle')} dirty={isTyped} kind="danger" label={t('delivery.markFailed')} onPress={fail}>
      {field}
    </ConfirmSheet>
  );
}

/** What the seller can report in the driver's place. Delivered is the order's own Mark fulfilled. */
export function DeliveryActions({ order, id, status }: { order: ShopOrder; id: string; status: DeliveryStatus }): ReactElement {
  const keep = useKeepDelivery(order.id);
  const [asking, setAsking] = useState<'failed' | 'cancelled' | null>(null);
  const close = (): void => setAsking(null);
  const move = useWrite('POST /deliveries/:id/status', { onDone: delivery => keep(delivery).then(close), onRefused: () => void keep() });
  const report = (update: DeliveryUpdate): void => void move.run({ params: { id }, body: { ...update, version: order.version } });

  return (
    <Stack row wrap>
      {canMoveDelivery(status, 'picked_up') && (
        <SmallButton
          label={t('delivery.markPickedUp')}
          progress={asking ? undefined : move}
          onPress={() => report({ status: 'picked_up' })}
        />
      )}
      <Button compact kind="quietDanger" label={t('delivery.markFailed')} onPress={() => setAsking('failed')} />
      <Button compact kind="quietDanger" label={t('delivery.callOff')} onPress={() => setAsking('cancelled')} />
      {asking === 'failed' && <FailureSheet progress={move} onFail={reason => report({ status: 'failed', reason })} onClose={close} />}
      {asking === 'cancelled' && (
        <ConfirmSheet
          title={t('delivery.callOffTitle')}
          onClose={close}
          kind="danger"
          label={t('delivery.callOff')}
          progress={move}
          onPress={() => report({ status: 'cancelled' })}
        >
          <Copy color="muted">{t('delivery.callOffMessage')}</Copy>
        </ConfirmSheet>
      )}
    </Stack>
  );
}
