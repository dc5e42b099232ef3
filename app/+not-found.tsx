import type { ReactNode } from 'react';
import { NotFoundState } from '@/components/navigation/NotFoundState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';

export default function NotFoundRoute(): ReactNode {
  return (
    <ScrollScreen>
      <NotFoundState title="Page not found" />
    </ScrollScreen>
  );
}
