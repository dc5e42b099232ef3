import type { IconName } from '@/constants/icons';
import type { Feature } from './models';

interface AmenityDefinition {
  label: string;
  icon: IconName;
  /** Matches the whole of a feed's amenity text, so "no parking" is not parking. */
  pattern: RegExp;
}

/** The amenities that have an icon and a filter. Any other amenity is shown as plain text. */
export const AMENITIES = {
  parking: {
    label: 'Parking',
    icon: 'parking',
    pattern: /^((free|paid|public|off-beach) )?parking( lots?)?$/i,
  },
  ada: {
    label: 'ADA access',
    icon: 'wheelchair',
    pattern: /^(ada|(ada|wheelchair)[ _-]?access(ible)?)$/i,
  },
  showers: { label: 'Showers', icon: 'shower', pattern: /^(outdoor )?showers?$/i },
  restrooms: { label: 'Restrooms', icon: 'restroom', pattern: /^(rest ?room|toilet)s?$/i },
  picnic: { label: 'Picnic', icon: 'picnic', pattern: /^picnic( (area|table)s?)?$/i },
} as const satisfies Record<string, AmenityDefinition>;

export type AmenityKey = keyof typeof AMENITIES;

export function hasAmenity(feature: Feature, amenityKey: AmenityKey): boolean {
  return feature.amenities.some((amenity) => AMENITIES[amenityKey].pattern.test(amenity));
}

export function getAmenityIcon(amenity: string): IconName {
  return Object.values(AMENITIES).find(({ pattern }) => pattern.test(amenity))?.icon ?? 'check';
}
