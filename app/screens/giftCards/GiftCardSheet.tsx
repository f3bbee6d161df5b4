import type { ShopGiftCard } from '@storefront/core/contract/giftCards';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { DeleteButton } from '../../components/DeleteButton';
import { Sheet } from '../../components/Sheet';
import { useFormats } from '../../contexts/shop';
import { useRead } from '../../hooks/data/useRead';
import { useWrite } from '../../hooks/data/useWrite';
import { showToast } from '../../services/toasts';
import { GiftCardFacts } from './GiftCardFacts';
import { PaidByChoices } from './PaidByChoices';

export function GiftCardSheet({ listed, onClose }: { listed: ShopGiftCard; onClose: () => void }): ReactElement {
  const { money } = useFormats();
  const params = { giftCardId: listed.id };
  const card = useRead('GET /stores/:id/gift-cards/:giftCardId', { params }).data ?? listed;
  const voiding = useWrite('PATCH /stores/:id/gift-cards/:giftCardId', {
    refresh: ['/gift-cards'],
    onDone() {
      showToast({ title: t('giftCards.voided') });
      onClose();
    },
  });
  const correcting = useWrite('PATCH /stores/:id/gift-cards/:giftCardId', {
    refresh: ['/gift-cards'],
    onDone: () => showToast({ title: t('giftCards.corrected') }),
  });

  return (
    <Sheet title={t('giftCards.title')} onClose={onClose}>
      <GiftCardFacts card={card} />
      <PaidByChoices
        value={card.paidBy}
        onChange={paidBy => void correcting.run({ params, body: { paidBy } })}
        hint={t('giftCards.correctHint')}
      />
      {card.status !== 'void' && (
        <DeleteButton
          icon="block"
          label={t('giftCards.void')}
          question={t('giftCards.voidTitle', { ending: card.code.slice(-4) })}
          consequence={t('giftCards.voidMessage', { amount: money(card.balance) })}
          confirmLabel={t('giftCards.voidConfirm')}
          progress={voiding}
          onConfirm={() => void voiding.run({ params, body: { status: 'void' } })}
        />
      )}
    </Sheet>
  );
}
