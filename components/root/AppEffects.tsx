import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useLocationSync } from '@/lib/hooks/useLocationSync';
import { useNotificationPermissionSync } from '@/lib/hooks/useNotificationPermission';
import { useNotificationTaps } from '@/lib/hooks/useNotificationTaps';
import { useStatusPoll } from '@/lib/hooks/useStatusFeed';

/** Runs the work that belongs to no screen. It is a leaf, so its renders cost nothing. */
export function AppEffects(): null {
  useStatusPoll();
  useLocationSync();
  useNotificationPermissionSync();
  useNotificationTaps();
  useEffect(() => hideSplashScreen(), []);
  return null;
}
