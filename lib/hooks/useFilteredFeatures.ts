import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { filterFeatures, type FilterResult } from '@/lib/domain/featureFilters';
import { buildSearchIndex } from '@/lib/domain/featureSearch';
import type { Feature } from '@/lib/domain/models';
import { formatQuantity } from '@/lib/domain/text';
import { useMapStore } from '@/lib/stores/mapStore';
import { useServices } from './useServices';

const ANNOUNCEMENT_DEBOUNCE_MS = 800;

/** Applies the Map tab's filters, and announces the match count after the user changes them. */
export function useFilteredFeatures(features: readonly Feature[]): FilterResult {
  const { announceMessage } = useServices();
  const filters = useMapStore((state) => state.filters);
  const index = useMemo(() => buildSearchIndex(features), [features]);
  const result = useMemo(() => filterFeatures(index, filters), [index, filters]);

  const announcedFiltersRef = useRef(filters);
  const announceMatchCount = useEffectEvent(() => {
    announcedFiltersRef.current = filters;
    announceMessage(`${formatQuantity(result.matches.length, 'place')} found`);
  });
  useEffect(() => {
    if (filters === announcedFiltersRef.current) return;
    const timer = setTimeout(() => announceMatchCount(), ANNOUNCEMENT_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [filters]);

  return result;
}
