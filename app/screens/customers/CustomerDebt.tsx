import type { ShopCustomer } from '@storefront/core/contract/customers';
import type { PayMethod } from '@storefront/core/contract/orderRecord';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { MethodChoices } from '../../components/form/LabelledChips';
import { AmountField } from '../../components/form/NumberFields';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { ValueRow } from '../../components/ValueRow';
import { useServices } from '../../contexts/services';
import { useFormats } from '../../contexts/shop';
import { useWrite } from '../../hooks/data/useWrite';
import { readKey, refreshReads } from '../../services/api/reads';

function SettleSheet({ customer: { id: customerId, name, owes }, onClose }: { customer: ShopCustomer; onClose: () => void }): ReactElement {
  const { cache } = useServices();
  const { money } = useFormats();
  const { control, handleSubmit, formState } = useForm<{ amount: number | null }>({ defaultValues: { amount: owes } });
  const [method, setMethod] = useState<PayMethod>('cash');
  const [expectedOwes] = useState(owes);
  const typed = useWatch({ control, name: 'amount' }) || 0;
  const params = { customerId };
  const settle = useWrite('POST /stores/:id/customers/:customerId/settle', {
    onRefused: () => refreshReads(cache, ['/customers', '/orders']),
    says: t('takings.settled', { amount: money(typed), name }),
    onDone(settled) {
      cache.setQueryData(readKey('GET /stores/:id/customers/:customerId', { params }), settled);
      onClose();
    },
  });
  const check = (amount: number): string | undefined => (amount > owes ? t('takings.aboveOwed', { amount: money(owes) }) : undefined);
  const submit = handleSubmit(({ amount }) => settle.run({ params, body: { method, amount: amount ?? 0, expectedOwes } }));
  const title = t('takings.settleTitle', { name });

  // A payment recorded meanwhile may be this very one.
  if (owes !== expectedOwes && !settle.busy) {
    return (
      <Sheet title={title} onClose={onClose}>
        {owes === 0 ? (
          <Notice tone="success" message={t('takings.nothingOwed')} />
        ) : (
          <Notice tone="warning" message={t('takings.debtChanged', { was: money(expectedOwes), is: money(owes) })} />
        )}
      </Sheet>
    );
  }
  return (
    <Sheet
      title={title}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button kind="pay" label={t('takings.settleConfirm', { amount: money(typed) })} progress={settle} onPress={submit} />}
    >
      <ValueRow strong label={t('takings.owes')} value={money(owes)} />
      <AmountField
        control={control}
        name="amount"
        aboveZero
        label={t('takings.settleAmount')}
        hint={t('takings.settleHint')}
        check={check}
      />
      <MethodChoices label={t('takings.paidBy')} value={method} onChange={setMethod} />
      <ValueRow label={t('takings.stillOwed')} value={money(Math.max(0, owes - typed))} />
    </Sheet>
  );
}

/** What is due on the customer's fulfilled orders, with the way to record its payment. */
export function CustomerDebt({ customer }: { customer: ShopCustomer }): ReactElement {
  const { money } = useFormats();
  const [settling, setSettling] = useState(false);
  return (
    <>
      {customer.owes > 0 && (
        <>
          <ValueRow strong color="warning" label={t('takings.owes')} value={money(customer.owes)} />
          <Button kind="pay" icon="payments" label={t('takings.settle')} onPress={() => setSettling(true)} />
        </>
      )}
      {settling && <SettleSheet customer={customer} onClose={() => setSettling(false)} />}
    </>
  );
}
