import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDayLabel, getCountyDate } from '@/lib/domain/countyTime';
import { describeEmptyDay, listUpcomingDrivingDays } from '@/lib/domain/drivingIntervals';
import type { Feature } from '@/lib/domain/models';
import type { TideSample } from '@/lib/domain/tideCurve';
import { useNowMs } from '@/lib/hooks/useClock';
import { EmptyDayRow } from './EmptyDayRow';
import { IntervalRow } from './IntervalRow';

interface UpcomingIntervalsProps {
  ramp: Feature;
  samples: readonly TideSample[];
}

const INTERVAL_COUNT = 3;

/** The next three driving intervals, and any day before them that has none. */
export function UpcomingIntervals({ ramp, samples }: UpcomingIntervalsProps): ReactNode {
  const nowMs = useNowMs();
  const today = getCountyDate(nowMs);

  return (
    <View>
      {listUpcomingDrivingDays(samples, nowMs, INTERVAL_COUNT).flatMap((day) => {
        const dayLabel = formatDayLabel(day.date, today);
        if (day.intervals.length === 0) {
          return (
            <EmptyDayRow key={day.date} dayLabel={dayLabel} text={describeEmptyDay(day, today)} />
          );
        }
        return day.intervals.map((interval) => (
          <IntervalRow
            key={interval.startMs}
            dayLabel={dayLabel}
            interval={interval}
            hours={day.hours}
            ramp={ramp}
          />
        ));
      })}
    </View>
  );
}
