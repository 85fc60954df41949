import { useCallback, useState } from 'react';
import { MomentFields } from '@/components/shared/fields/MomentFields';
import { Button } from '@/components/ui/Button';
import type { Focusable } from '@/components/ui/Field';
import { Card } from '@/components/ui/layout';
import { ListPage } from '@/components/ui/Page';
import { SaveBar } from '@/components/ui/SaveBar';
import { Screen } from '@/components/ui/Screen';
import { useDraft } from '@/hooks/useDraft';
import { useFormExit } from '@/hooks/useFormExit';
import { useNotation } from '@/hooks/useNotation';
import { useOpeningState, useSelect } from '@/hooks/useStore';
import { useUndoable } from '@/hooks/useUndoable';
import { selectNow } from '@/redux/selectors/records';
import { selectPot } from '@/redux/selectors/status';
import { saveEntries } from '@/redux/thunks/waterings';
import { readMoment } from '@/rules/input/fields';
import { blankRound, checkRound, withLastAmounts, type RoundRow } from '@/rules/watering/roundForm';
import type { Plant } from '@/types/records';
import { patchById } from '@/utils/lists';
import { count } from '@/utils/wording';
import { RoundCard, type Column } from './RoundCard';

export function Round({ name, plants }: { name: string; plants: readonly Plant[] }) {
  const notation = useNotation();
  const now = useSelect(selectNow);
  const undoable = useUndoable();
  const pots = useOpeningState((state) => plants.map((plant) => selectPot(state, plant)));
  const { draft, edit, isDirty } = useDraft(() => blankRound(plants, notation));
  const finish = useFormExit(isDirty);
  const [fields] = useState(() => new Map<string, Focusable | null>());

  const at = readMoment(draft.moment, now);
  const inputs = checkRound(draft.rows, notation);
  const lastAmounts = pots.map((pot) => pot.lastWatering?.waterMl ?? null);
  const firstColumn = pots.some((pot) => pot.lastWeighing || pot.thresholdG) ? 'weight' : 'water';

  const change = useCallback(
    (id: string, patch: Partial<RoundRow>) =>
      edit(({ rows }) => ({ rows: patchById(rows, id, patch) })),
    [edit],
  );
  const register = useCallback(
    (column: Column, index: number, field: Focusable | null) =>
      void fields.set(`${column} ${index}`, field),
    [fields],
  );
  // Down the column, and from the last weight to the first water.
  const moveOn = useCallback(
    (column: Column, index: number) =>
      fields.get(index + 1 < plants.length ? `${column} ${index + 1}` : 'water 0')?.focus(),
    [fields, plants.length],
  );

  const save =
    inputs?.length && at.error === undefined
      ? () =>
          finish(() =>
            undoable(saveEntries(inputs, at.value), `${count(inputs.length, 'plant')} logged`),
          )
      : undefined;

  return (
    <Screen
      title="Watering round"
      context={name}
      footer={
        <SaveBar
          onSave={save}
          note={`${inputs?.length} of ${count(plants.length, 'plant')}. Empty rows are skipped.`}
          blocker={
            inputs?.length === 0 ? 'Enter a weight or water. Empty rows are skipped.' : undefined
          }
        />
      }
    >
      <ListPage
        data={draft.rows}
        initialNumToRender={6}
        renderItem={({ item, index }) => (
          <RoundCard
            row={item}
            index={index}
            at={at.value ?? undefined}
            autoFocus={index === 0 && !isDirty ? firstColumn : undefined}
            isLast={index === plants.length - 1}
            onChange={change}
            onNext={moveOn}
            register={register}
          />
        )}
        ListHeaderComponent={
          lastAmounts.some(Boolean) ? (
            <Button
              label="Fill in last amounts"
              icon="history"
              onPress={() => edit({ rows: withLastAmounts(draft.rows, lastAmounts, notation) })}
            />
          ) : null
        }
        ListFooterComponent={
          <Card>
            <MomentFields
              value={draft.moment}
              error={at.error}
              onChange={(moment) => edit({ moment })}
            />
          </Card>
        }
      />
    </Screen>
  );
}
