// Builds the bundled guide from guide-source/. With --check, only says whether it is up to date.
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';

const SOURCE = new URL('../guide-source/', import.meta.url);
const OUTPUT = new URL('../assets/guide/species.json', import.meta.url);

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
    dryText: lookUp(dryness, species.dryness, species),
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

const entries = Object.entries(GROUPS)
  .flatMap(([file, group]) =>
    readSource(`species/${file}.json`).map((species) => toGuideEntry(species, group)),
  )
  .sort((a, b) => a.commonName.localeCompare(b.commonName, 'en'));

// One species a line, so that a diff shows which ones changed.
const built = `[\n${entries.map((entry) => JSON.stringify(entry)).join(',\n')}\n]\n`;

if (!process.argv.includes('--check')) {
  mkdirSync(new URL('.', OUTPUT), { recursive: true });
  writeFileSync(OUTPUT, built);
  console.log(`Wrote ${entries.length} guide entries.`);
} else if (existsSync(OUTPUT) && readFileSync(OUTPUT, 'utf8') === built) {
  console.log('The guide is up to date.');
} else {
  console.error('assets/guide/species.json is out of date. Run: npm run build:guide');
  process.exitCode = 1;
}
