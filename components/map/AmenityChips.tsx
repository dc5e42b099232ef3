import type { ReactNode } from 'react';
import { Chip } from '@/components/ui/Chip';
import { AMENITIES, type AmenityKey } from '@/lib/domain/amenities';
import { toggleAmenity } from '@/lib/domain/featureFilters';
import { setFilters, useMapStore } from '@/lib/stores/mapStore';

/** One filter chip for each of `amenityKeys`. */
export function AmenityChips({ amenityKeys }: { amenityKeys: readonly AmenityKey[] }): ReactNode {
  const filters = useMapStore((state) => state.filters);
  return amenityKeys.map((amenityKey) => (
    <Chip
      key={amenityKey}
      role="checkbox"
      title={AMENITIES[amenityKey].label}
      icon={AMENITIES[amenityKey].icon}
      isSelected={filters.amenityKeys.includes(amenityKey)}
      accessibilityHint="Filters places by this amenity"
      onPress={() => setFilters(toggleAmenity(filters, amenityKey))}
    />
  ));
}
