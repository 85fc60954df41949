import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Label } from '@/components/ui/Label';
import { Card, Fill, layout, Row } from '@/components/ui/layout';
import { Tap, type TapProps } from '@/components/ui/Tap';
import { space } from '@/components/ui/theme';
import type { PlantStatus } from '@/rules/watering/plantStatus';
import { capitalise } from '@/utils/wording';
import { NeedWord, StatusIcon } from './StatusIcon';

interface StatusCardProps extends TapProps {
  status: PlantStatus | undefined;
  /** The card's main action, beside the part that opens it. */
  button: ReactNode;
  /** A second action, across the card's foot. */
  foot?: ReactNode;
  children: ReactNode;
}

export const StatusCard = ({ status, button, foot, children, ...tap }: StatusCardProps) => (
  <Card style={styles.card}>
    <Row>
      <Tap {...tap} style={[layout.row, layout.fill, styles.body]}>
        <StatusIcon
          dryness={status?.dryness ?? 'unknown'}
          need={status?.need}
          towardCheck={status?.towardCheck}
        />
        <Fill style={styles.lines}>{children}</Fill>
      </Tap>
      {button}
    </Row>
    {foot}
  </Card>
);

interface NeedLineProps {
  status: PlantStatus;
  /** In place of the need's own word. */
  word?: string;
  when?: string | null;
  /** What would colour a grey icon. */
  offer?: string | null;
}

/** The need in a word, and its day. A grey icon has no word. */
export function NeedLine({ status, word, when, offer }: NeedLineProps) {
  const hasWord = status.need !== 'unknown';
  if (!hasWord && !when && !offer) return null;
  return (
    <Label kind="small">
      {hasWord && <NeedWord need={status.need} text={word} />}
      {when && (hasWord ? ` · ${when}` : capitalise(when))}
      {offer && (hasWord || when) && ' · '}
      {offer && <Label kind="small">{offer}</Label>}
    </Label>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingRight: space.m, gap: 0 },
  body: { padding: space.m, paddingRight: 0, marginRight: -space.xs },
  lines: { gap: 2 },
});
