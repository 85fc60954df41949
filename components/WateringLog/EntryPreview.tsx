import { StatusIcon, StatusWord } from '@/components/shared/plants/StatusIcon';
import { Label } from '@/components/ui/Label';
import { Fields, Fill, layout, Row } from '@/components/ui/layout';
import { useNotation } from '@/hooks/useNotation';
import { weightText } from '@/rules/input/units';
import type { Outlook, Status } from '@/rules/watering/status';
import { estimateText } from '@/rules/watering/statusText';
import type { WateringEvent } from '@/types/records';

const Result = ({
  caption,
  weight,
  status,
}: {
  caption: string;
  weight: string;
  status: Status;
}) => (
  <Row accessible role="group" aria-live="polite" style={layout.fill}>
    {status !== 'unknown' && <StatusIcon status={status} size={26} />}
    <Fill>
      <Label kind="caption">{caption}</Label>
      <Label kind="name">{weight}</Label>
      {status !== 'unknown' && <StatusWord status={status} />}
    </Fill>
  </Row>
);

interface EntryPreviewProps {
  entry: WateringEvent;
  status: Status;
  after: Outlook;
}

export function EntryPreview({ entry, status, after }: EntryPreviewProps) {
  const notation = useNotation();
  if (after.estimateG === null) return null;
  return (
    <Fields>
      {entry.weightBeforeG ? (
        <Result
          caption="This reading"
          weight={weightText(entry.weightBeforeG, notation)}
          status={status}
        />
      ) : (
        <Fill />
      )}
      {entry.waterMl ? (
        <Result
          caption="After watering"
          weight={estimateText(after, notation)}
          status={after.status}
        />
      ) : (
        <Fill />
      )}
    </Fields>
  );
}
