import type { ReplyOf, Route } from '@storefront/core/contract/endpoints';
import { Refusal } from '@storefront/core/rules/refusal';
import { MutationObserver } from '@tanstack/react-query';
import { t } from 'i18next';
import { useLayoutEffect, useRef, useState } from 'react';
import { useServices } from '../../contexts/services';
import type { ApiRequest, LooseRequest, OptionalIfEmpty } from '../../services/api/api';
import { refreshReads, type RoutePart } from '../../services/api/reads';
import { contentOf, isAction, type Sender, type Written } from '../../services/api/writes';
import { showToast, withdrawToast } from '../../services/toasts';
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
  /** Like `busy`, but true at once, without waiting for the next render. */
  isUnderWay: () => boolean;
  /** Never rejects: a failure has been shown by the time it resolves. */
  run: (...request: OptionalIfEmpty<ApiRequest<R>>) => Promise<WriteOutcome<ReplyOf<R>>>;
}

interface WriteOptions<R extends Route> {
  /** Delays `busy` and its spinner. A button that `busy` turns off must then check `isUnderWay` too. */
  busyAfterMs?: number;
  /** Reads that a success makes out of date. */
  refresh?: RoutePart[];
  /** Confirms a success, as a toast. */
  says?: string;
  onDone?: (reply: ReplyOf<R>) => void | Promise<void>;
  /**
   * The reply was lost, and the write later turns out to have happened. Without this, an action whose button is still
   * on screen calls `onDone`, and any other write only shows a toast.
   */
  onDoneLate?: (reply: ReplyOf<R>) => void;
  /** Return true if the reason is now shown in place. Otherwise it is shown as a toast. */
  onRefused?: (refusal: Refusal) => boolean | void;
}

/** Sends a write once, however often it is tapped or retried, and shows nothing as done before the server says so. */
export function useWrite<R extends Route>(route: R, options: WriteOptions<R> = {}): Write<R> {
  const { busyAfterMs = 0, refresh = [], says, onDone, onDoneLate, onRefused } = options;
  const { cache, crashes, writes } = useServices();
  const attempt = useRef<AbortController>(null);
  const lastDone = useRef({ content: '', at: 0 });
  const isMounted = useRef(true);
  useLayoutEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);

  const onLateNews: Sender<ReplyOf<R>>['onLateNews'] = news => {
    if (!news) return showToast({ tone: 'danger', title: t('common.notSavedAfterAll') });
    refreshReads(cache, refresh);
    if (onDoneLate) onDoneLate(news.reply);
    else if ((onDone ?? says) && isAction(route) && isMounted.current) void showDone({ reply: news.reply, isOutdated: false });
    else showToast({ title: t('common.savedAfterAll') });
  };
  const lateNewsListener = useRef(onLateNews);
  useLayoutEffect(() => void (lateNewsListener.current = onLateNews));
  const [sender] = useState<Sender<ReplyOf<R>>>(() => ({ onLateNews: news => lateNewsListener.current(news) }));

  const [busy, setBusy] = useState(false);
  const [stalled, restartCount] = useStalled(busy);

  async function sendUntilAnswered(request: LooseRequest): Promise<Written<ReplyOf<R>>> {
    for (;;) {
      const { signal } = (attempt.current = new AbortController());
      try {
        return await writes.send(route, { ...request, signal }, sender);
      } catch (error) {
        // Only Retry aborts an attempt, and it sends the same request with the same key.
        if (!signal.aborted) throw error;
      }
    }
  }

  function send(request: LooseRequest): Promise<Written<ReplyOf<R>>> {
    // As a mutation, so that the rest of the app can tell that a write is under way.
    const mutation = new MutationObserver(cache, { mutationFn: sendUntilAnswered });
    setBusy(busyAfterMs === 0);
    const timer = setTimeout(() => setBusy(true), busyAfterMs);
    return mutation.mutate(request).finally(() => {
      clearTimeout(timer);
      setBusy(false);
      mutation.reset();
    });
  }

  async function showDone({ reply, isOutdated }: Written<ReplyOf<R>>): Promise<WriteOutcome<ReplyOf<R>>> {
    try {
      refreshReads(cache, refresh);
      if (says) showToast({ title: says });
      await onDone?.(reply);
    } catch (error) {
      // The write has happened, so a fault in showing it must not invite a second one.
      crashes.record(error as Error);
    }
    if (isOutdated) showToast({ tone: 'danger', title: t('common.firstTryStands'), detail: t('common.firstTryStandsHint') });
    return { ok: true, reply };
  }

  function showFailure(error: Error, about: string): WriteOutcome<ReplyOf<R>> {
    const shownInPlace = error instanceof Refusal && error.status < 500 && onRefused?.(error);
    if (!shownInPlace) showToast({ tone: 'danger', title: failureReason(error), about });
    return { ok: false, error };
  }

  async function run(request: LooseRequest = {}): Promise<WriteOutcome<ReplyOf<R>>> {
    const content = route + contentOf(request);
    const justDone = lastDone.current.content === content && Date.now() - lastDone.current.at < DOUBLE_TAP_MS;
    if (attempt.current || justDone) return { ok: false };
    attempt.current = new AbortController();
    return send(request)
      .then(
        written => {
          lastDone.current = { content, at: Date.now() };
          withdrawToast(content);
          return showDone(written);
        },
        (error: Error) => showFailure(error, content)
      )
      .finally(() => (attempt.current = null));
  }

  return {
    run: run as Write<R>['run'],
    isUnderWay: () => attempt.current !== null,
    busy,
    stalled,
    retry() {
      restartCount();
      attempt.current?.abort();
    },
  };
}
