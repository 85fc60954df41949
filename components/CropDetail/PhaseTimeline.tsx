import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Heading, Label } from '@/components/ui/Label';
import { Card, Fill, layout, Row, Stack, Wrap } from '@/components/ui/layout';
import { colors, radius, space } from '@/components/ui/theme';
import { useSingleRun } from '@/hooks/useSingleRun';
import { useSelect } from '@/hooks/useStore';
import { useUndoable } from '@/hooks/useUndoable';
import { selectToday } from '@/redux/selectors/records';
import { selectSeason } from '@/redux/selectors/seasons';
import { setPhases } from '@/redux/thunks/cropPlans';
import { withPhaseStarted, type DatedPhase } from '@/rules/crops/phases';
import type { Crop } from '@/types/records';
import { addDays } from '@/utils/days';
import { count, daySpanText } from '@/utils/wording';

function PhaseRow({
  phase,
  today,
  children,
}: {
  phase: DatedPhase;
  today: string;
  children: ReactNode;
}) {
  const { name, startDate, endDate, durationDays } = phase;
  const isOver = endDate < today;
  const isCurrent = !isOver && startDate <= today;
  const icon = isCurrent ? 'circle-slice-4' : isOver ? 'circle-slice-8' : 'circle-outline';
  return (
    <Stack
      role="group"
      aria-label={`Phase ${name}`}
      style={[styles.phase, isCurrent && styles.current]}
    >
      <Row>
        <Icon name={icon} size={18} color={isCurrent ? colors.coralDark : colors.leaf} />
        <Fill>
          <Label kind="strong">{name}</Label>
          <Label kind="small">
            {daySpanText(startDate, endDate, today)} · {count(durationDays, 'day')}
          </Label>
        </Fill>
        {isCurrent && (
          <Label kind="strong" color={colors.coralInk}>
            Now
          </Label>
        )}
      </Row>
      {children}
    </Stack>
  );
}

export function PhaseTimeline({ crop }: { crop: Crop }) {
  const today = useSelect(selectToday);
  const season = useSelect(selectSeason, crop);
  const run = useSingleRun();
  const undoable = useUndoable();
  const reached = season.phases.findLastIndex(({ startDate }) => startDate <= today);

  function startButton(index: number, label: string, when: string, day: string) {
    const phases = !crop.archived && withPhaseStarted(season, index, day);
    if (!phases) return null;
    const [before, started] = [phases[index - 1]!, phases[index]!];
    const message = `${started.name} starts ${when}, after ${count(before.durationDays, 'day')} of ${before.name}`;
    return (
      <Button
        label={label}
        accessibilityHint={started.name}
        onPress={() => run(() => undoable(setPhases(crop.id, phases), message))}
        style={layout.grow}
      />
    );
  }

  return (
    <Card>
      <Heading>Phases</Heading>
      {season.phases.map((phase, index) => (
        <PhaseRow key={index} phase={phase} today={today}>
          {/* Plants are late for the phase that the calendar has reached, or early for the next. */}
          {index > 0 && (index === reached || index === reached + 1) && (
            <Wrap style={styles.start}>
              {startButton(index, 'Start this phase today', 'today', today)}
              {index === reached &&
                today <= phase.endDate &&
                startButton(index, 'Not yet', 'in a week', addDays(today, 7))}
            </Wrap>
          )}
        </PhaseRow>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  phase: { paddingVertical: space.xs, paddingHorizontal: space.s, borderRadius: radius.small },
  current: { backgroundColor: colors.coralPale },
  start: { marginBottom: space.xs },
});
