import type { ShopProduct } from '@storefront/core/contract/products';
import { LIMITS } from '@storefront/core/rules/limits';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Copy } from '../../components/Copy';
import { AmountField, WholeNumberField } from '../../components/form/NumberFields';
import { TextField } from '../../components/form/TextField';
import { Sheet } from '../../components/Sheet';
import { useWrite } from '../../hooks/data/useWrite';
import { showToast } from '../../services/toasts';
import { showFieldErrors } from '../../utils/failureReason';

type Differences = Record<'variant' | 'originalVariant' | 'sku' | 'barcode', string> & Record<'price' | 'stock', number | null>;

/** Copies the product as it is saved, and asks only for what differs. */
export function VariantSheet({ product, onClose }: { product: ShopProduct; onClose: () => void }): ReactElement {
  const form = useForm<Differences>({
    defaultValues: { variant: '', originalVariant: '', price: product.price, stock: null, sku: '', barcode: '' },
  });
  const { control } = form;
  const add = useWrite('POST /stores/:id/products/:productId/variants', {
    refresh: ['/products', '/summary'],
    onRefused: refusal => showFieldErrors(form, refusal),
    onDone({ name }) {
      showToast({ title: t('catalog.variants.added', { name }) });
      onClose();
    },
  });
  const save = form.handleSubmit(({ price, stock, ...texts }) =>
    add.run({ params: { productId: product.id }, body: { ...texts, price: price ?? 0, stock: stock ?? 0 } })
  );

  return (
    <Sheet
      title={t('catalog.variants.add')}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} progress={add} onPress={() => void save()} />}
    >
      <Copy color="muted">{t('catalog.variants.copies', { name: product.name })}</Copy>
      {!product.variant && (
        <TextField
          control={control}
          name="originalVariant"
          label={t('catalog.variants.original')}
          hint={t('catalog.variants.variantHint')}
        />
      )}
      <TextField control={control} name="variant" label={t('catalog.variants.new')} />
      <AmountField control={control} name="price" label={t('catalog.editor.price')} />
      {!product.madeToOrder && <WholeNumberField control={control} name="stock" most={LIMITS.stock} label={t('catalog.editor.stock')} />}
      <TextField control={control} name="sku" kind="code" optional label={t('catalog.editor.sku')} />
      <TextField control={control} name="barcode" kind="code" autoCapitalize="none" optional label={t('catalog.editor.barcode')} />
    </Sheet>
  );
}
