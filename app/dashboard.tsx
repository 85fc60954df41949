export { Dashboard as default } from '@/components/Dashboard/Dashboard';
