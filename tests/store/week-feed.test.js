import { ticked } from '@/redux/clockSlice';
import { selectCropFeeds, selectFeedState, selectUpcoming } from '@/redux/selectors/feeding';
import { saveFeeding } from '@/redux/thunks/feedings';
import { savePlan } from '@/redux/thunks/plans';
import { cansFor, switchedAll, weekFeed } from '@/rules/plans/weekFeed';
import { instantOf } from '@/utils/days';
import { doseRow, feeding, NOW, openSample } from '../storage/support/sample';

// The sample's weeks start on Mondays, and its plan gives Grow and Bloom. 20 May is a Wednesday.
jest.useFakeTimers({ now: NOW });

const HERBS = ['basil', 'mint', 'sage'];
const BOTH = ['Grow', 'Bloom'];

let app;
beforeEach(async () => {
  app = await openSample();
  for (const { id } of app.list('feedings')) await app.repository.remove('feedings', id);
});

const inMay = (date) => instantOf(`2026-05-${date}`, '10:00');

async function feed(date, plantIds, products = BOTH) {
  for (const product of products) {
    await app.dispatch(saveFeeding({ ...feeding(app, plantIds, product, 1), at: inMay(date) }));
  }
}

function stateOn(date) {
  app.dispatch(ticked(inMay(date)));
  return app.getState();
}

const textOn = (date, day) =>
  selectFeedState(stateOn(date), app.get('crops', 'herbs'), undefined, day).text;

// prettier-ignore
test.each([
  [22, [], 'Feed due'],
  [22, [[19, HERBS]], 'Fed on Tuesday'],
  [22, [[19, HERBS], [22, ['mint']]], 'Fed today'],
  [22, [[19, ['basil', 'sage']]], 'Feed due for mint'],
  [22, [[19, HERBS, ['Grow']]], 'Bloom due'],
  [22, [[19, HERBS, ['Grow']], [20, ['basil'], ['Bloom']]], 'Bloom due for mint and sage'],
  [22, [[21, HERBS, ['pH Down']]], 'Feed due'],
  [18, [[17, HERBS]], 'Fed on Sunday. Next from Wednesday'],
  [19, [[17, HERBS]], 'Fed on Sunday. Next from Wednesday'],
  [20, [[17, HERBS]], 'Feed due'],
  [18, [[17, HERBS, ['pH Down']]], 'Feed due'],
  [22, [[23, HERBS]], 'Feed due'],
])('on %i May, after %j, the crop reads "%s"', async (date, feedings, text) => {
  for (const given of feedings) await feed(...given);
  expect(textOn(date)).toBe(text);
});

test('a log dated earlier in a week that was fed says so', async () => {
  await feed(14, HERBS);
  expect(textOn(22, '2026-05-12')).toBe('Fed on 14 May');
});

// prettier-ignore
test.each([
  ['both products', [18, BOTH], '2026-05-19', true, BOTH],
  ['one of them', [18, ['Grow']], '2026-05-19', false, ['Bloom']],
  ['pH Down alone', [18, ['pH Down']], '2026-05-19', false, BOTH],
  ['last week’s feed', [17, BOTH], '2026-05-20', false, BOTH],
])('the timeline’s week after %s', async (_, [date, products], day, isGiven, shown) => {
  await feed(date, ['mint'], products);
  const [next] = selectUpcoming(stateOn(19), app.get('plants', 'mint'));
  expect(next).toMatchObject({ day, feeding: { isGiven, doses: shown.map((product) => ({ product })) } });
});

describe('with this week’s feed', () => {
  /** `isOn` is the form's one switch, which may be untouched. */
  function round(waters, isOn) {
    const pours = Object.entries(waters).map(([id, waterMl]) => ({
      plant: app.get('plants', id),
      waterMl,
    }));
    const crops = selectCropFeeds(stateOn(20), pours);
    const result = weekFeed(crops, pours, isOn === undefined ? {} : switchedAll(crops, isOn));
    const amounts = [...result.feeds].map(([id, given]) =>
      [id, ...given.map(({ amount }) => amount)].join(' '),
    );
    return {
      ...result,
      amounts,
      leftOut: result.crops.flatMap(({ leftOut }) => leftOut.map(({ id }) => id)),
    };
  }

  const feedAlways = (rows) =>
    app.dispatch(
      savePlan({ ...app.get('plans', 'summer'), feeds: 'everyWatering' }, rows, [
        { cropId: 'herbs' },
      ]),
    );

  test('each plant gets only what it is due, in its own water', async () => {
    await feed(19, ['basil']);
    await feed(19, ['mint'], ['Grow']);
    const { amounts, leftOut, crops } = round({ basil: 100, mint: 300, sage: 500 }, true);
    expect([amounts, leftOut]).toEqual([['mint 0.3', 'sage 1 0.5'], ['basil']]);
    expect(cansFor(crops)).toMatchObject([
      { names: 'mint', waterMl: 300 },
      { names: 'sage', waterMl: 500 },
    ]);
  });

  test('fed plants get none while the one that is due has no water', async () => {
    await feed(19, ['basil', 'mint']);
    expect(round({ basil: 100, mint: 300, sage: null }, true)).toMatchObject({
      amounts: [],
      note: 'No feed is due for these plants.',
    });
  });

  test('where nothing is due, all of it is given as a second feed', async () => {
    await feed(19, ['basil']);
    expect(round({ basil: 100 }, true)).toMatchObject({
      amounts: ['basil 0.2 0.1'],
      note: 'With a second feed for 1 plant.',
    });
  });

  test('a crop that has had it is left out beside one that has not', async () => {
    await feed(19, ['roma']);
    expect(round({ basil: 100, roma: 100 }, true).amounts).toEqual(['basil 0.2 0.1']);
  });

  test('crops with the same doses share a can', () => {
    const { crops } = round({ basil: 100, roma: 800 }, true);
    expect(cansFor(crops)).toMatchObject([{ names: 'Herbs and Tomatoes', waterMl: 900 }]);
  });

  test('it goes in unasked, and in full, only on a plan for every watering', async () => {
    await feed(19, ['basil']);
    expect(round({ basil: 100, mint: 300 }).amounts).toEqual([]);
    await feedAlways([doseRow('Grow', 2)]);
    expect(round({ basil: 100, mint: 300, sage: null }).amounts).toEqual(['basil 0.2', 'mint 0.6']);
    expect(round({ basil: 100 }, false).amounts).toEqual([]);
  });

  test('it is refused past the limit of one feeding', async () => {
    await feedAlways([doseRow('Grow', 1000)]);
    expect(round({ basil: 5001 }).error).toMatch(/too much Grow/);
  });
});
