import type { StoreEvent } from '@storefront/core/contract/stores';

export interface PushService {
  /** Starts listening. Once it resolves, no later change is missed. */
  register(): Promise<void>;
  /** Events that arrive together are one message. Returns a function that removes the listener. */
  onMessage(listener: (events: StoreEvent[]) => void): () => void;
  unregister(): void;
}
