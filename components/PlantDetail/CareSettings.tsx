import { useState } from 'react';
import { potStyles, RepottedButton, ThresholdButton } from '@/components/shared/watering/PotFields';
import { Button } from '@/components/ui/Button';
import { layout, Wrap } from '@/components/ui/layout';
import type { History } from '@/rules/watering/history';
import { rhythmText } from '@/rules/watering/statusText';
import type { Plant } from '@/types/records';
import { openRepotting } from '@/utils/routes';
import { RhythmEditor } from './RhythmEditor';
import { ThresholdEditor } from './ThresholdEditor';

interface CareSettingsProps {
  plant: Plant;
  history: History;
  rhythmDays: number | null;
}

/** What a plant's status goes by, each edited in place. */
export function CareSettings({ plant, history, rhythmDays }: CareSettingsProps) {
  const [editing, setEditing] = useState<'threshold' | 'rhythm'>();
  const editor = { plant, history, onDone: () => setEditing(undefined) };
  if (editing === 'threshold') return <ThresholdEditor {...editor} />;
  if (editing === 'rhythm') return <RhythmEditor {...editor} />;
  return (
    <Wrap style={[layout.divided, potStyles.actions]}>
      <Button
        label={`Rhythm: ${rhythmText(rhythmDays)}`}
        icon="calendar-refresh-outline"
        tone="quiet"
        onPress={() => setEditing('rhythm')}
      />
      <RepottedButton onPress={() => openRepotting(plant.id)} />
      <ThresholdButton pot={history.tally.pot} onPress={() => setEditing('threshold')} />
    </Wrap>
  );
}
