import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useFavouritesStore } from '@/lib/stores/favouritesStore';

/** Shown while the stored favourites are damaged or have a newer format version. */
export function PartialLoadNotice(): ReactNode {
  const isPartial = useFavouritesStore(({ loadResult }) => loadResult === 'partial');
  if (!isPartial) return null;
  return (
    <Notice
      icon="alert"
      title="Some saved places may be missing"
      message="Shoreway couldn’t read all of your list. You can save any missing place again."
    />
  );
}
