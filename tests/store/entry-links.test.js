import * as fc from 'fast-check';
import { emptyGarden, withChanges } from '@/db/garden';
import { createMemoryRepository } from '@/db/memoryRepository';
import { feedLoggedWith } from '@/redux/selectors/records';
import { selectLogSummary } from '@/redux/selectors/status';
import { correctFeeding, deleteFeeding, saveFeeding } from '@/redux/thunks/feedings';
import { deleteEntry, saveEntries } from '@/redux/thunks/waterings';
import { momentOf } from '@/rules/input/fields';
import { checkCorrection, correctionOf } from '@/rules/plans/feedCorrection';
import { blankFeeding, checkFeeding, feedWater } from '@/rules/plans/feedForm';
import { checkEntry, entryDraft } from '@/rules/watering/entryForm';
import { potStartedBy } from '@/rules/watering/pots';
import { DAY_MS } from '@/utils/days';
import { gardenChanges, NOW } from '../browser/support/garden';
import { ENGLISH, SEEDED, typed } from '../rules/fixtures';
import { openApp } from '../storage/support/app';
import { feedOf } from '../storage/support/sample';

jest.useFakeTimers({ now: NOW });

const PLANTS = ['A', 'B'];
const FIRST_G = 800;
const GARDEN = withChanges(
  emptyGarden,
  gardenChanges({
    crops: [{ name: 'Pots', plants: PLANTS.map((name) => ({ name, threshold: FIRST_G })) }],
  }),
);

// Few plants and times, so that entries keep meeting in one minute.
const step = fc.record({
  kind: fc.constantFrom(
    'log',
    'log',
    'feed',
    'correct',
    'correct',
    'refeed',
    'unfeed',
    'delete',
    'undo',
  ),
  which: fc.nat(),
  plantId: fc.constantFrom(...PLANTS),
  at: fc.constantFrom(1, 2, 3).map((days) => NOW - days * DAY_MS),
  waterMl: fc.constantFrom(250, 500, 1000),
  withFeed: fc.boolean(),
  withPot: fc.boolean(),
});

const potsOf = (app, id) => selectLogSummary(app.getState(), app.get('plants', id)).log.pots;

/** Through the log's own form, with the fields that the grower touched. */
function entryThunk(app, { plantId, at, waterMl }, { replaces, pot, ...more }) {
  const plant = app.get('plants', plantId);
  const ownPot = replaces && potStartedBy(potsOf(app, replaces.plantId), replaces);
  const opened = entryDraft(plant, replaces, ENGLISH, ownPot);
  const draft = { ...opened, water: typed(String(waterMl)), moment: momentOf(at), ...pot };
  const { input } = checkEntry(draft, potsOf(app, plantId), ENGLISH, NOW, replaces);
  return saveEntries([{ ...input, ...more }], input.at);
}

const placeOf = ({ plantId, at, waterMl }) => ({ plantId, at, waterMl });

// Each gives its thunk, and changes the model: waterings by id, and what has lost its watering.
// `mark` is a number that no other step has, so that each feed and threshold can be told apart.
const STEPS = {
  log(app, model, chosen, mark) {
    const { withFeed, withPot } = chosen;
    model.waterings.added = {
      ...placeOf(chosen),
      feeds: withFeed ? [mark] : [],
      potG: withPot ? mark : null,
    };
    return entryThunk(app, chosen, {
      feed: withFeed ? feedOf('Grow', mark) : undefined,
      pot: withPot && { isNewPot: true, threshold: typed(String(mark)) },
    });
  },

  feed(app, model, chosen, mark) {
    const { plantId, at, waterMl } = chosen;
    const entries = app.list('waterings').filter((entry) => entry.plantId === plantId);
    const draft = { ...blankFeeding(plantId), water: typed(String(waterMl)) };
    const rows = feedWater(draft, [{ plant: app.get('plants', plantId), entries }], at, ENGLISH);
    const line = { product: 'Kelp', unit: 'ml', inTeaspoons: false, typed: typed(String(mark)) };
    const { feedings } = checkFeeding([line], rows, true, ENGLISH);
    const id = rows[0].wateringId ?? 'added';
    (model.waterings[id] ??= { ...placeOf(chosen), feeds: [], potG: null }).feeds.push(mark);
    return saveFeeding({ feedings, logsWater: true, at });
  },

  correct(app, model, chosen, _, replaces) {
    const own = model.waterings[replaces.id];
    const isSamePot = own.potG && chosen.which % 5 === 0;
    if (chosen.withFeed)
      own.feeds = own.feeds.map((amount) => (amount * chosen.waterMl) / own.waterMl);
    Object.assign(own, placeOf(chosen), isSamePot && { potG: null });
    const pot = isSamePot && { isNewPot: false, threshold: null };
    return entryThunk(app, chosen, { replaces, pot, withFeed: chosen.withFeed });
  },

  refeed(app, model, { at, waterMl }, mark, watering) {
    const [feeding] = feedLoggedWith(app.getState().garden, watering);
    if (!feeding) return undefined;
    const own = Object.assign(model.waterings[watering.id], { at, waterMl });
    own.feeds[own.feeds.indexOf(feeding.products[0].amount)] = mark;
    const opened = correctionOf(feeding, app.list('products'), ENGLISH);
    const lines = [{ ...opened.lines[0], typed: typed(String(mark)) }];
    const draft = { ...opened, lines, water: typed(String(waterMl)), moment: momentOf(at) };
    return correctFeeding(feeding, checkCorrection(draft, feeding, ENGLISH, NOW).input);
  },

  unfeed(app, model, _, __, watering) {
    const [feeding] = feedLoggedWith(app.getState().garden, watering);
    const { feeds } = model.waterings[watering.id];
    if (feeding) feeds.splice(feeds.indexOf(feeding.products[0].amount), 1);
    return feeding && deleteFeeding(feeding);
  },

  delete(app, model, { withFeed }, _, entry) {
    const { feeds, potG, ...place } = model.waterings[entry.id];
    delete model.waterings[entry.id];
    if (!withFeed) model.looseFeeds.push(...feeds.map((amount) => ({ ...place, amount })));
    if (potG) model.loosePots.push({ plantId: place.plantId, at: place.at, potG });
    return deleteEntry(entry, withFeed);
  },
};

/** Every feed and pot as a line that names its watering, if it has one. */
const modelLines = ({ waterings, looseFeeds, loosePots }) => {
  const owned = Object.entries(waterings).map(([id, own]) => ({ id, ...own }));
  const feeds = owned.flatMap(({ feeds: amounts, ...own }) =>
    amounts.map((amount) => ({ ...own, amount })),
  );
  return [
    ...owned.map(({ id, plantId, at, waterMl }) => ['water', id, plantId, at, waterMl]),
    ...[...feeds, ...looseFeeds].map((one) => [
      'feed',
      one.id,
      one.plantId,
      one.at,
      one.waterMl,
      one.amount,
    ]),
    ...[...owned.filter(({ potG }) => potG), ...loosePots].map((one) => [
      'pot',
      one.id,
      one.plantId,
      one.at,
      one.potG,
    ]),
    ...PLANTS.map((plantId) => ['pot', null, plantId, -Infinity, FIRST_G]),
  ];
};

const storedLines = (app) => [
  ...app
    .list('waterings')
    .map(({ id, plantId, at, waterMl }) => ['water', id, plantId, at, waterMl]),
  ...app
    .list('feedings')
    .map((one) => [
      'feed',
      one.wateringId,
      one.plantId,
      one.at,
      one.waterMl,
      one.products[0].amount,
    ]),
  ...PLANTS.flatMap((id) =>
    potsOf(app, id).map((pot) => ['pot', pot.entryId, id, pot.from, pot.thresholdG]),
  ),
];

const sorted = (lines) => lines.map((line) => line.join()).sort();

test('after any run of logs, corrections, moves, deletions and undos, each watering has exactly its own feed and repot', () =>
  fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 4, maxLength: 16 }), async (steps) => {
      const app = await openApp({}, createMemoryRepository(GARDEN));
      const undos = [];
      let model = { waterings: {}, looseFeeds: [], loosePots: [] };
      for (const [index, chosen] of steps.entries()) {
        const known = Object.keys(model.waterings);
        const watering = app.get('waterings', known[chosen.which % known.length]);
        if (chosen.kind === 'undo' && undos.length > 0) {
          const [undo, earlier] = undos.pop();
          await app.dispatch(undo);
          model = earlier;
        } else {
          const next = JSON.parse(JSON.stringify(model));
          const run = (watering && STEPS[chosen.kind]) || STEPS.log;
          const thunk = run(app, next, chosen, 101 + 2 * index, watering);
          if (thunk) undos.push([await app.dispatch(thunk), model]);
          const added = app.list('waterings').find(({ id }) => !known.includes(id));
          if (added) next.waterings[added.id] = next.waterings.added;
          delete next.waterings.added;
          model = next;
        }
        expect(sorted(storedLines(app))).toEqual(sorted(modelLines(model)));
      }
    }),
    { ...SEEDED, numRuns: 200 },
  ));
