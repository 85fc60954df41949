// A perennial's growth starts on the same day of each year, written MM-DD.
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import type { GuideSpecies } from '@/types/guide';
import { instantOf } from '@/utils/days';

/** Spring in the north, and in the south. */
export const USUAL_GROWTH_STARTS = ['03-01', '09-01'];

// The regions in which most people live south of the equator.
const SOUTH =
  `AO AR AS AU BI BO BR BW CC CD CG CK CL CX EC FJ FK ID KE KM LS MG MU MW MZ NA NC NF NR
  NU NZ PE PF PG PN PY RE RW SB SC SH SZ TK TL TO TV TZ UY VU WF WS YT ZA ZM ZW`.split(/\s+/);

export const springIn = (regionCode: string | null) =>
  USUAL_GROWTH_STARTS[SOUTH.includes(regionCode ?? '') ? 1 : 0]!;

const inCommonYear = (growthStart: string) => instantOf(`2001-${growthStart}`);

/** "1 March" */
export const growthStartText = (growthStart: string) => format(inCommonYear(growthStart), 'd MMMM');

/** Most years have no 29 February. */
export const growthStartOn = (day: string) => day.slice(5).replace('02-29', '03-01');

/** A winter grower starts half a year after the grower's spring. */
export const growthStartFor = (growth: GuideSpecies['growth'], spring: string) =>
  growth === 'autumn' ? format(addMonths(inCommonYear(spring), 6), 'MM-dd') : spring;

/** The days to offer a crop that is already growing, the likeliest first. */
export const likelyGrowthStarts = (
  growth: GuideSpecies['growth'],
  spring: string,
  startDate: string,
) => [
  ...new Set([growthStartFor(growth, spring), ...USUAL_GROWTH_STARTS, growthStartOn(startDate)]),
];

/** The latest start of growth up to `day`, and the one after it. */
export function growthYearOn(growthStart: string, day: string) {
  const thisYear = Number(day.slice(0, 4));
  const year = growthStart <= day.slice(5) ? thisYear : thisYear - 1;
  return { start: `${year}-${growthStart}`, next: `${year + 1}-${growthStart}` };
}
