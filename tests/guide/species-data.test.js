import { spawnSync } from 'node:child_process';

import species from '@/assets/guide/species.json';
import deficiencies from '@/guide-source/deficiencies.json';
import profiles from '@/guide-source/profiles.json';
import cacti from '@/guide-source/species/cacti.json';
import ferns from '@/guide-source/species/ferns.json';
import orchids from '@/guide-source/species/orchids.json';
import succulents from '@/guide-source/species/succulents.json';

const MAX_PPM = 250;
const MAX_PPM_SENSITIVE = 100;
const MAX_PPM_SEEDLING = 50;
const WEEKS = Array.from({ length: 52 }, (_, index) => index + 1);
const NPK = / (\d+(?:\.\d+)?)-\d+(?:\.\d+)?-\d+(?:\.\d+)?$/;

const sensitiveKeys = new Set([...cacti, ...ferns, ...orchids, ...succulents].map((s) => s.key));
const text = expect.stringMatching(/^\S(.*\S)?$/);

const nitrogenPpm = ({ product, dosePerL }) => dosePerL * Number(product.match(NPK)[1]) * 10;
const activeRows = (rows, week) => rows.filter((r) => r.weekFrom <= week && week <= r.weekTo);
const weeklyNitrogen = (rows) =>
  WEEKS.map((week) => activeRows(rows, week).reduce((sum, row) => sum + nitrogenPpm(row), 0));
const duplicates = (values) => values.filter((value, index) => values.indexOf(value) !== index);

describe('the guide', () => {
  it('is what the source builds', () => {
    const check = spawnSync(process.execPath, ['scripts/build-guide.mjs', '--check']);
    expect({ status: check.status, error: String(check.stderr) }).toEqual({ status: 0, error: '' });
  });

  it('holds at least 220 species, not counting varieties', () => {
    const binomials = species.map((s) => s.scientificName.replace('× ', '').split(' ', 2).join());
    expect(new Set(binomials).size).toBeGreaterThanOrEqual(220);
  });

  it.each(['key', 'commonName', 'soilText'])('repeats no %s', (field) => {
    expect(duplicates(species.map((s) => s[field].toLowerCase()))).toEqual([]);
  });

  it('is sorted by common name', () => {
    const names = species.map((s) => s.commonName);
    expect(names).toEqual([...names].sort((a, b) => a.localeCompare(b, 'en')));
  });

  it.each([
    ['tomato', 'Tomato'],
    ['basil', 'Basil'],
    ['monstera', 'Monstera'],
  ])('has %s', (key, commonName) => {
    expect(species.find((s) => s.key === key)).toMatchObject({ commonName });
  });

  it('gives no feed to germinating seed', () => {
    const sown = Object.values(profiles).filter((profile) => profile.weekOne === 'sowing');
    expect(sown).not.toEqual([]);
    expect(sown.flatMap((profile) => activeRows(profile.rows, 1))).toEqual([]);
  });

  it('names no dose in a remedy that is too strong for the most sensitive plants', () => {
    const doses = Object.values(deficiencies).flatMap(({ remedy }) =>
      [...remedy.matchAll(/( [\d.]+-[\d.]+-[\d.]+) at ([\d.]+) g\/L/g)].map(([, product, dose]) =>
        nitrogenPpm({ product, dosePerL: Number(dose) }),
      ),
    );
    expect(doses).not.toEqual([]);
    expect(Math.max(...doses)).toBeLessThanOrEqual(MAX_PPM_SENSITIVE);
  });
});

describe.each(species)('$commonName', (entry) => {
  const plan = entry.standardPlan;

  it('has the shape of a guide entry', () => {
    expect(entry).toEqual({
      key: expect.stringMatching(/^[a-z]+(-[a-z]+)*$/),
      commonName: expect.stringMatching(/^\S.{0,49}$/),
      scientificName: expect.stringMatching(/^[A-Z][a-z]+ (× )?[a-z-]+( (var|subsp)\. [a-z]+)?$/),
      wikipediaTitle: expect.stringMatching(/^[A-Z][^\s%#?/]+$/),
      soilText: text,
      dryText: text,
      deficiencies: entry.deficiencies.map(() => ({ nutrient: text, symptom: text, remedy: text })),
      growth: ['spring', 'autumn'].find((season) => season === entry.growth) ?? null,
      standardPlan: plan.map(() => ({
        product: expect.stringMatching(NPK),
        period: 'cropWeeks',
        phaseName: null,
        inTeaspoons: false,
        weekFrom: expect.any(Number),
        weekTo: expect.any(Number),
        dosePerL: expect.any(Number),
        // The nitrogen sums below hold only for dry feeds.
        unit: 'g',
      })),
    });
  });

  it('gives one plausible pH range', () => {
    const ranges = [...entry.soilText.matchAll(/pH (\d\.\d)–(\d\.\d)/g)];
    expect(ranges).toHaveLength(1);
    const [, low, high] = ranges[0].map(Number);
    expect(low).toBeGreaterThanOrEqual(4);
    expect(high).toBeGreaterThan(low);
    expect(high).toBeLessThanOrEqual(8.5);
  });

  it('covers at least three different nutrients', () => {
    expect(entry.deficiencies.length).toBeGreaterThanOrEqual(3);
    expect(duplicates(entry.deficiencies.map((d) => d.nutrient))).toEqual([]);
  });

  it('has a plan of one to three products, with valid rows that never overlap', () => {
    expect([1, 2, 3]).toContain(new Set(plan.map((row) => row.product)).size);
    for (const { weekFrom, weekTo, dosePerL } of plan) {
      expect(WEEKS).toEqual(expect.arrayContaining([weekFrom, weekTo]));
      expect(weekFrom).toBeLessThanOrEqual(weekTo);
      expect(dosePerL).toBeGreaterThan(0);
      expect(dosePerL).toBe(Number(dosePerL.toFixed(2)));
    }
    const overlaps = WEEKS.flatMap((w) => duplicates(activeRows(plan, w).map((r) => r.product)));
    expect(overlaps).toEqual([]);
  });

  it('starts at seedling strength and stays within its nitrogen limit', () => {
    const ppm = weeklyNitrogen(plan);
    const limit = sensitiveKeys.has(entry.key) ? MAX_PPM_SENSITIVE : MAX_PPM;
    expect(ppm.find((value) => value > 0)).toBeLessThanOrEqual(MAX_PPM_SEEDLING);
    expect(Math.max(...ppm)).toBeLessThanOrEqual(limit);
  });
});
