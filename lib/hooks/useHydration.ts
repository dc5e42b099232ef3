import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { StatusItem } from '@/lib/domain/models';
import { STATUSES_FEED_KEY } from '@/lib/feeds/feedQueries';
import { hydrateQueryClient } from '@/lib/feeds/queryClient';
import { hydrateFavourites } from '@/lib/stores/favouritesStore';
import { hydrateSettings } from '@/lib/stores/settingsStore';
import { hydrateStatuses } from '@/lib/stores/statusStore';

async function hydrateFeeds(queryClient: QueryClient): Promise<void> {
  await hydrateQueryClient(queryClient);
  await hydrateStatuses(queryClient.getQueryData<StatusItem[]>(STATUSES_FEED_KEY));
}

/** Loads stored data and the icon font. Returns true once every load has ended, even in failure. */
export function useHydration(queryClient: QueryClient): boolean {
  const [isHydrated, setIsHydrated] = useState(false);

  useEffect(() => {
    void Promise.allSettled([
      hydrateFavourites(),
      hydrateSettings(),
      hydrateFeeds(queryClient),
      MaterialCommunityIcons.loadFont(),
    ]).then(() => setIsHydrated(true));
  }, [queryClient]);

  return isHydrated;
}
