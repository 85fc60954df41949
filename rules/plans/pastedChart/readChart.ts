// Reads a feed chart as it is printed. What the text leaves open is left for the grower to settle.
import { nameKey, readName } from '@/rules/input/fields';
import { LIMITS } from '@/rules/input/limits';
import { numberText, type NumberMarks } from '@/rules/input/numberText';
import { attempt, Refusal } from '@/utils/refusal';
import { faultAt, shortened } from './cells';
import { isNoteFor, readLine } from './chartLines';
import { disagree } from './chartUnits';
import type { Way } from './orientation';
import { findParts } from './parts';
import { findUnit } from './statedUnit';
import { sortLines } from './tableLines';
import { findTables } from './tables';
import { unitsIn, withoutUnits } from './unitText';
import { isName, isProductLabel, isReading, isWeekLabel } from './words';

export type Chart = ReturnType<typeof read>;

export const NO_DOSES = 'No doses were found. Paste a table, with a cell for each dose.';
const TWO_FIGURES = /[ ,;|][\d.]+(?: {1,3}|[;|] ?|, )[\d.]+(?: |$)|,[\d.]+,[\d.]+$/;

function read(text: string, marks: NumberMarks, stagesRun: Way | undefined) {
  if (text.length > LIMITS.chartLength) {
    const most = numberText(LIMITS.chartLength, marks);
    throw new Refusal(`A chart can have ${most} characters. Copy only its table.`);
  }
  const { captions, tables: found, stages } = findTables(text, stagesRun);
  const tables = found.map(sortLines).filter(({ figureLines }) => figureLines.length > 0);
  const figureLines = tables.flatMap((table) => table.figureLines);
  if (figureLines.length === 0) throw new Refusal(NO_DOSES);
  const parts = findParts(tables, captions);

  const rows = figureLines.flatMap(({ byWeek }) => [...byWeek.values()].map(({ row }) => row));
  const [top, bottom] = [Math.min(...rows), Math.max(...rows)];
  const inside = captions.filter(({ row }) => row > tables[0]!.weeks[0]!.cell.row || row > top - 2);
  const unsplit = inside.find((cell) => TWO_FIGURES.test(cell.text) && !isReading(cell.text));
  if (unsplit) throw faultAt(unsplit, 'is one cell. Part its doses as in the other rows.');

  const unitNotes = captions.filter((cell) => cell.row > bottom && unitsIn(cell.text, marks)[0]);
  const lines = tables.flatMap((table) =>
    table.figureLines.map((line) => ({ table, ...readLine(line, table, unitNotes, marks) })),
  );
  const { size } = new Set(lines.filter((line) => line.isTicked).map(({ name }) => nameKey(name)));
  if (size > LIMITS.chartProducts) {
    throw new Refusal(`A chart can have ${LIMITS.chartProducts} products, and this has ${size}.`);
  }

  const general = unitNotes.filter((note) => !figureLines.some((line) => isNoteFor(note, line)));
  const forAll = [...captions.filter(({ row }) => row < top), ...general];
  // A note that a comma split reads as a line with a fault.
  const unread = figureLines.flatMap(({ byWeek }, at) =>
    lines[at]!.fault ? [...byWeek.values()] : [],
  );
  const forSome = [...captions.filter((cell) => !forAll.includes(cell)), ...unread];
  const { said, unit } = findUnit(tables, forAll, forSome, marks);
  // The answer for the chart must not reach lines under a later heading in another unit.
  const later = disagree(said) ? said.filter(({ cell }) => cell.row > top) : [];
  for (const [at, line] of lines.entries()) {
    const over = later.findLast(({ cell }) => cell.row < (figureLines[at]!.label?.row ?? 0));
    if (over && !line.unit.water) line.doubt ??= shortened(over.cell.text);
  }
  const headings = parts.flatMap(({ heading, counts }) => (counts === 'phase' && heading) || []);
  const labels = tables.flatMap(({ others }) => others.flatMap(({ label }) => label ?? []));
  const unused = [...captions, ...labels].filter(
    (c) =>
      isName(c.text) && !isWeekLabel(c.text) && !isProductLabel(c.text) && !headings.includes(c),
  );
  const heads = unused.find((c) => c.row < top && captions.includes(c) && !/[:=]$/.test(c.text));
  const title = heads && readName(withoutUnits(heads.text)).value;
  const rest = unused.filter((cell) => cell !== heads && !said.some((one) => one.cell === cell));
  const leftOut = rest.map((cell) => shortened(cell.text));
  return { title, stages, parts, lines, leftOut, said, unit };
}

export const readChart = (text: string, marks: NumberMarks, stagesRun?: Way) =>
  attempt(() => read(text, marks, stagesRun));
