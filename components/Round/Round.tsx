import { useCallback, useState } from 'react';
import { WeekFeed } from '@/components/shared/feeding/WeekFeed';
import { MomentFields } from '@/components/shared/fields/MomentFields';
import { Card } from '@/components/ui/layout';
import { ListPage } from '@/components/ui/Page';
import { SaveBar } from '@/components/ui/SaveBar';
import { Screen } from '@/components/ui/Screen';
import { useListFocus } from '@/components/ui/useListFocus';
import { useDraft } from '@/hooks/useDraft';
import { useEntrySaving } from '@/hooks/useEntrySaving';
import { useFormExit } from '@/hooks/useFormExit';
import { useFormStatuses } from '@/hooks/useFormStatuses';
import { useNotation } from '@/hooks/useNotation';
import { useWeekFeed } from '@/hooks/useWeekFeed';
import { faultIn } from '@/rules/input/checked';
import { readMoment } from '@/rules/input/fields';
import { isWeighed } from '@/rules/watering/entryAdvice';
import { potAt } from '@/rules/watering/pots';
import {
  blankRound,
  checkRound,
  isFlushAt,
  nextField,
  poursOf,
  rowPatch,
  type Column,
  type RoundRow,
} from '@/rules/watering/roundForm';
import type { Plant } from '@/types/records';
import { groupBy, patchById } from '@/utils/lists';
import { count } from '@/utils/wording';
import { FillButtons } from './FillButtons';
import { RoundCard } from './RoundCard';
import { SameForAll } from './SameForAll';

const USUAL_ROW_HEIGHT = 112;

interface RoundProps {
  name: string;
  plants: readonly Plant[];
  showsCrops: boolean;
}

export function Round({ name, plants, showsCrops }: RoundProps) {
  const notation = useNotation();
  const { now, statuses } = useFormStatuses(plants);
  const [weighed, setWeighed] = useState(() => statuses.map(({ summary }) => isWeighed(summary)));
  const [typedId, setTypedId] = useState<string>();
  const [namesakes] = useState(() => groupBy(plants, (plant) => plant.name));
  const { draft, edit, isDirty } = useDraft(() => blankRound(plants));
  const saveEntries = useEntrySaving(useFormExit(isDirty));
  const { listProps, fieldRef, focus } = useListFocus(draft.rows, USUAL_ROW_HEIGHT);

  const moment = readMoment(draft.moment, now);
  const at = moment.value ?? now;
  const { inputs, fault } = checkRound(
    draft.rows,
    (index) => potAt(statuses[index]!.summary.log.pots, at),
    notation,
  );
  const feed = useWeekFeed(poursOf(draft.rows, notation), moment.value);
  const filled = inputs.filter(({ amounts }) => amounts).length;
  const moist = inputs.filter(({ isMoist }) => isMoist).length;

  const change = useCallback(
    (id: string, patch: Partial<RoundRow>) => {
      if (patch.water?.text) setTypedId(id);
      edit(({ rows }) => ({ rows: patchById(rows, id, rowPatch(patch)) }));
    },
    [edit],
  );
  const addWeights = useCallback(() => {
    setWeighed(plants.map(() => true));
    focus(plants[0]!.id, 'weight');
  }, [focus, plants]);
  const moveOn = useCallback(
    (column: Column, index: number) => {
      const next = nextField(weighed, column, index);
      focus(plants[next.index]!.id, next.column);
    },
    [focus, plants, weighed],
  );

  function save() {
    const logs = new Map(statuses.map(({ plant, summary }) => [plant.id, summary.log]));
    const flushes = inputs.filter((input) =>
      isFlushAt(logs.get(input.plant.id)!, at, input),
    ).length;
    const how = flushes > 0 ? `, ${flushes} as a flush` : '';
    const logged = filled > 0 ? `${count(filled, 'plant')} logged${how}` : undefined;
    return saveEntries({ inputs, at: moment.value, feeds: feed.feeds, logged });
  }

  return (
    <Screen
      title="Watering round"
      context={name}
      footer={
        <SaveBar
          onSave={inputs.length > 0 && !moment.error && !feed.error ? save : undefined}
          note={`${filled} of ${count(plants.length, 'plant')}${moist ? `, and ${moist} still moist` : ''}. ${feed.note ?? 'Empty rows are skipped.'}`}
          besideNote={<SameForAll rows={draft.rows} typedId={typedId} edit={edit} />}
          blocker={
            inputs.length === 0 ? 'Enter a weight or water. Empty rows are skipped.' : feed.error
          }
          fault={fault ?? faultIn({ moment }, plants.at(-1)!.id, 'Date and time')}
          onFault={focus}
        />
      }
    >
      <ListPage
        {...listProps}
        // Its rows are whole forms, so only half a screenful is kept on each side.
        windowSize={2}
        data={draft.rows}
        renderItem={({ item, index }) => (
          <RoundCard
            row={item}
            status={statuses[index]!}
            index={index}
            at={at}
            startsCrop={showsCrops && item.plant.cropId !== plants[index - 1]?.cropId}
            hasNamesake={showsCrops && namesakes.get(item.plant.name)!.length > 1}
            autoFocus={index === 0 && !isDirty ? (weighed[0] ? 'weight' : 'water') : undefined}
            isWeighed={weighed[index]!}
            isLast={index === plants.length - 1}
            onChange={change}
            onNext={moveOn}
            fieldRef={fieldRef}
          />
        )}
        ListHeaderComponent={
          <FillButtons
            plants={plants}
            edit={edit}
            onAddWeights={weighed.includes(false) ? addWeights : undefined}
          />
        }
        ListFooterComponent={
          <>
            <WeekFeed feed={feed} />
            <Card>
              <MomentFields
                value={draft.moment}
                error={moment.error}
                onChange={(picked) => edit({ moment: picked })}
              />
            </Card>
          </>
        }
      />
    </Screen>
  );
}
