import type { CollectMethod, ShopOrder } from '@storefront/core/contract/orderRecord';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Copy } from '../../../components/Copy';
import { Stack } from '../../../components/Stack';
import { useFormats } from '../../../contexts/shop';
import { useOrderAction } from '../../../hooks/data/useOrderAction';
import type { WriteProgress } from '../../../hooks/data/useWrite';
import { orderName } from '../../../utils/orderWords';
import { ActionSheet } from '../../../components/ActionSheet';
import { closeAndAnnounce } from './announce';
import type { OrderSheetProps } from './sheetKinds';

type Answer = CollectMethod | 'later';

interface Props {
  order: ShopOrder;
  title: string;
  progress: WriteProgress;
  onCollected: (method: CollectMethod) => void;
  onLater?: () => void;
  onClose: () => void;
}

const ICONS = { cash: 'payments', card: 'credit-card', later: undefined } as const;

function CollectSheet({ order, title, progress, onCollected, onLater, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  const [given, setGiven] = useState<Answer>();
  const planned = order.paymentMethod === 'card' ? 'card' : 'cash';
  const answers: Answer[] = onLater ? ['cash', 'card', 'later'] : ['cash', 'card'];

  const buttons = answers.map(answer => (
    <Button
      key={answer}
      kind={answer === planned ? 'pay' : answer === 'later' ? 'quiet' : 'secondary'}
      icon={ICONS[answer]}
      label={t(`orders.collect.${answer}`)}
      progress={answer === given ? progress : undefined}
      disabled={progress.busy}
      onPress={() => {
        setGiven(answer);
        if (answer === 'later') onLater?.();
        else onCollected(answer);
      }}
    />
  ));
  return (
    <ActionSheet title={title} onClose={onClose} footer={buttons}>
      <Stack gap="xs">
        <Copy center variant="display">
          {money(order.due)}
        </Copy>
        <Copy center color="muted" numberOfLines={2}>
          {orderName(order)}
        </Copy>
      </Stack>
    </ActionSheet>
  );
}

export function FulfilSheet({ order, onClose }: OrderSheetProps): ReactElement {
  const { t } = useTranslation();
  const fulfil = useOrderAction('POST /orders/:id/fulfil', { onDone: closeAndAnnounce('fulfil', onClose) });
  return (
    <CollectSheet
      order={order}
      title={t('orders.collect.fulfilTitle')}
      progress={fulfil}
      onCollected={collect => fulfil.run(order, { collect })}
      onLater={() => fulfil.run(order)}
      onClose={onClose}
    />
  );
}

export function PaymentSheet({ order, onClose }: OrderSheetProps): ReactElement {
  const { t } = useTranslation();
  const pay = useOrderAction('POST /orders/:id/payment', { onDone: closeAndAnnounce('payment', onClose) });
  return (
    <CollectSheet
      order={order}
      title={t('orders.collect.paymentTitle')}
      progress={pay}
      onCollected={method => pay.run(order, { method })}
      onClose={onClose}
    />
  );
}
