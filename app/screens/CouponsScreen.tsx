import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';

export default function CouponsScreen(): ReactElement {
  const { t } = useTranslation();
  return <EmptyState icon="storefront" title={t('titles.Coupons')} />;
}
