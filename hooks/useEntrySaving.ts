import { useStore } from 'react-redux';
import type { EntryInput } from '@/redux/changes/waterings';
import { feedLoggedWith } from '@/redux/selectors/records';
import type { RootState } from '@/redux/store';
import { saveEntries } from '@/redux/thunks/waterings';
import type { Feed } from '@/rules/plans/feed';
import { ask } from '@/utils/dialog';
import { capitalise } from '@/utils/wording';
import { usePotQuestion } from './usePotQuestion';
import { useUndoable } from './useUndoable';

interface Saving {
  inputs: readonly EntryInput[];
  /** Null for now, or for the time of the entry that is corrected. */
  at?: number | null;
  /** By plant id. */
  feeds?: ReadonlyMap<string, readonly Feed[]>;
  /** What the toast says of the entries, if there are any. */
  logged?: string;
}

/** Undefined means that the grower cancelled. */
async function askAboutFeed(
  { garden }: RootState,
  { replaces, amounts }: EntryInput,
): Promise<({ hasFeed?: boolean } & Pick<EntryInput, 'withFeed' | 'dropsFeed'>) | undefined> {
  const hasFeed = replaces && feedLoggedWith(garden, replaces).length > 0;
  if (hasFeed && amounts?.isFlush && !replaces.isFlush) {
    const answer = await ask({
      title: 'Was there feed in this flush?',
      message: 'It was logged with feed.',
      choices: [
        { label: 'Delete the feed', dropsFeed: true },
        { label: 'Keep the feed', dropsFeed: false },
      ],
    });
    if (!answer || answer.dropsFeed) return answer;
  }
  if (!hasFeed || replaces.waterMl === amounts?.waterMl) return { hasFeed };
  const hasWater = Boolean(amounts?.waterMl);
  return ask({
    title: 'This water had feed in it',
    message: hasWater
      ? 'The feed can follow your change, at the same strength. Or its amounts stay as they are.'
      : 'The feed can be deleted with the water, or stay by itself.',
    choices: [
      {
        label: `${hasWater ? 'Change' : 'Delete'} the feed too`,
        hasFeed: hasWater,
        withFeed: true,
      },
      { label: 'Only the water', hasFeed: false, withFeed: false },
    ],
  });
}

/** Saves entries with their pots and feed through `run`, with one toast and one Undo for all. */
export function useEntrySaving(run: (write: () => Promise<unknown>) => unknown) {
  const store = useStore<RootState>();
  const askAboutPots = usePotQuestion();
  const undoable = useUndoable();
  return async ({ inputs, at, feeds, logged }: Saving) => {
    const answered = await askAboutPots(
      inputs,
      (input) => ({ ...input, id: input.plant.id }),
      at ?? inputs[0]?.replaces?.at,
    );
    const feed = answered && (await askAboutFeed(store.getState(), inputs[0]!));
    if (!answered || !feed) return;
    const entries = answered.inputs.map((input) => ({
      ...input,
      feed: feeds?.get(input.plant.id),
      withFeed: feed.withFeed,
      dropsFeed: feed.dropsFeed,
    }));
    const { changes, sentences } = answered;
    const isNamed = inputs.length === 1 && logged?.startsWith(`${inputs[0]!.plant.name}:`);
    const fed = feeds?.size || Number(feed.hasFeed ?? 0);
    const some = fed < inputs.filter(({ amounts }) => amounts).length ? `, ${fed}` : '';
    const moist = inputs.filter(({ isMoist }) => isMoist).length;
    const message = [
      ...(logged ? [fed ? `${logged}${some} with feed` : logged] : []),
      ...(moist ? [`${moist} still moist`] : []),
      ...(isNamed ? changes.map(({ text }) => capitalise(text)) : sentences),
    ].join('. ');
    run(() => undoable(saveEntries(entries, at), message));
  };
}
