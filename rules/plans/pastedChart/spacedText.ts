// Text from a PDF has only spaces. A line is a name and as many doses as its heading has columns.
import { Refusal } from '@/utils/refusal';
import { count } from '@/utils/wording';
import { cellsOf, plainText, shortened } from './cells';
import { withoutUnits } from './unitText';
import * as words from './words';

const { hasPhaseWord, isName, isProductLabel, isReading, isWeekLabel, NO_DOSE, STAGE, WEEK } =
  words;
const [LONGEST_LINE, LONGEST_DOSE] = [1200, 24];
const RUN_TOGETHER = 'The products’ names cannot be told apart. Put a comma between them.';
const TOO_MANY = 'has more figures than there are weeks. Put a comma between the cells.';
const NUMBER = '(?:(?:[1357]/[2348]|2/3)(?!\\d)|\\d*[¼-¾⅐-⅞]|\\d*[.,]?\\d+)';
const DOSE = `${NUMBER}(?:[-–]${NUMBER})?(?: ?(?:ml|g|tsp|tbsp|oz|%|°[cf]|h)(?:/\\d* ?(?:l|gal))?)?\\*?`;
const LAST_DOSE = new RegExp(` (${DOSE}|${NO_DOSE})$`, 'i');
const LAST_MIXED_DOSE = new RegExp(` ((?:[1-9] (?=\\d/|[¼-¾]))?${DOSE}|${NO_DOSE})$`, 'i');
const ONE_WEEK = `(?:(?:${STAGE} )?(?:${WEEK})\\.? ?)?\\d{1,3}(?: ?[-–] ?\\d{1,3}|\\+)?(?= |$)`;
const WEEKS = new RegExp(`^(.*?)(?:^| )(${ONE_WEEK}(?: ${ONE_WEEK})+)(?: (\\D+))?$`, 'i');
const WEEK_START = new RegExp(`^(?:${WEEK})\\.? ?\\d|^\\d+(?:[-–]\\d+|\\+)? `, 'i');
const WEEK_END = new RegExp(`(?:^| )(?:${WEEK})\\.?$`, 'i');

const allOf = (pattern: string, text: string) => text.match(new RegExp(pattern, 'gi')) ?? [];
const stagesIn = (text: string) => allOf(`\\b${STAGE}(?: \\([^()]*\\))?(?= |$)`, text);

/** Takes up to `most` doses off a line's end. */
function takeDoses(line: string, most = Infinity, last = LAST_MIXED_DOSE) {
  const doses: string[] = [];
  let name = line;
  while (doses.length < most) {
    const dose = last.exec(name.slice(-LONGEST_DOSE))?.[1];
    const rest = dose && name.slice(0, -dose.length - 1);
    if (!rest || WEEK_END.test(rest.slice(-LONGEST_DOSE))) break;
    doses.unshift(dose);
    name = rest;
  }
  return { name, doses: doses.some((dose) => !/^[a-z]/i.test(dose)) ? doses : [] };
}

function weekHeading(line: string) {
  const [, corner = '', run = '', tail = ''] = WEEKS.exec(line) ?? [];
  const hasNoName = /^1\b/.test(run) && (!isName(corner) || isProductLabel(corner));
  if (!/[a-z]/i.test(run) && !isWeekLabel(corner) && !hasNoName) return;
  const weeks = allOf(ONE_WEEK, run).map((week) => week.replace(/^\d/, 'Week $&'));
  return withoutUnits(tail) ? [corner, ...weeks, tail] : [`${corner} ${tail}`, ...weeks];
}

/** Names can be told apart by wide gaps, as stages, by their units, or where each is one word. */
function namesHeading(typed: string, line: string, width: number) {
  const terms = allOf('\\S+(?: \\([^()]*\\)| \\w+/\\d* ?\\w+)?', line);
  const start = terms.findIndex(
    (t) => isName(t) && !isWeekLabel(t) && !hasPhaseWord(t) && !isProductLabel(t),
  );
  const [corner, rest] = [terms.slice(0, start).join(' '), terms.slice(start).join(' ')];
  const stages = stagesIn(rest);
  const ways =
    stages.join(' ') === rest
      ? [stages]
      : [allOf('[^ ][^()]*\\([^()]*\\)|\\S+', rest), terms.slice(start)];
  const gapped = typed.trim().split(/\s{2,}|,(?!\d) ?/);
  const rows = [gapped, ['', ...gapped], ...ways.map((names) => [corner, ...names])];
  return start < 0 ? undefined : rows.find((row) => row.length === width + 1);
}

export function splitAtSpaces(typed: readonly string[]) {
  const lines = typed.map((line) => (line.length > LONGEST_LINE ? '' : plainText(line)));
  const isDown = lines.some(
    (line, at) => WEEK_START.test(line) && WEEK_START.test(lines[at + 1] ?? ''),
  );
  const rows = typed.map((line) => [line]);
  const [faults, stems] = [new Map<number, string>(), new Set<string>()];
  let [width, isAcross, above, refusal] = [0, false, [] as number[], ''];

  for (const [at, line] of lines.entries()) {
    const weeks = isDown ? undefined : weekHeading(line);
    const { name: start, doses: figures } = takeDoses(line);
    const found = figures.length;
    if (weeks) {
      const stages = stagesIn(lines[above[0]!] ?? '');
      if (stages.length > 1) rows[above[0]!] = ['', ...stages];
      [rows[at], width, isAcross, above] = [weeks, weeks.length - 1, true, []];
    } else if (found === 0 && line) above = [at, ...above.slice(0, 2)];
    if (weeks || found === 0) continue;

    const headings = isAcross || (found === 1 && width > 1) ? [] : above;
    for (const row of headings) {
      const names = namesHeading(typed[row]!, lines[row]!, found);
      if (!names) continue;
      [rows[row], width] = [names, found];
      break;
    }
    const isNote = found < width && /[:=*]|(?: \S+){4}/.test(start);
    if (width === 0 || isNote) continue;

    // "1 1/2" is one dose, unless the line needs it to be two.
    const { name, doses } = takeDoses(line, width, found < width ? LAST_DOSE : LAST_MIXED_DOSE);
    // "Part 1" and "Part 2" are names. "Grow 1" and "Bloom 2" have a dose that no week heads.
    const { name: stem, doses: surplus } = takeDoses(name, 1);
    const [extra] = surplus;
    if (extra && !isReading(name)) stems.add(/^\d+$/.test(extra) ? stem : '');
    if (stems.size > 1 || stems.has('')) refusal ||= `“${shortened(line)}” ${TOO_MANY}`;
    const lack = `needs ${count(width, 'dose')}, and has ${doses.length}. Write a dash for none.`;
    if (doses.length < width) faults.set(at + 1, `“${shortened(name)}” in row ${at + 1} ${lack}`);
    [rows[at], above] = [[name, ...(faults.has(at + 1) ? Array(width).fill('1') : doses)], []];
  }

  function check() {
    if (isDown && width === 0) throw new Refusal(RUN_TOGETHER);
    if (refusal) throw new Refusal(refusal);
  }
  return { cells: cellsOf(rows).map((cell) => ({ ...cell, fault: faults.get(cell.row) })), check };
}
