import { weightText, type Notation } from '@/rules/input/units';
import { dailyLoss } from '@/rules/watering/dailyLoss';
import { fullWeight } from '@/rules/watering/fullWeight';
import { LAST_ENTRIES } from '@/rules/watering/logSummary';
import { isDue, type PlantStatus } from '@/rules/watering/plantStatus';
import {
  estimateText,
  lastWeighed,
  NEED_WORDS,
  nextText,
  wateredText,
} from '@/rules/watering/statusText';
import { addDays } from '@/utils/days';
import { instantText } from '@/utils/timeText';
import { capitalise, dayText, relativeDayText } from '@/utils/wording';

/** The plant's need in large type, and the reason for it. */
export function headlineOf(status: PlantStatus, today: string) {
  const { need, missing, summary } = status;
  const word = NEED_WORDS[need];
  const watered = wateredText(status, today);
  if (need === 'archived') return [word, 'It keeps its history, and asks for no water or feed.'];
  if (need === 'check') return [word, watered];
  if (missing === 'weight' && summary.count > LAST_ENTRIES) {
    return [word, `The last ${LAST_ENTRIES} entries hold no weight of this pot.`];
  }
  if (missing === 'weight') return [word, 'This pot has not been weighed yet.'];
  if (missing === 'recentWeight') return [word, 'Its last weight is too old to go by.'];
  if (missing === 'drainedWeight')
    return [word, 'It is not known yet how much of a flush it keeps.'];
  if (missing) return [capitalise(nextText(status) ?? 'no checks'), watered];
  if (need === 'soon' && summary.waterings === 1 && status.estimateG === fullWeight(summary)) {
    return [word, 'If the pot is full, add no more. Its next watering shows how much it holds.'];
  }
  const next =
    nextText(status) ?? (status.dueAt === null ? lastWeighed(summary, today)! : 'due now');
  return [word, capitalise(next)];
}

/** Captions and values. A plant that is not weighed gets none about weight. */
export function statusFigures(status: PlantStatus, notation: Notation, today: string) {
  const { summary, dryness, need, dueAt, dueInDays, checkInDays } = status;
  const { lastWatering } = summary;
  const weighing = need !== 'archived' && summary.weighing;
  const grams = (value: number | null | undefined) => (value ? weightText(value, notation) : null);
  const goesByCheck =
    checkInDays !== null && !isDue(dryness) && checkInDays < (dueInDays ?? Infinity);
  const overdue = need === 'check' && nextText(status);
  const figures = {
    'Estimated weight': weighing && estimateText(status, notation),
    'Last weight':
      weighing && `${grams(weighing.weightBeforeG)}, ${relativeDayText(weighing.at, today)}`,
    'Last watered': lastWatering ? capitalise(relativeDayText(lastWatering.at, today)) : 'Never',
    'Daily loss':
      weighing &&
      status.estimateG !== null &&
      (grams(dailyLoss(summary)?.gramsADay) ?? 'Not known yet'),
    'Suggested next watering': dueAt !== null && instantText(dueAt, today),
    'Check day':
      goesByCheck && dayText(addDays(today, checkInDays), today) + (overdue ? `, ${overdue}` : ''),
    'Full weight': weighing && grams(fullWeight(summary)),
  };
  return Object.entries(figures).filter((figure): figure is [string, string] => Boolean(figure[1]));
}
