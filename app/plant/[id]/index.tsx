import { PlantDetail } from '@/components/PlantDetail/PlantDetail';
import { plantRoute } from '@/components/shared/plantRoute';

export default plantRoute(PlantDetail);
