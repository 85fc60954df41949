import { PlantDetail } from '@/components/PlantDetail/PlantDetail';
import { plantRoute } from '@/components/shared/plants/plantRoute';

export default plantRoute(PlantDetail);
