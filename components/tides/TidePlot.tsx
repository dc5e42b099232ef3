import { Fragment, memo, type ReactNode } from 'react';
import { Circle, Defs, Line, LinearGradient, Path, Rect, Stop, Svg } from 'react-native-svg';
import {
  buildCurvePaths,
  getLabelBaseline,
  type TideChartLayout,
} from '@/lib/domain/tideChartLayout';
import { formatTideHeight } from '@/lib/domain/tideText';
import { usePalette } from '@/lib/hooks/usePalette';
import { useUnits } from '@/lib/hooks/useUnits';
import { ChartLabel } from './ChartLabel';

interface TidePlotProps {
  layout: TideChartLayout;
  /** Dashes the curve. */
  isApproximate: boolean;
}

const AXIS_HEIGHT = 30;
const TICK_LENGTH = 4;
const TICK_LABEL_OFFSET = 19;

/** The static layer of the chart: nights, ticks, the curve and its extremes. A drag skips it. */
export const TidePlot = memo(function TidePlot({
  layout,
  isApproximate,
}: TidePlotProps): ReactNode {
  const palette = usePalette();
  const units = useUnits();
  const { width, height, getX, getY } = layout;
  const paths = layout.segments.map((segment) => buildCurvePaths(segment, layout));

  return (
    <Svg width={width} height={height + AXIS_HEIGHT}>
      <Defs>
        <LinearGradient id="water" gradientUnits="userSpaceOnUse" x1={0} y1={0} x2={0} y2={height}>
          <Stop offset={0.2} stopColor={palette.water} stopOpacity={0.5} />
          <Stop offset={1} stopColor={palette.water} stopOpacity={0.03} />
        </LinearGradient>
      </Defs>
      {layout.nights.map(({ startMs, endMs }) => (
        <Rect
          key={startMs}
          x={getX(startMs)}
          width={getX(endMs) - getX(startMs)}
          height={height}
          fill={palette.background}
        />
      ))}
      <Line x2={width} y1={getY(0)} y2={getY(0)} stroke={palette.border} />
      {layout.ticks.map(({ timeMs, label }) => (
        <Fragment key={timeMs}>
          <Path d={`M${getX(timeMs)},${height}v${TICK_LENGTH}`} stroke={palette.secondary} />
          <ChartLabel
            text={label}
            x={getX(timeMs)}
            y={height + TICK_LABEL_OFFSET}
            plotWidth={width}
            color="secondary"
            weight="400"
          />
        </Fragment>
      ))}
      {paths.map(({ line, area }, index) => (
        <Fragment key={index}>
          <Path d={area} fill="url(#water)" />
          <Path
            d={line}
            fill="none"
            stroke={palette.water}
            strokeWidth={2.5}
            strokeLinejoin="round"
            strokeDasharray={isApproximate ? [6, 3] : undefined}
          />
        </Fragment>
      ))}
      {layout.extremes.map((extreme) => (
        <Fragment key={extreme.timeMs}>
          <Circle
            cx={getX(extreme.timeMs)}
            cy={getY(extreme.heightFt)}
            r={3.75}
            fill={extreme.kind === 'high' ? palette.water : palette.card}
            stroke={palette.water}
            strokeWidth={1.75}
          />
          <ChartLabel
            text={formatTideHeight(extreme.heightFt, units).valueText}
            x={getX(extreme.timeMs)}
            y={getLabelBaseline(layout, extreme)}
            plotWidth={width}
          />
        </Fragment>
      ))}
    </Svg>
  );
});
