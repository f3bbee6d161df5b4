import { LIMITS } from '@storefront/core/rules/limits';
import { t } from 'i18next';
import { useEffect, useRef, type ReactElement } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { ConfirmSheet } from '../../../components/ActionSheet';
import { HeldUnitsField } from '../../../components/form/HeldUnitsField';
import { WholeNumberField } from '../../../components/form/NumberFields';
import { Notice } from '../../../components/Notice';
import { useOrderReload } from '../../../hooks/data/useOrder';
import { useRead } from '../../../hooks/data/useRead';
import { useWrite } from '../../../hooks/data/useWrite';
import { showToast } from '../../../services/toasts';
import { useAccept } from './accepting';
import type { OrderSheetProps } from './sheetKinds';
import { shortProducts, type ShortProduct } from './shortProducts';

type Counts = Record<string, { count?: number | null; heldInCount?: number }>;

interface CountProps {
  control: Control<Counts>;
  short: ShortProduct;
  autoFocus: boolean;
  onSubmit: () => void;
}

function CountFields({ control, short: { productId, name, needed, available }, autoFocus, onSubmit }: CountProps): ReactElement {
  const { data: product, error } = useRead('GET /stores/:id/products/:productId', { params: { productId }, fresh: true });
  const count = useWatch({ control, name: `${productId}.count` });
  return (
    <>
      <WholeNumberField
        control={control}
        name={`${productId}.count`}
        label={name}
        hint={t('orders.short.countHint', { needed, available })}
        most={LIMITS.stock}
        check={() => (product || error ? undefined : t('catalog.held.checking'))}
        autoFocus={autoFocus}
        onSubmitEditing={onSubmit}
      />
      <HeldUnitsField control={control} name={`${productId}.heldInCount`} held={product?.held ?? 0} count={count} />
    </>
  );
}

/** The fields start blank, so that the seller counts the shelf and does not confirm the app's number. */
export function RecountSheet(props: OrderSheetProps): ReactElement {
  const { order, readyBy, onClose } = props;
  const reload = useOrderReload();
  const form = useForm<Counts>();
  const save = useWrite('PATCH /stores/:id/products/:productId', {
    refresh: ['/products'],
    onRefused({ status }) {
      if (status === 404) showToast({ tone: 'danger', title: t('orders.short.deleted'), detail: t('orders.short.deletedHint') });
      return status === 404;
    },
  });
  const accept = useAccept(props);
  const products = shortProducts(order);

  // A count replaces the figure that was shown when it was typed, so that a sale since then is noticed.
  const replaced = useRef(new Map<string, number>());
  const typed = useWatch({ control: form.control });
  useEffect(() => {
    for (const { productId, available } of products) {
      if (typeof typed[productId]?.count !== 'number') replaced.current.set(productId, available);
    }
  });

  async function saveCounts(counts: Counts): Promise<unknown> {
    for (const { productId, available } of products) {
      const { count, heldInCount } = counts[productId] ?? {};
      const outcome = await save.run({
        params: { productId },
        body: { stock: count ?? available, heldInCount, expectedStock: replaced.current.get(productId) ?? available },
      });
      replaced.current.delete(productId);
      if (!outcome.ok) return outcome.error && reload(order.id);
    }
    return accept.run(order, readyBy);
  }
  const submit = form.handleSubmit(saveCounts);

  return (
    <ConfirmSheet
      title={t('orders.short.countTitle')}
      onClose={onClose}
      label={t(products.length > 0 ? 'orders.short.saveAndAccept' : 'orders.actions.accept')}
      busy={form.formState.isSubmitting}
      progress={save.busy ? save : accept}
      onPress={submit}
    >
      {products.length === 0 && <Notice tone="success" message={t('orders.short.covered')} />}
      {products.map((short, index) => (
        <CountFields key={short.productId} control={form.control} short={short} autoFocus={index === 0} onSubmit={submit} />
      ))}
    </ConfirmSheet>
  );
}
