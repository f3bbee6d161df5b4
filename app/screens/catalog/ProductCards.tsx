import { useNavigation } from '@react-navigation/native';
import type { ShopProduct } from '@storefront/core/contract/products';
import { LIMITS } from '@storefront/core/rules/limits';
import { foldText } from '@storefront/core/rules/text/search';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { SmallButton } from '../../components/Button';
import { FormCard } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { NoticeField, SwitchField, TaxRateField } from '../../components/form/ChoiceFields';
import { HeldUnitsField } from '../../components/form/HeldUnitsField';
import { AmountField, WholeNumberField } from '../../components/form/NumberFields';
import { TextField } from '../../components/form/TextField';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { ScannerSheet } from '../../components/ScannerSheet';
import { Stack } from '../../components/Stack';
import { useShop } from '../../contexts/shop';
import { useRead } from '../../hooks/data/useRead';
import { useSettled } from '../../hooks/forms/useSettled';
import type { ProductDraft } from './productDraft';
import { useCategoryNames } from './useCatalog';
import { VariantSheet } from './VariantSheet';

const MOST_SUGGESTIONS = 6;

interface Props {
  form: UseFormReturn<ProductDraft>;
  /** As it is saved. A new product has none. */
  product?: ShopProduct;
}

export function ListingCard({ form: { control } }: Props): ReactElement {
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

/** Sharing a code is allowed, but a scan at the POS cannot tell the two apart. */
function SharedCodeWarning({ form, product, field }: Props & { field: 'sku' | 'barcode' }): ReactElement | undefined {
  const code = useSettled(useWatch({ control: form.control, name: field })?.trim() ?? '');
  const { dirtyFields } = useFormState({ control: form.control, name: field });
  const withCode = useRead('GET /stores/:id/products', { query: { [field]: code, limit: 2 }, enabled: code !== '' });
  const other = withCode.data?.items.find(({ id }) => id !== product?.id);
  return (
    other && <Notice tone="warning" revealed={!!dirtyFields[field]} message={t(`catalog.editor.${field}Taken`, { name: other.name })} />
  );
}

function CodeFields(props: Props): ReactElement {
  const { form } = props;
  const [scanning, setScanning] = useState(false);
  const fill = (code: string): void => {
    form.setValue('barcode', code, { shouldDirty: true, shouldValidate: true });
    setScanning(false);
  };
  return (
    <>
      <TextField control={form.control} name="sku" kind="code" optional label={t('catalog.editor.sku')} />
      <SharedCodeWarning {...props} field="sku" />
      <TextField
        control={form.control}
        name="barcode"
        kind="code"
        autoCapitalize="none"
        optional
        label={t('catalog.editor.barcode')}
        trailing={<IconButton icon="qr-code-scanner" label={t('catalog.scanner.title')} onPress={() => setScanning(true)} />}
      />
      <SharedCodeWarning {...props} field="barcode" />
      {scanning && <ScannerSheet onCode={fill} onClose={() => setScanning(false)} />}
    </>
  );
}

/** `isRecounted` once the seller has typed another count. */
export function InventoryCard({ form, product, isRecounted }: Props & { isRecounted: boolean }): ReactElement {
  const navigation = useNavigation();
  const { control } = form;
  const [madeToOrder, count, notice] = useWatch({ control, name: ['madeToOrder', 'stock', 'noticeMinutes'] });
  const held = product?.held ?? 0;
  const openHistory = product && ((): void => navigation.navigate('StockHistory', { productId: product.id }));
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
      {openHistory && <SmallButton icon="history" label={t('titles.StockHistory')} onPress={openHistory} />}
      <CodeFields form={form} product={product} />
    </FormCard>
  );
}

export function GroupingCard({ form, product }: Props): ReactElement {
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
      {product && <SmallButton icon="library-add" label={t('catalog.variants.add')} onPress={() => setIsAdding(true)} />}
      {product && isAdding && <VariantSheet product={product} onClose={() => setIsAdding(false)} />}
    </FormCard>
  );
}

export function SellingCard({ form: { control } }: Props): ReactElement {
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
