import { useCallback, useEffect, useLayoutEffect, useState } from 'react';
import { Dimensions, View, type CellRendererProps, type FlatList } from 'react-native';
import type { Focusable } from './Field';
import { createRowPositions, type Rows } from './rowPositions';

// The rows above a far one take their real height as they are drawn, which would push it away.
const HOLD_MS = 600;
const ROOM_ABOVE = 80;

interface Target {
  rowId: string;
  field?: string;
}

function createListFocus<Row extends { id: string }>(usualRowHeight: number) {
  const positions = createRowPositions(usualRowHeight);
  const fields = new Map<string, Focusable | null>();
  const fieldOf = ({ rowId, field }: Target) => fields.get(`${rowId} ${field}`);
  const drawn = new Set<string>();
  let list: FlatList<Row> | null = null;
  let rows: readonly Row[] = [];
  let held: (Target & { until: number }) | undefined;

  function scrollToHeld() {
    if (!held || Date.now() > held.until) return;
    const index = rows.findIndex(({ id }) => id === held?.rowId);
    if (index >= 0) list?.scrollToIndex({ index, viewOffset: ROOM_ABOVE, animated: false });
  }

  function Cell({ item, index, children, style, onFocusCapture }: CellRendererProps<Row>) {
    const { id } = item;
    useEffect(() => {
      drawn.add(id);
      return () => void drawn.delete(id);
    }, [id]);
    return (
      <View
        {...{ style, onFocusCapture }}
        onLayout={({ nativeEvent }) => {
          positions.measure(rows, index, nativeEvent.layout);
          scrollToHeld();
          if (held?.rowId !== id || held.until !== Infinity) return;
          // The field of a tall row may lie far below its top.
          const isTall = nativeEvent.layout.height > Dimensions.get('window').height / 2;
          held.until = isTall ? 0 : Date.now() + HOLD_MS;
          fieldOf(held)?.focus();
        }}
      >
        {children}
      </View>
    );
  }

  return {
    setRows: (shown: readonly Row[]) => void (rows = shown),
    moveTo(target: Target) {
      const field = fieldOf(target);
      const awaitsField = target.field && !drawn.has(target.rowId);
      const until = awaitsField ? Infinity : Date.now() + HOLD_MS;
      held = field ? undefined : { ...target, until };
      field?.focus();
      scrollToHeld();
    },
    fieldRef: (rowId: string, field: string) => (input: Focusable | null) =>
      void fields.set(`${rowId} ${field}`, input),
    listProps: {
      ref: (mounted: FlatList<Row> | null) => void (list = mounted),
      getItemLayout: (data: Rows | null | undefined, index: number) =>
        positions.of(data ?? [], index),
      rowHeight: usualRowHeight,
      CellRendererComponent: Cell,
      onContentSizeChange: scrollToHeld,
      onScrollBeginDrag: () => void (held = undefined),
    },
  };
}

export type FieldRef = ReturnType<typeof createListFocus>['fieldRef'];

/**
 * Goes to any row of a `ListPage`, drawn or not, and draws none on the way. `focus` scrolls to the
 * row and, given a name from `fieldRef`, puts the cursor in that field. Neither ever changes.
 */
export function useListFocus<Row extends { id: string }>(
  rows: readonly Row[],
  usualRowHeight: number,
) {
  const [{ setRows, moveTo, fieldRef, listProps }] = useState(() =>
    createListFocus<Row>(usualRowHeight),
  );
  // Kept as state, so that a row added in the same press is in the list by then.
  const [target, setTarget] = useState<Target>();
  useLayoutEffect(() => setRows(rows), [setRows, rows]);
  useEffect(() => target && moveTo(target), [moveTo, target]);
  const focus = useCallback((rowId: string, field?: string) => setTarget({ rowId, field }), []);
  return { listProps, fieldRef, focus };
}
