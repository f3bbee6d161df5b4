import { LIMITS } from '@storefront/core/rules/limits';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { WholeNumberField } from '../../../components/form/WholeNumberField';
import { useOrderReload } from '../../../hooks/data/useOrder';
import { useWrite } from '../../../hooks/data/useWrite';
import { showToast } from '../../../services/toasts';
import { ActionSheet } from '../../../components/ActionSheet';
import type { OrderSheetProps } from './sheetKinds';
import { shortProducts } from './shortProducts';
import { useAccept } from './useAccept';

/** The fields start blank: the number that belongs there is on the shelf, not in the app. */
export function RecountSheet(props: OrderSheetProps): ReactElement {
  const { order, readyBy, onClose } = props;
  const { t } = useTranslation();
  const reload = useOrderReload();
  const form = useForm<Record<string, number | null>>();
  const save = useWrite('PATCH /stores/:id/products/:productId', {
    refresh: ['/products'],
    onRefused({ status }) {
      if (status === 404) showToast({ tone: 'danger', title: t('orders.short.deleted'), detail: t('orders.short.deletedHint') });
      return status === 404;
    },
  });
  const accept = useAccept(props);
  const products = shortProducts(order);

  const submit = form.handleSubmit(async counts => {
    for (const { productId, available } of products) {
      const stock = counts[productId] ?? available;
      if (stock === available) continue;
      const outcome = await save.run({ params: { productId }, body: { stock, expectedStock: available } });
      if (outcome.ok) continue;
      return outcome.error && reload(order.id);
    }
    await accept.run(order, readyBy);
  });

  return (
    <ActionSheet
      title={t('orders.short.countTitle')}
      onClose={onClose}
      sending={form.formState.isSubmitting}
      footer={<Button label={t('orders.short.saveAndAccept')} progress={save.busy ? save : accept} onPress={submit} />}
    >
      {products.map(({ productId, name, needed, available }, index) => (
        <WholeNumberField
          key={productId}
          control={form.control}
          name={productId}
          label={name}
          hint={t('orders.short.countHint', { needed, available })}
          most={LIMITS.stock}
          autoFocus={index === 0}
          onSubmitEditing={submit}
        />
      ))}
    </ActionSheet>
  );
}
