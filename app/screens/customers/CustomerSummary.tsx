import type { ShopCustomer } from '@storefront/core/contract/customers';
import { dialString } from '@storefront/core/rules/text/phones';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { Heading, Hint } from '../../components/Copy';
import { ListRow } from '../../components/ListRow';
import { Stack } from '../../components/Stack';
import { StatusPill } from '../../components/StatusPill';
import { ValueRow } from '../../components/ValueRow';
import { useServices } from '../../contexts/services';
import { useFormats, useShop } from '../../contexts/shop';
import { useStoreDay } from '../../hooks/ui/useStoreDay';
import { callNumber, writeTo } from '../../services/device/contactLinks';
import { customerStatement } from '../invoices/invoicePages';
import { usePrinting } from '../printing/usePrinting';
import { CustomerDebt } from './CustomerDebt';
import { CustomerRecords } from './CustomerRecords';

export function CustomerSummary({ customer }: { customer: ShopCustomer }): ReactElement {
  const { money, day } = useFormats();
  const { dayOf } = useStoreDay();
  const isExempt = useShop().tax.mode === 'added' && customer.taxExempt;
  const { name, phone, email, address, taxNumber, isBusiness, totalSpent, createdAt } = customer;
  const { api } = useServices();
  const statement = usePrinting(t('invoices.statement'), (store, formats) => customerStatement(api, customer, store, formats));
  const dialled = dialString(phone);
  return (
    <Stack gap="md">
      <Card>
        <Heading variant="title">{name}</Heading>
        <Stack row wrap>
          {isBusiness && <StatusPill tone="info" label={t('customers.business')} />}
          {isExempt && <StatusPill tone="neutral" label={t('tax.exempt')} />}
          <Hint>{t('customers.since', { day: day(dayOf(createdAt)) })}</Hint>
        </Stack>
        <Divider />
        <ValueRow strong label={t('customers.totalSpent')} value={money(totalSpent)} />
        <CustomerDebt customer={customer} />
        {customer.owes > 0 && (
          <Button kind="secondary" icon="print" label={t('invoices.statement')} busy={statement.busy} onPress={statement.start} />
        )}
        {statement.sheet}
      </Card>
      {!!(phone ?? email ?? address) && (
        <Card rows>
          {!!phone && (
            <ListRow icon="call" title={phone} {...(dialled && { subtitle: t('customers.call'), onPress: () => callNumber(dialled) })} />
          )}
          {!!email && <ListRow icon="mail-outline" title={email} subtitle={t('customers.write')} onPress={() => writeTo(email)} />}
          {!!address && <ListRow icon="place" title={address.replaceAll('\n', ', ')} subtitle={taxNumber ?? undefined} />}
        </Card>
      )}
      <CustomerRecords customerId={customer.id} />
      <Heading>{t('customers.orders')}</Heading>
    </Stack>
  );
}
