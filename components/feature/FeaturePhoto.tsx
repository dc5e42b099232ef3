import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Feature, FeatureType } from '@/lib/domain/models';

const ARTWORK: Record<FeatureType, number> = {
  ramp: require('@/assets/scenes/cars-day.webp'),
  park: require('@/assets/scenes/pavilion-day.webp'),
  access: require('@/assets/scenes/walkover-dawn.webp'),
  lifeguard: require('@/assets/scenes/tower-day.webp'),
  restroom: require('@/assets/scenes/shore-day.webp'),
  inletPark: require('@/assets/scenes/lighthouse-day.webp'),
};

interface FeaturePhotoProps {
  feature: Feature;
  height: number;
}

/** The feature's photo, over its type's artwork, which shows when the photo is absent or fails. */
export function FeaturePhoto({ feature, height }: FeaturePhotoProps): ReactNode {
  return (
    <View aria-hidden style={{ height }}>
      <Image source={ARTWORK[feature.type]} style={StyleSheet.absoluteFill} />
      {feature.photoUrl !== undefined && (
        <Image source={feature.photoUrl} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}
