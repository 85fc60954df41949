import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Label } from '@/components/ui/Label';
import { Card, Fill, layout } from '@/components/ui/layout';
import { Tap, type TapProps } from '@/components/ui/Tap';
import { colors, space } from '@/components/ui/theme';
import type { Outlook, Status } from '@/rules/watering/status';
import { MISSING_ACTIONS } from '@/rules/watering/statusText';
import { StatusIcon, StatusWord } from './StatusIcon';

interface StatusCardProps extends TapProps {
  status: Status;
  /** The card's main action, beside the part that opens it. */
  button: ReactNode;
  children: ReactNode;
}

export const StatusCard = ({ status, button, children, ...tap }: StatusCardProps) => (
  <Card style={styles.card}>
    <Tap {...tap} style={[layout.row, layout.fill, styles.body]}>
      <StatusIcon status={status} />
      <Fill style={styles.lines}>{children}</Fill>
    </Tap>
    {button}
  </Card>
);

/** The status in a word or, for a grey icon, what would give it one. */
export const StatusOrMissing = ({ status, missing }: Pick<Outlook, 'status' | 'missing'>) =>
  missing ? (
    <Label kind="strong" color={colors.water}>
      {MISSING_ACTIONS[missing]}
    </Label>
  ) : (
    <StatusWord status={status} />
  );

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: space.m },
  body: { padding: space.m, paddingRight: 0, gap: space.m },
  lines: { gap: 2 },
});
