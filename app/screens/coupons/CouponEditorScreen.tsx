import type { ShopCoupon } from '@storefront/core/contract/coupons';
import type { Refusal } from '@storefront/core/rules/refusal';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { AwaitRead } from '../../components/AwaitRead';
import { SaveButton } from '../../components/form/SaveButton';
import { DeleteButton } from '../../components/DeleteButton';
import { Screen } from '../../components/Screen';
import { useEditorExit } from '../../hooks/forms/useEditorExit';
import { useLatest, useRead } from '../../hooks/data/useRead';
import { useRecordForm } from '../../hooks/forms/useRecordForm';
import { useScreenTitle } from '../../hooks/ui/useScreenTitle';
import { useStoreDay } from '../../hooks/ui/useStoreDay';
import { useWrite } from '../../hooks/data/useWrite';
import type { StackProps } from '../../navigation/routes';
import { showFieldErrors } from '../../utils/formErrors';
import { blankCoupon, couponAsDraft, couponBody, couponChanges } from './couponDraft';
import { CouponFields } from './CouponFields';

function CouponForm({ coupon }: { coupon?: ShopCoupon }): ReactElement {
  const { today } = useStoreDay();
  const params = { couponId: coupon?.id ?? '' };
  const { form, seen } = useRecordForm(coupon ? couponAsDraft(coupon) : blankCoupon(today), {
    latest: useLatest('GET /stores/:id/coupons/:couponId', coupon && { params }, couponAsDraft),
    together: [['type', 'percent', 'amount']],
  });
  const exit = useEditorExit(form.formState.isDirty);
  const outcome = { onDone: () => exit.finish(t('common.saved')), onRefused: (refusal: Refusal) => showFieldErrors(form, refusal) };
  const add = useWrite('POST /stores/:id/coupons', { refresh: ['/coupons'], ...outcome });
  const edit = useWrite('PATCH /stores/:id/coupons/:couponId', { refresh: ['/coupons'], ...outcome });
  const remove = useWrite('DELETE /stores/:id/coupons/:couponId', {
    refresh: ['/coupons'],
    onDone: () => exit.finish(t('coupons.deleted')),
  });
  const save = form.handleSubmit(draft =>
    coupon ? edit.run({ params, body: couponChanges(seen(), draft) }) : add.run({ body: couponBody(draft) })
  );

  return (
    <Screen footer={<SaveButton form={form} progress={coupon ? edit : add} onPress={save} />}>
      <CouponFields form={form} />
      {coupon && (
        <DeleteButton
          label={t('coupons.delete')}
          question={t('coupons.deleteTitle', { code: coupon.code })}
          consequence={t('coupons.deleteMessage')}
          progress={remove}
          onConfirm={() => void remove.run({ params })}
        />
      )}
      {exit.dialog}
    </Screen>
  );
}

export default function CouponEditorScreen({ route }: StackProps<'CouponEditor'>): ReactElement {
  const couponId = route.params?.couponId ?? '';
  const read = useRead('GET /stores/:id/coupons/:couponId', { params: { couponId }, enabled: couponId !== '' });
  useScreenTitle(couponId ? undefined : t('coupons.new'));

  return couponId ? <AwaitRead read={read}>{coupon => <CouponForm key={coupon.id} coupon={coupon} />}</AwaitRead> : <CouponForm />;
}
