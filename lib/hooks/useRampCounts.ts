import { useShallow } from 'zustand/react/shallow';
import type { Feature } from '@/lib/domain/models';
import { countRamps, type RampCounts } from '@/lib/domain/rampSummary';
import { getStatusReport } from '@/lib/domain/statusReport';
import { useStatusStore } from '@/lib/stores/statusStore';

export function useRampCounts(ramps: readonly Feature[]): RampCounts {
  return useStatusStore(
    useShallow(({ snapshot }) => countRamps(ramps.map((ramp) => getStatusReport(ramp, snapshot)))),
  );
}
