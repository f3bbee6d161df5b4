import type { ShopCoupon } from '@storefront/core/contract/coupons';
import type { InputOf } from '@storefront/core/contract/endpoints';
import { LIMITS } from '@storefront/core/rules/limits';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { AwaitRead } from '../../components/AwaitRead';
import { FormCard } from '../../components/Card';
import { DeleteButton, deleteWords } from '../../components/DeleteButton';
import { SwitchField } from '../../components/form/ChoiceFields';
import { DateField } from '../../components/form/DateFields';
import { LabelledChips } from '../../components/form/LabelledChips';
import { AmountField, WholeNumberField } from '../../components/form/NumberFields';
import { SaveButton } from '../../components/form/SaveButton';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/Screen';
import { useLatest, useRead } from '../../hooks/data/useRead';
import { useWrite } from '../../hooks/data/useWrite';
import { useEditor } from '../../hooks/forms/useEditor';
import { useStoreDay } from '../../hooks/ui/useClock';
import { useScreenTitle } from '../../hooks/ui/useHeader';
import type { StackProps } from '../../navigation/routes';
import { changedFields } from '../../utils/mergeEdits';

/** The percent and the amount are separate fields, so that switching kinds never turns 10% into ten cents. */
interface CouponDraft extends Pick<ShopCoupon, 'code' | 'type' | 'startsAt' | 'endsAt' | 'maxUses' | 'active'> {
  percent: number | null;
  amount: number | null;
  minSubtotal: number | null;
}

const TYPES = ['percent', 'fixed'] as const;
const BLANK: CouponDraft = {
  code: '',
  type: 'percent',
  percent: null,
  amount: null,
  minSubtotal: null,
  startsAt: '',
  endsAt: null,
  maxUses: null,
  active: true,
};

function draftOf({ id, storeId, used, value, ...coupon }: ShopCoupon): CouponDraft {
  const isPercent = coupon.type === 'percent';
  return { ...coupon, percent: isPercent ? value : null, amount: isPercent ? null : value, minSubtotal: coupon.minSubtotal || null };
}

function bodyOf({ percent, amount, ...draft }: CouponDraft): InputOf<'POST /stores/:id/coupons'> {
  return { ...draft, value: (draft.type === 'percent' ? percent : amount) ?? 0, minSubtotal: draft.minSubtotal ?? 0 };
}

/** Only what the seller changed. The kind and the value go together, since 10 means nothing without its kind. */
function changesOf(seen: CouponDraft, draft: CouponDraft): InputOf<'PATCH /stores/:id/coupons/:couponId'> {
  const body = bodyOf(draft);
  const changes = changedFields(bodyOf(seen), body);
  return 'type' in changes || 'value' in changes ? { ...changes, type: body.type, value: body.value } : changes;
}

function CouponForm({ coupon }: { coupon?: ShopCoupon }): ReactElement {
  const { today } = useStoreDay();
  const params = { couponId: coupon?.id ?? '' };
  const { form, seen, guard, outcome } = useEditor(coupon ? draftOf(coupon) : { ...BLANK, startsAt: today }, {
    refresh: ['/coupons'],
    latest: useLatest('GET /stores/:id/coupons/:couponId', coupon && { params }, draftOf),
    together: [['type', 'percent', 'amount']],
  });
  const add = useWrite('POST /stores/:id/coupons', outcome);
  const edit = useWrite('PATCH /stores/:id/coupons/:couponId', outcome);
  const remove = useWrite('DELETE /stores/:id/coupons/:couponId', { ...outcome, onDone: () => guard.finish(t('coupons.deleted')) });
  const save = form.handleSubmit(draft =>
    coupon ? edit.run({ params, body: changesOf(seen(), draft) }) : add.run({ body: bodyOf(draft) })
  );

  const { control } = form;
  const { field: type } = useController({ control, name: 'type' });
  const types = TYPES.map(value => ({ value, label: t(`coupons.types.${value}`) }));

  return (
    <Screen footer={<SaveButton form={form} progress={coupon ? edit : add} onPress={save} />}>
      <FormCard>
        <TextField control={control} name="code" kind="code" label={t('coupons.code')} hint={t('coupons.codeHint')} />
        <LabelledChips label={t('coupons.type')} choices={types} value={type.value} onChange={type.onChange} />
        {type.value === 'percent' ? (
          <WholeNumberField control={control} name="percent" least={1} most={100} unit="%" label={t('coupons.percent')} />
        ) : (
          <AmountField control={control} name="amount" aboveZero label={t('coupons.amount')} />
        )}
        <SwitchField control={control} name="active" label={t('coupons.active')} />
      </FormCard>
      <FormCard title={t('coupons.limits')}>
        <AmountField control={control} name="minSubtotal" optional label={t('coupons.minSubtotal')} />
        <DateField control={control} name="startsAt" label={t('coupons.startsAt')} />
        <DateField
          control={control}
          name="endsAt"
          optional
          label={t('coupons.endsAt')}
          hint={t('coupons.endsHint')}
          check={day => (day < form.getValues('startsAt') ? t('coupons.endsTooEarly') : undefined)}
        />
        <WholeNumberField
          control={control}
          name="maxUses"
          optional
          least={1}
          most={LIMITS.stock}
          label={t('coupons.maxUses')}
          hint={t('coupons.maxUsesHint')}
        />
      </FormCard>
      {coupon && <DeleteButton {...deleteWords('coupons', coupon.code)} progress={remove} onConfirm={() => remove.run({ params })} />}
      {guard.dialog}
    </Screen>
  );
}

export default function CouponEditorScreen({ route }: StackProps<'CouponEditor'>): ReactElement {
  const couponId = route.params?.couponId ?? '';
  const read = useRead('GET /stores/:id/coupons/:couponId', { params: { couponId }, enabled: couponId !== '' });
  useScreenTitle(couponId ? undefined : t('coupons.new'));

  return couponId ? <AwaitRead read={read}>{coupon => <CouponForm key={coupon.id} coupon={coupon} />}</AwaitRead> : <CouponForm />;
}
