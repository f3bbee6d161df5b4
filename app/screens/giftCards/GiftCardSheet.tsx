import type { ShopGiftCard } from '@storefront/core/contract/giftCards';
import type { PayMethod } from '@storefront/core/contract/orderRecord';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { DeleteButton } from '../../components/DeleteButton';
import { MethodChoices } from '../../components/MethodChoices';
import { Sheet } from '../../components/Sheet';
import { useFormats } from '../../contexts/shop';
import { useRead } from '../../hooks/data/useRead';
import { useWrite } from '../../hooks/data/useWrite';
import { showToast } from '../../services/toasts';
import { GiftCardFacts } from './GiftCardFacts';

/** Voiding a card that was paid for asks what became of the money that is left on it. */
function VoidButton({ card, onDone }: { card: ShopGiftCard; onDone: () => void }): ReactElement {
  const amount = useFormats().money(card.balance);
  const [via, setVia] = useState<PayMethod | null>();
  const [attempt, setAttempt] = useState(0);
  const holdsMoney = card.paidBy !== null && card.balance > 0;
  const voiding = useWrite('PATCH /stores/:id/gift-cards/:giftCardId', {
    refresh: ['/gift-cards'],
    onDone() {
      showToast({ title: t('giftCards.voided') });
      onDone();
    },
  });
  function confirm(): void {
    if (holdsMoney && via === undefined) return setAttempt(attempt + 1);
    void voiding.run({
      params: { giftCardId: card.id },
      body: { status: 'void', ...(holdsMoney && via && { via, amount: card.balance }) },
    });
  }
  return (
    <DeleteButton
      icon="block"
      label={t('giftCards.void')}
      title={t('giftCards.voidTitle', { ending: card.code.slice(-4) })}
      message={t('giftCards.voidMessage', { amount })}
      confirmLabel={t('giftCards.voidConfirm')}
      progress={voiding}
      onConfirm={confirm}
    >
      {holdsMoney && (
        <MethodChoices
          label={t('giftCards.wentBack', { amount })}
          none={t('giftCards.nothingBack')}
          value={via}
          onChange={setVia}
          error={attempt > 0 && via === undefined ? t('giftCards.chooseBack') : undefined}
          attempt={attempt}
        />
      )}
    </DeleteButton>
  );
}

export function GiftCardSheet({ listed, onClose }: { listed: ShopGiftCard; onClose: () => void }): ReactElement {
  const params = { giftCardId: listed.id };
  const card = useRead('GET /stores/:id/gift-cards/:giftCardId', { params }).data ?? listed;
  const correcting = useWrite('PATCH /stores/:id/gift-cards/:giftCardId', {
    refresh: ['/gift-cards'],
    onDone: () => showToast({ title: t('giftCards.corrected') }),
  });

  return (
    <Sheet title={t('giftCards.title')} onClose={onClose}>
      <GiftCardFacts card={card} />
      <MethodChoices
        label={t('takings.paidBy')}
        none={card.refund ? undefined : t('giftCards.free')}
        value={card.paidBy}
        onChange={paidBy => void correcting.run({ params, body: { paidBy } })}
        hint={t('giftCards.correctHint')}
      />
      {card.status !== 'void' && <VoidButton card={card} onDone={onClose} />}
    </Sheet>
  );
}
