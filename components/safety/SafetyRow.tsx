import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';

/** The row that opens the safety screen. */
export function SafetyRow(): ReactNode {
  return (
    <ListRow
      icon="flag"
      title="Beach safety"
      subtitle="Flags, rip currents, driving"
      onPress={() => router.navigate('/safety')}
    />
  );
}
