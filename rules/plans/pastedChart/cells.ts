import type Papa from 'papaparse';
import { LIMITS } from '@/rules/input/limits';
import { sum } from '@/utils/lists';
import { Refusal } from '@/utils/refusal';
import { isWeekLabel } from './words';

/** A cell that holds something. Rows and columns count from 1, as in a spreadsheet. */
export interface Cell {
  text: string;
  row: number;
  column: number;
  /** Why its row could not be split. */
  fault?: string;
}

const DELIMITERS = ['|', '\t', ';', ','];
const MARKDOWN_RULE = /^[\s|:+=-]*$/;
const INVISIBLE = /[\u0000-\u0008\u000e-\u001f\u00ad\u200b\u200e\u200f\u2060]/g;
// Most cells are these, and need no cleaning.
const BARE_NUMBER = /^[\d.,]*$/;
const MOST_QUOTED = 40;
// More than any chart within the limits has, so that a huge one is refused before it is read.
const MOST_ROWS = 1000;
const MOST_CELLS = 8000;

// eslint-disable-next-line @typescript-eslint/no-require-imports -- kept out of start-up
const papa = (): typeof Papa => require('papaparse');

export const plainText = (text: string) =>
  text
    .normalize('NFC')
    .replace(INVISIBLE, '')
    .replace(/[\uff01-\uff5e]/g, (wide) => wide.normalize('NFKC'))
    .replace(/<\/?(?:b|i|em|strong)>/g, '')
    .replace(/(?:\s|<br ?\/?>|&nbsp;)+/g, ' ')
    .trim()
    .replace(/^#+ |^```.*/, '')
    .replace(/(\*\*|__|`)(.+?)\1/g, '$2')
    .replace(/^([*_])(.+)\1$/, '$2')
    .trim();

const withoutFrame = (line: string) => (MARKDOWN_RULE.test(line) ? '' : line.replace(/^\s*\|/, ''));

/** "Grow: 1, 2" */
const withoutColon = (line: string) => line.replace(/^([^,:]+):(?= ?[\d.-][^,: ]*,)/, '$1,');

/** Empty cells are dropped, so size follows the text. */
export function cellsOf(rows: readonly string[][]) {
  const sizes = rows.map((texts) => texts.filter(Boolean).length).filter(Boolean);
  if (sizes.length > MOST_ROWS || sum(sizes) > MOST_CELLS) {
    throw new Refusal(
      `A chart can have ${LIMITS.chartProducts} products and ${LIMITS.chartWeeks} weeks, and this is far larger.`,
    );
  }
  return rows.flatMap((texts, row) =>
    texts.flatMap((typed, column): Cell[] => {
      const plain = BARE_NUMBER.test(typed) ? typed : plainText(typed);
      return plain ? [{ text: plain, row: row + 1, column: column + 1 }] : [];
    }),
  );
}

/** The text as each delimiter would split it. */
export const possibleSplits = (lines: readonly string[]) =>
  DELIMITERS.filter((mark) => lines.some((line) => line.includes(mark))).map((delimiter) => {
    const bare = lines
      .map(delimiter === '|' ? withoutFrame : delimiter === ',' ? withoutColon : String)
      .join('\n');
    const parsed = papa().parse<string[]>(bare, { delimiter, newline: '\n' });
    return { cells: cellsOf(parsed.data), check: (row: number) => refuseBadSplit(parsed, row) };
  });

/** A stray quote swallows cells, and a decimal comma between commas makes two of one. */
function refuseBadSplit({ data, errors, meta }: Papa.ParseResult<string[]>, headerRow: number) {
  if (errors[0]) {
    throw new Refusal(`Row ${(errors[0].row ?? 0) + 1} has a stray quotation mark ("). Remove it.`);
  }
  if (meta.delimiter !== ',') return;
  let width = data[headerRow - 1]!.length;
  const cut = data.findIndex((texts, row) => {
    const heads = isWeekLabel(texts[0]!) || !texts.some((text) => /^ ?\d/.test(text));
    if (heads && row >= headerRow && texts.length > width) width = texts.length;
    return (
      (texts.length > width || texts.some((text) => /^ \d/.test(text))) &&
      texts.some((text, at) => /^\d/.test(text) && /^[\d -]*\d$/.test(texts[at - 1] ?? ''))
    );
  });
  if (cut >= 0) {
    throw new Refusal(
      `Row ${cut + 1} seems to have a comma too many. Commas part the cells here, so write 1,5 as 1.5.`,
    );
  }
}

export const shortened = (text: string) =>
  text.length > MOST_QUOTED ? `${[...text].slice(0, MOST_QUOTED).join('').trimEnd()}…` : text;

const cellName = ({ text, row, column }: Cell) =>
  `“${shortened(text)}” in row ${row}, column ${column}`;

export const faultAt = (cell: Cell, problem: string) => new Refusal(`${cellName(cell)} ${problem}`);
