import { ClusterIcon } from '@/components/map/ClusterIcon';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { SPACING } from '@/constants/theme';
import { formatClusterLabel } from '@/lib/domain/clusters';
import { projectPoint, type ScreenOffset } from '@/lib/domain/mapCamera';
import { CLUSTER_OPTIONS, type MapSite } from '@/lib/domain/mapSites';
import type { Coordinates } from '@/lib/domain/models';
import type { MapCanvasProps } from '@/lib/services/services';
import { type ReactNode, useMemo, useState, type WheelEvent } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Supercluster from 'supercluster';
import { panCamera, zoomCamera } from './cameraMoves';
import { PreviewMarker } from './PreviewMarker';
import { PreviewSiteMarker } from './PreviewSiteMarker';
import { SchematicCoast } from './SchematicCoast';

const WHEEL_PIXELS_PER_ZOOM_LEVEL = 200;

function buildClusterIndex(sites: readonly MapSite[]): Supercluster<MapSite, object> {
  return new Supercluster<MapSite, object>(CLUSTER_OPTIONS).load(
    sites.map((site) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [site.lon, site.lat] },
      properties: site,
    })),
  );
}

/** The browser's stand-in for the phone's map. Drag to pan; scroll or pinch to zoom. */
export function PreviewMapCanvas(props: MapCanvasProps): ReactNode {
  const { sites, camera, topInset, bottomInset, onCameraChange } = props;
  const { width, height: windowHeight } = useWindowDimensions();
  const [height, setHeight] = useState(windowHeight);
  const center = { x: width / 2, y: (topInset + height - bottomInset) / 2 };

  const clusterIndex = useMemo(() => buildClusterIndex(sites), [sites]);
  // Markers under the controls or the sheet are omitted, so that each one drawn can be pressed.
  const northWest = panCamera(camera, { x: -center.x, y: topInset - center.y });
  const southEast = panCamera(camera, { x: center.x, y: center.y - topInset });
  const clusters = clusterIndex.getClusters(
    [northWest.lon, southEast.lat, southEast.lon, northWest.lat],
    Math.floor(camera.zoom - 1),
  );

  function locatePoint(point: Coordinates): ScreenOffset {
    const { x, y } = projectPoint(point, camera);
    return { x: center.x + x, y: center.y + y };
  }

  function changeZoom(zoomDelta: number, x: number, y: number): void {
    onCameraChange(zoomCamera(camera, zoomDelta, { x: x - center.x, y: y - center.y }));
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .onChange(({ changeX, changeY }) =>
        onCameraChange(panCamera(camera, { x: -changeX, y: -changeY })),
      ),
    Gesture.Pinch()
      .runOnJS(true)
      .onChange((event) => changeZoom(Math.log2(event.scaleChange), event.focalX, event.focalY)),
    Gesture.Tap().runOnJS(true).onStart(props.onBackgroundPress),
  );

  // Props of react-native-web that React Native's types lack.
  const webProps = {
    dataSet: { fixedText: true },
    onWheel: ({ deltaY, clientX, clientY }: WheelEvent) =>
      changeZoom(-deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL, clientX, clientY),
  };

  function renderMarker({ geometry, properties }: (typeof clusters)[number]): ReactNode {
    const [lon, lat] = geometry.coordinates as [number, number];
    const offset = locatePoint({ lat, lon });
    if (!('cluster_id' in properties)) {
      return (
        <PreviewSiteMarker
          key={properties.id}
          site={properties}
          offset={offset}
          onPress={props.onFeaturePress}
        />
      );
    }
    const leaves = clusterIndex.getLeaves(properties.cluster_id, Infinity);
    const clusterSites = leaves.map((leaf) => leaf.properties);
    const features = clusterSites.flatMap((site) => site.features);
    return (
      <PreviewMarker
        key={properties.cluster_id}
        offset={offset}
        label={formatClusterLabel(features)}
        onPress={() => props.onClusterPress(clusterSites)}
      >
        <ClusterIcon features={features} />
      </PreviewMarker>
    );
  }

  return (
    <View
      {...webProps}
      style={styles.canvas}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <GestureDetector gesture={gesture}>
        <View style={StyleSheet.absoluteFill}>
          <SchematicCoast zoom={camera.zoom} topInset={topInset} locatePoint={locatePoint} />
        </View>
      </GestureDetector>
      {clusters.map(renderMarker)}
      <View style={[styles.caption, { bottom: bottomInset + SPACING.sm }]}>
        <Badge color="card">
          <AppText variant="caption" color="secondary" weight="500">
            Preview map
          </AppText>
        </Badge>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: 0, overflow: 'hidden' },
  caption: { position: 'absolute', left: SPACING.sm, pointerEvents: 'none' },
});
