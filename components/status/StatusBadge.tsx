import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { IconText } from '@/components/ui/IconText';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/theme';
import type { FeatureType, Status } from '@/lib/domain/models';
import { isRestricted, type StatusReport } from '@/lib/domain/statusReport';
import { formatStatus, getStatusWord } from '@/lib/domain/statusText';
import { useIsLargeText } from '@/lib/hooks/useIsLargeText';

interface StatusBadgeProps {
  featureType: FeatureType;
  report: StatusReport;
  /** Set it when the badge is the `trailing` element of a row. */
  isTrailing?: boolean;
}

const STATUS_ICONS: Record<Status, IconName> = {
  open: 'checkCircle',
  closed: 'closeCircle',
  full: 'cars',
  tideClosed: 'waves',
  unknown: 'question',
};

const MAX_INLINE_REASON_LENGTH = 14;

/** A status as a glyph, a word and a colour, with its reason inside or below. */
export function StatusBadge({
  featureType,
  report,
  isTrailing = false,
}: StatusBadgeProps): ReactNode {
  const isAlignedRight = !useIsLargeText() && isTrailing;
  const { status, reason = '' } = report;
  const hasRestriction = isRestricted(report);
  const isOutlined = hasRestriction || status === 'unknown';
  const isReasonInline =
    (hasRestriction || !isTrailing) && reason.length <= MAX_INLINE_REASON_LENGTH;

  return (
    <View style={[styles.container, isAlignedRight && styles.alignedRight]}>
      <Badge color={status} isOutlined={isOutlined}>
        <IconText
          icon={hasRestriction ? 'alert' : STATUS_ICONS[status]}
          text={
            isReasonInline ? formatStatus(featureType, report) : getStatusWord(featureType, status)
          }
          variant="caption"
          color={isOutlined ? status : 'onAccent'}
        />
      </Badge>
      {reason !== '' && !isReasonInline && (
        <AppText
          variant="secondary"
          color={hasRestriction ? 'open' : 'secondary'}
          align={isAlignedRight ? 'right' : 'left'}
          style={styles.reason}
        >
          {reason}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'flex-start', gap: SPACING.xxs, maxWidth: '100%' },
  alignedRight: { alignItems: 'flex-end', maxWidth: '55%' },
  reason: { paddingHorizontal: SPACING.xs },
});
