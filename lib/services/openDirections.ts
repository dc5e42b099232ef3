import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import {
  buildAppleDirectionsUrl,
  buildGoogleDirectionsUrl,
  type TravelMode,
} from '@/lib/domain/mapLinks';

/** Skips `canOpenURL`, which is false on Android 11 and later without manifest queries. */
export async function openDirections(lat: number, lon: number, mode: TravelMode): Promise<void> {
  const buildUrl = Platform.OS === 'ios' ? buildAppleDirectionsUrl : buildGoogleDirectionsUrl;
  await openURL(buildUrl({ lat, lon }, mode));
}
