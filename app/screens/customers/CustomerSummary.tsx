import { useNavigation } from '@react-navigation/native';
import type { ShopCustomer } from '@storefront/core/contract/customers';
import type { ShopGiftCard } from '@storefront/core/contract/giftCards';
import { dialString } from '@storefront/core/rules/text/phones';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { Heading, Hint } from '../../components/Copy';
import { ListRow } from '../../components/ListRow';
import { SHORT_PAGE, ShortList } from '../../components/ShortList';
import { Stack } from '../../components/Stack';
import { StatusPill } from '../../components/StatusPill';
import { ValueRow } from '../../components/ValueRow';
import { useServices } from '../../contexts/services';
import { useFormats, useShop } from '../../contexts/shop';
import { usePagedList } from '../../hooks/data/usePagedList';
import { useStoreDay } from '../../hooks/ui/useClock';
import { callNumber, writeTo } from '../../services/device/contactLinks';
import { BookingStatusPill } from '../bookings/BookingCard';
import { GiftCardSheet } from '../giftCards/GiftCardSheets';
import { GiftCardRow } from '../giftCards/GiftCardViews';
import { customerStatement } from '../invoices/invoicePages';
import { InvoicesCard } from '../invoices/InvoicesCard';
import { usePrinting } from '../printing/usePrinting';
import { CustomerDebt } from './CustomerDebt';

/** A customer's bookings, gift cards and invoices, where they have any. */
function CustomerRecords({ customerId }: { customerId: string }): ReactElement {
  const navigation = useNavigation();
  const { dateTime } = useFormats();
  const query = { customerId, limit: SHORT_PAGE };
  const bookings = usePagedList('GET /stores/:id/bookings', { query });
  const giftCards = usePagedList('GET /stores/:id/gift-cards', { query });
  const [opened, setOpened] = useState<ShopGiftCard>();
  return (
    <>
      <ShortList
        title={t('titles.Bookings')}
        list={bookings}
        renderRow={({ id, serviceName, start, status }) => (
          <ListRow
            key={id}
            title={serviceName}
            subtitle={dateTime(start)}
            onPress={() => navigation.navigate('BookingDetail', { bookingId: id })}
          >
            <BookingStatusPill status={status} />
          </ListRow>
        )}
      />
      <ShortList
        title={t('titles.GiftCards')}
        list={giftCards}
        renderRow={card => <GiftCardRow key={card.id} card={{ ...card, customerName: null }} onPress={() => setOpened(card)} />}
      />
      <InvoicesCard customerId={customerId} />
      {opened && <GiftCardSheet listed={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}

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
