import type { ShopCoupon } from '@storefront/core/contract/coupons';
import { couponProblem } from '@storefront/core/rules/money/pricing';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { CardRow } from '../../components/CardRow';
import { Copy } from '../../components/Copy';
import { Stack } from '../../components/Stack';
import { StatusPill } from '../../components/StatusPill';
import { useFormats } from '../../contexts/shop';

function CouponStatus({ coupon, today }: { coupon: ShopCoupon; today: string }): ReactElement {
  const { day } = useFormats();
  const problem = couponProblem({ ...coupon, minSubtotal: 0 }, [], today);
  switch (problem) {
    case 'coupon_not_started':
      return <StatusPill tone="info" label={t('coupons.standing.coupon_not_started', { day: day(coupon.startsAt) })} />;
    case 'coupon_inactive':
    case 'coupon_expired':
    case 'coupon_used_up':
      return <StatusPill tone="neutral" label={t(`coupons.standing.${problem}`)} />;
  }
  const label = coupon.endsAt ? t('coupons.standing.liveUntil', { day: day(coupon.endsAt) }) : t('coupons.standing.live');
  return <StatusPill tone="success" label={label} />;
}

export function CouponRow({ coupon, today, onPress }: { coupon: ShopCoupon; today: string; onPress: () => void }): ReactElement {
  const { money } = useFormats();
  const { code, type, value, minSubtotal, used, maxUses } = coupon;
  const offer = type === 'percent' ? t('coupons.percentOff', { value }) : t('coupons.amountOff', { amount: money(value) });
  return (
    <CardRow
      icon="local-offer"
      title={code}
      subtitle={minSubtotal > 0 ? t('coupons.from', { offer, amount: money(minSubtotal) }) : offer}
      onPress={onPress}
    >
      <Stack row wrap>
        <CouponStatus coupon={coupon} today={today} />
        <Copy variant="caption" color="muted">
          {maxUses === null ? t('coupons.used', { count: used }) : t('coupons.usedOf', { count: used, most: maxUses })}
        </Copy>
      </Stack>
    </CardRow>
  );
}
