import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Fill, layout } from '@/components/ui/layout';
import { StatusIcon } from '@/components/ui/StatusIcon';
import { Tap, type TapProps } from '@/components/ui/Tap';
import { space } from '@/components/ui/theme';
import type { Status } from '@/rules/status';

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

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: space.m },
  body: { padding: space.m, paddingRight: 0, gap: space.m },
  lines: { gap: 2 },
});
