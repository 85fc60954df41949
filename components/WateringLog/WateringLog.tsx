import { useRef, useState } from 'react';
import { WeekFeed } from '@/components/shared/feeding/WeekFeed';
import { MomentFields } from '@/components/shared/fields/MomentFields';
import { QuantityField } from '@/components/shared/fields/QuantityField';
import { PlantField } from '@/components/shared/plants/PlantField';
import { EntryHints } from '@/components/shared/watering/EntryHints';
import { PotFields } from '@/components/shared/watering/PotFields';
import { IconButton } from '@/components/ui/Button';
import { Field, type Focusable } from '@/components/ui/Field';
import { Card, Fields, layout } from '@/components/ui/layout';
import { Page } from '@/components/ui/Page';
import { SaveBar } from '@/components/ui/SaveBar';
import { Screen } from '@/components/ui/Screen';
import { useDraft } from '@/hooks/useDraft';
import { useEntryAdvice } from '@/hooks/useEntryAdvice';
import { useEntrySaving } from '@/hooks/useEntrySaving';
import { useFormExit } from '@/hooks/useFormExit';
import { useFormStatuses } from '@/hooks/useFormStatuses';
import { useLogDeletion } from '@/hooks/useLogDeletion';
import { useNotation } from '@/hooks/useNotation';
import { useOpeningState } from '@/hooks/useStore';
import { useWeekFeed } from '@/hooks/useWeekFeed';
import { selectLogSummary } from '@/redux/selectors/status';
import { amountsText } from '@/rules/watering/entries';
import { isWeighed, lastAmount } from '@/rules/watering/entryAdvice';
import { checkEntry, entryDraft } from '@/rules/watering/entryForm';
import { potStartedBy } from '@/rules/watering/pots';
import type { Plant, WateringEvent } from '@/types/records';
import { EntryPreview } from './EntryPreview';
import { WaterChips } from './WaterChips';

interface WateringLogProps {
  firstPlant: Plant;
  entry?: WateringEvent;
  isNewPot: boolean;
}

export function WateringLog({ firstPlant, entry, isNewPot }: WateringLogProps) {
  const notation = useNotation();
  const ownPot = useOpeningState((state) =>
    potStartedBy(selectLogSummary(state, firstPlant).log.pots, entry),
  );
  const { draft, edit, isDirty } = useDraft(() =>
    entryDraft(firstPlant, entry, notation, isNewPot ? { thresholdG: null } : ownPot),
  );
  const finish = useFormExit(isDirty);
  const saveEntries = useEntrySaving(finish);
  const askToDelete = useLogDeletion(finish);
  const waterField = useRef<Focusable>(null);

  const { plant } = draft;
  const { now, statuses } = useFormStatuses([plant]);
  const { summary } = statuses[0]!;
  const [firstField] = useState(entry ? null : isWeighed(summary) ? 'weight' : 'water');
  const checked = checkEntry(draft, summary.log.pots, notation, now, entry);
  const { fields, isEmpty, amounts, pot, at, input } = checked;
  const advice = useEntryAdvice(draft, checked, statuses[0]!, at, entry);
  const waterMl = fields.waterMl.value ?? null;
  const feed = useWeekFeed(entry ? [] : [{ plant, waterMl }], fields.at.value, draft.isFlush);
  const wantsThreshold = pot.thresholdG === null && Boolean(fields.weightBeforeG.value);

  const done = entry ? `saved${ownPot && !draft.isNewPot ? ' in the same pot' : ''}` : 'logged';
  const how = advice.countsAsFlush ? ' as a flush' : '';
  const logged = amounts && `${plant.name}: ${amountsText(amounts, notation)} ${done}${how}`;
  const save =
    input && !feed.error
      ? () => saveEntries({ inputs: [input], at: input.at, feeds: feed.feeds, logged })
      : undefined;
  const lacksAmounts = isEmpty && !fields.thresholdG.error && !fields.at.error;

  return (
    <Screen
      title={entry ? 'Edit entry' : draft.isNewPot ? 'Repotted' : 'Watering log'}
      context={plant.name}
      actions={
        entry && (
          <IconButton
            label="Delete entry"
            icon="trash-can-outline"
            tone="danger"
            onPress={() => askToDelete(entry)}
          />
        )
      }
      footer={
        <SaveBar
          onSave={save}
          note={feed.note}
          blocker={lacksAmounts ? 'Enter a weight, water or both.' : feed.error}
        />
      }
    >
      <Page>
        <Card>
          <Fields>
            <QuantityField
              label="Weight before"
              quantity="weight"
              look="large"
              autoFocus={firstField === 'weight'}
              value={draft.weight}
              onChange={(weight) => edit({ weight })}
              onNext={() => waterField.current?.focus()}
              error={fields.weightBeforeG.error}
              style={layout.fill}
            />
            <QuantityField
              ref={waterField}
              label="Water amount"
              quantity="water"
              look="large"
              autoFocus={firstField === 'water'}
              value={draft.water}
              onChange={(water) => edit({ water })}
              error={fields.waterMl.error}
              style={layout.fill}
            />
          </Fields>
          <WaterChips
            lastMl={lastAmount(advice.earlier, at)}
            refillMl={advice.refillMl}
            onPick={(water) => edit({ water })}
          />
          <EntryPreview advice={advice} />
          <EntryHints advice={advice} isFlush={draft.isFlush} onChange={edit} />
          <PotFields
            draft={draft}
            pot={pot}
            advice={advice}
            isOpen={wantsThreshold || advice.looksRepotted}
            hasEntries={summary.count > 0}
            onChange={edit}
          />
        </Card>
        <WeekFeed feed={feed} />
        <Card>
          <MomentFields
            value={draft.moment}
            loggedAt={entry?.at}
            error={fields.at.error}
            onChange={(moment) => edit({ moment })}
          />
          <PlantField
            plant={plant}
            onChange={(other) =>
              other.id !== plant.id &&
              edit({ plant: other, threshold: draft.isNewPot ? draft.threshold : null })
            }
          />
          <Field
            label="Note"
            multiline
            value={draft.note}
            onChange={(note) => edit({ note })}
            error={fields.note.error}
          />
        </Card>
      </Page>
    </Screen>
  );
}
