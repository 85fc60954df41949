import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import {
  Animated,
  Platform,
  useWindowDimensions,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';
import { useKeyboardHeight } from '@/components/ui/keyboard';
import { size, space } from '@/components/ui/theme';

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;

// Until the page is measured: the header and footer, and what stands above the chart's first line.
const USUAL_BARS = 140;
const USUAL_TOP = 220;
const MARGIN = 3;
/** A sliver of the next column shows that there is more. */
export const PEEK = space.s;

export type ChartSizes = ReturnType<typeof sizesFor>;
export type ChartViewport = ReturnType<typeof useChartViewport>;

function sizesFor(windowWidth: number, fontScale: number) {
  const scale = Math.max(fontScale, 1);
  const width = Math.min(windowWidth, size.appWidth) - 2 * space.m;
  const names = Math.round(width * Math.min(0.29 * scale, 0.4));
  // Only whole columns, since "5.5" cut off by the edge reads as ".5".
  const room = width - names - PEEK;
  const columnsShown = Math.max(Math.floor(room / (50 * scale)), 1);
  return { names, columnsShown, column: room / columnsShown, line: 52 * scale, head: 46 * scale };
}

/** The offset nearest to the present one that shows a stretch, or at least its start. */
const offsetShowing = (from: number, to: number, room: number, present: number) =>
  Math.max(Math.min(Math.max(present, to - room), from), 0);

/** Says which columns and lines are worth drawing, and scrolls the open cell into view. */
export function useChartViewport(
  counts: { lines: number; columns: number },
  currentColumn: () => number,
  open?: { cell: object; lineIndex: number; columnIndex: number },
) {
  const { width, height, fontScale } = useWindowDimensions();
  const sizes = useMemo(() => sizesFor(width, fontScale), [width, fontScale]);
  const keyboard = useKeyboardHeight();
  const page = useRef<ScrollView>(null);
  const across = useRef<ScrollView>(null);
  const pageOffset = useRef(0);
  const [scrollX] = useState(() => new Animated.Value(0));
  const [pageHeight, setPageHeight] = useState(height - USUAL_BARS);
  const [top, setTop] = useState(USUAL_TOP);
  const [firstColumn, setFirstColumn] = useState(0);
  // How many lines have gone under the head. It is negative while the head is further down.
  const [scrolledBy, setScrolledBy] = useState<number>();
  // A first screenful needs no margin around it.
  const [margin, setMargin] = useState(0);

  function showColumn(index: number, columnsAfter: number) {
    const first = offsetShowing(index, index + 1 + columnsAfter, sizes.columnsShown, firstColumn);
    across.current?.scrollTo({ x: first * sizes.column, animated: false });
  }

  const showOpenCell = useEffectEvent(() => {
    if (!open) return;
    // The week before stays in view, and the rest of the room goes to the weeks ahead.
    showColumn(open.columnIndex, Math.max(sizes.columnsShown - 2, 0));
    const lineTop = top + open.lineIndex * sizes.line;
    const [from, to] = [lineTop - sizes.head, lineTop + 2 * sizes.line];
    const y = offsetShowing(from, to, pageHeight - keyboard, pageOffset.current);
    page.current?.scrollTo({ y, animated: false });
  });
  useEffect(() => showOpenCell(), [open?.cell, keyboard, pageHeight]);

  const onScrollAcross = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: Platform.OS !== 'web',
        listener({ nativeEvent }: ScrollEvent) {
          setFirstColumn(Math.round(nativeEvent.contentOffset.x / sizes.column));
          setMargin(MARGIN);
        },
      }),
    [scrollX, sizes],
  );

  const linesPassedAt = (y: number) => Math.floor((y + sizes.head - top) / sizes.line);
  const linesPassed = scrolledBy ?? linesPassedAt(0);
  const around = (first: number, shown: number, all: number) => ({
    from: Math.max(Math.min(first, all - shown) - margin, 0),
    to: Math.max(first + shown + margin, 0),
  });

  return {
    sizes,
    scrollX,
    columns: around(firstColumn, sizes.columnsShown + 1, counts.columns),
    lines: around(linesPassed, Math.ceil(pageHeight / sizes.line), counts.lines),
    pageProps: {
      ref: page,
      // The page's second child is the chart's head.
      stickyHeaderIndices: linesPassed < counts.lines ? [1] : [],
      scrollEventThrottle: 16,
      onLayout: ({ nativeEvent }: LayoutChangeEvent) => setPageHeight(nativeEvent.layout.height),
      onScroll({ nativeEvent: { contentOffset } }: ScrollEvent) {
        pageOffset.current = contentOffset.y;
        setScrolledBy(linesPassedAt(contentOffset.y));
        setMargin(MARGIN);
      },
    },
    /** For all that stands above the chart's head. */
    onTopLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      setTop(layout.y + layout.height + space.s + sizes.head),
    acrossProps: {
      ref: across,
      scrollEventThrottle: 16,
      onScroll: onScrollAcross,
      onLayout: () => margin === 0 && !open && showColumn(currentColumn(), 1),
    },
  };
}
