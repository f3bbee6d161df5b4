import { useNavigation } from '@react-navigation/native';
import type { OrderTab, ShopOrder } from '@storefront/core/contract/orderRecord';
import { LIMITS } from '@storefront/core/rules/limits';
import { storeDay } from '@storefront/core/rules/time/calendar';
import { t } from 'i18next';
import { useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';
import { AlertSlot } from '../../../components/AlertSlot';
import { Screen } from '../../../components/Screen';
import { WorkList } from '../../../components/WorkList';
import { NO_SALE, SeenWhileOpen } from '../../../hooks/data/useAlerts';
import { useStoreClock } from '../../../hooks/ui/useClock';
import { useOrderList } from './useOrderList';
import { useOrderSheets } from '../sheets/useOrderSheets';
import { UnmatchedPayments } from '../../pos/UnmatchedPayments';
import { BatchBar, type BatchAction } from './BatchBar';
import { BatchResultSheet, type BatchResult } from './BatchResultSheet';
import { DueHeading } from './DueHeading';
import { OrderTicket } from './OrderTicket';
import { OrderFilters } from './OrderFilters';
import { viewAt, type OrderPlace } from './orderPlaces';
import { useSelection } from './useSelection';

interface Props extends OrderPlace {
  onShow: (place: OrderPlace) => void;
  /** Set after a tap on the alert banner. Called once the list has scrolled to its first order with an alert. */
  onAlertShown?: () => void;
  openId?: string;
  onOpen: (order: ShopOrder) => void;
  /** Called with the first order when a tab or a filter has been opened. */
  onFirst?: (orderId: string | undefined) => void;
}

const BATCH_ACTIONS: Partial<Record<OrderTab, BatchAction>> = { new: 'accept', in_progress: 'ready' };
const SAID_BY_BUTTON: ShopOrder['status'][] = ['new', 'accepted', 'ready'];
const EMPTY_ICONS = {
  new: 'inbox',
  in_progress: 'pending-actions',
  done: 'done-all',
  cancelled: 'block',
  toPrepare: 'pending-actions',
  awaitingPickup: 'shopping-bag',
  forDelivery: 'local-shipping',
  late: 'schedule',
  attention: 'flag',
  unpaid: 'payments',
  owed: 'payments',
  unfinished: 'payments',
} as const;

export function OrderList({ tab, filter, stage, onShow, onAlertShown, openId, onOpen, onFirst }: Props): ReactElement {
  const navigation = useNavigation();
  const clock = useStoreClock();
  const { ask, sheet } = useOrderSheets();
  const [search, setSearch] = useState('');
  const [result, setResult] = useState<BatchResult>();
  const selection = useSelection();

  const shownTab = filter || search ? null : tab;
  const action = (shownTab && BATCH_ACTIONS[shownTab]) ?? undefined;
  const ticked = action && selection.ticked;
  const today = storeDay(clock.now, clock.zone);
  const shown = useMemo(() => ({ tab, filter, stage }), [tab, filter, stage]);
  const view = useMemo(() => viewAt(shown, search, today), [shown, search, today]);
  const list = useOrderList(view, clock, ticked ? LIMITS.bulkOrders : undefined);

  const place = filter ?? stage ?? tab;
  const { follow, stop } = selection;
  useEffect(() => follow(list.data ?? []), [follow, list.data]);
  useEffect(() => stop, [stop, place, search]);
  useEffect(() => setSearch(''), [place]);

  if (onAlertShown && search) setSearch('');

  const [offeredAt, setOfferedAt] = useState<string>();
  const first = list.data?.[0]?.id;
  const isLoaded = list.data !== undefined;
  useEffect(() => {
    if (!onFirst || !isLoaded || (offeredAt === place && (openId || !first))) return;
    setOfferedAt(place);
    onFirst(first);
  }, [onFirst, isLoaded, offeredAt, place, openId, first]);

  // While this keeps its identity, FlashList only moves the rows that stay.
  const byDue = view.sort === 'due' ? list.data : undefined;
  const onPress = ticked ? selection.toggle : onOpen;
  const renderRow = useCallback(
    (order: ShopOrder, index: number) => (
      <>
        {byDue && <DueHeading order={order} above={byDue[index - 1]} clock={clock} />}
        <OrderTicket
          order={order}
          now={Date.parse(clock.now)}
          ask={ask}
          onPress={onPress}
          isOpen={!ticked && order.id === openId}
          showsStatus={!shownTab || !SAID_BY_BUTTON.includes(order.status)}
          checked={ticked?.has(order.id)}
        />
      </>
    ),
    [byDue, clock, ask, onPress, ticked, openId, shownTab]
  );

  return (
    <Screen
      scroll={false}
      top={
        <OrderFilters
          place={shown}
          onShow={onShow}
          search={search}
          onSearch={setSearch}
          onSelect={action && first ? selection.startOrStop : undefined}
        />
      }
      footer={ticked && <BatchBar action={action} list={list} selection={selection} onHeldBack={setResult} />}
    >
      <WorkList
        key={`${place} ${search}`}
        testID="order-list"
        list={list}
        onAlertShown={onAlertShown}
        header={filter === 'attention' ? <UnmatchedPayments /> : undefined}
        empty={{
          icon: EMPTY_ICONS[place],
          title: t(`orders.empty.${place}.title`),
          message: t(`orders.empty.${place}.message`),
          action: { label: t('orders.create'), onPress: () => navigation.navigate('NewOrder') },
        }}
        renderRow={renderRow}
      />
      {/* Above the open order's buttons, the banner would seem to be about them. */}
      {!!openId && <AlertSlot place="besideOrder" />}
      {filter === 'attention' && <SeenWhileOpen id={NO_SALE} />}
      {sheet}
      {result && <BatchResultSheet result={result} onOpen={onOpen} onClose={() => setResult(undefined)} />}
    </Screen>
  );
}
