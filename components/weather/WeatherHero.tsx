import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { SceneHero } from '@/components/ui/SceneHero';
import { TileRow } from '@/components/ui/TileRow';
import { getCompassPoint } from '@/lib/domain/compass';
import type { TemperatureRange } from '@/lib/domain/forecastDays';
import type { ForecastRow } from '@/lib/domain/forecastRows';
import { joinDisplayParts, joinLabelParts } from '@/lib/domain/text';
import {
  formatPrecipitation,
  formatPrecipitationCaption,
  formatRangeParts,
  formatTemperature,
  formatWindLabel,
  formatWindSpeed,
} from '@/lib/domain/weatherText';
import { useUnits } from '@/lib/hooks/useUnits';
import { TranslucentTile } from './TranslucentTile';
import { WindArrow } from './WindArrow';

interface WeatherHeroProps {
  row: ForecastRow;
  /** Today's range, when the forecast has one. */
  range: TemperatureRange | undefined;
}

/** The current temperature, sky, wind and rain, over the shore illustration. */
export function WeatherHero({ row, range }: WeatherHeroProps): ReactNode {
  const units = useUnits();
  const { condition, windMs, windFromDeg } = row;
  const temperatureText = formatTemperature(row.airTempC, units);
  const rangeParts = range ? formatRangeParts(range, units) : [];
  const precipitation = formatPrecipitation(row.precipMm, units);
  const precipitationCaption = formatPrecipitationCaption(row);

  const tiles = (
    <TileRow>
      <TranslucentTile
        icon="wind"
        value={formatWindSpeed(windMs, units).text}
        caption={`From the ${getCompassPoint(windFromDeg).abbreviation}`}
        label={formatWindLabel(row, units)}
        accessory={<WindArrow windFromDeg={windFromDeg} size={14} color="onScrim" />}
      />
      <TranslucentTile
        icon="raindrop"
        value={precipitation.text}
        caption={precipitationCaption}
        label={joinLabelParts(precipitationCaption, precipitation.spokenText)}
      />
    </TileRow>
  );

  return (
    <SceneHero isOvercast={condition.isOvercast} footer={tiles}>
      <View
        accessible
        role="heading"
        aria-label={joinLabelParts(
          'Current weather',
          temperatureText,
          condition.text,
          ...rangeParts,
        )}
      >
        <AppText variant="temperature" color="onScrim">
          {temperatureText}
        </AppText>
        {condition.text !== undefined && (
          <AppText variant="rowTitle" color="onScrim">
            {condition.text}
          </AppText>
        )}
        {range && (
          <AppText variant="secondary" weight="500" color="onScrim">
            {joinDisplayParts(...rangeParts)}
          </AppText>
        )}
      </View>
    </SceneHero>
  );
}
