import type { ShopProduct } from '@storefront/core/contract/products';
import { foldText } from '@storefront/core/rules/text/search';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { Button } from '../../components/Button';
import { FormCard } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { TextField } from '../../components/form/TextField';
import { Stack } from '../../components/Stack';
import { useCategoryNames } from './useCatalog';
import type { ProductDraft } from './useProductEditor';
import { VariantSheet } from './VariantSheet';

const MOST_SUGGESTIONS = 6;

export function GroupingCard({ form, product }: { form: UseFormReturn<ProductDraft>; product?: ShopProduct }): ReactElement {
  const { control } = form;
  const [isAdding, setIsAdding] = useState(false);
  const typed = useWatch({ control, name: 'category' }) ?? '';
  const suggestions = useCategoryNames()
    .filter(name => name !== typed && foldText(name).includes(foldText(typed)))
    .slice(0, MOST_SUGGESTIONS);
  return (
    <FormCard title={t('catalog.variants.title')}>
      <Stack gap="xs">
        <TextField control={control} name="category" optional label={t('catalog.category')} />
        <Stack row wrap gap="xs">
          {suggestions.map(name => (
            <Chip key={name} label={name} onPress={() => form.setValue('category', name, { shouldDirty: true, shouldValidate: true })} />
          ))}
        </Stack>
      </Stack>
      <TextField control={control} name="family" optional label={t('catalog.variants.family')} hint={t('catalog.variants.familyHint')} />
      <TextField control={control} name="variant" optional label={t('catalog.variants.variant')} hint={t('catalog.variants.variantHint')} />
      {product && (
        <Button compact kind="secondary" icon="library-add" label={t('catalog.variants.add')} onPress={() => setIsAdding(true)} />
      )}
      {product && isAdding && <VariantSheet product={product} onClose={() => setIsAdding(false)} />}
    </FormCard>
  );
}
