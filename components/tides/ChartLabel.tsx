import type { ReactNode } from 'react';
import { Text as SvgText } from 'react-native-svg';
import { type ColorToken, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { usePalette } from '@/lib/hooks/usePalette';

interface ChartLabelProps {
  text: string;
  /** The centre of the text's baseline. */
  x: number;
  y: number;
  plotWidth: number;
  color?: ColorToken;
  weight?: '400' | '600';
}

const { fontSize } = TYPOGRAPHY.caption.style;
const ESTIMATED_CHARACTER_WIDTH = 0.6 * fontSize;

/** SVG text that shifts inward where an edge of the plot would clip it. */
export function ChartLabel({
  text,
  x,
  y,
  plotWidth,
  color = 'text',
  weight = '600',
}: ChartLabelProps): ReactNode {
  const palette = usePalette();
  const minX = (text.length * ESTIMATED_CHARACTER_WIDTH) / 2 + SPACING.xs;
  return (
    <SvgText
      x={Math.min(plotWidth - minX, Math.max(minX, x))}
      y={y}
      fill={palette[color]}
      fontFamily="System, sans-serif"
      fontSize={fontSize}
      fontWeight={weight}
      textAnchor="middle"
    >
      {text}
    </SvgText>
  );
}
