import {
  copyPlan,
  copyStandardPlan,
  deletePlan,
  savePlan,
  saveProduct,
} from '@/redux/thunks/plans';
import guide from '../../../fixtures/three-species.json';
import { doseRow } from '../sample';

export const PLAN_CHANGES = {
  savePlan: (app) =>
    savePlan({ ...app.get('plans', 'summer'), name: 'Lean' }, [doseRow('Kelp', 3)], ['herbs']),
  copyPlan: (app) => copyPlan(app.get('plans', 'summer')),
  copyStandardPlan: () => copyStandardPlan(guide[0], ['herbs']),
  deletePlan: (app) => deletePlan(app.get('plans', 'summer')),
  saveProduct: (app) => saveProduct({ ...app.get('products', 'grow'), name: 'Leaf' }),
};
