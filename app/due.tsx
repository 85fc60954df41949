export { DuePlants as default } from '@/components/Overview/DuePlants';
