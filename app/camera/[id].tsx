import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PlayerScreen } from '@/components/cameras/PlayerScreen';

export default function CameraRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PlayerScreen cameraId={id} />;
}
