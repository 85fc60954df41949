import { Gallery } from '@/components/Gallery/Gallery';
import { plantRoute } from '@/components/shared/plantRoute';

export default plantRoute(Gallery);
