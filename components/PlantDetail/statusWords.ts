import { weightText, type Notation } from '@/rules/input/units';
import { dailyLoss } from '@/rules/watering/dailyLoss';
import { fullWeight } from '@/rules/watering/fullWeight';
import type { History } from '@/rules/watering/history';
import { isDue, type Outlook } from '@/rules/watering/outlook';
import {
  checkText,
  estimateText,
  NEED_WORDS,
  timingText,
  wateredText,
} from '@/rules/watering/statusText';
import { addDays } from '@/utils/days';
import { instantText } from '@/utils/timeText';
import { capitalise, dayText, relativeDayText } from '@/utils/wording';

/** The plant's need in large type, and the reason for it. */
export function headlineOf(history: History, outlook: Outlook, today: string) {
  const { need, missing } = outlook;
  const word = NEED_WORDS[need];
  const watered = wateredText(history, outlook, today);
  if (need === 'archived') return [word, 'It keeps its history, and asks for no water or feed.'];
  if (need === 'check') return [word, watered];
  if (missing === 'weight') return [word, 'This pot has not been weighed yet.'];
  if (missing === 'recentWeight') return [word, 'Its last weight is too old to go by.'];
  if (missing) return [capitalise(checkText(outlook) ?? 'no checks'), watered];
  if (
    need === 'soon' &&
    history.tally.poursMl.length === 1 &&
    outlook.estimateG === fullWeight(history.tally)
  ) {
    return [word, 'If the pot is full, add no more. Its next watering shows how much it holds.'];
  }
  return [word, capitalise(timingText(history, outlook, today)!)];
}

/** Captions and values. A plant that is not weighed gets none about weight. */
export function statusFigures(
  history: History,
  outlook: Outlook,
  notation: Notation,
  today: string,
) {
  const { tally, lastWatering } = history;
  const { status, need, dueAt, dueInDays, checkInDays } = outlook;
  const weighing = need !== 'archived' && tally.weighing;
  const grams = (value: number | null | undefined) => (value ? weightText(value, notation) : null);
  const goesByCheck =
    checkInDays !== null && !isDue(status) && checkInDays < (dueInDays ?? Infinity);
  const overdue = need === 'check' && checkText(outlook);
  const figures = {
    'Estimated weight': weighing && estimateText(outlook, notation),
    'Last weight':
      weighing && `${grams(weighing.weightBeforeG)}, ${relativeDayText(weighing.at, today)}`,
    'Last watered': lastWatering ? capitalise(relativeDayText(lastWatering.at, today)) : 'Never',
    'Daily loss':
      weighing &&
      outlook.estimateG !== null &&
      (grams(dailyLoss(tally)?.gramsADay) ?? 'Not known yet'),
    'Suggested next watering': dueAt !== null && instantText(dueAt, today),
    'Check day':
      goesByCheck && dayText(addDays(today, checkInDays), today) + (overdue ? `, ${overdue}` : ''),
    'Full weight': weighing && grams(fullWeight(tally)),
  };
  return Object.entries(figures).filter((figure): figure is [string, string] => Boolean(figure[1]));
}
