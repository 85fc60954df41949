// Hands the preview's choice to the Plan Editor. A link would not do: the router decodes its
// parameters twice, which changes a feed's name that holds a percent sign.
import type { StandardChoice } from '@/rules/plans/planChoice';
import type { GuideSpecies } from '@/types/guide';
import { openStandardCopy } from '@/utils/planRoutes';

let chosen: StandardChoice | undefined;

export function editCopyOf(choice: StandardChoice) {
  chosen = choice;
  openStandardCopy(choice.key);
}

export const choiceFor = (species: GuideSpecies): StandardChoice =>
  chosen?.key === species.key ? chosen : { ...species, ownFeed: null, growthStart: null };
