import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { StatTile, type StatTileProps } from '@/components/ui/StatTile';
import { TileRow } from '@/components/ui/TileRow';
import type { IconName } from '@/constants/icons';
import { formatClockTime, formatDayLabel, getCountyDate } from '@/lib/domain/countyTime';
import type { ForecastRow } from '@/lib/domain/forecastRows';
import type { Units } from '@/lib/domain/models';
import { joinLabelParts } from '@/lib/domain/text';
import {
  type ExtremeSample,
  getTideLevel,
  listNextExtremes,
  type TideLevel,
} from '@/lib/domain/tidePrediction';
import { EXTREME_WORDS, formatTideHeight, formatTideTrend } from '@/lib/domain/tideText';
import { formatTemperature, TEMPERATURE_SCALE_LETTERS } from '@/lib/domain/weatherText';
import { useBeachTides } from '@/lib/hooks/useBeachTides';
import { useClock } from '@/lib/hooks/useClock';
import { useIsLargeText } from '@/lib/hooks/useIsLargeText';
import { useTownForecast } from '@/lib/hooks/useTownForecast';
import { useUnits } from '@/lib/hooks/useUnits';

/** The narrowest window, in points at 100% text, in a third of which an icon and a time fit. */
const MIN_INLINE_ICON_WIDTH = 375;

function buildEmptyTile(icon: IconName, caption: string): StatTileProps {
  return { icon, caption, value: '–', label: joinLabelParts(caption, 'not available') };
}

function buildLevelTile(level: TideLevel | undefined, units: Units): StatTileProps {
  if (!level) return buildEmptyTile('waves', 'Tide');
  const { text, spokenText } = formatTideHeight(level.heightFt, units);
  const caption = formatTideTrend(level);
  const icon = level.isRising ? 'tideRising' : 'tideFalling';
  return { icon, value: text, caption, label: joinLabelParts('Tide', spokenText, caption) };
}

function buildExtremeTile(extremes: readonly ExtremeSample[], nowMs: number): StatTileProps {
  const [extreme] = listNextExtremes(extremes, nowMs);
  if (!extreme) return buildEmptyTile('highTide', 'Next tide');
  const date = getCountyDate(extreme.timeMs);
  const today = getCountyDate(nowMs);
  return {
    icon: `${extreme.kind}Tide`,
    value: formatClockTime(extreme.timeMs),
    caption:
      date === today
        ? `Next ${extreme.kind}`
        : `${EXTREME_WORDS[extreme.kind]} on ${formatDayLabel(date, today)}`,
  };
}

function buildWeatherTile(row: ForecastRow | undefined, units: Units): StatTileProps {
  if (!row) return buildEmptyTile('thermometer', 'Weather');
  const { icon, text } = row.condition;
  const value = formatTemperature(row.airTempC, units) + TEMPERATURE_SCALE_LETTERS[units];
  return { icon, value, caption: text ?? 'Weather', label: joinLabelParts('Weather', value, text) };
}

/** The tide, its next extreme and the weather, as links to the Tides & Weather tab. */
export function ConditionTiles(): ReactNode {
  const units = useUnits();
  const { data: prediction } = useBeachTides();
  const { currentRow } = useTownForecast();
  const levelTile = useClock((nowMs) =>
    buildLevelTile(prediction && getTideLevel(prediction, nowMs), units),
  );
  const extremeTile = useClock((nowMs) => buildExtremeTile(prediction?.extremes ?? [], nowMs));
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = !useIsLargeText() && width / fontScale < MIN_INLINE_ICON_WIDTH;
  const sharedProps = { isNarrow, onPress: () => router.navigate('/tides') };
  return (
    <TileRow>
      <StatTile {...levelTile} color="water" {...sharedProps} />
      <StatTile {...extremeTile} color="water" {...sharedProps} />
      <StatTile {...buildWeatherTile(currentRow, units)} {...sharedProps} />
    </TileRow>
  );
}
