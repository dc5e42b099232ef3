import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconText } from '@/components/ui/IconText';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { SPACING } from '@/constants/theme';
import type { Feature } from '@/lib/domain/models';
import { isStatusNotable } from '@/lib/domain/statusReport';
import { joinDisplayParts } from '@/lib/domain/text';
import { useFeatureStatus, useStatusAge } from '@/lib/hooks/useFeatureStatus';
import { useTimeZoneLabel } from '@/lib/hooks/useTimeZoneLabel';
import { StaleBadge } from './StaleBadge';
import { StatusBadge } from './StatusBadge';

/** The live status of `feature` with its reason and time, for a sheet or a detail screen. */
export function StatusSummary({ feature }: { feature: Feature }): ReactNode {
  const report = useFeatureStatus(feature);
  const { timeText, isStale } = useStatusAge(report);
  const timeZoneLabel = useTimeZoneLabel();
  if (!isStatusNotable(feature, report)) return <IconText icon="question" text="Status unknown" />;

  return (
    <WrappingRow accessible style={styles.row}>
      <StatusBadge featureType={feature.type} report={report} />
      {timeText !== undefined && (
        <AppText variant="secondary" color="secondary">
          {joinDisplayParts(`Updated ${timeText}`, timeZoneLabel)}
        </AppText>
      )}
      {isStale && <StaleBadge />}
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-start', rowGap: SPACING.xs, flexShrink: 1 },
});
