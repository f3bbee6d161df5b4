import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { useFormats, useShop } from '../../../contexts/shop';
import { useOrderAction } from '../../../hooks/data/useOrderAction';
import { useLeaveGuard } from '../../../hooks/forms/useLeaveGuard';
import { showToast } from '../../../services/toasts';
import { AddressButtons, Addressee } from '../../delivery/parcels/Addressee';
import { CarrierFields, ParcelFields, parcelsIn, postDraftOf } from '../../delivery/parcels/postForm';
import { useStepDone } from '../sheets/undo';

/** Posts an order, or replaces the tracking of one that is posted. `ways` is the choice between driver and post. */
export function PostView({ order, ways }: { order: ShopOrder; ways?: ReactElement }): ReactElement {
  const { money } = useFormats();
  const form = useForm({ defaultValues: postDraftOf(useShop(), order.parcels) });
  const guard = useLeaveGuard(form.formState.isDirty);
  const isPosted = order.parcels.length > 0;

  const announcePosted = useStepDone('post', guard.leave);
  const post = useOrderAction('POST /orders/:id/post', {
    onDone(after) {
      if (!isPosted) return announcePosted(after);
      guard.leave();
      showToast({ title: t('parcels.saved') });
    },
  });
  const save = form.handleSubmit(draft => post.run(order, { parcels: parcelsIn(draft) }));

  const footer = <Button icon="markunread-mailbox" label={t(isPosted ? 'parcels.save' : 'parcels.post')} progress={post} onPress={save} />;
  return (
    <Screen top={ways} figures={order.version} footer={footer}>
      {isPosted && <Notice message={t('parcels.replacing')} />}
      <Card>
        <Addressee order={order} />
        <AddressButtons order={order} />
      </Card>
      <Card>
        <CarrierFields control={form.control} />
        <ParcelFields form={form} orderId={order.id} />
      </Card>
      {order.due > 0 && <Notice message={t('parcels.staysOwed', { amount: money(order.due) })} />}
      {guard.dialog}
    </Screen>
  );
}
