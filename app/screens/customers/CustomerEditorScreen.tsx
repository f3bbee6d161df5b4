import { useNavigation } from '@react-navigation/native';
import type { ShopCustomer } from '@storefront/core/contract/customers';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { AwaitRead } from '../../components/AwaitRead';
import { SaveButton } from '../../components/form/SaveButton';
import { FormCard } from '../../components/Card';
import { BLANK_CUSTOMER, CustomerFields, Lookalikes, type CustomerDraft } from '../../components/customers/CustomerFields';
import { Screen } from '../../components/Screen';
import { filledIn, useEditor } from '../../hooks/forms/useEditor';
import { useLatest, useRead } from '../../hooks/data/useRead';
import { useScreenTitle } from '../../hooks/ui/useHeader';
import { useWrite } from '../../hooks/data/useWrite';
import type { StackProps } from '../../navigation/routes';
import { MergeCustomer } from './MergeCustomer';

const draftOf = (customer: ShopCustomer): CustomerDraft => filledIn(BLANK_CUSTOMER, customer);

function CustomerForm({ customerId, record }: { customerId?: string; record: CustomerDraft }): ReactElement {
  const navigation = useNavigation();
  const latest = useLatest('GET /stores/:id/customers/:customerId', customerId ? { params: { customerId } } : undefined, draftOf);
  const { form, changes, guard, outcome } = useEditor(record, { refresh: ['/customers'], latest });
  const add = useWrite('POST /stores/:id/customers', outcome);
  const edit = useWrite('PATCH /stores/:id/customers/:customerId', outcome);
  const save = form.handleSubmit(body => (customerId ? edit.run({ params: { customerId }, body: changes() }) : add.run({ body })));

  return (
    <Screen footer={<SaveButton form={form} progress={customerId ? edit : add} onPress={save} />}>
      <FormCard>
        <CustomerFields control={form.control} />
      </FormCard>
      {customerId ? (
        <MergeCustomer customerId={customerId} saved={record} control={form.control} />
      ) : (
        <Lookalikes
          control={form.control}
          action={t('customers.openThem')}
          onPick={({ id }) => navigation.navigate('CustomerDetail', { customerId: id })}
        />
      )}
      {guard.dialog}
    </Screen>
  );
}

export default function CustomerEditorScreen({ route }: StackProps<'CustomerEditor'>): ReactElement {
  const { customerId = '', contact } = route.params ?? {};
  const read = useRead('GET /stores/:id/customers/:customerId', { params: { customerId }, enabled: customerId !== '' });
  useScreenTitle(customerId ? t('customers.edit') : t('customers.new'));

  if (!customerId) return <CustomerForm record={{ ...BLANK_CUSTOMER, ...contact }} />;
  return (
    <AwaitRead read={read}>{customer => <CustomerForm key={customer.id} customerId={customer.id} record={draftOf(customer)} />}</AwaitRead>
  );
}
