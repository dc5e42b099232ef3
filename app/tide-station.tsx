export { StationPicker as default } from '@/components/tides/StationPicker';
