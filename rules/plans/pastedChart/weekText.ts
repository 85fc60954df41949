import { withoutUnits } from './unitText';
import { hasStageWord, isDate, isStageName, WEEK } from './words';

export interface WeekInText {
  from: number;
  /** Null for "4+", and for a stage. */
  to: number | null;
  /** False for a bare number, which could as well be a dose. */
  isWorded: boolean;
  /** "Bloom" of "Bloom week 2". */
  phase: string;
  /** "Buds" of "Week 2 (Buds)". */
  remark: string;
}

const MOST_CHARACTERS = 80;
const ORDINAL = '(?:st|nd|rd|th|\\.)';
const PARTS = new RegExp(
  `^(\\D*)(\\d+)(${ORDINAL})?(?: ?([-‐-―−]|to|&|and) ?(?:(?:${WEEK})\\.? ?)?(\\d+)${ORDINAL}?)?(\\D*)$`,
  'i',
);
const WEEK_WORD = new RegExp(`\\b(?:${WEEK})\\b`, 'i');
const OPEN_END =
  /^ ?(?:\+|on(?:wards?)?\b|(?:and|&) (?:on\w*|up|later|after|beyond)|(?:[-–]|to|until|till) ?(?:the )?(?:end|harvest))/i;

const bare = (text: string) => text.replace(/^[\s#.,:()/*–—-]+|[\s#.,:()/*–—-]+$/g, '');

/** Reads `3`, `Week 3`, `wk3`, `3rd week`, `3-4`, `4+` and `Bloom 2`. */
export function readWeekText(text: string): WeekInText | undefined {
  if (text.length > MOST_CHARACTERS || isDate(text)) return;
  const plain = withoutUnits(text.replace(/_/g, ' ')).replace(
    /^(.*) \([^()]*\d[^()]*\)$/,
    // Brackets hold an aside, but for "Seedling (weeks 1-2)".
    (whole, start) => (/\d/.test(start) || !WEEK_WORD.test(whole) ? start : whole),
  );
  const [, before = '', first, ordinal, link, last, after = ''] = PARTS.exec(plain) ?? [];
  if (!first) return;

  const from = Number(first);
  const to = OPEN_END.test(after) ? null : Number(last ?? first);
  const phase = bare(before.replace(WEEK_WORD, ''));
  const remark = bare(after.replace(OPEN_END, '').replace(WEEK_WORD, ''));
  const isWorded = phase !== '' || WEEK_WORD.test(`${before} ${after}`);

  const isLength = WEEK_WORD.test(after) && !ordinal && !WEEK_WORD.test(before);
  const isPair = /&|and/i.test(link ?? '') && to !== from + 1;
  const hasOtherWords =
    (phase !== '' && !(WEEK_WORD.test(before) ? hasStageWord : isStageName)(phase)) ||
    (isWorded
      ? /^(?:to|until|till|through|and|or)\b/i.test(remark)
      : remark !== '' && !isStageName(remark));
  return isLength || isPair || hasOtherWords ? undefined : { from, to, isWorded, phase, remark };
}
