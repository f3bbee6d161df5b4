import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { feeToOffer } from '@storefront/core/rules/orders/deliveryFee';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useFormats, useShop } from '../../contexts/shop';
import { SwitchRow } from '../../components/SwitchRow';

/** Offers the store's delivery fee where a pickup order becomes a delivery. `fee` is 0 until the seller asks for it. */
export function useFeeOffer(order: ShopOrder, isDelivery: boolean): { fee: number; offer: ReactElement | false } {
  const { money } = useFormats();
  const { ordering } = useShop();
  const [isAsked, setIsAsked] = useState(false);
  const usual = isDelivery ? feeToOffer(ordering, order) : 0;
  return {
    fee: isAsked ? usual : 0,
    offer: usual > 0 && <SwitchRow label={t('newOrder.addFee', { amount: money(usual) })} value={isAsked} onChange={setIsAsked} />,
  };
}
