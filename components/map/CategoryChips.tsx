import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Chip } from '@/components/ui/Chip';
import { CATEGORY_TITLES, FEATURE_CATEGORIES, FEATURE_TYPES } from '@/constants/featureTypes';
import { type FilterResult, hasAllCategories, toggleCategory } from '@/lib/domain/featureFilters';
import { setFilters, useMapStore } from '@/lib/stores/mapStore';

/** One filter chip for each category, then the link to Inlet parks. */
export function CategoryChips({
  countsByCategory,
}: Pick<FilterResult, 'countsByCategory'>): ReactNode {
  const filters = useMapStore((state) => state.filters);
  return (
    <>
      {FEATURE_CATEGORIES.map((category) => (
        <Chip
          key={category}
          role="checkbox"
          title={CATEGORY_TITLES[category]}
          icon={FEATURE_TYPES[category].icon}
          count={countsByCategory.get(category) ?? 0}
          isSelected={filters.categories.includes(category)}
          accessibilityHint={hasAllCategories(filters) ? 'Shows only these places' : undefined}
          onPress={() => setFilters(toggleCategory(filters, category))}
        />
      ))}
      <Chip
        role="button"
        title="Inlet parks"
        icon={FEATURE_TYPES.inletPark.icon}
        onPress={() => router.navigate('/inlet-parks')}
      />
    </>
  );
}
