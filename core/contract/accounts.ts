import { z } from 'zod';
import { cleanSignInCode } from '../rules/text/codes';
import { email, pageOf, timestamp, requiredText, type EndpointTable } from './common';

const tokens = z.object({ accessToken: z.string(), refreshToken: z.string(), storeId: z.string().nullable() }).meta({ id: 'Tokens' });

const account = z.object({ id: z.string(), email: z.string(), storeId: z.string().nullable() });

const signIn = z.object({
  id: z.string(),
  system: z.string().nullable().describe('Such as "Android", going by the User-Agent'),
  browser: z.string().nullable().describe('Null for an app'),
  current: z.boolean().describe('Whether this request comes from it'),
  signedInAt: timestamp,
  lastUsedAt: timestamp.describe('To within an hour'),
});

const deletion = z.object({
  blocked: z.boolean(),
  openOrders: z.int(),
  bookingsToCome: z.int().describe('Confirmed bookings that have not ended'),
  unfinishedRefunds: z.int().describe('Pending or failed refunds, and card payments that have no sale'),
  bookingRequests: z.int().describe('Pending bookings. Deletion declines them, and their customers are told'),
  invoices: z.int().describe('Invoices and credit notes, which go with the store'),
  giftValueOwed: z.int().describe('Still on gift cards that are not void. It does not block deletion'),
  customersOwe: z.int().describe('Still due on fulfilled orders. It does not block deletion'),
});

export const accountEndpoints = {
  'GET /health': {
    summary: 'Answers once the server is ready',
    access: 'open',
    response: z.object({ demo: z.boolean(), mail: z.boolean().describe('False when sign-in codes are printed in the terminal') }),
  },
  'POST /auth/email': { summary: 'Send a sign-in code and link', access: 'open', body: z.object({ email }), status: 204 },
  'POST /auth/verify': {
    summary: 'Trade a code for tokens',
    access: 'open',
    body: z.object({
      email,
      code: requiredText(64).transform(cleanSignInCode).describe("The six digits, or the `code` in the mail's link"),
    }),
    response: tokens,
  },
  'POST /auth/refresh': {
    summary: 'Rotate the tokens',
    access: 'open',
    body: z.object({ refreshToken: requiredText(200) }),
    response: tokens,
  },
  'POST /auth/sign-out': { summary: "End this phone's sign-in", access: 'account', status: 204 },
  'POST /auth/demo': { summary: "Sign in as the sample shop's owner. Only the demo has this route", access: 'open', response: tokens },
  'GET /account': {
    summary: 'The signed-in account',
    access: 'account',
    response: account.extend({ mayOpenStore: z.boolean().describe('False once it has one, or if the server is closed to it') }),
  },
  'GET /account/writes': {
    summary: 'Whether the request with this `Idempotency-Key` has happened, and its reply. It repeats nothing',
    access: 'account',
    query: z.object({ key: requiredText(500) }),
    response: z.object({ done: z.boolean(), reply: z.unknown().optional() }),
  },
  'GET /account/sign-ins': { summary: 'Where the account is signed in, this sign-in first', access: 'account', response: pageOf(signIn) },
  'POST /auth/sign-out-others': { summary: 'End every sign-in but this one, at once', access: 'account', status: 204 },
  'GET /account/deletion': { summary: 'What blocks deleting the account, and what is still owed', access: 'account', response: deletion },
  'DELETE /account': {
    summary: 'Delete the account and its store for good. 409 `account_in_use` while blocked',
    access: 'account',
    status: 204,
  },
} satisfies EndpointTable;

export type SignInTokens = z.output<typeof tokens>;
export type AccountDeletion = z.output<typeof deletion>;
export type Account = z.output<typeof account>;
export type SignIn = z.output<typeof signIn>;
