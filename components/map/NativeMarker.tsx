import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Callout, type LatLng, Marker } from 'react-native-maps';
import { playHaptic } from '@/components/ui/haptics';

interface NativeMarkerProps {
  coordinate: LatLng;
  label: string;
  zIndex?: number;
  onPress(): void;
  children: ReactNode;
}

const EMPTY_CALLOUT_SIZE = { width: 1, height: 1 };
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/**
 * A map marker with a custom view. Android rasterises `children`, and this stops that after the
 * first layout, so give it a new `key` whenever they change. The icon font loads at launch.
 */
export function NativeMarker({
  coordinate,
  label,
  zIndex,
  onPress,
  children,
}: NativeMarkerProps): ReactNode {
  const [hasLayout, setHasLayout] = useState(false);
  return (
    <Marker
      accessible
      accessibilityRole="button"
      accessibilityLabel={label}
      // The native maps speak only the title. The empty callout keeps it from showing as a bubble.
      title={label}
      coordinate={coordinate}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      tracksViewChanges={!hasLayout}
      stopPropagation
      onPress={() => {
        playHaptic('light');
        onPress();
      }}
    >
      <View collapsable={false} onLayout={() => setHasLayout(true)}>
        {children}
      </View>
      <Callout tooltip>
        <View collapsable={false} style={EMPTY_CALLOUT_SIZE} />
      </Callout>
    </Marker>
  );
}
