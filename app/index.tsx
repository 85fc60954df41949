export { Overview as default } from '@/components/Overview/Overview';
