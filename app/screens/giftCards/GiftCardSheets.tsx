import type { ShopCustomer } from '@storefront/core/contract/customers';
import type { ShopGiftCard } from '@storefront/core/contract/giftCards';
import type { PayMethod } from '@storefront/core/contract/orderRecord';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Copy } from '../../components/Copy';
import { CustomerPickerSheet } from '../../components/customers/CustomerPickerSheet';
import { DeleteButton } from '../../components/DeleteButton';
import { FieldFrame, useField } from '../../components/form/FieldFrame';
import { MethodChoices } from '../../components/form/LabelledChips';
import { AmountField } from '../../components/form/NumberFields';
import { CloseButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { useFormats } from '../../contexts/shop';
import { useRead } from '../../hooks/data/useRead';
import { useWrite } from '../../hooks/data/useWrite';
import type { RoutePart } from '../../services/api/reads';
import { GiftCardFacts } from './GiftCardViews';

const refresh: RoutePart[] = ['/gift-cards'];

/** Issues a card, and then shows its code to hand over. */
export function IssueSheet({ onClose }: { onClose: () => void }): ReactElement {
  const form = useForm<{ initial: number | null; paidBy?: ShopGiftCard['paidBy'] }>({ defaultValues: { initial: null } });
  const { control } = form;
  // There is no default, since a wrong one would go unnoticed into the takings.
  const paidBy = useField({ control, name: 'paidBy', rules: { validate: way => way !== undefined || t('giftCards.chooseWay') } });
  const { isDirty } = form.formState;
  const [customer, setCustomer] = useState<ShopCustomer>();
  const [picking, setPicking] = useState(false);
  const [issued, setIssued] = useState<ShopGiftCard>();
  const issue = useWrite('POST /stores/:id/gift-cards', { refresh, onDone: setIssued });
  const submit = form.handleSubmit(values => issue.run({ body: { ...values, initial: values.initial ?? 0, customerId: customer?.id } }));
  const pick = (picked: ShopCustomer): void => {
    setCustomer(picked);
    setPicking(false);
  };

  if (issued) {
    return (
      <Sheet title={t('giftCards.issued')} onClose={onClose}>
        <GiftCardFacts card={issued} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('giftCards.issue')}
      dirty={isDirty}
      onClose={onClose}
      footer={<Button label={t('giftCards.issue')} progress={issue} onPress={submit} />}
    >
      <AmountField control={control} name="initial" autoFocus label={t('orderChanges.amount')} aboveZero />
      <MethodChoices {...paidBy} label={t('takings.paidBy')} none={t('giftCards.free')} hint={t('giftCards.issueHint')} />
      <FieldFrame optional label={t('newOrder.customer')}>
        {customer ? (
          <Stack row>
            <Copy grow>{customer.name}</Copy>
            <CloseButton label={t('common.clear', { label: t('newOrder.customer') })} onPress={() => setCustomer(undefined)} />
          </Stack>
        ) : (
          <Button kind="secondary" icon="person-search" label={t('customers.pick')} onPress={() => setPicking(true)} />
        )}
      </FieldFrame>
      {picking && <CustomerPickerSheet onPick={pick} onClose={() => setPicking(false)} />}
    </Sheet>
  );
}

/** Voiding a card that was paid for asks what became of the money that is left on it. */
function VoidButton({ card, onDone }: { card: ShopGiftCard; onDone: () => void }): ReactElement {
  const amount = useFormats().money(card.balance);
  const holdsMoney = card.paidBy !== null && card.balance > 0;
  const { control, handleSubmit } = useForm<{ via?: PayMethod | null }>();
  const validate = (way: unknown): string | undefined => (holdsMoney && way === undefined ? t('giftCards.chooseBack') : undefined);
  const wayBack = useField({ control, name: 'via', rules: { validate } });
  const voiding = useWrite('PATCH /stores/:id/gift-cards/:giftCardId', { refresh, says: t('giftCards.voided'), onDone });
  const confirm = handleSubmit(({ via }) =>
    voiding.run({ params: { giftCardId: card.id }, body: { status: 'void', ...(holdsMoney && via && { via, amount: card.balance }) } })
  );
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
      {holdsMoney && <MethodChoices {...wayBack} label={t('giftCards.wentBack', { amount })} none={t('giftCards.nothingBack')} />}
    </DeleteButton>
  );
}

export function GiftCardSheet({ listed, onClose }: { listed: ShopGiftCard; onClose: () => void }): ReactElement {
  const params = { giftCardId: listed.id };
  const card = useRead('GET /stores/:id/gift-cards/:giftCardId', { params }).data ?? listed;
  const correcting = useWrite('PATCH /stores/:id/gift-cards/:giftCardId', { refresh, says: t('giftCards.corrected') });

  return (
    <Sheet title={t('sums.giftCard')} onClose={onClose}>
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
