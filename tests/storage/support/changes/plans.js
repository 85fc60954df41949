import { deletePlan, editProduct, savePlan } from '@/redux/thunks/plans';
import { doseRow } from '../sample';
import { withUndo } from './withUndo';

const OWN_FEED = {
  productEdits: [
    { name: 'Grow', to: { name: 'Leaf' } },
    { name: 'Kelp', to: { name: 'Kelp', npk: [4, 3, 8] } },
  ],
  ownFeed: 'Kelp',
  spring: '09-01',
};

export const PLAN_CHANGES = {
  savePlan: (app) =>
    savePlan(
      { ...app.get('plans', 'summer'), name: 'Lean' },
      [doseRow('Kelp', 3)],
      [{ cropId: 'herbs' }],
      OWN_FEED,
    ),
  deletePlan: (app) => deletePlan(app.get('plans', 'summer')),
  'editProduct renaming': () => editProduct({ name: 'Grow', to: { name: 'Leaf' } }),
  ...withUndo({
    'editProduct merging': () => editProduct({ name: 'Grow', to: { name: 'Bloom' } }),
  }),
};
