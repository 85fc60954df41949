export { Statistics as default } from '@/components/Statistics/Statistics';
