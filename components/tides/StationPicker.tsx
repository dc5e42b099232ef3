import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { FeedFallback } from '@/components/ui/FeedFallback';
import { Icon } from '@/components/ui/Icon';
import { PlaceholderRows } from '@/components/ui/PlaceholderRows';
import { RowGroup } from '@/components/ui/RowGroup';
import { RowLayout } from '@/components/ui/RowLayout';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import { DEFAULT_TIDE_STATION_ID } from '@/constants/county';
import { sortNorthToSouth } from '@/lib/domain/geometry';
import { joinLabelParts } from '@/lib/domain/text';
import { useStationTides } from '@/lib/hooks/useStationTides';
import { saveSettings } from '@/lib/stores/settingsStore';

function selectStation(tideStationId: string): void {
  void saveSettings({ tideStationId });
  // Unlike `back`, this is idempotent under a double tap.
  router.dismissTo('/tides');
}

/** The sheet that lists the county's tide stations, north to south. */
export function StationPicker(): ReactNode {
  const { data, hasFailed, station, stations } = useStationTides();
  return (
    <SheetScreen
      title="Tide station"
      trailing={<TextButton title="Done" textVariant="header" onPress={router.back} />}
    >
      {!data && stations.length === 0 && (
        <FeedFallback hasFailed={hasFailed} subject="tide stations">
          <PlaceholderRows rowCount={3} />
        </FeedFallback>
      )}
      <View role="radiogroup" aria-label="Tide station">
        <RowGroup>
          {sortNorthToSouth(stations).map(({ id, name }) => {
            const isSelected = id === station?.id;
            const note = id === DEFAULT_TIDE_STATION_ID && 'Best for the open beach';
            return (
              <Touchable
                key={id}
                role="radio"
                label={joinLabelParts(name, note)}
                aria-checked={isSelected}
                onPress={() => selectStation(id)}
              >
                <RowLayout
                  icon="waves"
                  trailing={isSelected && <Icon name="checkCircle" size={24} color="accent" />}
                >
                  <AppText variant="rowTitle">{name}</AppText>
                  {note && (
                    <AppText variant="secondary" color="secondary">
                      {note}
                    </AppText>
                  )}
                </RowLayout>
              </Touchable>
            );
          })}
        </RowGroup>
      </View>
      <AppText variant="secondary" color="secondary">
        The tide reaches inlets and rivers later than the open beach.
      </AppText>
    </SheetScreen>
  );
}
