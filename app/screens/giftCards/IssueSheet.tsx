import type { ShopCustomer } from '@storefront/core/contract/customers';
import type { ShopGiftCard } from '@storefront/core/contract/giftCards';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Copy } from '../../components/Copy';
import { CustomerPickerSheet } from '../../components/customers/CustomerPickerSheet';
import { AmountField } from '../../components/form/AmountField';
import { FieldFrame } from '../../components/form/FieldFrame';
import { IconButton } from '../../components/IconButton';
import { MethodChoices } from '../../components/MethodChoices';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { useWrite } from '../../hooks/data/useWrite';
import { GiftCardFacts } from './GiftCardFacts';

/** Issues a card, and then shows its code to hand over. */
export function IssueSheet({ onClose }: { onClose: () => void }): ReactElement {
  const form = useForm<{ initial: number | null; paidBy?: ShopGiftCard['paidBy'] }>({ defaultValues: { initial: null } });
  // There is no default, since a wrong one would go unnoticed into the takings.
  const paidBy = useController({
    control: form.control,
    name: 'paidBy',
    rules: { validate: way => way !== undefined || t('giftCards.chooseWay') },
  });
  const { isDirty } = form.formState;
  const [customer, setCustomer] = useState<ShopCustomer>();
  const [picking, setPicking] = useState(false);
  const [issued, setIssued] = useState<ShopGiftCard>();
  const issue = useWrite('POST /stores/:id/gift-cards', { refresh: ['/gift-cards'], onDone: setIssued });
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
      <AmountField control={form.control} name="initial" autoFocus label={t('giftCards.amount')} aboveZero />
      <MethodChoices
        label={t('takings.paidBy')}
        none={t('giftCards.free')}
        value={paidBy.field.value}
        onChange={paidBy.field.onChange}
        hint={t('giftCards.issueHint')}
        error={paidBy.fieldState.error?.message}
        attempt={paidBy.formState.submitCount}
      />
      <FieldFrame optional label={t('giftCards.customer')}>
        {customer ? (
          <Stack row>
            <Stack grow>
              <Copy>{customer.name}</Copy>
            </Stack>
            <IconButton
              icon="close"
              color="muted"
              label={t('common.clear', { label: t('giftCards.customer') })}
              onPress={() => setCustomer(undefined)}
            />
          </Stack>
        ) : (
          <Button kind="secondary" icon="person-search" label={t('customers.pick')} onPress={() => setPicking(true)} />
        )}
      </FieldFrame>
      {picking && <CustomerPickerSheet onPick={pick} onClose={() => setPicking(false)} />}
    </Sheet>
  );
}
