import { sendIntent } from 'expo-linking';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';

const ANDROID_14_API_LEVEL = 34;

/** From Android 14, a scheduled notification may be an hour late until the user allows alarms. */
export function ExactAlarmCard(): ReactNode {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_14_API_LEVEL) return null;
  return (
    <Card>
      <ListRow
        icon="clock"
        title="Get reminders on time"
        subtitle="Allow “Alarms & reminders” for Shoreway"
        onPress={() => sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')}
      />
    </Card>
  );
}
