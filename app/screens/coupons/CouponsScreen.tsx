import type { ShopCoupon } from '@storefront/core/contract/coupons';
import { couponProblem } from '@storefront/core/rules/money/pricing';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { Caption } from '../../components/Copy';
import { CardRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchStrip } from '../../components/SearchField';
import { Stack } from '../../components/Stack';
import { StatusPill } from '../../components/StatusPill';
import { useFormats } from '../../contexts/shop';
import { usePagedList } from '../../hooks/data/usePagedList';
import { useStoreDay } from '../../hooks/ui/useClock';
import { useHeaderButtons } from '../../hooks/ui/useHeader';
import type { StackProps } from '../../navigation/routes';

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

function CouponRow({ coupon, today, onPress }: { coupon: ShopCoupon; today: string; onPress: () => void }): ReactElement {
  const { money } = useFormats();
  const { code, type, value, minSubtotal, used, maxUses } = coupon;
  const offer = type === 'percent' ? t('coupons.percentOff', { value }) : t('coupons.amountOff', { amount: money(value) });
  const terms = minSubtotal > 0 ? t('coupons.from', { offer, amount: money(minSubtotal) }) : offer;
  return (
    <CardRow icon="local-offer" title={code} subtitle={terms} onPress={onPress}>
      <Stack row wrap>
        <CouponStatus coupon={coupon} today={today} />
        <Caption>{t(maxUses === null ? 'coupons.used' : 'coupons.usedOf', { count: used, most: maxUses ?? 0 })}</Caption>
      </Stack>
    </CardRow>
  );
}

export default function CouponsScreen({ navigation }: StackProps<'Coupons'>): ReactElement {
  const [q, setQ] = useState('');
  const list = usePagedList('GET /stores/:id/coupons', { query: { q } });
  const { today } = useStoreDay();
  const add = { label: t('coupons.add'), onPress: () => navigation.navigate('CouponEditor') };
  useHeaderButtons([{ icon: 'add', ...add }]);

  return (
    <Screen scroll={false}>
      <SearchStrip label={t('coupons.search')} onSearch={setQ} />
      <PagedList
        list={list}
        renderRow={coupon => (
          <CouponRow coupon={coupon} today={today} onPress={() => navigation.navigate('CouponEditor', { couponId: coupon.id })} />
        )}
        empty={{ icon: 'local-offer', title: t('coupons.emptyTitle'), message: t('coupons.emptyMessage'), action: add }}
      />
    </Screen>
  );
}
