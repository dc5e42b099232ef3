import type { ReactNode } from 'react';
import { SectionCaption } from '@/components/ui/SectionCaption';
import { joinDisplayParts } from '@/lib/domain/text';
import { usePollFreshness } from '@/lib/hooks/usePollFreshness';
import { useTimeZoneLabel } from '@/lib/hooks/useTimeZoneLabel';

/** The heading of a status list, with the time of the last poll. */
export function PollCaption({ title }: { title: string }): ReactNode {
  const { checkedText } = usePollFreshness();
  const timeZoneLabel = useTimeZoneLabel();
  return <SectionCaption title={title} detail={joinDisplayParts(checkedText, timeZoneLabel)} />;
}
