import type { ReactNode } from 'react';
import { TabStack } from '@/components/navigation/TabStack';

export default function SavedStack(): ReactNode {
  return <TabStack title="Saved" />;
}
