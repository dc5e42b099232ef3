import type { ReactNode } from 'react';
import { IconText } from '@/components/ui/IconText';
import { STALE_STATUS_TEXT } from '@/lib/domain/statusText';

/** Marks an old status. It has low emphasis because most real daytime statuses are over 2 h old. */
export function StaleBadge(): ReactNode {
  return <IconText icon="stale" text={STALE_STATUS_TEXT} />;
}
