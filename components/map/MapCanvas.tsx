import { type ReactNode, use, useEffect, useMemo, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions } from 'react-native';
import ClusteredMapView from 'react-native-map-clustering';
import type { default as MapView, Region } from 'react-native-maps';
import type Supercluster from 'supercluster';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { formatClusterLabel } from '@/lib/domain/clusters';
import type { MapCamera } from '@/lib/domain/mapCamera';
import { CLUSTER_OPTIONS } from '@/lib/domain/mapSites';
import { ColorSchemeContext } from '@/lib/hooks/usePalette';
import type { MapCanvasProps } from '@/lib/services/services';
import { useLocationStore } from '@/lib/stores/locationStore';
import { useSettingsStore } from '@/lib/stores/settingsStore';
import { ClusterIcon } from './ClusterIcon';
import { convertCameraToRegion, convertRegionToCamera } from './mapRegion';
import { NativeMarker } from './NativeMarker';
import { SiteMarker, type SiteMarkerProps } from './SiteMarker';
import { useMapPadding } from './useMapPadding';

const MOVE_DURATION_MS = 350;
/** `hybrid` is satellite imagery with street names. */
const NATIVE_MAP_TYPES = { standard: 'standard', satellite: 'hybrid' } as const;

/** The map fits the whole region, so a short one makes the zoom depend on `width` alone. */
function getTargetRegion(camera: MapCamera, width: number): Region {
  return convertCameraToRegion(camera, { width, height: MIN_TOUCH_SIZE });
}

/** The phone's map: Apple Maps on iOS and Google Maps on Android. */
export function MapCanvas({
  sites,
  camera,
  topInset,
  bottomInset,
  onCameraChange,
  onFeaturePress,
  onClusterPress,
  onBackgroundPress,
}: MapCanvasProps): ReactNode {
  const { width } = useWindowDimensions();
  const mapPadding = useMapPadding(topInset, bottomInset);
  const colorScheme = use(ColorSchemeContext);
  const mapType = useSettingsStore((settings) => settings.mapType);
  const isLocationGranted = useLocationStore(({ access }) => access === 'granted');
  // The clustering library forwards `ref` to the MapView, but declares it as its own class.
  const mapRef = useRef<MapView & ClusteredMapView>(null);
  const clusterIndexRef = useRef<Supercluster<SiteMarkerProps>>(null);
  const settledCameraRef = useRef(camera);

  // On Android a change of `mapPadding` cancels a move, so the move starts in the frame after it.
  useEffect(() => {
    if (camera === settledCameraRef.current) return;
    const region = getTargetRegion(camera, width);
    requestAnimationFrame(async () => {
      const isMotionReduced = await AccessibilityInfo.isReduceMotionEnabled();
      mapRef.current?.animateToRegion(region, isMotionReduced ? 0 : MOVE_DURATION_MS);
    });
  }, [camera, width, topInset, bottomInset]);

  // The clustering library rebuilds its index for each new `children` array.
  const markers = useMemo(
    () =>
      sites.map((site) => (
        <SiteMarker
          key={site.id}
          site={site}
          coordinate={{ latitude: site.lat, longitude: site.lon }}
          onPress={onFeaturePress}
        />
      )),
    [sites, onFeaturePress],
  );

  function reportRegion(region: Region): void {
    settledCameraRef.current = convertRegionToCamera(region, width);
    onCameraChange(settledCameraRef.current);
  }

  function renderCluster({ geometry, properties }: Supercluster.ClusterFeature<object>): ReactNode {
    const [longitude, latitude] = geometry.coordinates as [number, number];
    const leaves = clusterIndexRef.current?.getLeaves(properties.cluster_id, Infinity) ?? [];
    const clusterSites = leaves.map((leaf) => leaf.properties.site);
    const features = clusterSites.flatMap((site) => site.features);
    const label = formatClusterLabel(features);
    return (
      <NativeMarker
        key={`${latitude},${longitude},${label}`}
        coordinate={{ latitude, longitude }}
        label={label}
        onPress={() => onClusterPress(clusterSites)}
      >
        <ClusterIcon features={features} />
      </NativeMarker>
    );
  }

  return (
    <ClusteredMapView
      // Android reads `userInterfaceStyle` only on creation. A remount also redraws the markers.
      key={colorScheme}
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={colorScheme}
      mapType={NATIVE_MAP_TYPES[mapType]}
      initialRegion={convertCameraToRegion(camera, { width, height: width })}
      mapPadding={mapPadding}
      // Android applies `initialRegion` before the padding, and drops moves until it is ready.
      onMapReady={() => mapRef.current?.animateToRegion(getTargetRegion(camera, width), 0)}
      showsUserLocation={isLocationGranted}
      showsMyLocationButton={false}
      showsPointsOfInterests={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onRegionChangeComplete={reportRegion}
      onPress={onBackgroundPress}
      {...CLUSTER_OPTIONS}
      superClusterRef={clusterIndexRef}
      renderCluster={renderCluster}
      animationEnabled={false}
      spiralEnabled={false}
    >
      {markers}
    </ClusteredMapView>
  );
}
