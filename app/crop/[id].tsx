import { CropDetail } from '@/components/CropDetail/CropDetail';
import { cropRoute } from '@/components/shared/cropRoute';

export default cropRoute(CropDetail);
