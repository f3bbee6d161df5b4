import type { BookedMove, Takings } from '@storefront/core/contract/takings';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { CardRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ValueRow } from '../../components/ValueRow';
import { useFormats } from '../../contexts/shop';
import { usePagedList } from '../../hooks/data/usePagedList';
import { useRead } from '../../hooks/data/useRead';
import { useScreenTitle } from '../../hooks/ui/useHeader';
import type { StackProps } from '../../navigation/routes';
import { GiftCardSheet } from '../giftCards/GiftCardSheets';
import { daysName } from './periods';

function SoldCard({ giftCardId, onClose }: { giftCardId: string; onClose: () => void }): ReactElement | null {
  const card = useRead('GET /stores/:id/gift-cards/:giftCardId', { params: { giftCardId } }).data;
  return card ? <GiftCardSheet listed={card} onClose={onClose} /> : null;
}

type Figure = StackProps<'TakingsMoves'>['route']['params'];

function amountOf(takings: Takings, { kind, tender }: Figure): number | undefined {
  if (kind === 'received' || kind === 'returned') return tender && takings[kind][tender];
  return kind && (kind === 'sale' ? takings.sales : takings.giftCardsSold);
}

/** The days, and what the rows add up to. */
function Sum(figure: Figure): ReactElement {
  const formats = useFormats();
  const takings = useRead('GET /stores/:id/takings', { query: { from: figure.from, to: figure.to } }).data;
  const amount = takings && amountOf(takings, figure);
  return <ValueRow strong label={daysName(figure, formats)} value={amount === undefined ? '' : formats.money(amount)} />;
}

function MoveRow({ move, onPress }: { move: BookedMove; onPress: () => void }): ReactElement {
  const { dateTime, money } = useFormats();
  const { at, bookedAt, kind, tender, amount, isReversal, orderNumber, giftCardEnding } = move;
  const name = t(`takings.moves.${kind}`);
  const what = isReversal || amount < 0 ? t(isReversal ? 'takings.reversed' : 'takings.reduced', { move: name }) : name;
  const facts = [
    [what, tender && t(`takings.tenders.${tender}`)],
    [dateTime(at), move.customerName],
    [dateTime(bookedAt) !== dateTime(at) && t('takings.bookedAt', { time: dateTime(bookedAt) })],
  ];
  const title = orderNumber
    ? t('orders.title', { number: orderNumber })
    : giftCardEnding && t('receipts.giftCard', { ending: giftCardEnding });
  const lines = facts.map(parts => parts.filter(Boolean).join(' · '));
  return (
    <CardRow
      title={title ?? t('takings.noSale')}
      subtitle={lines.join('\n').trim()}
      trailing={money(amount)}
      onPress={title ? onPress : undefined}
    />
  );
}

/** The orders and gift cards behind one figure of the takings. */
export default function TakingsMovesScreen({ navigation, route: { params } }: StackProps<'TakingsMoves'>): ReactElement {
  const [openCardId, setOpenCardId] = useState<string | null>(null);
  const list = usePagedList('GET /stores/:id/takings/moves', { query: params });
  // The params may come from an address that someone typed, so they are put in words only once the server has taken them.
  const { kind, tender, bookedLater } = list.data ? params : {};
  const kindName = bookedLater ? t('takings.bookedLater') : kind && t(`takings.kinds.${kind}`);
  useScreenTitle(kindName && tender ? t('takings.kindByTender', { kind: kindName, tender: t(`takings.tenders.${tender}`) }) : kindName);

  const open = ({ orderId, giftCardId }: BookedMove): void =>
    orderId ? navigation.navigate('OrderDetail', { orderId }) : setOpenCardId(giftCardId);

  return (
    <Screen scroll={false}>
      <PagedList
        list={list}
        header={list.data && <Sum {...params} />}
        renderRow={move => <MoveRow move={move} onPress={() => open(move)} />}
        empty={{
          icon: 'payments',
          title: t('takings.noMoves'),
          action: { label: t('takings.otherDays'), icon: 'arrow-back', onPress: () => navigation.popTo('Takings') },
        }}
      />
      {!!openCardId && <SoldCard giftCardId={openCardId} onClose={() => setOpenCardId(null)} />}
    </Screen>
  );
}
