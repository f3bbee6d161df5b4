import type { ImportReport } from '@storefront/core/contract/products';
import { LIMITS } from '@storefront/core/rules/limits';
import { invalid } from '@storefront/core/rules/refusal';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { useState } from 'react';
import { useServices } from '../../contexts/services';
import { refreshReads } from '../../services/api/reads';
import type { PickedFile } from '../../services/device/pickSpreadsheet';
import { showToast } from '../../services/toasts';

const TIMEOUT_MS = 5 * 60_000;
const PROGRESS_MS = 500;
/** A preview sends the whole file, so nothing but the seller asks for it again. */
const ASKED_ONCE = { gcTime: 0, staleTime: Infinity, meta: { transient: true } };

export interface ImportSource {
  file: PickedFile;
  storeId: string;
}

export interface Importing {
  fileName: string;
  /** What the import would do. */
  preview: ImportReport | undefined;
  isPreviewing: boolean;
  error: Error | null;
  retry(): void;
  replacesStock: boolean;
  setReplacesStock(replaces: boolean): void;
  /** From 0 to 1 while the import is under way, and otherwise null. */
  progress: number | null;
  start(): void;
}

/** Previews a file and imports it. Importing a file again only finishes the job, so it needs no idempotency key. */
export function useImport(source: ImportSource | undefined, onDone: () => void): Importing {
  const { api, cache } = useServices();
  const uri = source?.file.uri;
  const [replacingFrom, setReplacingFrom] = useState<string | null>();
  const replacesStock = uri !== undefined && replacingFrom === uri;

  async function send({ file, storeId }: ImportSource, dryRun: boolean): Promise<ImportReport> {
    if (file.size > LIMITS.importBytes) throw invalid('unreadable_sheet', t('catalog.import.tooLarge'));
    const data = await file.read().catch(() => Promise.reject(invalid('unreadable_sheet', t('catalog.import.gone'))));
    const query = { dryRun, stock: replacesStock ? ('replace' as const) : undefined };
    const request = { params: { id: storeId }, query, bytes: { data, type: 'text/csv' }, timeoutMs: TIMEOUT_MS };
    return api.call('POST /stores/:id/products/import', request);
  }
  const preview = useQuery({
    ...ASKED_ONCE,
    queryKey: ['import preview', uri, replacesStock],
    queryFn: source ? () => send(source, true) : skipToken,
    placeholderData: (previous, from) => (from?.queryKey[1] === uri ? previous : undefined),
  });
  const saving = useMutation({
    mutationFn: (from: ImportSource) => send(from, false),
    onSuccess({ created, updated, skipped }) {
      refreshReads(cache, ['/products', '/summary']);
      showToast({ title: t('catalog.import.done'), detail: t('catalog.import.summary', { created, updated, skipped }) });
      onDone();
    },
  });
  const { done = 0, all = 0 } =
    useQuery({
      ...ASKED_ONCE,
      queryKey: ['import progress', saving.submittedAt],
      queryFn: () => api.call('GET /stores/:id/import-progress', { params: { id: source?.storeId } }),
      enabled: saving.isPending,
      refetchInterval: PROGRESS_MS,
    }).data ?? {};

  return {
    fileName: source?.file.name ?? '',
    preview: preview.data,
    isPreviewing: preview.isFetching,
    error: preview.error ?? (saving.variables?.file.uri === uri ? saving.error : null),
    retry: () => void preview.refetch(),
    replacesStock,
    setReplacesStock: replaces => setReplacingFrom(replaces ? uri : null),
    progress: saving.isPending ? all && done / all : null,
    start: () => void (source && !saving.isPending && saving.mutate(source)),
  };
}
