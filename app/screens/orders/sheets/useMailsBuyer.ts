import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { useShop } from '../../../contexts/shop';
import { useRead } from '../../../hooks/data/useRead';

/** Whether news of an order reaches its buyer by mail: the server sends mail, the store has it on, and there is an address. */
export function useMailsBuyer({ customer }: ShopOrder): boolean {
  const { buyerMail } = useShop().notifications;
  return useRead('GET /health').data?.mail === true && buyerMail && !!customer?.email;
}
