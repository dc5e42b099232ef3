import type { ReactNode } from 'react';
import { TabStack } from '@/components/navigation/TabStack';

export default function TidesStack(): ReactNode {
  return <TabStack title="Tides & Weather" />;
}
