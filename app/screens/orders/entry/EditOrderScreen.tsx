import { isClosed } from '@storefront/core/rules/orders/orderFacts';
import { amountReturned } from '@storefront/core/rules/orders/refunds';
import { canTake } from '@storefront/core/rules/orders/transitions';
import { useIsMutating } from '@tanstack/react-query';
import { t } from 'i18next';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { Button, SmallButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { TapPause } from '../../../components/TapShield';
import { useFormats } from '../../../contexts/shop';
import { useLeaveGuard } from '../../../hooks/forms/useLeaveGuard';
import { useScreenTitle } from '../../../hooks/ui/useHeader';
import type { StackProps } from '../../../navigation/routes';
import { failureReason } from '../../../utils/failureReason';
import { whatHappened } from '../../../utils/orderWords';
import { announce, announceRefund } from '../sheets/announce';
import { EditPreview } from '../sheets/RefundPreview';
import type { AboutOrder } from '../sheets/sheetKinds';
import { useOrderSheets } from '../sheets/useOrderSheets';
import { EditedItemsCard } from './EditedItemsCard';
import { EntryPanes } from './EntryPanes';
import { AwaitOrder, type OrderRecords } from './entryReads';
import { HandoverCard } from './HandoverCard';
import { useOrderEdit, type OrderEditing } from './useOrderEdit';

/** Why the edit cannot be saved, with the way on. */
function Blocker({ order, ask, edit: { plan, refusal, fate } }: AboutOrder & { edit: OrderEditing }): ReactElement | null {
  if (!refusal) return null;
  if (!canTake(order, 'edit')) return <Notice tone="danger" message={t('orderChanges.edit.tooLate')} />;
  if (plan?.leavesNothing) {
    const way = order.status === 'new' ? 'reject' : order.status === 'fulfilled' ? 'refund' : 'cancel';
    return (
      <Notice tone="warning" message={t('orderChanges.edit.nothingLeft')}>
        <SmallButton label={t(`orders.actions.${way}`)} onPress={() => ask(way, order, { writtenOff: fate.writtenOff })} />
      </Notice>
    );
  }
  const nameOf = (productId: string): string => plan?.added.find(line => line.productId === productId)?.name ?? '';
  const short = new Set(refusal.details.lines?.map(line => t('orderChanges.edit.short', { ...line, name: nameOf(line.productId) })));
  return <Notice tone="danger" message={[...short].join('\n') || (refusal.details.fields?.add ?? failureReason(refusal))} />;
}

function EditForm({ order: present, products, customer }: OrderRecords): ReactElement {
  const formats = useFormats();
  const { ask, sheet } = useOrderSheets();
  const [opened] = useState(present);
  const [isLeaving, setIsLeaving] = useState(false);
  // The feed may bring the edited order before the reply does. Following it then would show the changes twice.
  const [order, setOrder] = useState(present);
  const isSending = useIsMutating() > 0;
  if (order !== present && !isSending && !isLeaving) setOrder(present);

  const edit = useOrderEdit({ order, products, customer }, after => {
    setIsLeaving(true);
    const made = after.refunds[order.refunds.length];
    // The toast repeats the sum, which the seller may still have to count out.
    if (made && amountReturned(made) > 0) announceRefund(after, formats.money);
    else announce('edit', after);
  });
  const guard = useLeaveGuard(edit.isChanged);
  const leave = useEffectEvent(() => guard.leave());
  const isOver = isLeaving || (isClosed(order) && !sheet);
  useEffect(() => void (isOver && leave()), [isOver]);

  const isExchange = order.status === 'fulfilled';
  useScreenTitle(t(isExchange ? 'orderChanges.edit.exchangeTitle' : 'orderChanges.edit.title', { number: order.number }));
  const news = whatHappened(opened, order, formats);

  const { plan, refusal } = edit;
  const returned = plan?.refund ? amountReturned(plan.refund) : 0;
  const moved = returned > 0 ? 'refund' : plan && plan.due !== order.due ? 'due' : 'nothing';
  const footer = (
    <>
      <Blocker order={order} ask={ask} edit={edit} />
      <TapPause after={order.version}>
        <Button
          label={t(`orderChanges.edit.save.${refusal ? 'nothing' : moved}`, { amount: formats.money(returned || (plan?.due ?? 0)) })}
          disabled={!edit.isChanged || refusal !== null || edit.cart.lines.some(line => line.withdrawn)}
          progress={edit.progress}
          onPress={edit.save}
        />
      </TapPause>
    </>
  );
  return (
    <EntryPanes cart={edit.cart} setQty={edit.setQty} footer={edit.form.clash ?? footer}>
      {showProducts => (
        <FormProvider {...edit.form}>
          {!!news && <Notice tone="warning" message={news} />}
          <EditedItemsCard edit={edit} onAdd={showProducts} />
          {plan && !plan.leavesNothing && (
            <Card title={t('orderChanges.edit.result')}>
              <EditPreview {...edit.payout} order={order} plan={plan} takesStock={order.status !== 'new'} products={edit.products} />
            </Card>
          )}
          {!isExchange && <HandoverCard customerId={order.customerId}>{edit.feeOffer}</HandoverCard>}
          {guard.dialog}
          {sheet}
        </FormProvider>
      )}
    </EntryPanes>
  );
}

export default function EditOrderScreen({ route: { params } }: StackProps<'EditOrder'>): ReactElement {
  return <AwaitOrder id={params.orderId}>{records => <EditForm {...records} />}</AwaitOrder>;
}
