import { choiceFor } from '@/components/shared/plans/chosenStandard';
import { standardCopyOf } from '@/redux/changes/plans';
import { findSpecies } from '@/redux/selectors/guide';
import {
  selectCropsOnPlan,
  selectPlan,
  selectPlanRows,
  selectPlans,
  selectProduct,
  selectSettings,
} from '@/redux/selectors/records';
import type { RootState } from '@/redux/store';
import { tableWith } from '@/rules/plans/chart/storedPhases';
import { usualDosesPer } from '@/rules/plans/doseUnits';
import { bottleOf } from '@/rules/plans/ownFeed';
import type { Doses, PlanFields } from '@/rules/plans/planDraft';
import { copyName, withIds } from '@/rules/plans/planForm';
import { newRecord, type FertPlan } from '@/types/records';
import { newId } from '@/utils/newId';

/** Names a plan to edit or to copy, or a species whose standard plan to copy, or nothing. */
export type PlanLink = Partial<Record<'id' | 'crop' | 'copy' | 'species', string>>;

export interface OpeningPlan {
  kind: 'stored' | 'copy' | 'new';
  plan: FertPlan;
  fields: PlanFields;
  doses: Doses;
  /** From a standard plan's preview. */
  growthStart?: string | null;
  spring?: string;
}

/** What the editor starts from, unless the link names something that is gone. */
export function openingPlan(state: RootState, link: PlanLink) {
  const opening = (
    kind: OpeningPlan['kind'],
    plan: FertPlan,
    doses: Partial<Doses>,
  ): OpeningPlan => ({
    kind,
    plan,
    fields: {
      name: plan.name,
      cropIds: selectCropsOnPlan(state, plan.id).map((crop) => crop.id),
    },
    doses: {
      ...tableWith(doses.rows ?? [], plan.phases),
      sourceSpeciesKey: plan.sourceSpeciesKey,
      dosesPer: plan.dosesPer,
      feeds: plan.feeds,
      ownFeed: bottleOf(selectProduct(state, plan.ownFeedId)),
      productEdits: [],
      isPasted: false,
      ...doses,
    },
  });

  if (link.species) {
    const species = findSpecies(link.species);
    if (!species) return undefined;
    const choice = choiceFor(species);
    const { ownFeed, growthStart, spring } = choice;
    const { plan, rows, extras } = standardCopyOf(state.garden, newId(), choice);
    const { productEdits = [] } = extras;
    return {
      ...opening('copy', plan, { rows: withIds(rows), ownFeed, productEdits }),
      growthStart,
      spring,
    };
  }

  if (link.id || link.copy) {
    const plan = selectPlan(state, link.id || link.copy);
    if (!plan) return undefined;
    const rows = selectPlanRows(state, plan.id);
    if (link.id) return opening('stored', plan, { rows });
    const name = copyName(plan.name, selectPlans(state));
    return opening('copy', { ...plan, id: newId(), name, source: 'custom' }, { rows });
  }

  const dosesPer = usualDosesPer(selectSettings(state).units);
  const blank = { id: newId(), name: '', source: 'custom', sourceSpeciesKey: null } as const;
  return opening('new', newRecord('plans', { ...blank, dosesPer }), {});
}
