import { StatusIcon, StatusWord } from '@/components/shared/plants/StatusIcon';
import { Heading, Label } from '@/components/ui/Label';
import { Card, Fill, Row } from '@/components/ui/layout';
import { THRESHOLD_HELP } from '@/rules/watering/statusText';

const MEANINGS = [
  ['now', 'The pot weighs its dry threshold or less.'],
  ['soon', 'It is at most 15% above the threshold.'],
  ['ok', 'It is more than 15% above the threshold.'],
  ['unknown', 'It has no threshold or no weight, or an OK is more than seven days old.'],
] as const;

export const StatusHelp = () => (
  <Card>
    <Heading>Status thresholds</Heading>
    <Label kind="small">{THRESHOLD_HELP}</Label>
    {MEANINGS.map(([status, meaning]) => (
      <Row key={status}>
        <StatusIcon status={status} />
        <Fill>
          <StatusWord status={status} />
          <Label kind="small">{meaning}</Label>
        </Fill>
      </Row>
    ))}
    <Label kind="small">
      After four weighings at least 12 hours apart, the app knows the pot’s daily loss. The icon
      then changes by itself as the pot dries.
    </Label>
  </Card>
);
