import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Heading, Label } from '@/components/ui/Label';
import { Card, Fill, layout, Row, Stack, Wrap } from '@/components/ui/layout';
import { colors, radius, space } from '@/components/ui/theme';
import { useSelect } from '@/hooks/useStore';
import { selectToday } from '@/redux/selectors/records';
import { selectSeason } from '@/redux/selectors/seasons';
import { isInFirstWeek, type DatedPhase } from '@/rules/crops/phases';
import type { Crop } from '@/types/records';
import { count, daySpanText } from '@/utils/wording';
import { usePhaseStart } from './usePhaseStart';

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
  const startProps = usePhaseStart(crop);
  const reached = season.phases.findLastIndex(({ startDate }) => startDate <= today);

  function startButton(...start: Parameters<typeof startProps>) {
    const props = startProps(...start);
    return props && <Button {...props} style={layout.grow} />;
  }

  return (
    <Card>
      <Heading>Phases</Heading>
      {season.phases.map((phase, index) => (
        <PhaseRow key={index} phase={phase} today={today}>
          {/* Plants are late for the phase that the calendar has reached, or early for the next. */}
          {index > 0 && (index === reached || index === reached + 1) && (
            <Wrap style={styles.start}>
              {startButton(index, 'today')}
              {/* In its first week, this stands at the top of the crop. */}
              {index === reached &&
                today <= phase.endDate &&
                !isInFirstWeek(phase, today) &&
                startButton(index, 'later')}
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
