import type { CellContent } from '@/components/shared/feedChart/ChartCell';
import { numberText } from '@/rules/input/numberText';
import type { DoseNotation } from '@/rules/plans/doseField';
import { doseSize, doseText, type Measure } from '@/rules/plans/doseUnits';
import type { FedCell } from '@/rules/plans/fedChart';
import { givenText, sharingText } from '@/rules/plans/given';

const OFF = { more: ['↑', ', over a fifth more'], less: ['↓', ', over a fifth less'] };

/** What a cell shows, and the same in a sentence. */
export function cellWords(cell: FedCell, line: Measure, notation: DoseNotation) {
  const { planned, given, mark, isPast } = cell;
  const figure = (dosePerL: number) =>
    numberText(dosePerL / doseSize(line, notation.per), notation, 2);
  const [arrow = '', off = ''] = mark && mark !== 'missed' ? OFF[mark] : [];
  const plan = planned
    ? `The plan now says ${doseText({ ...planned, ...line }, notation, notation.per)}.`
    : 'The plan has none.';
  const fact = given
    ? `${givenText({ ...given, ...line }, notation, notation.per)} given${off}`
    : (mark ?? (isPast ? 'none' : 'none yet'));
  const content: Omit<CellContent, 'label'> = given
    ? {
        text: given.dosePerL === null ? '✓' : figure(given.dosePerL) + arrow,
        note: sharingText(given).replace(' · ', '\n'),
        look: mark ? 'doubtful' : 'dose',
      }
    : {
        text: planned ? figure(planned.dosePerL) : '',
        note: mark,
        look: mark ? 'missed' : 'planned',
      };
  return { ...content, sentence: `${fact}. ${plan}` };
}
