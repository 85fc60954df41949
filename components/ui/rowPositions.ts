import type { LayoutRectangle } from 'react-native';
import { layout } from './layout';

export type Rows = ArrayLike<{ id: string }>;

/** Where a page's rows lie: as measured once drawn, and until then by their usual height. */
export function createRowPositions(usualHeight: number) {
  const heights = new Map<string, number>();
  let headerHeight = 0;
  let known: { rows: Rows; tops: number[] } | undefined;

  const heightOf = (id: string) => (heights.get(id) ?? usualHeight) + layout.page.gap;

  function topOf(rows: Rows, index: number) {
    if (known?.rows !== rows) {
      const tops = [0];
      for (let at = 0; at < rows.length; at++) {
        tops.push(tops[at]! + heightOf(rows[at]!.id));
      }
      known = { rows, tops };
    }
    return known.tops[index] ?? 0;
  }

  return {
    of: (rows: Rows, index: number) => ({
      index,
      offset: headerHeight + topOf(rows, index),
      length: heightOf(rows[index]?.id ?? ''),
    }),
    measure(rows: Rows, index: number, { y, height }: LayoutRectangle) {
      const row = rows[index];
      // A browser gives no size to a screen that lies under another.
      if (!row || height === 0) return;
      heights.set(row.id, height);
      known = undefined;
      headerHeight = y - topOf(rows, index);
    },
  };
}
