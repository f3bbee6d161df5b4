import { useNavigation } from '@react-navigation/native';
import type { ShopGiftCard } from '@storefront/core/contract/giftCards';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { SHORT_PAGE, ShortList } from '../../components/ShortList';
import { useFormats } from '../../contexts/shop';
import { usePagedList } from '../../hooks/data/usePagedList';
import { BookingStatusPill } from '../bookings/BookingCard';
import { GiftCardSheet } from '../giftCards/GiftCardSheets';
import { GiftCardRow } from '../giftCards/GiftCardViews';
import { InvoicesCard } from '../invoices/InvoicesCard';

/** A customer's bookings, gift cards and invoices, where they have any. */
export function CustomerRecords({ customerId }: { customerId: string }): ReactElement {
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
