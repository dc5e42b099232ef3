export { TidesScreen as default } from '@/components/tides/TidesScreen';
