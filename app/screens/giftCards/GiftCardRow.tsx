import type { ShopGiftCard } from '@storefront/core/contract/giftCards';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { useFormats } from '../../contexts/shop';
import { GiftCardStatus } from './GiftCardFacts';

export function GiftCardRow({ card, onPress }: { card: ShopGiftCard; onPress: () => void }): ReactElement {
  return (
    <ListRow
      icon="card-giftcard"
      title={t('giftCards.ending', { ending: card.code.slice(-4) })}
      subtitle={card.customerName ?? undefined}
      trailing={useFormats().money(card.balance)}
      onPress={onPress}
    >
      <GiftCardStatus card={card} />
    </ListRow>
  );
}
