import type Papa from 'papaparse';
import { Refusal } from '@/utils/refusal';

/** A cell that holds something. Rows and columns count from 1, as in a spreadsheet. */
export interface Cell {
  text: string;
  row: number;
  column: number;
}

const DELIMITERS = ['|', '\t', ';', ','];
const MARKDOWN_RULE = /^[\s|:+=-]*$/;
const INVISIBLE = /[\u0000-\u0008\u000e-\u001f\u00ad\u200b\u200e\u200f\u2060]/g;
const MOST_QUOTED = 40;

// eslint-disable-next-line @typescript-eslint/no-require-imports -- kept out of start-up
const papa = (): typeof Papa => require('papaparse');

const plainText = (text: string) =>
  text
    .normalize('NFC')
    .replace(INVISIBLE, '')
    .replace(/(?:\s|<br ?\/?>|&nbsp;)+/g, ' ')
    .trim()
    .replace(/^#+ |^```.*/, '')
    .replace(/(\*\*|__|`)(.+?)\1/g, '$2')
    .replace(/^([*_])(.+)\1$/, '$2')
    .trim();

const withoutFrame = (line: string) => (MARKDOWN_RULE.test(line) ? '' : line.replace(/^\s*\|/, ''));

/** The text as each delimiter would split it. Empty cells are dropped, so size follows the text. */
export function possibleSplits(text: string) {
  const lines = text.split(/\r\n|[\r\n\u2028\u2029]/);
  return DELIMITERS.filter((delimiter) => text.includes(delimiter)).map((delimiter) => {
    const bare = (delimiter === '|' ? lines.map(withoutFrame) : lines).join('\n');
    const { data, errors } = papa().parse<string[]>(bare, { delimiter, newline: '\n' });
    const cells = data.flatMap((texts, row) =>
      texts.flatMap((typed, column): Cell[] => {
        const plain = typed && plainText(typed);
        return plain ? [{ text: plain, row: row + 1, column: column + 1 }] : [];
      }),
    );
    return { cells, openQuoteRow: errors[0] && (errors[0].row ?? 0) + 1 };
  });
}

export const shortened = (text: string) =>
  text.length > MOST_QUOTED ? `${[...text].slice(0, MOST_QUOTED).join('').trimEnd()}…` : text;

export const cellName = ({ text, row, column }: Cell) =>
  `“${shortened(text)}” in row ${row}, column ${column}`;

export const faultAt = (cell: Cell, problem: string) => new Refusal(`${cellName(cell)} ${problem}`);
