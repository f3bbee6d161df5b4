import type { BodyOf, Route } from '@storefront/core/contract/endpoints';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { withVia } from '@storefront/core/rules/orders/orderMoney';
import type { Api, Call, OwnerCall } from '../../http/api';
import type { StoreTx } from '../../store/storeWriter';
import { changeOrder } from './changeOrder';

type ActionRoute = Extract<Route, `POST /orders/:id/${string}`>;
type Step<R extends ActionRoute> = (order: ShopOrder, body: BodyOf<R>, tx: StoreTx, call: Call<R>) => ShopOrder | Promise<ShopOrder>;

/** Serves a `POST /orders/:id/…` route from one step of the rules. */
export function handleOrderAction<R extends ActionRoute>({ handle }: Api, route: R, step: Step<R>): void {
  // Every such route has the path parameter, the `version` and the reply that this one has. Those that give money back have its `via`.
  type Plain = 'POST /orders/:id/pickup';
  const run = (call: OwnerCall<Plain>): Promise<ShopOrder> =>
    call.write(tx =>
      changeOrder(tx, call.params.id, call.body.version, async order =>
        withVia(order, await step(order, call.body as BodyOf<R>, tx, call as Call<R>), call.body.via)
      )
    );
  handle(route as Plain, run, { onlyWrites: true });
}
