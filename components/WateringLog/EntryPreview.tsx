import { NeedWord, StatusIcon } from '@/components/shared/plants/StatusIcon';
import { Label } from '@/components/ui/Label';
import { Fields, Fill, layout, Row } from '@/components/ui/layout';
import type { EntryAdvice } from '@/hooks/useEntryAdvice';
import { useNotation } from '@/hooks/useNotation';
import { weightText } from '@/rules/input/units';
import type { Dryness } from '@/rules/watering/estimate';
import { estimateText } from '@/rules/watering/statusText';

interface ResultProps {
  caption: string;
  weight: string | null;
  dryness: Dryness;
  remark?: string | false;
}

function Result({ caption, weight, dryness, remark }: ResultProps) {
  if (!weight) return <Fill />;
  return (
    <Row accessible role="group" aria-live="polite" style={layout.fill}>
      {dryness !== 'unknown' && <StatusIcon dryness={dryness} size={26} />}
      <Fill>
        <Label kind="caption">{caption}</Label>
        <Label kind="name">{weight}</Label>
        {dryness !== 'unknown' && <NeedWord need={dryness} />}
        {remark && <Label kind="caption">{remark}</Label>}
      </Fill>
    </Row>
  );
}

export function EntryPreview({ advice: { entry, readDryness, after } }: { advice: EntryAdvice }) {
  const notation = useNotation();
  if (!entry || !after || (entry.weightBeforeG ?? after.estimateG) === null) return null;
  const text = (grams: number | null) => (grams === null ? null : weightText(grams, notation));
  const [sum, estimate] = [text(entry.weightAfterG), estimateText(after, notation)];
  return (
    <Fields>
      <Result caption="This reading" weight={text(entry.weightBeforeG)} dryness={readDryness} />
      <Result
        caption="After watering"
        weight={entry.waterMl ? (sum ?? estimate) : null}
        dryness={after.dryness}
        remark={sum !== null && after.basis === 'estimated' && `${estimate} once drained`}
      />
    </Fields>
  );
}
