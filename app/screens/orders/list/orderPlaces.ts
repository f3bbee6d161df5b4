import type { OrderTab } from '@storefront/core/contract/orderRecord';
import { countedViews, type OrderView } from '@storefront/core/rules/orders/orderLists';
import type { TabRoutes } from '../../../navigation/routes';

/** What the Orders tab shows. A filter spans the tabs, and a stage is a part of In progress. */
export type OrderPlace = NonNullable<TabRoutes['Orders']> & { tab: OrderTab };

export const ORDER_TABS: OrderTab[] = ['new', 'in_progress', 'done', 'cancelled'];
export const ORDER_STAGES = ['toPrepare', 'awaitingPickup', 'forDelivery'] as const;

const FILTER_VIEWS = {
  late: { late: true },
  attention: { attention: true },
  unpaid: { unpaid: true },
  owed: { unpaid: true, owed: true },
  unfinished: { unpaid: true, owed: false },
} satisfies Record<NonNullable<OrderPlace['filter']>, OrderView>;
const ORDER_FILTERS = Object.keys(FILTER_VIEWS) as (keyof typeof FILTER_VIEWS)[];

/** The params may come from an address that someone typed. */
export function placeIn(params: TabRoutes['Orders']): OrderPlace {
  const tab = ORDER_TABS.find(known => known === params?.tab) ?? 'new';
  const filter = ORDER_FILTERS.find(known => known === params?.filter);
  return { tab, filter, stage: tab === 'in_progress' && !filter ? ORDER_STAGES.find(known => known === params?.stage) : undefined };
}

export function viewAt({ tab, filter, stage }: OrderPlace, q: string, today: string): OrderView {
  if (filter || q) return { q, ...(filter && FILTER_VIEWS[filter]) };
  if (stage) return { ...countedViews(today)[stage], sort: 'due' };
  return { tab, ...(tab === 'in_progress' && { sort: 'due', withScheduled: true }) };
}
