import AsyncStorage from '@react-native-async-storage/async-storage';
import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { listCacheKeys } from '@/lib/feeds/feedCache';
import { LOG_KEY } from '@/lib/storage/storageKeys';
import { clearStatusItems } from '@/lib/stores/statusStore';
import { showToast } from '@/lib/stores/toastStore';

async function clearCache(queryClient: QueryClient): Promise<void> {
  await AsyncStorage.multiRemove([...(await listCacheKeys()), LOG_KEY]);
  clearStatusItems();
  void queryClient.resetQueries();
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}

/** Returns a function that deletes the feeds, images and log, and reports the result in a toast. */
export function useClearCache(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () =>
    clearCache(queryClient).then(
      () => showToast({ tone: 'success', message: 'Cache cleared. Your saved places are kept.' }),
      () => showToast({ tone: 'error', message: 'Couldn’t clear the cache. Try again.' }),
    );
}
