export { Plans as default } from '@/components/Plans/Plans';
