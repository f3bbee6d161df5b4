import { useNavigation } from '@react-navigation/native';
import type { OrderTab, ShopOrder } from '@storefront/core/contract/orderRecord';
import { LIMITS } from '@storefront/core/rules/limits';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { TapShield } from '../../../components/TapShield';
import { useNow } from '../../../hooks/ui/useNow';
import { useOrderList } from './useOrderList';
import { useTapPause } from '../../../hooks/ui/useTapPause';
import { useOrderSheets } from '../sheets/useOrderSheets';
import { UnmatchedPayments } from '../../pos/UnmatchedPayments';
import { BatchBar, type BatchAction } from './BatchBar';
import { BatchResultSheet, type BatchResult } from './BatchResultSheet';
import { OrderTicket } from './OrderTicket';
import { OrderFilters, type OrderFilter } from './OrderFilters';
import { useSelection } from './useSelection';

interface Props {
  tab: OrderTab;
  filter?: OrderFilter;
  onShow: (place: { tab?: OrderTab; filter: OrderFilter | undefined }) => void;
  openId?: string;
  onOpen: (order: ShopOrder) => void;
  /** Called with the first order when a tab or a filter has been opened. */
  onFirst?: (order: ShopOrder | undefined) => void;
}

const BATCH_ACTIONS: Partial<Record<OrderTab, BatchAction>> = { new: 'accept', in_progress: 'ready' };
const EMPTY_ICONS = {
  new: 'inbox',
  in_progress: 'pending-actions',
  done: 'done-all',
  cancelled: 'block',
  attention: 'flag',
  unpaid: 'payments',
} as const;

export function OrderList({ tab, filter, onShow, openId, onOpen, onFirst }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { ask, sheet } = useOrderSheets();
  const [search, setSearch] = useState('');
  const [result, setResult] = useState<BatchResult>();
  const selection = useSelection();

  const shownTab = filter || search ? null : tab;
  const action = (shownTab && BATCH_ACTIONS[shownTab]) ?? undefined;
  const ticked = action && selection.ticked;
  const view = { tab: shownTab ?? undefined, q: search, ...(filter && { [filter]: true }) };
  const list = useOrderList(view, ticked ? LIMITS.bulkOrders : undefined);
  const paused = useTapPause(list.shifts);

  const place = filter ?? tab;
  const { follow, stop } = selection;
  useEffect(() => follow(list.data ?? []), [follow, list.data]);
  useEffect(() => stop, [stop, place, search]);
  useEffect(() => setSearch(''), [place]);

  const [offeredAt, setOfferedAt] = useState<string>();
  const first = list.data?.[0];
  const isLoaded = list.data !== undefined;
  useEffect(() => {
    if (!onFirst || !isLoaded || (offeredAt === place && (openId || !first))) return;
    setOfferedAt(place);
    onFirst(first);
  }, [onFirst, isLoaded, offeredAt, place, openId, first]);

  return (
    <Screen
      scroll={false}
      top={
        <OrderFilters
          tab={shownTab}
          filter={filter}
          search={search}
          onSearch={setSearch}
          onTab={next => {
            setSearch('');
            onShow({ tab: next, filter: undefined });
          }}
          onFilter={next => onShow({ filter: next })}
          onSelect={action && first ? () => (ticked ? stop() : selection.replace([])) : undefined}
        />
      }
      footer={ticked && <BatchBar action={action} list={list} selection={selection} onHeldBack={setResult} />}
    >
      <PagedList
        key={`${place} ${search}`}
        testID="order-list"
        list={list}
        header={filter === 'attention' ? <UnmatchedPayments /> : undefined}
        empty={{
          icon: EMPTY_ICONS[place],
          title: t(`orders.empty.${place}.title`),
          message: t(`orders.empty.${place}.message`),
          action: { label: t('orders.create'), onPress: () => navigation.navigate('NewOrder') },
        }}
        renderRow={order => (
          <TapShield up={paused}>
            <OrderTicket
              order={order}
              now={now}
              ask={ask}
              onPress={ticked ? selection.toggle : onOpen}
              isOpen={!ticked && order.id === openId}
              showsStatus={shownTab !== 'new'}
              checked={ticked?.has(order.id)}
            />
          </TapShield>
        )}
      />
      {sheet}
      {result && <BatchResultSheet result={result} onOpen={onOpen} onClose={() => setResult(undefined)} />}
    </Screen>
  );
}
