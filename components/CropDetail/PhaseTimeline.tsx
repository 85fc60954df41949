import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Heading, Label } from '@/components/ui/Label';
import { Card, Fill, Row, Stack } from '@/components/ui/layout';
import { colors, radius, space } from '@/components/ui/theme';
import { useSingleRun } from '@/hooks/useSingleRun';
import { useSelect } from '@/hooks/useStore';
import { useUndoable } from '@/hooks/useUndoable';
import { selectToday } from '@/redux/selectors/records';
import { selectSeason } from '@/redux/selectors/seasons';
import { setPhases } from '@/redux/thunks/cropPlans';
import { withPhaseStarted, type DatedPhase, type PhaseLength } from '@/rules/crops/phases';
import type { Crop } from '@/types/records';
import { count, daySpanText } from '@/utils/wording';

function PhaseRow({
  phase,
  today,
  onStart,
}: {
  phase: DatedPhase;
  today: string;
  onStart?(): void;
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
      {onStart && (
        <Button
          label="Start this phase today"
          icon="flag-outline"
          accessibilityHint={name}
          onPress={onStart}
          style={styles.start}
        />
      )}
    </Stack>
  );
}

export function PhaseTimeline({ crop }: { crop: Crop }) {
  const today = useSelect(selectToday);
  const season = useSelect(selectSeason, crop);
  const run = useSingleRun();
  const undoable = useUndoable();
  const reached = season.phases.findLastIndex(({ startDate }) => startDate <= today);

  function start(phases: PhaseLength[], index: number) {
    const [before, started] = [phases[index - 1]!, phases[index]!];
    const message = `${started.name} starts today. ${before.name} took ${count(before.durationDays, 'day')}`;
    return run(() => undoable(setPhases(crop.id, phases), message));
  }

  return (
    <Card>
      <Heading>Phases</Heading>
      {season.phases.map((phase, index) => {
        // The plants are late for the phase that the calendar has reached, or early for the next.
        const isNear = !crop.archived && (index === reached || index === reached + 1);
        const moved = isNear && withPhaseStarted(season, index, today);
        return (
          <PhaseRow
            key={index}
            phase={phase}
            today={today}
            onStart={moved ? () => start(moved, index) : undefined}
          />
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  phase: { paddingVertical: space.xs, paddingHorizontal: space.s, borderRadius: radius.small },
  current: { backgroundColor: colors.coralPale },
  start: { marginBottom: space.xs },
});
