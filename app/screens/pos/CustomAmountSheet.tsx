import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { AmountField } from '../../components/form/AmountField';
import { TaxRateField } from '../../components/form/TaxRateField';
import { TextField } from '../../components/form/TextField';
import { Sheet } from '../../components/Sheet';
import { useTill } from '../../contexts/till';
import { cartIdOf } from '../../services/till/counter';

/** Sells something that is not in the catalog. */
export function CustomAmountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { counter } = useTill();
  const { control, handleSubmit, formState } = useForm<{ amount: number | null; name: string; taxRateId: string | null }>({
    defaultValues: { amount: null, name: '', taxRateId: null },
  });
  const submit = handleSubmit(values => {
    const name = values.name.trim() || t('pos.custom.title');
    const charge = { unitPrice: values.amount ?? 0, taxRateId: values.taxRateId };
    counter.add({ id: cartIdOf({ productId: null, serviceId: null, name, ...charge }), name, charge });
    onClose();
  });
  const add = (): void => void submit();

  return (
    <Sheet
      title={t('pos.custom.title')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('pos.custom.add')} onPress={add} />}
    >
      <AmountField autoFocus control={control} name="amount" label={t('pos.custom.amount')} onSubmitEditing={add} />
      <TextField control={control} name="name" optional label={t('pos.custom.name')} onSubmitEditing={add} />
      <TaxRateField control={control} name="taxRateId" />
    </Sheet>
  );
}
