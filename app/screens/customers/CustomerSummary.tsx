import type { ShopCustomer } from '@storefront/core/contract/customers';
import { dialString } from '@storefront/core/rules/text/phones';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Card, Divider } from '../../components/Card';
import { Copy } from '../../components/Copy';
import { ListRow } from '../../components/ListRow';
import { Stack } from '../../components/Stack';
import { StatusPill } from '../../components/StatusPill';
import { ValueRow } from '../../components/ValueRow';
import { useFormats, useShop } from '../../contexts/shop';
import { useStoreDay } from '../../hooks/ui/useStoreDay';
import { callNumber, writeTo } from '../../services/device/contactLinks';
import { CustomerDebt } from './CustomerDebt';

export function CustomerSummary({ customer }: { customer: ShopCustomer }): ReactElement {
  const { money, day } = useFormats();
  const { dayOf } = useStoreDay();
  const isExempt = useShop().tax.mode === 'added' && customer.taxExempt;
  const { name, phone, email, isBusiness, totalSpent, createdAt } = customer;
  const dialled = dialString(phone);
  return (
    <Stack gap="md">
      <Card>
        <Copy role="heading" variant="title">
          {name}
        </Copy>
        <Stack row wrap>
          {isBusiness && <StatusPill tone="info" label={t('customers.business')} />}
          {isExempt && <StatusPill tone="neutral" label={t('tax.exempt')} />}
          <Copy variant="small" color="muted">
            {t('customers.since', { day: day(dayOf(createdAt)) })}
          </Copy>
        </Stack>
        <Divider />
        <ValueRow strong label={t('customers.totalSpent')} value={money(totalSpent)} />
        <CustomerDebt customer={customer} />
      </Card>
      {!!(phone ?? email) && (
        <Card rows>
          {!!phone && (
            <ListRow icon="call" title={phone} {...(dialled && { subtitle: t('customers.call'), onPress: () => callNumber(dialled) })} />
          )}
          {!!email && <ListRow icon="mail-outline" title={email} subtitle={t('customers.write')} onPress={() => writeTo(email)} />}
        </Card>
      )}
      <Copy role="heading" variant="heading">
        {t('customers.orders')}
      </Copy>
    </Stack>
  );
}
