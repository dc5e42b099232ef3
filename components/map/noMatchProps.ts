import { DEFAULT_FILTERS } from '@/lib/domain/featureFilters';
import { setFilters } from '@/lib/stores/mapStore';

/** The no-match state: an `EmptyState` in the list, and a `Notice` over the map. */
export const NO_MATCH_PROPS = {
  icon: 'search',
  title: 'No places match',
  message: 'Try another name, town or amenity, or use fewer filters.',
  action: { title: 'Clear filters', onPress: () => setFilters(DEFAULT_FILTERS) },
} as const;
