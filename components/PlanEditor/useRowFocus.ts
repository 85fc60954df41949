import { useCallback, useEffect, useRef, useState } from 'react';
import type { FlatList } from 'react-native';
import type { RowDraft } from '@/rules/planForm';

const RETRY_MS = 60;

/** Marks one row and scrolls to it, even if the list has not drawn it yet. */
export function useRowFocus(rows: readonly RowDraft[]) {
  const list = useRef<FlatList<RowDraft>>(null);
  const [focus, setFocus] = useState<{ id: string }>();
  const index = rows.findIndex((row) => row.id === focus?.id);
  const retry = useRef<ReturnType<typeof setTimeout>>(undefined);

  const scrollToRow = useCallback(() => {
    if (index >= 0) list.current?.scrollToIndex({ index, viewPosition: 0.2, animated: false });
  }, [index]);

  useEffect(() => {
    if (focus) scrollToRow();
    return () => clearTimeout(retry.current);
  }, [focus, scrollToRow]);

  return {
    focusedId: focus?.id,
    focusRow: useCallback((id: string) => setFocus({ id }), []),
    listProps: {
      ref: list,
      // The list draws further rows only as its end comes into view.
      onScrollToIndexFailed() {
        list.current?.scrollToEnd({ animated: false });
        retry.current = setTimeout(scrollToRow, RETRY_MS);
      },
    },
  };
}
