import { LIMITS } from '@storefront/core/rules/limits';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { WholeNumberField } from '../../components/form/WholeNumberField';
import { Sheet } from '../../components/Sheet';
import { useWrite } from '../../hooks/data/useWrite';

interface Props {
  productId: string;
  name: string;
  onSaved: () => void;
  onClose: () => void;
}

export function WeightSheet({ productId, name, onSaved, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm<{ weightGrams: number | null }>({ defaultValues: { weightGrams: null } });
  const edit = useWrite('PATCH /stores/:id/products/:productId', { refresh: ['/products'], onDone: onSaved });
  const save = handleSubmit(body => edit.run({ params: { productId }, body }));
  return (
    <Sheet
      title={name}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} progress={edit} onPress={save} />}
    >
      <WholeNumberField
        control={control}
        name="weightGrams"
        autoFocus
        most={LIMITS.weightGrams}
        unit={t('delivery.gramsUnit')}
        label={t('delivery.unitWeight')}
        hint={t('delivery.unitWeightHint')}
        onSubmitEditing={save}
      />
    </Sheet>
  );
}
