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
import { readMoment } from '@/rules/input/fields';
import { isWeighed } from '@/rules/watering/entryAdvice';
import { potAt } from '@/rules/watering/pots';
import {
  blankRound,
  checkRound,
  nextField,
  poursOf,
  type Column,
  type RoundRow,
} from '@/rules/watering/roundForm';
import type { Plant } from '@/types/records';
import { groupBy, patchById } from '@/utils/lists';
import { count } from '@/utils/wording';
import { FillButtons } from './FillButtons';
import { RoundCard } from './RoundCard';

const USUAL_ROW_HEIGHT = 118;

interface RoundProps {
  name: string;
  plants: readonly Plant[];
  showsCrops: boolean;
}

export function Round({ name, plants, showsCrops }: RoundProps) {
  const notation = useNotation();
  const { now, statuses } = useFormStatuses(plants);
  const [weighed] = useState(() => statuses.map(({ summary }) => isWeighed(summary)));
  const [namesakes] = useState(() => groupBy(plants, (plant) => plant.name));
  const { draft, edit, isDirty } = useDraft(() => blankRound(plants));
  const saveEntries = useEntrySaving(useFormExit(isDirty));
  const { listProps, fieldRef, focus } = useListFocus(draft.rows, USUAL_ROW_HEIGHT);

  const moment = readMoment(draft.moment, now);
  const at = moment.value ?? now;
  const inputs = checkRound(
    draft.rows,
    (index) => potAt(statuses[index]!.summary.log.pots, at),
    notation,
  );
  const feed = useWeekFeed(poursOf(draft.rows, notation), moment.value);
  const filled = inputs?.filter(({ amounts }) => amounts).length ?? 0;

  const change = useCallback(
    (id: string, patch: Partial<RoundRow>) =>
      edit(({ rows }) => ({ rows: patchById(rows, id, patch) })),
    [edit],
  );
  const moveOn = useCallback(
    (column: Column, index: number) => {
      const next = nextField(weighed, column, index);
      focus(plants[next.index]!.id, next.column);
    },
    [focus, plants, weighed],
  );

  const logged = filled > 0 ? `${count(filled, 'plant')} logged` : undefined;
  const save =
    inputs?.length && !moment.error && !feed.error
      ? () => saveEntries({ inputs, at: moment.value, feeds: feed.feeds, logged })
      : undefined;

  return (
    <Screen
      title="Watering round"
      context={name}
      footer={
        <SaveBar
          onSave={save}
          note={`${filled} of ${count(plants.length, 'plant')}. ${feed.note ?? 'Empty rows are skipped.'}`}
          blocker={
            inputs?.length === 0 ? 'Enter a weight or water. Empty rows are skipped.' : feed.error
          }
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
            isLast={index === plants.length - 1}
            onChange={change}
            onNext={moveOn}
            fieldRef={fieldRef}
          />
        )}
        ListHeaderComponent={<FillButtons plants={plants} edit={edit} />}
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
