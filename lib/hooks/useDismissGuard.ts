import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useDraftStore } from '@/lib/stores/draftStore';

interface DismissGuard {
  /** True after a blocked dismissal, while the screen must ask what to do with the changes. */
  isConfirming: boolean;
  resumeEditing(): void;
  /** Closes the screen without confirmation. */
  closeScreen(): void;
}

/** Blocks every dismissal of the screen (swipe, backdrop, Android back) while `hasChanges`. */
export function useDismissGuard(hasChanges: boolean): DismissGuard {
  const [phase, setPhase] = useState<'editing' | 'confirming' | 'closing'>('editing');
  const hasDraft = hasChanges && phase !== 'closing';

  usePreventRemove(hasDraft, () => setPhase('confirming'));
  useEffect(() => {
    useDraftStore.setState({ hasDraft });
    return () => useDraftStore.setState({ hasDraft: false });
  }, [hasDraft]);
  // Runs after the render that releases the guard.
  useEffect(() => {
    if (phase === 'closing') router.back();
  }, [phase]);

  return {
    isConfirming: phase === 'confirming',
    resumeEditing: () => setPhase('editing'),
    closeScreen: () => setPhase('closing'),
  };
}
