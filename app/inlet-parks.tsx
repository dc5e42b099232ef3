export { InletParksScreen as default } from '@/components/inlets/InletParksScreen';
