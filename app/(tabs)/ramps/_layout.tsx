import type { ReactNode } from 'react';
import { TabStack } from '@/components/navigation/TabStack';
import { InletParksButton } from '@/components/ramps/InletParksButton';

export default function RampsStack(): ReactNode {
  return <TabStack title="Ramps" headerRight={() => <InletParksButton />} />;
}
