import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';
import type { ColorToken } from '@/constants/theme';
import { getLabelBaseline, type TideChartLayout } from '@/lib/domain/tideChartLayout';
import type { TideSample } from '@/lib/domain/tideCurve';
import { usePalette } from '@/lib/hooks/usePalette';
import { ChartLabel } from './ChartLabel';

interface TideCursorProps {
  layout: TideChartLayout;
  sample: TideSample;
  color: ColorToken;
  label: string | undefined;
}

const LABEL_BASELINE = 16;
const LINE_TOP = 21;
/** The space that the line leaves around the baseline centre of an extreme's label. */
const LABEL_CLEARANCE = { side: 16, above: 11, below: 3 };

function buildLinePath(layout: TideChartLayout, x: number): string {
  const { extremes, height, getX } = layout;
  const extreme = extremes.find(({ timeMs }) => Math.abs(getX(timeMs) - x) < LABEL_CLEARANCE.side);
  if (!extreme) return `M${x},${LINE_TOP}V${height}`;
  const baseline = getLabelBaseline(layout, extreme);
  const upperPart = `M${x},${LINE_TOP}V${baseline - LABEL_CLEARANCE.above}`;
  return `${upperPart}M${x},${baseline + LABEL_CLEARANCE.below}V${height}`;
}

/** A dashed line and a glowing dot at `sample`. Its own SVG, so that a move redraws no curve. */
export function TideCursor({ layout, sample, color, label }: TideCursorProps): ReactNode {
  const palette = usePalette();
  const { width, height } = layout;
  const x = layout.getX(sample.timeMs);
  const y = layout.getY(sample.heightFt);
  return (
    <Svg width={width} height={height} style={styles.overlay}>
      {label !== undefined && (
        <ChartLabel text={label} x={x} y={LABEL_BASELINE} plotWidth={width} color={color} />
      )}
      <Path
        d={buildLinePath(layout, x)}
        stroke={palette[color]}
        strokeWidth={1.5}
        strokeDasharray={[3, 3]}
      />
      <Circle cx={x} cy={y} r={13} fill={palette[color]} opacity={0.14} />
      <Circle cx={x} cy={y} r={9} fill={palette[color]} opacity={0.22} />
      <Circle cx={x} cy={y} r={5} fill={palette[color]} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute' },
});
