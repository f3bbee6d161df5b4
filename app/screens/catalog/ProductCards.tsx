import { useNavigation } from '@react-navigation/native';
import { LIMITS } from '@storefront/core/rules/limits';
import type { ReactElement } from 'react';
import type { Control, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { AmountField } from '../../components/form/AmountField';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { WholeNumberField } from '../../components/form/WholeNumberField';
import { Stack } from '../../components/Stack';
import { useShop } from '../../contexts/shop';
import { BarcodeField } from './BarcodeField';
import type { ProductDraft } from './useProductEditor';

interface Props {
  control: Control<ProductDraft>;
}

export function ListingCard({ control }: Props): ReactElement {
  const { t } = useTranslation();
  const { currency, audience } = useShop();
  return (
    <Card>
      <Stack gap="md">
        <TextField control={control} name="name" label={t('catalog.editor.name')} />
        <TextField control={control} name="description" kind="note" optional label={t('catalog.editor.description')} />
        <AmountField control={control} name="price" currency={currency} label={t('catalog.editor.price')} />
        <AmountField
          control={control}
          name="wholesalePrice"
          optional
          currency={currency}
          label={t('catalog.editor.wholesalePrice')}
          hint={audience === 'consumer' ? t('catalog.editor.wholesaleUnused') : t('catalog.editor.wholesaleHint')}
        />
      </Stack>
    </Card>
  );
}

export function InventoryCard({ form, productId }: { form: UseFormReturn<ProductDraft>; productId?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control } = form;
  return (
    <Card title={t('catalog.editor.inventory')}>
      <Stack gap="md">
        <WholeNumberField control={control} name="stock" most={LIMITS.stock} label={t('catalog.editor.stock')} />
        {!!productId && (
          <Button
            compact
            kind="secondary"
            icon="history"
            label={t('titles.StockHistory')}
            onPress={() => navigation.navigate('StockHistory', { productId })}
          />
        )}
        <WholeNumberField
          control={control}
          name="lowStockAt"
          optional
          most={LIMITS.stock}
          label={t('catalog.editor.lowStockAt')}
          hint={t('catalog.editor.lowStockHint')}
        />
        <TextField control={control} name="sku" kind="code" optional label={t('catalog.editor.sku')} />
        <BarcodeField form={form} productId={productId} />
      </Stack>
    </Card>
  );
}

export function SellingCard({ control }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('catalog.editor.selling')}>
      <Stack gap="md">
        <SwitchField control={control} name="active" label={t('catalog.editor.active')} hint={t('catalog.editor.activeHint')} />
        <SwitchField control={control} name="shippable" label={t('catalog.editor.shippable')} hint={t('catalog.editor.shippableHint')} />
        <WholeNumberField
          control={control}
          name="weightGrams"
          optional
          most={LIMITS.weightGrams}
          unit={t('catalog.editor.grams')}
          label={t('catalog.editor.weight')}
          hint={t('catalog.editor.weightHint')}
        />
      </Stack>
    </Card>
  );
}
