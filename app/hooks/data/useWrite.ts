import type { ReplyOf, Route } from '@storefront/core/contract/endpoints';
import { Refusal } from '@storefront/core/rules/refusal';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useServices } from '../../contexts/services';
import { callLoosely, type ApiRequest, type LooseRequest, type OptionalIfEmpty } from '../../services/api/api';
import { refreshReads, type RoutePart } from '../../services/api/reads';
import { showToast } from '../../services/toasts';
import { failureReason } from '../../utils/failureReason';
import { useStalled } from './useStalled';
import { DOUBLE_TAP_MS } from '../ui/useTapPause';

/** What a button needs to show a write: a spinner, then Retry. */
export interface WriteProgress {
  busy: boolean;
  stalled: boolean;
  retry: () => void;
}

/** A tap that was ignored, because the write was under way or had just been done, has no `error`. */
type WriteOutcome<T> = { ok: true; reply: T } | { ok: false; error?: Error };

export interface Write<R extends Route> extends WriteProgress {
  /** Never rejects: a failure has been shown by the time it resolves. */
  run: (...request: OptionalIfEmpty<ApiRequest<R>>) => Promise<WriteOutcome<ReplyOf<R>>>;
}

interface WriteOptions<R extends Route> {
  /** Reads that a success makes out of date. */
  refresh?: RoutePart[];
  onDone?: (reply: ReplyOf<R>) => void | Promise<void>;
  /** Return true if the reason is now shown in place. Otherwise it is shown as a toast. */
  onRefused?: (refusal: Refusal) => boolean | void;
}

/** Sends a write once, however often it is tapped or retried, and shows nothing as done before the server says so. */
export function useWrite<R extends Route>(route: R, { refresh = [], onDone, onRefused }: WriteOptions<R> = {}): Write<R> {
  const { api, cache, writeKeys } = useServices();
  const attempt = useRef<AbortController>(null);
  const lastDone = useRef({ write: '', at: 0 });

  const { mutateAsync, isPending } = useMutation({
    async mutationFn(request: LooseRequest): Promise<ReplyOf<R>> {
      for (;;) {
        const { signal } = (attempt.current = new AbortController());
        try {
          return await callLoosely(api, route, { ...request, signal });
        } catch (error) {
          // Only Retry aborts an attempt, and it sends the same request with the same key.
          if (!signal.aborted) throw error;
        }
      }
    },
  });
  const [stalled, restartCount] = useStalled(isPending);

  async function run(request: LooseRequest = {}): Promise<WriteOutcome<ReplyOf<R>>> {
    // Bytes cannot be compared cheaply, so no two uploads count as the same write.
    const write = JSON.stringify([route, request.params, request.query, request.body, request.bytes && Math.random()]);
    const justDone = lastDone.current.write === write && Date.now() - lastDone.current.at < DOUBLE_TAP_MS;
    if (attempt.current || justDone) return { ok: false };
    attempt.current = new AbortController();
    try {
      const reply = await mutateAsync({ key: writeKeys.keyFor(write), ...request });
      writeKeys.settle(write);
      lastDone.current = { write, at: Date.now() };
      refreshReads(cache, refresh);
      await onDone?.(reply);
      return { ok: true, reply };
    } catch (error) {
      // The key is kept: the server remembers only successes, so it is as good as new after a refusal.
      const shownInPlace = error instanceof Refusal && error.status < 500 && onRefused?.(error);
      if (!shownInPlace) showToast({ tone: 'danger', title: failureReason(error) });
      return { ok: false, error: error as Error };
    } finally {
      attempt.current = null;
    }
  }

  return {
    run: run as Write<R>['run'],
    busy: isPending,
    stalled,
    retry() {
      restartCount();
      attempt.current?.abort();
    },
  };
}
