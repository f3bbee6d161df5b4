import type { ShopProduct } from '@storefront/core/contract/products';
import type { Refusal } from '@storefront/core/rules/refusal';
import { stockFromCount } from '@storefront/core/rules/till/stockCounts';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { AwaitRead } from '../../components/AwaitRead';
import { SmallButton } from '../../components/Button';
import { DeleteButton, deleteWords } from '../../components/DeleteButton';
import { SaveButton } from '../../components/form/SaveButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useLatest, useRead } from '../../hooks/data/useRead';
import { useWrite } from '../../hooks/data/useWrite';
import { useEditor } from '../../hooks/forms/useEditor';
import { useScreenTitle } from '../../hooks/ui/useHeader';
import type { StackProps } from '../../navigation/routes';
import { GroupingCard, InventoryCard, ListingCard, SellingCard } from './ProductCards';
import { PhotosField } from './PhotosField';
import { BLANK_PRODUCT, draftOf, newProduct, productEdit, type ProductDraft } from './productDraft';

function ProductForm({ product, reread }: { product?: ShopProduct; reread: () => Promise<void> }): ReactElement {
  const [uploading, setUploading] = useState(false);
  /** The count that the seller's new one was meant to replace, once the server has said that it is out of date. */
  const [staleCount, setStaleCount] = useState<number | null>(null);
  const params = { productId: product?.id ?? '' };
  const { form, seen, changes, guard, outcome } = useEditor(product ? draftOf(product) : BLANK_PRODUCT, {
    refresh: ['/products', '/summary'],
    latest: useLatest('GET /stores/:id/products/:productId', product && { params }, draftOf),
    unasked: ['stock'],
    isUnsaved: uploading,
  });
  const { control } = form;
  const [count, heldInCount, madeToOrder] = useWatch({ control, name: ['stock', 'heldInCount', 'madeToOrder'] });
  const typedStock = madeToOrder || count === null || count === seen().stock ? null : stockFromCount(count, heldInCount);

  function onRefused(refusal: Refusal): boolean {
    if (refusal.code !== 'stock_changed') return outcome.onRefused(refusal);
    void reread().then(() => setStaleCount(seen().stock));
    return true;
  }
  const add = useWrite('POST /stores/:id/products', outcome);
  const edit = useWrite('PATCH /stores/:id/products/:productId', { ...outcome, onRefused });
  const onDeleted = (): void => guard.finish(t('catalog.editor.deleted'));
  const remove = useWrite('DELETE /stores/:id/products/:productId', { ...outcome, onDone: onDeleted });

  const send = (draft: ProductDraft, expectedStock: number | null): Promise<unknown> =>
    product ? edit.run({ params, body: productEdit(draft, changes(), expectedStock) }) : add.run({ body: newProduct(draft) });
  const save = form.handleSubmit(draft => send(draft, seen().stock));
  const saving = { progress: product ? edit : add, disabled: uploading };

  const now = product?.stock;
  const whichCount = now !== undefined && staleCount !== null && typedStock !== null && typedStock >= 0 && (
    <Notice tone="danger" title={t('catalog.editor.staleTitle')} message={t('catalog.editor.stale', { was: staleCount, now })}>
      {[...new Set([now, typedStock])].map(stock => {
        const saveWith = form.handleSubmit(draft => send(stock === now ? { ...draft, stock } : draft, now));
        return <SmallButton key={stock} label={t('catalog.editor.saveWith', { count: stock })} {...saving} onPress={saveWith} />;
      })}
    </Notice>
  );

  return (
    <Screen footer={<SaveButton form={form} blocker={whichCount} {...saving} onPress={save} />}>
      <ListingCard form={form} />
      <InventoryCard form={form} product={product} isRecounted={typedStock !== null} />
      <GroupingCard form={form} product={product} />
      <PhotosField form={form} onBusy={setUploading} />
      <SellingCard form={form} />
      {product && (
        <DeleteButton {...deleteWords('catalog.editor', product.name)} progress={remove} onConfirm={() => remove.run({ params })} />
      )}
      {guard.dialog}
    </Screen>
  );
}

export default function ProductEditorScreen({ route }: StackProps<'ProductEditor'>): ReactElement {
  const productId = route.params?.productId ?? '';
  const read = useRead('GET /stores/:id/products/:productId', { params: { productId }, enabled: productId !== '' });
  useScreenTitle(productId ? undefined : t('catalog.editor.new'));

  if (!productId) return <ProductForm reread={read.retry} />;
  return <AwaitRead read={read}>{product => <ProductForm key={product.id} product={product} reread={read.retry} />}</AwaitRead>;
}
