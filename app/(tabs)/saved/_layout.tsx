import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { TabStack } from '@/components/navigation/TabStack';
import { IconButton } from '@/components/ui/IconButton';

function renderSettingsButton(): ReactNode {
  return (
    <IconButton icon="settings" label="Settings" onPress={() => router.navigate('/settings')} />
  );
}

export default function SavedStack(): ReactNode {
  return <TabStack title="Saved" headerRight={renderSettingsButton} />;
}
