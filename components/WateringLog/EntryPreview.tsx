import { NeedWord, StatusIcon } from '@/components/shared/plants/StatusIcon';
import { Label } from '@/components/ui/Label';
import { Fields, Fill, layout, Row } from '@/components/ui/layout';
import type { EntryAdvice } from '@/hooks/useEntryAdvice';
import { useNotation } from '@/hooks/useNotation';
import { weightText } from '@/rules/input/units';
import type { Status } from '@/rules/watering/status';
import { estimateText } from '@/rules/watering/statusText';

interface ResultProps {
  caption: string;
  weight: string | null;
  status: Status;
  remark?: string | false;
}

function Result({ caption, weight, status, remark }: ResultProps) {
  if (!weight) return <Fill />;
  return (
    <Row accessible role="group" aria-live="polite" style={layout.fill}>
      {status !== 'unknown' && <StatusIcon status={status} size={26} />}
      <Fill>
        <Label kind="caption">{caption}</Label>
        <Label kind="name">{weight}</Label>
        {status !== 'unknown' && <NeedWord need={status} />}
        {remark && <Label kind="caption">{remark}</Label>}
      </Fill>
    </Row>
  );
}

export function EntryPreview({ advice: { entry, readStatus, after } }: { advice: EntryAdvice }) {
  const notation = useNotation();
  if (!entry || !after || after.estimateG === null) return null;
  const text = (grams: number | null) => (grams === null ? null : weightText(grams, notation));
  const [sum, estimate] = [text(entry.weightAfterG), estimateText(after, notation)];
  return (
    <Fields>
      <Result caption="This reading" weight={text(entry.weightBeforeG)} status={readStatus} />
      <Result
        caption="After watering"
        weight={entry.waterMl ? (sum ?? estimate) : null}
        status={after.status}
        remark={sum !== null && after.basis === 'estimated' && `${estimate} once drained`}
      />
    </Fields>
  );
}
