import type { StoreSummary } from '@storefront/core/contract/stores';
import { useEffect, useRef } from 'react';
import { useServices } from '../../contexts/services';
import { useFormats } from '../../contexts/shop';
import { refreshReads } from '../../services/api/reads';
import { useNow } from '../../hooks/ui/useNow';
import { useRead, type Read } from '../../hooks/data/useRead';

/** The store's date and its figures. No event marks midnight, so a new date reads them again. */
export function useToday(): { date: string; summary: Read<StoreSummary> } {
  const { cache } = useServices();
  const date = useFormats().date(useNow());
  const readOn = useRef(date);
  useEffect(() => {
    if (readOn.current !== date) refreshReads(cache, ['/summary']);
    readOn.current = date;
  }, [cache, date]);
  return { date, summary: useRead('GET /stores/:id/summary') };
}
