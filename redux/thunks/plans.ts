import { everyRecordIn, put, recordsIn, remove, type Garden } from '@/db/garden';
import { sameName } from '@/rules/input/fields';
import type { GuideSpecies } from '@/types/guide';
import type { DoseRow, FertPlan, Product } from '@/types/records';
import { newId } from '@/utils/newId';
import type { AppThunk } from '../store';
import { refuseTakenName, replaceAll } from './changes';
import { copyChanges, planChanges, standardPlanOf, type Original } from './planChanges';

/** Puts the plan on exactly these crops. */
const attachments = (garden: Garden, planId: string, cropIds: readonly string[]) =>
  recordsIn(garden, 'crops')
    .filter((crop) => cropIds.includes(crop.id) !== (crop.planId === planId))
    .map((crop) => put('crops', { ...crop, planId: crop.planId === planId ? null : planId }));

export const savePlan =
  (plan: FertPlan, rows: readonly DoseRow[], cropIds: readonly string[]): AppThunk =>
  (_, __, { repository }) =>
    repository.commit((garden) => [
      ...planChanges(garden, plan, rows),
      ...attachments(garden, plan.id, cropIds),
    ]);

const saveCopy =
  (originalIn: (garden: Garden) => Original, cropIds: string[] = []): AppThunk<string> =>
  async (_, __, { repository }) => {
    const id = newId();
    await repository.commit((garden) => [
      ...copyChanges(garden, id, originalIn(garden)),
      ...attachments(garden, id, cropIds),
    ]);
    return id;
  };

export const copyPlan = (plan: FertPlan) =>
  saveCopy((garden) => ({ ...plan, rows: recordsIn(garden, 'planRows', plan.id) }));

export const copyStandardPlan = (species: GuideSpecies, cropIds?: string[]) =>
  saveCopy(() => standardPlanOf(species), cropIds);

export const deletePlan =
  (plan: FertPlan): AppThunk =>
  (_, __, { repository }) =>
    repository.commit((garden) => [
      remove('plans', plan),
      ...replaceAll(garden, 'planRows', plan.id, []),
      ...attachments(garden, plan.id, []),
    ]);

/** Adds a product, or changes one. Plan rows hold its name, so a new name reaches them all. */
export const saveProduct =
  (product: Product): AppThunk =>
  (_, __, { repository }) =>
    repository.commit((garden) => {
      refuseTakenName(recordsIn(garden, 'products'), product);
      const oldName = repository.get('products', product.id)?.name ?? product.name;
      const rows = everyRecordIn(garden, 'planRows').filter(
        (row) => sameName(row.product, oldName) && row.product !== product.name,
      );
      return [
        put('products', product),
        ...rows.map((row) => put('planRows', { ...row, product: product.name })),
      ];
    });
