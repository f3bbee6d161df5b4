import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchStrip } from '../../components/SearchField';
import { useHeaderButtons } from '../../hooks/ui/useHeaderButtons';
import { usePagedList } from '../../hooks/data/usePagedList';
import { useStoreDay } from '../../hooks/ui/useStoreDay';
import type { StackProps } from '../../navigation/routes';
import { CouponRow } from './CouponRow';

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
