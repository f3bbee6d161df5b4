import type { StoreEvent } from '@storefront/core/contract/stores';
import { EventEmitter } from 'eventemitter3';
import type { PushService } from './pushService';

export interface LocalPush extends PushService {
  emit(...events: StoreEvent[]): void;
}

/** A push service with no server: it delivers what `emit` is given, while registered. */
export function localPush(): LocalPush {
  const emitter = new EventEmitter<{ message: [StoreEvent[]] }>();
  let registered = false;
  return {
    register: async () => void (registered = true),
    unregister: () => void (registered = false),
    onMessage(listener) {
      emitter.on('message', listener);
      return () => void emitter.off('message', listener);
    },
    emit: (...events) => void (registered && emitter.emit('message', events)),
  };
}
