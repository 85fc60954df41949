import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Heading, Label } from '@/components/ui/Label';
import { Card, Fill, Row } from '@/components/ui/layout';
import { colors, radius, space } from '@/components/ui/theme';
import { phaseOn, type Season } from '@/rules/crops/phases';
import { count, daySpanText } from '@/utils/wording';

export function PhaseTimeline({ season, today }: { season: Season; today: string }) {
  const current = phaseOn(season, today);
  return (
    <Card>
      <Heading>Phases</Heading>
      {season.phases.map((phase) => {
        const isCurrent = phase === current;
        const icon = isCurrent
          ? 'circle-slice-4'
          : phase.endDate < today
            ? 'circle-slice-8'
            : 'circle-outline';
        return (
          <Row key={phase.startDate} style={[styles.phase, isCurrent && styles.current]}>
            <Icon name={icon} size={18} color={isCurrent ? colors.coralDark : colors.leaf} />
            <Fill>
              <Label kind="strong">{phase.name}</Label>
              <Label kind="small">
                {daySpanText(phase.startDate, phase.endDate, today)} ·{' '}
                {count(phase.durationDays, 'day')}
              </Label>
            </Fill>
            {isCurrent && (
              <Label kind="strong" color={colors.coralInk}>
                Now
              </Label>
            )}
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  phase: { paddingVertical: space.xs, paddingHorizontal: space.s, borderRadius: radius.small },
  current: { backgroundColor: colors.coralPale },
});
