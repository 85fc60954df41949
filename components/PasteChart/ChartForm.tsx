import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Label } from '@/components/ui/Label';
import { layout, Stack } from '@/components/ui/layout';
import { SheetPage } from '@/components/ui/Sheet';
import { space } from '@/components/ui/theme';
import { useNotation } from '@/hooks/useNotation';
import { LIMITS } from '@/rules/input/limits';
import { chartPlan, type PastedPlan } from '@/rules/plans/pastedChart/chartPlan';
import type { ChartUnit } from '@/rules/plans/pastedChart/chartUnits';
import { readChart } from '@/rules/plans/pastedChart/readChart';
import { unitQuestion, withAnswer } from '@/rules/plans/pastedChart/unitQuestion';
import { ChartPreview } from './ChartPreview';
import { UnitQuestion } from './UnitQuestion';

interface ChartFormProps {
  firstText: string;
  onType(text: string): void;
  onUse(plan: PastedPlan): void;
}

const EXAMPLE = 'For example:\nml/L, Week 1, Week 2, Week 3-6\nGrow, 1, 2, 3\nBloom, -, 1, 4';

function useReading(text: string, answer: ChartUnit | undefined) {
  const notation = useNotation();
  const read = useMemo(
    () => (text.trim() ? readChart(text, notation) : undefined),
    [text, notation],
  );
  return useMemo(() => {
    if (!read?.value) return { error: read?.error };
    const question = unitQuestion(read.value);
    const chart = answer ? withAnswer(read.value, answer) : read.value;
    const plan = question && !answer ? undefined : chartPlan(chart);
    return { chart, question, plan: plan?.value, error: plan?.error };
  }, [read, answer]);
}

export function ChartForm({ firstText, onType, onUse }: ChartFormProps) {
  const [text, setText] = useState(firstText);
  const [answered, setAnswered] = useState<{ text: string; unit: ChartUnit }>();
  // Typing comes first: the preview catches up when there is time.
  const settledText = useDeferredValue(text);
  // An answer holds for the text that it was given for, and never for the next chart.
  const answer = answered?.text === settledText ? answered.unit : undefined;
  const { chart, question, plan, error } = useReading(settledText, answer);

  function type(typed: string) {
    setText(typed);
    onType(typed);
  }

  return (
    <>
      <SheetPage>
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
          error={error}
        />
        {question && (
          <UnitQuestion
            {...question}
            answer={answer}
            onAnswer={(unit) => setAnswered({ text: settledText, unit })}
          />
        )}
        {chart && <ChartPreview chart={chart} plan={plan} />}
        {!chart && !error && (
          <Label kind="small">
            Copy a feed chart from a spreadsheet, a web page or a note, and paste it here. Its weeks
            can run across or down.
          </Label>
        )}
      </SheetPage>
      <Stack style={styles.footer}>
        {question && !answer && <Label kind="caption">Choose the unit first.</Label>}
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
