export { RampsScreen as default } from '@/components/ramps/RampsScreen';
