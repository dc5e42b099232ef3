import { router } from 'expo-router';

/** Uses `navigate`, not `push`, so that a double tap opens one player. */
export function openCamera(cameraId: string): void {
  router.navigate({ pathname: '/camera/[id]', params: { id: cameraId } });
}
