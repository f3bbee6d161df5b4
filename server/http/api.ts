import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { AccessOf, BodyOf, ParamsOf, QueryOf, ReplyOf, Route } from '@storefront/core/contract/endpoints';
import type { Account } from '@storefront/core/contract/accounts';
import type { Backend } from '../backend';
import type { Db } from '../db/database';
import type { StoreScope, StoreTx } from '../store/storeWriter';

export interface Caller extends Account {
  signInId: string;
}

interface OpenCall<R extends Route> {
  backend: Backend;
  db: Db;
  now: string;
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
  /** As `writeStoreInParts`. If a try with this Idempotency-Key was cut short, `work` is given what that last yielded. */
  writeInParts<Progress>(work: (tx: StoreTx, earlier?: Progress) => AsyncGenerator<Progress, ReplyOf<R>>): Promise<ReplyOf<R>>;
}

export type Call<R extends Route> = { open: OpenCall<R>; account: AccountCall<R>; owner: OwnerCall<R> }[AccessOf<R>];

/** A signed-in caller's request, which may not have passed validation. */
interface UncheckedCall extends StoreScope {
  account: Caller;
  params: Record<string, string>;
  body: unknown;
}

export interface RouteOptions<R extends Route> {
  /** The handler does nothing but its `write`. A repeat fails there on its Idempotency-Key, so the key is not looked up first. */
  onlyWrites?: boolean;
  /** For a body that carries its own id: finds what an earlier try made. That is answered with 200, whatever the rest says. */
  findEarlier?: (call: UncheckedCall) => Promise<ReplyOf<R> | undefined>;
}

/** What the router needs to know of the features' records. */
export interface Records {
  /** A reply as it is saved under its Idempotency-Key. */
  packReply(reply: unknown): string;
  unpackReply(backend: Backend, packed: string): Promise<unknown>;
}

export interface Api {
  backend: Backend;
  records: Records;
  /** For pages and files, which are not in the contract. Their routes must say `config: { access }`. */
  app: FastifyInstance;
  handle<R extends Route>(route: R, handler: (call: Call<R>) => Promise<ReplyOf<R>>, options?: RouteOptions<R>): void;
}
