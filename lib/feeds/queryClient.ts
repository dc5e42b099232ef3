import { QueryCache, QueryClient } from '@tanstack/react-query';
import { appendToLog } from '@/lib/storage/localLog';
import { readFeedCache } from './feedCache';

/** Calls `onOutage` when a read fails while no other feed in use is failing. */
export function createQueryClient(onOutage: () => void): QueryClient {
  const failingQueryHashes = new Set<string>();
  const queryCache: QueryCache = new QueryCache({
    onSuccess: (_data, query) => failingQueryHashes.delete(query.queryHash),
    onError: (error, query) => {
      const isOutageReported = queryCache
        .findAll({ type: 'active' })
        .some(({ queryHash }) => failingQueryHashes.has(queryHash));
      failingQueryHashes.add(query.queryHash);
      appendToLog([`Failed to read ${query.queryKey.join('/')}: ${error.message}`]);
      if (!isOutageReported) onOutage();
    },
  });

  return new QueryClient({
    queryCache,
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        // An offline read must fail, not pause, so that a screen can show its failure state.
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
      },
    },
  });
}

/** Loads the stored feed reads into `queryClient`. An entry dated in the future is expired. */
export async function hydrateQueryClient(queryClient: QueryClient): Promise<void> {
  for (const { feedKey, data, fetchedAtMs } of await readFeedCache()) {
    const updatedAt = fetchedAtMs > Date.now() ? 0 : fetchedAtMs;
    queryClient.setQueryData(feedKey, data, { updatedAt });
  }
}
