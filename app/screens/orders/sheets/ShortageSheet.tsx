import { amountReturned, planRefund } from '@storefront/core/rules/orders/refunds';
import { unitsBeyondStock } from '@storefront/core/rules/orders/shortages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Copy } from '../../../components/Copy';
import { Notice } from '../../../components/Notice';
import { Stack } from '../../../components/Stack';
import { useFormats } from '../../../contexts/shop';
import { useOrderReload } from '../../../hooks/data/useOrder';
import { useOrderAction } from '../../../hooks/data/useOrderAction';
import { refundedItems } from '../../../utils/orderWords';
import { ActionSheet } from '../../../components/ActionSheet';
import { closeAndAnnounce } from './announce';
import { RefundPreview } from './RefundPreview';
import type { OrderSheetProps } from './sheetKinds';
import { shortProducts } from './shortProducts';

export function ShortageSheet({ order, readyBy, ask, onClose }: OrderSheetProps): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  const reload = useOrderReload();
  const accept = useOrderAction('POST /orders/:id/accept', {
    onDone: closeAndAnnounce('accept', onClose),
    // Stock has moved since the preview was drawn.
    onRefused: () => void reload(order.id),
  });
  const remove = unitsBeyondStock(order.lines, order.shortages ?? []);
  const plan = planRefund(order, { lines: remove });
  const isShort = remove.length > 0;
  const returned = amountReturned(plan);
  const acceptRest = returned > 0 ? t('orders.short.acceptAndRefund', { amount: money(returned) }) : t('orders.short.acceptRest');

  const choices = (
    <>
      {!plan.takesAll && (
        <Button
          label={isShort ? acceptRest : t('orders.actions.accept')}
          progress={accept}
          onPress={() => accept.run(order, { readyBy, remove, expectedStock: order.shortages })}
        />
      )}
      {isShort && (
        <Button
          kind="secondary"
          label={t('orders.short.recount')}
          disabled={accept.busy}
          onPress={() => ask('recount', order, { readyBy })}
        />
      )}
      <Button kind="quietDanger" label={t('orders.close.reject')} disabled={accept.busy} onPress={() => ask('reject', order)} />
    </>
  );
  return (
    <ActionSheet
      title={t(isShort ? 'orders.short.title' : 'orders.short.coveredTitle', { number: order.number })}
      onClose={onClose}
      footer={choices}
    >
      <Stack>
        {shortProducts(order).map(({ productId, name, needed, available }) => (
          <Notice key={productId} tone="danger" title={name} message={t('orders.shortLine', { needed, available })} />
        ))}
        {!isShort && <Notice tone="success" message={t('orders.short.covered')} />}
      </Stack>
      {plan.takesAll && <Copy color="muted">{t('orders.short.nothingLeft')}</Copy>}
      {isShort && !plan.takesAll && (
        <Stack>
          <Copy variant="small">{t('orders.short.leftOut', { items: refundedItems(order, plan, 'qty') })}</Copy>
          <RefundPreview order={order} plan={plan} />
        </Stack>
      )}
    </ActionSheet>
  );
}
