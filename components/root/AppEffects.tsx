import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useFavouriteSync } from '@/lib/hooks/useFavourites';
import { useLocationSync } from '@/lib/hooks/useLocationSync';
import { useNotificationPermissionSync } from '@/lib/hooks/useNotificationPermission';
import { useNotificationTaps } from '@/lib/hooks/useNotificationTaps';
import { useReminderSync } from '@/lib/hooks/useReminders';
import { useStatusAlerts } from '@/lib/hooks/useStatusAlerts';
import { useStatusPoll } from '@/lib/hooks/useStatusFeed';

/** Runs the work that belongs to no screen. It is a leaf, so its renders cost nothing. */
export function AppEffects(): null {
  useStatusPoll();
  useLocationSync();
  useNotificationPermissionSync();
  useNotificationTaps();
  useStatusAlerts();
  useReminderSync();
  useFavouriteSync();
  useEffect(() => hideSplashScreen(), []);
  return null;
}
