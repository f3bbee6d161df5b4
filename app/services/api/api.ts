import type { InputOf, ParamsOf, QueryOf, ReplyOf, Route } from '@storefront/core/contract/endpoints';
import { Refusal } from '@storefront/core/rules/refusal';
import type { Session } from './session';
import type { Exchange, Transport } from './transport';

/** The `:id` of `/stores/:id` is the seller's own store unless it is given. */
type OwnParams<R extends Route> = R extends `${string} /stores/:id${string}` ? Omit<ParamsOf<R>, 'id'> : ParamsOf<R>;

export type Target<R extends Route> = { query?: Partial<QueryOf<R>> } & (keyof OwnParams<R> extends never
  ? { params?: { id?: string } }
  : { params: OwnParams<R> });

export type ApiRequest<R extends Route> = Target<R> &
  Pick<Exchange, 'asFile' | 'bytes' | 'signal' | 'timeoutMs'> &
  (undefined extends InputOf<R> ? { body?: InputOf<R> } : { body: InputOf<R> });

/** An argument that may be left out when nothing in it is required. */
export type OptionalIfEmpty<T> = object extends T ? [request?: T] : [request: T];

export interface Api {
  /** Rejects with a `Refusal` or `Unreachable`. */
  call<R extends Route>(route: R, ...request: OptionalIfEmpty<ApiRequest<R>>): Promise<ReplyOf<R>>;
}

export interface LooseRequest extends Omit<Exchange, 'method' | 'path' | 'token'> {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
}

/** For code that is generic over routes, where the compiler cannot match a request to its route. */
export const callLoosely = <R extends Route>(api: Api, route: R, request: LooseRequest): Promise<ReplyOf<R>> =>
  (api.call as (route: R, request: LooseRequest) => Promise<ReplyOf<R>>)(route, request);

function pathOf(pattern: string, params: Record<string, string>, query: Record<string, unknown>): string {
  const given = Object.entries(query).filter(([, value]) => value !== undefined && value !== '');
  const search = new URLSearchParams(given.map(([name, value]) => [name, String(value)])).toString();
  return pattern.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? '')) + (search && `?${search}`);
}

export function signedApi(send: Transport, session: Session): Api {
  async function call(route: Route, { params, query = {}, ...rest }: LooseRequest = {}): Promise<unknown> {
    const [method = '', pattern = ''] = route.split(' ');
    const { tokens } = session.state.getState();
    const exchange = { ...rest, method, path: pathOf(pattern, { id: tokens?.storeId ?? '', ...params }, query) };
    try {
      return await send({ ...exchange, token: tokens?.accessToken });
    } catch (error) {
      if (!tokens || !(error instanceof Refusal) || error.status !== 401) throw error;
      const renewed = await session.renew(tokens);
      if (!renewed) throw error;
      return send({ ...exchange, token: renewed.accessToken });
    }
  }
  return { call } as Api;
}
