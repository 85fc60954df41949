import { useCallback, useEffect, useRef, useState } from 'react';
import type { FlatList, View } from 'react-native';
import type { RowDraft } from '@/rules/plans/planForm';

const FIRST_ROWS = 4;
const STEP_MS = 50;
const MOST_STEPS = 200;
const ROOM_ABOVE = 80;

/** React Native's own types leave this method of a scroll view out. */
interface HasInnerView {
  getInnerViewRef(): View;
}

/** Marks one row, waits for the list to draw it, and scrolls after it until it stays put. */
export function useRowFocus(rows: readonly RowDraft[]) {
  const list = useRef<FlatList<RowDraft>>(null);
  const focusedRow = useRef<View>(null);
  const [focus, setFocus] = useState<{ id: string }>();

  useEffect(() => {
    if (!focus) return;
    let steps = 0;
    let lastTop: number | undefined;
    const timer = setInterval(() => {
      if (++steps > MOST_STEPS || !list.current) return clearInterval(timer);
      const content = (
        list.current.getNativeScrollRef() as unknown as HasInnerView
      ).getInnerViewRef();
      focusedRow.current?.measureLayout(content, (_, top) => {
        if (top === lastTop) clearInterval(timer);
        lastTop = top;
        list.current?.scrollToOffset({ offset: top - ROOM_ABOVE, animated: false });
      });
    }, STEP_MS);
    return () => clearInterval(timer);
  }, [focus]);

  return {
    refFor: (row: RowDraft) => (row.id === focus?.id ? focusedRow : undefined),
    focusRow: useCallback((id: string) => setFocus({ id }), []),
    listProps: {
      ref: list,
      // The list only guesses where undrawn rows lie, so all up to the marked one are drawn.
      initialNumToRender: Math.max(FIRST_ROWS, rows.findIndex(({ id }) => id === focus?.id) + 1),
    },
  };
}
