import { StyleSheet, View } from 'react-native';
import { DoseList } from '@/components/shared/feeding/DoseList';
import { Icon } from '@/components/ui/Icon';
import { Label } from '@/components/ui/Label';
import { Card, Fill, layout, Row } from '@/components/ui/layout';
import { colors, radius, space } from '@/components/ui/theme';
import type { Upcoming } from '@/rules/crops/timeline';
import { dayText } from '@/utils/wording';

export const TodayMark = ({ today }: { today: string }) => (
  <Row>
    <Label kind="strong" color={colors.white} style={styles.today}>
      Today, {dayText(today, today)}
    </Label>
    <View style={styles.rule} />
  </Row>
);

export const UpcomingRow = ({
  event: { day, title, feeding },
  today,
}: {
  event: Upcoming;
  today: string;
}) => (
  <Card style={[layout.row, styles.row]}>
    <Icon name={feeding?.isGiven ? 'check' : feeding ? 'calendar-clock-outline' : 'flag-outline'} />
    <Fill>
      <Label kind="caption">{feeding?.isGiven ? 'Fed this week' : dayText(day, today)}</Label>
      <Label kind="strong">{title}</Label>
      {feeding && <DoseList doses={feeding.doses} dosesPer={feeding.dosesPer} />}
    </Fill>
  </Card>
);

const styles = StyleSheet.create({
  today: {
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: radius.small,
    backgroundColor: colors.coralDark,
  },
  rule: { flex: 1, height: 2, backgroundColor: colors.coralDark },
  row: { paddingVertical: space.s, gap: space.m },
});
