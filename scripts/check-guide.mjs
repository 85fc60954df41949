// Compares the bundled guide with public plant data. docs/guide-data.md describes the method.
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';

const FILES = ['species-names.csv', 'species-ph.csv', 'species-toxic.csv'];

// The guide's name, and the synonym that the public files use for it.
const SYNONYMS = {
  'solanum lycopersicum': 'lycopersicon esculentum',
  'salvia rosmarinus': 'rosmarinus officinalis',
  'citrus japonica': 'fortunella japonica',
  'citrus aurantiifolia': 'citrus aurantifolia',
  'luffa aegyptiaca': 'luffa cylindrica',
  'selenicereus undatus': 'hylocereus undatus',
  'dracaena trifasciata': 'sansevieria trifasciata',
  'streptocarpus ionanthus': 'saintpaulia ionantha',
  'petunia atkinsiana': 'petunia hybrida',
  'yucca gigantea': 'yucca elephantipes',
  'matricaria chamomilla': 'matricaria recutita',
};

const readCsv = (path) => Papa.parse(readFileSync(path, 'utf8').trim(), { header: true }).data;

const normalize = (name) =>
  name
    .toLowerCase()
    .replace(/×|\bx /g, '')
    .replace(/\s+/g, ' ')
    .trim();
const binomial = (name) => normalize(name).split(' ').slice(0, 2).join(' ');
const unique = (values) => [...new Set(values)];

function indexRow(row) {
  return {
    ...row,
    common: normalize(row.common_name ?? ''),
    // A bare genus, such as "Prunus" or "Prunus spp.", names no species.
    species: row.scientific_name
      .split(',')
      .map(binomial)
      .filter((name) => /^\S+ [a-z-]+$/.test(name)),
  };
}

function indexEntry(entry) {
  const species = binomial(entry.scientificName);
  return {
    ...entry,
    // "Eggplant (aubergine)" is looked up under both names.
    commonNames: entry.commonName.split(/[()]/).map(normalize).filter(Boolean),
    species: [species, SYNONYMS[species]],
  };
}

const isSameSpecies = (entry, row) => row.species.some((name) => entry.species.includes(name));
const hasCommonName = (entry, row) => entry.commonNames.includes(row.common);

// Each check returns null where the data is silent, and otherwise what it found.
function checkName(entry, names, phRows) {
  const named = names.filter((row) => row.species.length > 0 && hasCommonName(entry, row));
  if (named.length === 0) {
    return [...names, ...phRows].some((row) => isSameSpecies(entry, row)) ? { agrees: true } : null;
  }
  return {
    agrees: named.some((row) => isSameSpecies(entry, row)),
    ours: entry.scientificName,
    theirs: unique(named.map((row) => row.scientific_name)).join('; '),
  };
}

function checkTitle(entry, names) {
  const titles = names
    .filter((row) => row.wikipedia_title)
    .filter((row) => hasCommonName(entry, row) || isSameSpecies(entry, row))
    .map((row) => decodeURIComponent(row.wikipedia_title));
  if (titles.length === 0) return null;
  return {
    agrees: titles.includes(entry.wikipediaTitle),
    ours: entry.wikipediaTitle,
    theirs: unique(titles).join('; '),
  };
}

// EcoCrop comes before USDA, and the exact variety before the rest of its species.
function findPhRow(entry, phRows) {
  const rows = phRows.filter((row) => row.ph_abs_min && isSameSpecies(entry, row));
  const ecocrop = rows.filter((row) => row.source === 'ecocrop');
  const best = ecocrop.length > 0 ? ecocrop : rows;
  const name = normalize(entry.scientificName);
  return best.find((row) => normalize(row.scientific_name) === name) ?? best[0];
}

function checkPh(entry, phRows, kind, compare) {
  const row = findPhRow(entry, phRows);
  if (!row?.[`ph_${kind}_min`]) return null;
  const [ours, low, high] = entry.soilText.match(/pH (\d\.\d)–(\d\.\d)/);
  const [min, max] = [Number(row[`ph_${kind}_min`]), Number(row[`ph_${kind}_max`])];
  return {
    agrees: compare(Number(low), Number(high), min, max),
    ours,
    theirs: `${min}–${max} (${row.source})`,
  };
}

function checkPoison(entry, toxicRows) {
  const row = toxicRows.find(({ key }) => key === entry.key);
  if (!row) return null;
  return { agrees: entry.poison !== null, ours: 'no warning', theirs: `a ${row.match} match` };
}

const liesWithin = (low, high, min, max) => low >= min && high <= max;
const overlaps = (low, high, min, max) => low <= max && high >= min;

const folder = process.argv[2];
if (!folder || !FILES.every((file) => existsSync(join(folder, file)))) {
  console.error(`Usage: npm run check:guide -- <folder with ${FILES.join(', ')}>`);
  process.exit(2);
}

const [names, phRows, toxicRows] = FILES.map((file) => readCsv(join(folder, file)).map(indexRow));
const guide = JSON.parse(
  readFileSync(new URL('../assets/guide/species.json', import.meta.url), 'utf8'),
).map(indexEntry);

const checks = {
  'Scientific names': (entry) => checkName(entry, names, phRows),
  'Wikipedia titles': (entry) => checkTitle(entry, names),
  'pH within the tolerated range': (entry) => checkPh(entry, phRows, 'abs', liesWithin),
  'pH overlaps the best range': (entry) => checkPh(entry, phRows, 'opt', overlaps),
  'Poison warnings': (entry) => checkPoison(entry, toxicRows),
};

for (const [label, check] of Object.entries(checks)) {
  const covered = guide.map((entry) => ({ entry, ...check(entry) })).filter((r) => 'agrees' in r);
  const differing = covered.filter((result) => !result.agrees);
  const agreeing = covered.length - differing.length;
  console.log(`${label}: ${covered.length} of ${guide.length} covered, ${agreeing} agree`);
  for (const { entry, ours, theirs } of differing) {
    console.log(`  ${entry.commonName}: ${ours} here, ${theirs} there`);
  }
}
