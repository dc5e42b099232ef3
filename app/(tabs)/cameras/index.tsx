export { CameraGridScreen as default } from '@/components/cameras/CameraGridScreen';
