import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useLocationSync } from '@/lib/hooks/useLocationSync';
import { useStatusPoll } from '@/lib/hooks/useStatusFeed';

/** Runs the work that belongs to no screen. It is a leaf, so its renders cost nothing. */
export function AppEffects(): null {
  useStatusPoll();
  useLocationSync();
  useEffect(() => hideSplashScreen(), []);
  return null;
}
