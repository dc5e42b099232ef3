import { useMemo, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { getCursorTimeMs, type TideChartLayout } from '@/lib/domain/tideChartLayout';

interface ChartDrag {
  dragGesture: PanGesture;
  /** The instant under the touch. Undefined while there is no drag. */
  cursorTimeMs: number | undefined;
}

/** The first axis on which a touch moves this far decides between dragging and scrolling. */
const DRAG_THRESHOLD = 8;

/** Tracks a horizontal drag on the chart, and leaves a vertical one to the scroll view. */
export function useChartDrag(layout: TideChartLayout): ChartDrag {
  const [cursorTimeMs, setCursorTimeMs] = useState<number>();
  const dragGesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('tide-chart-drag')
        .runOnJS(true)
        .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .onUpdate(({ x }) => setCursorTimeMs(getCursorTimeMs(layout, x)))
        .onFinalize(() => setCursorTimeMs(undefined)),
    [layout],
  );

  return { dragGesture, cursorTimeMs };
}
