// Lays the grower's choices over a chart, and says what is still to be asked.
import { shortened } from './cells';
import type { ChartLine } from './chartLines';
import { firstOf, halvesOf, OUNCES, USUAL_UNITS, type ChartUnit } from './chartUnits';
import type { Way } from './orientation';
import { settleParts, type PartChoices } from './partChoices';
import type { Chart } from './readChart';

/** Lines and parts go by their place in the chart. */
export interface ChartChoices {
  stagesRun?: Way;
  /** For the lines that lack a unit. */
  answer?: ChartUnit;
  lines: Record<number, { isTicked?: boolean; unit?: ChartUnit }>;
  parts: PartChoices;
}

export const NO_CHOICES: ChartChoices = { lines: {}, parts: {} };

export const dosesOf = (lines: readonly ChartLine[]) =>
  lines.flatMap(({ doses }) => [...doses.values()]);

export const lacksUnit = (line: ChartLine, half?: keyof ChartUnit) =>
  dosesOf([line]).some((dose) => (half ? !dose[half] : !dose.measure || !dose.water));

function withUnit(line: ChartLine, chosen: ChartUnit | undefined, usual: ChartUnit) {
  const doses = dosesOf([line]);
  // A choice is for the whole line, so "1 tsp" beside "1 tbsp" keeps its own measure.
  const differs = (half: keyof ChartUnit) =>
    doses.some((dose) => dose[half]?.label !== doses[0]![half]?.label);
  const [ownMeasure, ownWater] = [differs('measure'), differs('water')];
  const unitOf = ({ measure, water }: ChartUnit) =>
    firstOf(
      { measure: ownMeasure ? measure : undefined, water: ownWater ? water : undefined },
      chosen,
      ...(line.doubt ? [] : [{ measure, water }, line.unit, usual]),
    );
  return new Map([...line.doses].map(([week, dose]) => [week, { ...dose, ...unitOf(dose) }]));
}

/** The usual measures and amounts of water, and all others that the chart names. */
function unitsToOffer({ said, lines }: Chart) {
  const named = [...said, ...lines.map(({ unit }) => unit), ...dosesOf(lines)];
  const texts = [...said.map(({ cell }) => cell.text), ...lines.map(({ doubt }) => doubt)];
  const units = [...USUAL_UNITS, ...(/oz|ounce/i.test(texts.join()) ? OUNCES : []), ...named];
  return { measures: halvesOf(units, 'measure'), waters: halvesOf(units, 'water') };
}

export type SettledChart = ReturnType<typeof withChoices>;

export function withChoices(chart: Chart, choices: ChartChoices) {
  const { answer, lines: chosen, parts: counted } = choices;
  const { parts, unsureParts } = settleParts(chart, counted);
  const settle = (usual: ChartUnit) =>
    chart.lines.flatMap((line, at) => {
      const { isTicked = line.isTicked, unit } = chosen[at] ?? {};
      const isInUse = parts.some((part) => part.table === line.table && part.counts !== 'nothing');
      return isInUse ? { ...line, doses: withUnit(line, unit, usual), isTicked, at } : [];
    });
  const stated = settle(chart.unit);
  const open = stated.filter((line) => line.isTicked && !line.doubt && lacksUnit(line));
  const offer = unitsToOffer(chart);
  const lacks = (half: keyof ChartUnit) => open.some((line) => lacksUnit(line, half));
  const question = open[0] && {
    names: open.map(({ name }) => name),
    quotes: [...new Set(chart.said.map(({ cell }) => shortened(cell.text)))],
    measures: lacks('measure') ? offer.measures : [],
    waters: lacks('water') ? offer.waters : [],
  };
  const lines = answer ? settle(firstOf(chart.unit, answer)) : stated;
  return { ...chart, parts, lines, offer, question, unsureParts };
}
