export { Guide as default } from '@/components/Guide/Guide';
