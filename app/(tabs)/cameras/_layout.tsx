import type { ReactNode } from 'react';
import { TabStack } from '@/components/navigation/TabStack';

export default function CamerasStack(): ReactNode {
  return <TabStack title="Cameras" />;
}
