import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipChoices } from '../../../components/Chip';
import { FieldFrame } from '../../../components/form/FieldFrame';

export const isWithDriver = (order: ShopOrder): boolean => order.status === 'out_for_delivery' && order.delivery?.status === 'picked_up';

/** Has no preset answer, because a wrong guess would leave the stock count wrong. */
export function GoodsBackQuestion({ value, onChange }: { value?: boolean; onChange: (cameBack: boolean) => void }): ReactElement {
  const { t } = useTranslation();
  const choices = [
    { value: true, label: t('orders.close.cameBack') },
    { value: false, label: t('orders.close.gone') },
  ];
  return (
    <FieldFrame label={t('orders.close.goodsBack')}>
      <ChipChoices label={t('orders.close.goodsBack')} choices={choices} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
