import { Chip, Choices } from '@/components/ui/Chip';
import { Wrap } from '@/components/ui/layout';
import { Hint } from '@/components/ui/Notice';
import { chartRemarks, quotedList } from '@/rules/plans/pastedChart/chartSummary';
import { unitLabel } from '@/rules/plans/pastedChart/chartUnits';
import type { ChartChoices, SettledChart } from '@/rules/plans/pastedChart/choices';
import { ACROSS, DOWN } from '@/rules/plans/pastedChart/orientation';
import { UnitChoice } from './UnitChoice';

const WAYS = [
  { label: 'Stages run across', value: ACROSS },
  { label: 'Stages run down', value: DOWN },
];

export interface Settling {
  chart: SettledChart;
  choices: ChartChoices;
  onChoose(changed: Partial<ChartChoices>): void;
}

function PartsQuestion({ chart: { parts, unsureParts }, choices, onChoose }: Settling) {
  const names = quotedList(
    unsureParts.map((at) => parts[at]!.name || 'No name'),
    4,
  );
  const isLone = unsureParts.length === 1;
  function answer(counts: 'phase' | 'cropWeeks') {
    const chosen = unsureParts.map((at) => [at, { ...choices.parts[at], counts }]);
    onChoose({ parts: { ...choices.parts, ...Object.fromEntries(chosen) } });
  }
  return (
    <Hint
      text={
        isLone
          ? `Do these weeks count from the start of ${names}, or of the crop?`
          : `Do ${names} follow one another, or are they for the same weeks? Below, you can leave a table out, or join two by giving them one name.`
      }
    >
      <Wrap>
        <Chip
          label={isLone ? 'Weeks of that phase' : 'Phases in a row'}
          onPress={() => answer('phase')}
        />
        <Chip
          label={isLone ? 'Weeks of the crop' : 'The same weeks'}
          onPress={() => answer('cropWeeks')}
        />
      </Wrap>
    </Hint>
  );
}

export function ChartQuestions({ chart, choices, onChoose }: Settling) {
  const { stages, question } = chart;
  const says = question?.quotes[0] ? `The chart says ${quotedList(question.quotes, 4)}. ` : '';
  return (
    <>
      {stages && (
        <Choices<(typeof stages)['way']>
          label="Which way the stages run"
          options={WAYS}
          value={stages.way}
          onChange={(way) => onChoose({ stagesRun: way!, lines: {}, parts: {} })}
        />
      )}
      {chart.unsureParts.length > 0 && (
        <PartsQuestion chart={chart} choices={choices} onChoose={onChoose} />
      )}
      {question && (
        <Hint
          text={`${says}Which unit is meant for ${quotedList(question.names, 3)}? Each line’s can be changed below.`}
        >
          <UnitChoice
            {...question}
            label="Unit of the chart"
            chosen={unitLabel(choices.answer ?? {})}
            onChoose={(answer) => onChoose({ answer })}
          />
        </Hint>
      )}
      {chartRemarks(chart).map((remark) => (
        <Hint key={remark} text={remark} />
      ))}
    </>
  );
}
