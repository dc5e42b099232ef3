import { type ReactNode, useEffect } from 'react';
import { Button } from '@/components/ui/Button';
import { type LocationGuidance, useLocationGuidance } from '@/lib/hooks/useLocationGuidance';
import { usePosition } from '@/lib/hooks/usePosition';
import { MapSheet } from './MapSheet';
import { MapSheetHeader } from './MapSheetHeader';

const PENDING_FIX_GUIDANCE: LocationGuidance = {
  title: 'Finding your location…',
  message: 'The map will move to you in a moment.',
};

/** Explains why "Near me" has no position, until one arrives. */
export function LocationSheet({ onPositionFound }: { onPositionFound(): void }): ReactNode {
  const { title, message, action } = useLocationGuidance() ?? PENDING_FIX_GUIDANCE;
  const position = usePosition();

  useEffect(() => {
    if (position) onPositionFound();
  }, [position, onPositionFound]);

  return (
    <MapSheet label="Near me">
      <MapSheetHeader key={title} icon="location" title={title} subtitle={message} />
      {action && <Button variant="primary" {...action} />}
    </MapSheet>
  );
}
