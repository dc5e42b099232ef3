import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafetyRow } from '@/components/safety/SafetyRow';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionCaption } from '@/components/ui/SectionCaption';
import { useClearCache } from '@/lib/hooks/useClearCache';
import { ExactAlarmCard } from './ExactAlarmCard';
import { SettingsForm } from './SettingsForm';

/** The settings, the cache, the links to the information screens and the version. */
export function SettingsScreen(): ReactNode {
  const clearCache = useClearCache();
  return (
    <ScrollScreen>
      <SettingsForm />
      <ExactAlarmCard />
      <View>
        <SectionCaption title="Storage" />
        <RowGroup>
          <ListRow
            icon="broom"
            title="Clear cache"
            subtitle="Keeps your saved places and notes"
            trailing={null}
            onPress={clearCache}
          />
        </RowGroup>
      </View>
      <View>
        <SectionCaption title="About" />
        <RowGroup>
          <SafetyRow />
          <ListRow
            icon="shield"
            title="Privacy and data"
            subtitle="No account, no tracking"
            onPress={() => router.navigate('/privacy')}
          />
        </RowGroup>
      </View>
      <AppText variant="secondary" color="secondary" align="center">
        Shoreway · Version {Constants.expoConfig?.version}
      </AppText>
    </ScrollScreen>
  );
}
