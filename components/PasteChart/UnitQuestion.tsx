import { Choices } from '@/components/ui/Chip';
import { Hint } from '@/components/ui/Notice';
import type { ChartProduct } from '@/rules/plans/pastedChart/chartProducts';
import { unitLabel, type ChartUnit } from '@/rules/plans/pastedChart/chartUnits';
import { nameList } from '@/utils/wording';

interface UnitQuestionProps {
  products: readonly ChartProduct[];
  answers: readonly ChartUnit[];
  answer: ChartUnit | undefined;
  onAnswer(unit: ChartUnit): void;
}

const GALLON_WARNING = ' Doses per US gallon, read as per litre, are 3.8 times too strong.';

export const UnitQuestion = ({ products, answers, answer, onAnswer }: UnitQuestionProps) => (
  <Hint
    text={`Which unit is meant for ${nameList(products, 3)}?${answers[0]!.water ? GALLON_WARNING : ''}`}
  >
    <Choices
      label="Unit of the chart"
      options={answers.map((value) => ({ label: unitLabel(value), value }))}
      value={answer && answers.find((offer) => unitLabel(offer) === unitLabel(answer))}
      onChange={(unit) => onAnswer(unit!)}
    />
  </Hint>
);
