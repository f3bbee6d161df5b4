import { useNavigation } from '@react-navigation/native';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { nextStep } from '@storefront/core/rules/orders/transitions';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import type { IconName } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Stack } from '../../../components/Stack';
import { useFormats, useShop } from '../../../contexts/shop';
import { useOrderAction } from '../../../hooks/data/useOrderAction';
import type { WriteProgress } from '../../../hooks/data/useWrite';
import { useTapPause } from '../../../hooks/ui/useTapPause';
import { useAccept, useConfirm, useConfirmLabel } from './accepting';
import type { Ask } from './sheetKinds';
import { useStepDone } from './undo';

type Step = NonNullable<ReturnType<typeof nextStep>>;

interface Props {
  order: ShopOrder;
  ask: Ask;
  /** On a card, where the button also says which order it is for. */
  compact?: boolean;
}

type StepProps = Props & { step: Step; disabled: boolean };
type ButtonProps = StepProps & { words?: string; progress?: WriteProgress; onPress: () => void };

/** Longer than a double tap: a seller who is unsure that the first tap took presses again within a second. */
const SECOND_TAP_MS = 1000;
/** Most replies come sooner than this, and drawing a spinner first would delay showing them. */
const BUSY_AFTER_MS = 150;

const ICONS: Record<Step, IconName> = {
  accept: 'check',
  ready: 'shopping-bag',
  requestDelivery: 'local-shipping',
  fulfil: 'done-all',
  recordPayment: 'payments',
};

function StepButton({ order, compact, step, words, ...button }: ButtonProps): ReactElement {
  const { money } = useFormats();
  const sending = useShop().lastSentBy === 'post' ? 'post' : 'requestDelivery';
  const wording = step !== 'requestDelivery' ? step : order.delivery?.status === 'failed' ? 'sendAgain' : sending;
  const label = words ?? t(`orders.actions.${wording}`, { amount: money(order.due) });
  return (
    <Button
      {...button}
      grow
      compact={compact}
      kind={step === 'recordPayment' ? 'pay' : order.scheduled ? 'secondary' : 'primary'}
      icon={compact ? undefined : ICONS[step]}
      label={label}
      spokenLabel={compact ? t('orders.onOrder', { action: label, number: order.number }) : undefined}
    />
  );
}

function AcceptButton(props: StepProps): ReactElement {
  const { order, ask } = props;
  const accept = useAccept({ ask, busyAfterMs: BUSY_AFTER_MS });
  const confirm = useConfirm();
  const confirmLabel = useConfirmLabel(order);
  const action = confirmLabel ? confirm : accept;
  const words = order.scheduled ? t('due.later.acceptNow') : confirmLabel;
  return (
    <>
      <StepButton {...props} words={words} progress={action} onPress={() => action.run(order)} />
      {!order.scheduled && (
        <IconButton
          tinted
          icon="schedule"
          label={t('orders.onOrder', { action: t('orders.actions.readyBy'), number: order.number })}
          disabled={action.busy}
          onPress={() => action.isUnderWay() || ask('readyBy', order)}
        />
      )}
    </>
  );
}

function OneTapButton(props: StepProps & { step: 'ready' | 'fulfil' }): ReactElement {
  const action = useOrderAction(`POST /orders/:id/${props.step}`, { busyAfterMs: BUSY_AFTER_MS, onDone: useStepDone(props.step) });
  return <StepButton {...props} progress={action} onPress={() => action.run(props.order)} />;
}

function GuardedStep({ order, ask, compact }: Props): ReactElement | null {
  const navigation = useNavigation();
  const step = nextStep(order);
  const disabled = useTapPause(order.scheduled ? 'waiting' : step, { ms: SECOND_TAP_MS });
  if (!step) return null;
  const props = { order, ask, compact, step, disabled };

  function button(): ReactElement {
    if (step === 'accept') return <AcceptButton {...props} />;
    if (step === 'recordPayment') return <StepButton {...props} onPress={() => ask('payment', order)} />;
    if (step === 'fulfil' && order.due > 0) return <StepButton {...props} onPress={() => ask('fulfil', order)} />;
    if (step === 'fulfil' || step === 'ready') return <OneTapButton {...props} step={step} />;
    return <StepButton {...props} onPress={() => navigation.navigate('DeliveryRequest', { orderId: order.id })} />;
  }
  // The key keeps a spinner, or the keyboard's focus, from passing to the step after.
  return (
    <Stack row key={step}>
      {button()}
    </Stack>
  );
}

/** The one step that moves an order on, or nothing once it is finished. It is off for a moment after the step before. */
export const NextStepButton = (props: Props): ReactElement => <GuardedStep key={props.order.id} {...props} />;
