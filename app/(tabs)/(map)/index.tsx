export { MapTabScreen as default } from '@/components/map/MapTabScreen';
