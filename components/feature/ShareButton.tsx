import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import type { Feature } from '@/lib/domain/models';
import { formatShareMessage } from '@/lib/domain/shareText';
import { useFeatureStatus } from '@/lib/hooks/useFeatureStatus';
import { useServices } from '@/lib/hooks/useServices';
import { showToast } from '@/lib/stores/toastStore';

/** Hands the feature and its status to the system's share sheet. */
export function ShareButton({ feature }: { feature: Feature }): ReactNode {
  const { shareMessage } = useServices();
  const report = useFeatureStatus(feature);
  const shareFeature = (): Promise<void> =>
    shareMessage(formatShareMessage(feature, report, Date.now())).catch(() =>
      showToast({ tone: 'error', message: 'Couldn’t share this place. Try again.' }),
    );

  return <IconButton isFloating icon="share" color="text" label="Share" onPress={shareFeature} />;
}
