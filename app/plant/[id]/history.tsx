import { History } from '@/components/PlantDetail/History';
import { plantRoute } from '@/components/shared/plants/plantRoute';

export default plantRoute(History);
