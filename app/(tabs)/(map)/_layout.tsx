import type { ReactNode } from 'react';
import { TabStack } from '@/components/navigation/TabStack';

export default function MapStack(): ReactNode {
  return <TabStack title="Map" headerShown={false} />;
}
