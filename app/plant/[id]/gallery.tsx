import { Gallery } from '@/components/Gallery/Gallery';
import { plantRoute } from '@/components/shared/plants/plantRoute';

export default plantRoute(Gallery);
