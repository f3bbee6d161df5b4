import type { SignInTokens } from '@storefront/core/contract/accounts';
import { Refusal } from '@storefront/core/rules/refusal';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { isFreshInstall, markInstalled } from '../../repositories/deviceStorage';
import { secrets } from '../../repositories/secrets';
import type { Transport } from './transport';

const KEY = 'sign-in';

interface SignInState {
  tokens: SignInTokens | null;
  /** Who ended the last sign-in, if one has ended since the app started. */
  endedBy?: 'seller' | 'server';
}

export interface Session {
  state: StoreApi<SignInState>;
  /** Keeps a new sign-in, or the same one with its new store. */
  keep(tokens: SignInTokens): Promise<void>;
  /** Replaces tokens that the server refused. Null if it ended the sign-in; rejects if it could not be asked. */
  renew(refused: SignInTokens): Promise<SignInTokens | null>;
  /** Forgets the sign-in and wipes the device. */
  end(): Promise<void>;
}

async function savedTokens(): Promise<SignInTokens | null> {
  return JSON.parse((await secrets.getItem(KEY)) ?? 'null') as SignInTokens | null;
}

export async function loadSession(send: Transport, wipe: () => Promise<void>): Promise<Session> {
  if (await isFreshInstall()) await secrets.removeItem(KEY);
  const saved = await savedTokens().catch(() => null);
  const state = createStore<SignInState>(() => ({ tokens: saved }));
  let renewal: Promise<void> | undefined;

  async function keep(tokens: SignInTokens): Promise<void> {
    await markInstalled();
    await secrets.setItem(KEY, JSON.stringify(tokens));
    state.setState({ tokens, endedBy: undefined });
  }

  async function end(endedBy: SignInState['endedBy']): Promise<void> {
    await secrets.removeItem(KEY);
    state.setState({ tokens: null, endedBy });
    await wipe();
  }

  async function refresh(refused: SignInTokens): Promise<void> {
    const isCurrent = (): boolean => state.getState().tokens === refused;
    // Another browser tab may have rotated the tokens already.
    const latest = await savedTokens();
    const { refreshToken } = latest?.storeId === refused.storeId ? latest : refused;
    try {
      const tokens = (await send({ method: 'POST', path: '/auth/refresh', body: { refreshToken } })) as SignInTokens;
      if (isCurrent()) await keep(tokens);
    } catch (error) {
      if (!(error instanceof Refusal && error.status === 401)) throw error;
      if (isCurrent()) await end('server');
    }
  }

  return {
    state,
    keep,
    end: () => end('seller'),
    async renew(refused) {
      if (state.getState().tokens === refused) await (renewal ??= refresh(refused).finally(() => (renewal = undefined)));
      return state.getState().tokens;
    },
  };
}
