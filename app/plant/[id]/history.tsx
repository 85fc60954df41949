import { History } from '@/components/PlantDetail/History';
import { plantRoute } from '@/components/shared/plantRoute';

export default plantRoute(History);
