import type { ReactNode } from 'react';
import { NotFoundState } from '@/components/navigation/NotFoundState';
import { FeedFallback } from '@/components/ui/FeedFallback';
import { Placeholder } from '@/components/ui/Placeholder';
import { PlaceholderRows } from '@/components/ui/PlaceholderRows';
import { useFeatures } from '@/lib/hooks/useFeatures';
import { DetailFrame } from './DetailFrame';
import { FeatureDetail } from './FeatureDetail';

/** Resolves `featureId`, and shows the feature or the reason why it cannot. */
export function FeatureScreen({ featureId }: { featureId: string }): ReactNode {
  const { data: features, hasFailed } = useFeatures();

  if (!features) {
    return (
      <DetailFrame>
        <FeedFallback hasFailed={hasFailed} subject="this place">
          <Placeholder height={140} />
          <Placeholder height={32} width="60%" />
          <Placeholder height={48} />
          <PlaceholderRows rowCount={3} />
        </FeedFallback>
      </DetailFrame>
    );
  }

  const feature = features.find(({ id }) => id === featureId);
  return (
    <DetailFrame feature={feature}>
      {feature ? <FeatureDetail feature={feature} /> : <NotFoundState title="Place not found" />}
    </DetailFrame>
  );
}
