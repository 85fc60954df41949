import { Chip } from '@/components/ui/Chip';
import { Stack, Wrap } from '@/components/ui/layout';
import { Hint } from '@/components/ui/Notice';
import type { ChartProduct } from '@/rules/plans/pastedChart/chartProducts';
import { quotedList } from '@/rules/plans/pastedChart/chartSummary';
import { unitLabel, type ChartUnit } from '@/rules/plans/pastedChart/chartUnits';
import { groupBy } from '@/utils/lists';

interface UnitQuestionProps {
  products: readonly ChartProduct[];
  answers: readonly ChartUnit[];
  answer: ChartUnit | undefined;
  onAnswer(unit: ChartUnit): void;
}

const GALLON_WARNING = ' Doses per US gallon, read as per litre, are 3.8 times too strong.';

export function UnitQuestion({ products, answers, answer, onAnswer }: UnitQuestionProps) {
  const names = products.map(({ name }) => name);
  const rows = [...groupBy(answers, ({ water }) => water).values()];
  return (
    <Hint
      text={`Which unit is meant for ${quotedList(names, 3)}?${rows.length > 1 ? GALLON_WARNING : ''}`}
    >
      <Stack role="radiogroup" aria-label="Unit of the chart">
        {rows.map((row) => (
          <Wrap key={unitLabel(row[0]!)}>
            {row.map((unit) => (
              <Chip
                key={unitLabel(unit)}
                label={unitLabel(unit)}
                isSelected={unitLabel(unit) === unitLabel(answer ?? {})}
                onPress={() => onAnswer(unit)}
              />
            ))}
          </Wrap>
        ))}
      </Stack>
    </Hint>
  );
}
