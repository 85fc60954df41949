import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Label } from '@/components/ui/Label';
import { Card, Fill, layout } from '@/components/ui/layout';
import { Tap, type TapProps } from '@/components/ui/Tap';
import { space } from '@/components/ui/theme';
import type { PlantStatus } from '@/rules/watering/plantStatus';
import { offerText } from '@/rules/watering/statusText';
import { capitalise } from '@/utils/wording';
import { NeedWord, StatusIcon } from './StatusIcon';

interface StatusCardProps extends TapProps {
  status: PlantStatus | undefined;
  /** The card's main action, beside the part that opens it. */
  button: ReactNode;
  children: ReactNode;
}

export const StatusCard = ({ status, button, children, ...tap }: StatusCardProps) => (
  <Card style={styles.card}>
    <Tap {...tap} style={[layout.row, layout.fill, styles.body]}>
      <StatusIcon dryness={status?.dryness ?? 'unknown'} need={status?.need} />
      <Fill style={styles.lines}>{children}</Fill>
    </Tap>
    {button}
  </Card>
);

interface NeedLineProps {
  status: PlantStatus;
  /** In place of the need's own word. */
  word?: string;
  when?: string | null;
}

/** The need in a word, and its day. A grey icon has no word: what would colour it is offered quietly. */
export function NeedLine({ status, word, when }: NeedLineProps) {
  const hasWord = status.need !== 'unknown';
  const offer = offerText(status);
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
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: space.m },
  body: { padding: space.m, paddingRight: 0, gap: space.m },
  lines: { gap: 2 },
});
