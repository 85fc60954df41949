import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { ErrorText } from '@/components/ui/FieldFrame';
import { Label } from '@/components/ui/Label';
import { layout, Stack } from '@/components/ui/layout';
import { space } from '@/components/ui/theme';
import { useNotation } from '@/hooks/useNotation';
import { LIMITS } from '@/rules/input/limits';
import { chartPlan, type PastedPlan } from '@/rules/plans/pastedChart/chartPlan';
import { NO_CHOICES, withChoices, type ChartChoices } from '@/rules/plans/pastedChart/choices';
import { readChart } from '@/rules/plans/pastedChart/readChart';
import { ChartPreview } from './ChartPreview';

interface ChartFormProps {
  firstText: string;
  onType(text: string): void;
  onUse(plan: PastedPlan): void;
}

const EXAMPLE = 'For example:\nml/L, Week 1, Week 2, Week 3-6\nGrow, 1, 2, 3\nBloom, -, 1, 4';

function useReading(text: string, choices: ChartChoices) {
  const notation = useNotation();
  const { stagesRun } = choices;
  const read = useMemo(
    () => (text.trim() ? readChart(text, notation, stagesRun) : undefined),
    [text, notation, stagesRun],
  );
  return useMemo(() => {
    const chart = read?.value && withChoices(read.value, choices);
    const plan = chart && chartPlan(chart);
    return { chart, refusal: read?.error, plan: plan?.value, blocker: plan?.error };
  }, [read, choices]);
}

export function ChartForm({ firstText, onType, onUse }: ChartFormProps) {
  const [text, setText] = useState(firstText);
  const [chosen, setChosen] = useState({ text, choices: NO_CHOICES });
  // Typing comes first: the preview catches up when there is time.
  const settledText = useDeferredValue(text);
  // Choices hold for the text that they were made for, and never for the next chart.
  const choices = chosen.text === settledText ? chosen.choices : NO_CHOICES;
  const { chart, refusal, plan, blocker } = useReading(settledText, choices);

  function type(typed: string) {
    setText(typed);
    onType(typed);
  }

  return (
    <>
      <ChartPreview
        chart={chart}
        choices={choices}
        onChoose={(changed) =>
          setChosen({ text: settledText, choices: { ...choices, ...changed } })
        }
      >
        <>
          <Field
            label="Chart text"
            multiline
            numberOfLines={5}
            textAlignVertical="top"
            limit={LIMITS.chartLength}
            placeholder={EXAMPLE}
            autoCorrect={false}
            autoCapitalize="none"
            spellCheck={false}
            value={text}
            onChange={type}
            error={refusal}
          />
          {!chart && !refusal && (
            <Label kind="small">
              Copy a feed chart from a spreadsheet, a web page, a PDF or a note, and paste it here.
              Its weeks or stages can run across or down.
            </Label>
          )}
        </>
      </ChartPreview>
      <Stack style={styles.footer}>
        <ErrorText>{blocker}</ErrorText>
        <Button
          label="Use this chart"
          tone="primary"
          disabled={!plan || text !== settledText}
          onPress={() => plan && onUse(plan)}
        />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { ...layout.divided, paddingHorizontal: space.m, paddingBottom: space.s },
});
