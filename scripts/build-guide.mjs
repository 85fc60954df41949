// Builds the bundled guide from guide-source/. With --check, only says whether it is up to date.
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';

const SOURCE = new URL('../guide-source/', import.meta.url);
const OUTPUT = new URL('../assets/guide/', import.meta.url);

// Each file in species/, and the group that it holds.
const GROUPS = {
  bromeliads: 'Bromeliad',
  cacti: 'Cactus',
  ferns: 'Fern',
  flowers: 'Flower',
  fruit: 'Fruit',
  herbs: 'Herb',
  houseplants: 'Houseplant',
  orchids: 'Orchid',
  shrubs: 'Shrub, tree or climber',
  succulents: 'Succulent',
  vegetables: 'Vegetable',
};

const readSource = (path) => JSON.parse(readFileSync(new URL(path, SOURCE), 'utf8'));

const profiles = readSource('profiles.json');
const deficiencies = readSource('deficiencies.json');
const dryness = readSource('dryness.json');
const poisons = readSource('poisons.json');

function lookUp(library, id, species) {
  if (!Object.hasOwn(library, id)) throw new Error(`${species.key} refers to unknown "${id}"`);
  return library[id];
}

function growthOf(species, profile) {
  if (profile.weekOne !== 'new growth') return null;
  return species.winterGrower ? 'autumn' : 'spring';
}

function toGuideEntry(species, group) {
  const profile = lookUp(profiles, species.profile, species);
  return {
    key: species.key,
    commonName: species.commonName,
    scientificName: species.scientificName,
    otherNames: species.otherNames,
    group,
    wikipediaTitle: species.wikipediaTitle,
    soilText: species.soilText,
    dryText: lookUp(dryness, species.dryness, species).text,
    poison: species.poison ? lookUp(poisons, species.poison, species) : null,
    deficiencies: species.deficiencies.map((id) => lookUp(deficiencies, id, species)),
    growth: growthOf(species, profile),
    standardPlan: profile.rows.map(({ product, ...row }) => ({
      product,
      period: 'cropWeeks',
      phaseName: null,
      ...row,
      inTeaspoons: false,
    })),
  };
}

const sources = Object.entries(GROUPS)
  .flatMap(([file, group]) => readSource(`species/${file}.json`).map((species) => [species, group]))
  .sort(([a], [b]) => a.commonName.localeCompare(b.commonName, 'en'));

const lists = {
  'species.json': sources.map(([species, group]) => toGuideEntry(species, group)),
  'first-checks.json': sources.map(([one]) => [one.key, dryness[one.dryness].firstCheckDays]),
};

for (const [name, list] of Object.entries(lists)) {
  const file = new URL(name, OUTPUT);
  // One species a line, so that a diff shows which ones changed.
  const built = `[\n${list.map((entry) => JSON.stringify(entry)).join(',\n')}\n]\n`;
  if (!process.argv.includes('--check')) {
    mkdirSync(OUTPUT, { recursive: true });
    writeFileSync(file, built);
    console.log(`Wrote ${list.length} entries to ${name}.`);
  } else if (!existsSync(file) || readFileSync(file, 'utf8') !== built) {
    console.error(`assets/guide/${name} is out of date. Run: npm run build:guide`);
    process.exitCode = 1;
  }
}
