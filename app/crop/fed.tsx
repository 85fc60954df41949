import { FedChart } from '@/components/FedChart/FedChart';
import { cropRoute } from '@/components/shared/cropRoute';

export default cropRoute(FedChart);
