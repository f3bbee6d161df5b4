import type { StoreSummary } from '@storefront/core/contract/stores';
import { useEffect } from 'react';
import { useServices } from '../../contexts/services';
import { refreshReads } from '../../services/api/reads';
import { useNow } from '../ui/useClock';
import { useRead, type Read } from './useRead';

/** Today's figures. No event marks midnight or an order becoming late, so they are read again when that time has come. */
export function useSummary(): Read<StoreSummary> {
  const { cache } = useServices();
  const summary = useRead('GET /stores/:id/summary');
  const now = useNow();
  const changesAt = summary.data?.changesAt;
  useEffect(() => {
    if (changesAt && Date.parse(changesAt) <= now) refreshReads(cache, ['/summary']);
  }, [cache, changesAt, now]);
  return summary;
}
