import { useNavigation } from '@react-navigation/native';
import type { ShopProduct } from '@storefront/core/contract/products';
import { LIMITS } from '@storefront/core/rules/limits';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useFormState, useWatch, type Control, type UseFormReturn } from 'react-hook-form';
import { Button } from '../../components/Button';
import { FormCard } from '../../components/Card';
import { AmountField } from '../../components/form/AmountField';
import { HeldUnitsField } from '../../components/form/HeldUnitsField';
import { NoticeField } from '../../components/form/NoticeField';
import { SwitchField } from '../../components/form/SwitchField';
import { TaxRateField } from '../../components/form/TaxRateField';
import { TextField } from '../../components/form/TextField';
import { WholeNumberField } from '../../components/form/WholeNumberField';
import { Notice } from '../../components/Notice';
import { useShop } from '../../contexts/shop';
import { CodeFields } from './CodeFields';
import type { ProductDraft } from './useProductEditor';

interface Props {
  control: Control<ProductDraft>;
}

export function ListingCard({ control }: Props): ReactElement {
  const { audience } = useShop();
  const [price, wholesalePrice] = useWatch({ control, name: ['price', 'wholesalePrice'] });
  const { dirtyFields } = useFormState({ control, name: 'wholesalePrice' });
  return (
    <FormCard>
      <TextField control={control} name="name" label={t('catalog.editor.name')} />
      <TextField control={control} name="description" kind="note" optional label={t('catalog.editor.description')} />
      <AmountField control={control} name="price" label={t('catalog.editor.price')} />
      <AmountField
        control={control}
        name="wholesalePrice"
        optional
        label={t('catalog.editor.wholesalePrice')}
        hint={audience === 'consumer' ? t('catalog.editor.wholesaleUnused') : t('catalog.editor.wholesaleHint')}
      />
      {price !== null && wholesalePrice !== null && wholesalePrice > price && (
        <Notice tone="warning" revealed={!!dirtyFields.wholesalePrice} message={t('catalog.editor.wholesaleAbove')} />
      )}
      <TaxRateField control={control} name="taxRateId" />
    </FormCard>
  );
}

interface InventoryProps {
  form: UseFormReturn<ProductDraft>;
  product?: ShopProduct;
  /** The seller has typed another count. */
  isRecounted: boolean;
}

export function InventoryCard({ form, product, isRecounted }: InventoryProps): ReactElement {
  const navigation = useNavigation();
  const { control } = form;
  const [madeToOrder, count, notice] = useWatch({ control, name: ['madeToOrder', 'stock', 'noticeMinutes'] });
  const held = product?.held ?? 0;
  return (
    <FormCard title={t('catalog.editor.inventory')}>
      <SwitchField control={control} name="madeToOrder" label={t('catalog.madeToOrder')} hint={t('catalog.editor.madeToOrderHint')} />
      {!madeToOrder && (
        <>
          <WholeNumberField
            control={control}
            name="stock"
            most={LIMITS.stock}
            label={t('catalog.editor.stock')}
            hint={held > 0 && !isRecounted ? t('catalog.held.hint', { count: held }) : undefined}
          />
          {isRecounted && <HeldUnitsField control={control} name="heldInCount" held={held} count={count} />}
          <WholeNumberField
            control={control}
            name="lowStockAt"
            optional
            most={LIMITS.stock}
            label={t('catalog.editor.lowStockAt')}
            hint={t('catalog.editor.lowStockHint')}
          />
        </>
      )}
      {(madeToOrder || !!product?.noticeMinutes || !!notice) && (
        <NoticeField control={control} name="noticeMinutes" hint={t('ordering.productNoticeHint')} />
      )}
      {!!product?.promised && <Notice icon="event-available" message={t('due.later.promisedHint', { count: product.promised })} />}
      {product && (
        <Button
          compact
          kind="secondary"
          icon="history"
          label={t('titles.StockHistory')}
          onPress={() => navigation.navigate('StockHistory', { productId: product.id })}
        />
      )}
      <CodeFields form={form} productId={product?.id} />
    </FormCard>
  );
}

export function SellingCard({ control }: Props): ReactElement {
  return (
    <FormCard title={t('catalog.editor.selling')}>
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
    </FormCard>
  );
}
