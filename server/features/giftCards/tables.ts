import type { ShopGiftCard } from '@storefront/core/contract/giftCards';
import type { Listed } from '../../db/lists';

export interface GiftCardTables {
  giftCards: Omit<ShopGiftCard, 'status' | 'customerName'> & Listed & { voided: number };
  /** The gift card ledger. The row that issues a card has no order. */
  giftCardMoves: { storeId: string; giftCardId: string; seq: number; at: string; change: number; orderId: string | null };
}
