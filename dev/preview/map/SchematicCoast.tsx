import type { ScreenOffset } from '@/lib/domain/mapCamera';
import type { Coordinates } from '@/lib/domain/models';
import { ColorSchemeContext } from '@/lib/hooks/usePalette';
import { usePosition } from '@/lib/hooks/usePosition';
import { useSettingsStore } from '@/lib/stores/settingsStore';
import { type ReactNode, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { COAST } from './coastGeometry';

interface SchematicCoastProps {
  zoom: number;
  /** Town labels above this offset are hidden, because the controls would cut through them. */
  topInset: number;
  /** Returns the offset of `point` from the canvas's top left corner. */
  locatePoint(point: Coordinates): ScreenOffset;
}

const MAP_PALETTES = {
  dark: { water: '#16395e', land: '#25453e', sand: '#94895f', road: '#526b69', label: '#d5e6e2' },
  light: { water: '#a5d5ee', land: '#e4edd3', sand: '#f6e2ab', road: '#ffffff', label: '#35483f' },
  satellite: { water: '#0b2a3a', land: '#2f3a22', sand: '#cbbd98', road: '#7d7c6c', label: '#fff' },
};
const SHALLOWS_COLOR = '#b0f4ff0d';
const LABEL_FONT =
  '600 12px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';
const POSITION_COLOR = '#2f8cff';
const MIN_STREET_ZOOM = 12.5;
/** Clears the widest cluster marker. */
const LABEL_OFFSET = 72;
const LABEL_CHARACTER_WIDTH = 6.6;

/** The ocean, beach, barrier island, river, roads, town names and the user's position. */
export function SchematicCoast({ zoom, topInset, locatePoint }: SchematicCoastProps): ReactNode {
  const { width } = useWindowDimensions();
  const colorScheme = use(ColorSchemeContext);
  const isSatellite = useSettingsStore(({ mapType }) => mapType === 'satellite');
  const { water, land, sand, road, label } = MAP_PALETTES[isSatellite ? 'satellite' : colorScheme];
  const position = usePosition();
  const positionOffset = position && locatePoint(position);

  function buildPath(points: Coordinates[]): string {
    const offsets = points.map(locatePoint);
    return `M${offsets.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  }

  return (
    <svg aria-hidden width="100%" height="100%" fill="none" style={{ background: water }}>
      {COAST.shallows.map((band, index) => (
        <path key={index} d={buildPath(band)} fill={SHALLOWS_COLOR} />
      ))}
      <path d={buildPath(COAST.land)} fill={land} />
      {zoom >= MIN_STREET_ZOOM && (
        <path
          d={COAST.streets.map(buildPath).join('')}
          stroke={road}
          strokeWidth={1.6 ** (zoom - 14)}
          opacity={0.45}
        />
      )}
      <path d={buildPath(COAST.river)} fill={water} />
      <path
        d={COAST.highways.map(buildPath).join('')}
        stroke={road}
        strokeWidth={1.35 ** (zoom - 10)}
      />
      <path d={buildPath(COAST.sand)} fill={sand} stroke={sand} strokeWidth={1.5} />
      <path d={buildPath(COAST.inlet)} fill={water} />
      {COAST.towns.map((town) => {
        const { x, y } = locatePoint(town);
        const labelExtent = LABEL_OFFSET + town.name.length * LABEL_CHARACTER_WIDTH;
        const isInland = x >= labelExtent;
        if (y < topInset || (!isInland && x + labelExtent > width)) return null;
        return (
          <text
            key={town.name}
            x={isInland ? x - LABEL_OFFSET : x + LABEL_OFFSET}
            y={y}
            textAnchor={isInland ? 'end' : 'start'}
            fill={label}
            stroke={isInland ? land : water}
            strokeWidth={3}
            paintOrder="stroke"
            style={{ font: LABEL_FONT }}
          >
            {town.name}
          </text>
        );
      })}
      {positionOffset && (
        <g transform={`translate(${positionOffset.x} ${positionOffset.y})`} fill={POSITION_COLOR}>
          <circle r={17} opacity={0.25} />
          <circle r={7} stroke="#fff" strokeWidth={2.5} />
        </g>
      )}
    </svg>
  );
}
