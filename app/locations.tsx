export { Locations as default } from '@/components/Locations/Locations';
