import { NeedWord, StatusIcon } from '@/components/shared/plants/StatusIcon';
import { Heading, Label } from '@/components/ui/Label';
import { Card, Fill, Row } from '@/components/ui/layout';
import { THRESHOLD_HELP } from '@/rules/watering/statusText';

const MEANINGS = [
  ['now', 'The pot weighs its dry threshold or less.'],
  [
    'soon',
    'It is at most 15% above the threshold. A heavy pot must also have used half its water.',
  ],
  [
    'check',
    'Its usual days between waterings have passed. Feel the soil, then water it or tap Still moist. This needs no scale.',
  ],
  ['ok', 'By its weight, the pot has water to spare.'],
  [
    'unknown',
    'It has no threshold, or no weight recent enough to go by. The dial fills from a watering to the next check.',
  ],
] as const;

export const StatusHelp = () => (
  <Card>
    <Heading>Status thresholds</Heading>
    <Label kind="small">{THRESHOLD_HELP}</Label>
    {MEANINGS.map(([need, meaning]) => (
      <Row key={need}>
        <StatusIcon
          dryness={need === 'check' ? 'unknown' : need}
          need={need}
          towardCheck={need === 'check' ? 1 : 0.35}
        />
        <Fill>
          <NeedWord need={need} />
          <Label kind="small">{meaning}</Label>
        </Fill>
      </Row>
    ))}
    <Label kind="small">
      After four weighings at least 12 hours apart, the app knows the pot’s daily loss, and the icon
      changes by itself as the pot dries. Entries within two hours count as one: pours add up, and a
      later weight corrects an earlier one. Far more water than usual counts as a flush, which only
      fills the pot, unless you say that it stayed in. After a new pot, heavy pruning or a harvest,
      tap Repotted.
    </Label>
  </Card>
);
