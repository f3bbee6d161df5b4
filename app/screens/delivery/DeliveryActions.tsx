import type { DeliveryStatus, DeliveryUpdate } from '@storefront/core/contract/deliveries';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { canMoveDelivery } from '@storefront/core/rules/delivery/deliverySteps';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { ChipChoices } from '../../components/Chip';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Copy } from '../../components/Copy';
import { TextField } from '../../components/form/TextField';
import { Stack } from '../../components/Stack';
import { useWrite, type WriteProgress } from '../../hooks/data/useWrite';
import { useKeepDelivery } from './useKeepDelivery';

interface FailureProps {
  progress: WriteProgress;
  onFail: (reason: string) => void;
  onClose: () => void;
}

function FailureSheet({ progress, onFail, onClose }: FailureProps): ReactElement {
  const { control, handleSubmit, setValue } = useForm({ defaultValues: { reason: '' } });
  const reason = useWatch({ control, name: 'reason' });
  const usual: string[] = (['nobody', 'lost', 'refused'] as const).map(key => t(`delivery.reasons.${key}`));
  return (
    <ConfirmSheet
      title={t('delivery.failTitle')}
      dirty={reason !== '' && !usual.includes(reason)}
      onClose={onClose}
      kind="danger"
      label={t('delivery.markFailed')}
      progress={progress}
      onPress={handleSubmit(form => onFail(form.reason))}
    >
      <ChipChoices
        label={t('orders.close.commonReasons')}
        choices={usual.map(label => ({ label, value: label }))}
        value={reason}
        onChange={value => setValue('reason', value, { shouldValidate: true })}
      />
      <TextField control={control} name="reason" kind="note" label={t('delivery.reason')} hint={t('delivery.failHint')} />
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
        <Button
          compact
          kind="secondary"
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
