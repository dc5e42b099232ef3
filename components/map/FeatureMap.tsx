import {
  type ComponentType,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
} from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { isInViewport } from '@/lib/domain/mapCamera';
import { groupIntoSites } from '@/lib/domain/mapSites';
import type { Coordinates, Feature } from '@/lib/domain/models';
import { useMapCamera } from '@/lib/hooks/useMapCamera';
import { useTabBarOverlap } from '@/lib/hooks/useTabBarOverlap';
import type { MapCanvasProps } from '@/lib/services/services';
import { closeSheet, selectFeature, setCamera, useMapStore } from '@/lib/stores/mapStore';
import { FeatureSheet } from './FeatureSheet';
import { LocationSheet } from './LocationSheet';
import { MapButtons } from './MapButtons';
import { NoMatchNotice } from './NoMatchNotice';

interface FeatureMapProps {
  MapCanvas: ComponentType<MapCanvasProps>;
  /** Every feature: they define the extent of the coast. */
  features: readonly Feature[];
  /** The features that get a marker. */
  matches: readonly Feature[];
  topInset: number;
}

function handleFeaturePress(featureId: string): void {
  Keyboard.dismiss();
  selectFeature(featureId);
}

function handleBackgroundPress(): void {
  Keyboard.dismiss();
  closeSheet();
}

/** The full-bleed map, with its floating buttons and its sheet. */
export function FeatureMap({ MapCanvas, features, matches, topInset }: FeatureMapProps): ReactNode {
  const { width, height: windowHeight } = useWindowDimensions();
  const tabBarOverlap = useTabBarOverlap();
  const [mapHeight, setMapHeight] = useState(windowHeight);
  const [bottomInset, setBottomInset] = useState(tabBarOverlap);
  // A hidden screen can report a `mapHeight` of 0.
  const height = Math.max(mapHeight - topInset - tabBarOverlap, MIN_TOUCH_SIZE);
  const viewport = useMemo(() => ({ width, height }), [width, height]);
  const { camera, showCoast, showCluster, showUser } = useMapCamera(features, matches, viewport);

  const sites = useMemo(() => groupIntoSites(matches), [matches]);
  const isAwaitingPosition = useMapStore((state) => state.isAwaitingPosition);
  const selectedFeatureId = useMapStore((state) => state.selectedFeatureId);
  const selectedFeature = matches.find(({ id }) => id === selectedFeatureId);
  const selectedSite =
    selectedFeature && sites.find((site) => site.features.includes(selectedFeature));
  const isSheetOpen = selectedSite !== undefined || isAwaitingPosition;
  const visibleCount = features.filter((feature) => isInViewport(feature, camera, viewport)).length;

  // Runs again for each `bottomInset`, so that a sheet of any height leaves its marker visible.
  const centerCamera = useEffectEvent(({ lat, lon }: Coordinates) =>
    setCamera({ ...camera, lat, lon }),
  );
  useEffect(() => {
    if (selectedSite) centerCamera(selectedSite);
  }, [selectedSite, bottomInset]);

  return (
    <View
      style={[StyleSheet.absoluteFill, { paddingTop: topInset }]}
      onLayout={({ nativeEvent }) => setMapHeight(nativeEvent.layout.height)}
    >
      <MapCanvas
        sites={sites}
        camera={camera}
        topInset={topInset}
        bottomInset={bottomInset}
        onCameraChange={setCamera}
        onFeaturePress={handleFeaturePress}
        onClusterPress={showCluster}
        onBackgroundPress={handleBackgroundPress}
      />
      <MapButtons
        hasCoastButton={!isSheetOpen && visibleCount < features.length}
        isCoastVisible={visibleCount > 0}
        onCoastPress={showCoast}
        onNearMePress={showUser}
      />
      <View
        style={[styles.footer, { minHeight: tabBarOverlap }]}
        onLayout={({ nativeEvent }) => setBottomInset(nativeEvent.layout.height)}
      >
        {selectedSite && (
          <FeatureSheet key={selectedFeature.id} feature={selectedFeature} site={selectedSite} />
        )}
        {isAwaitingPosition && <LocationSheet onPositionFound={showUser} />}
        {!isAwaitingPosition && matches.length === 0 && <NoMatchNotice />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexShrink: 1 },
});
