import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { AccessOf, BodyOf, ParamsOf, QueryOf, ReplyOf, Route } from '@storefront/core/contract/endpoints';
import type { Backend } from '../backend';
import type { Db } from '../db/database';
import type { Caller } from '../features/accounts/tokens';
import type { StoreTx } from '../store/storeWriter';
import type { Serialized } from './serialized';

interface OpenCall<R extends Route> {
  db: Db;
  params: ParamsOf<R>;
  query: QueryOf<R>;
  body: BodyOf<R>;
  request: FastifyRequest;
}

/** Each `write…` is the request's one transaction. What it returns is the reply, saved with the Idempotency-Key. */
interface AccountCall<R extends Route> extends OpenCall<R> {
  account: Caller;
  writeTo(storeId: string, work: (tx: StoreTx) => Promise<ReplyOf<R>>): Promise<ReplyOf<R>>;
  writeAccount(work: (db: Db) => Promise<ReplyOf<R>>): Promise<ReplyOf<R>>;
  /** Replaces the endpoint's usual status. */
  answerWith(status: number): void;
}

export interface OwnerCall<R extends Route> extends AccountCall<R> {
  /** The caller's own store. */
  storeId: string;
  write(work: (tx: StoreTx) => Promise<ReplyOf<R>>): Promise<ReplyOf<R>>;
}

export type Call<R extends Route> = { open: OpenCall<R>; account: AccountCall<R>; owner: OwnerCall<R> }[AccessOf<R>];

/**
 * Loads the record that a path names. It runs only for an invalid request, because 404 comes before 422.
 * If it calls `answerWith`, what it returns is the reply.
 */
type Subject<R extends Route> = (call: Omit<Call<R>, 'body' | 'query'>) => Promise<unknown>;

export interface Api {
  backend: Backend;
  /** For pages and files, which are not in the contract. Their routes must say `config: { access }`. */
  app: FastifyInstance;
  handle<R extends Route>(route: R, handler: (call: Call<R>) => Promise<ReplyOf<R> | Serialized<ReplyOf<R>>>, subject?: Subject<R>): void;
}
