import type { DraftLine } from '@storefront/core/rules/money/pricing';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from './Button';
import { TaxRateField } from './form/ChoiceFields';
import { AmountField } from './form/NumberFields';
import { TextField } from './form/TextField';
import { Sheet } from './Sheet';

interface Props {
  words: 'orderChanges.charge' | 'pos.custom';
  /** What a charge with no name is called. The price then comes first. Without it, a name is needed. */
  unnamed?: string;
  onAdd: (line: DraftLine) => void;
  onClose: () => void;
}

const BLANK: { name: string; price: number | null; taxRateId: string | null } = { name: '', price: null, taxRateId: null };

/** Adds a line that is in no catalog, to an order or to the till's cart. */
export function ChargeSheet({ words, unnamed = '', onAdd, onClose }: Props): ReactElement {
  const { control, formState, handleSubmit } = useForm({ defaultValues: BLANK });
  const add = handleSubmit(({ name, price, taxRateId }) => {
    onAdd({ productId: null, serviceId: null, name: name.trim() || unnamed, unitPrice: price ?? 0, qty: 1, taxRateId });
    onClose();
  });
  const name = { control, name: 'name', label: t(`${words}.name`) } as const;
  const footer = <Button label={t(`${words}.add`)} onPress={add} />;
  return (
    <Sheet title={t(`${words}.title`)} dirty={formState.isDirty} onClose={onClose} footer={footer}>
      {!unnamed && <TextField {...name} autoFocus hint={t('orderChanges.charge.hint')} />}
      <AmountField autoFocus={!!unnamed} control={control} name="price" label={t(`${words}.amount`)} onSubmitEditing={add} />
      {!!unnamed && <TextField {...name} optional onSubmitEditing={add} />}
      <TaxRateField control={control} name="taxRateId" />
    </Sheet>
  );
}
