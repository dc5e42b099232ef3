import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { IconText } from '@/components/ui/IconText';
import { SectionCaption } from '@/components/ui/SectionCaption';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { getAmenityIcon } from '@/lib/domain/amenities';
import { capitalizeText } from '@/lib/domain/text';

export function AmenitySection({ amenities }: { amenities: readonly string[] }): ReactNode {
  if (amenities.length === 0) return null;
  return (
    <View>
      <SectionCaption title="Amenities" />
      <WrappingRow style={styles.badges}>
        {amenities.map((amenity) => (
          <Badge key={amenity}>
            <IconText
              icon={getAmenityIcon(amenity)}
              iconColor="accent"
              text={capitalizeText(amenity)}
              variant="body"
              color="text"
            />
          </Badge>
        ))}
      </WrappingRow>
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { justifyContent: 'flex-start' },
});
