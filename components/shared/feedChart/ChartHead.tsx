import { memo, useMemo } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { Label } from '@/components/ui/Label';
import { Tap } from '@/components/ui/Tap';
import { colors, radius, space } from '@/components/ui/theme';
import { columnLabel, type Column } from '@/rules/plans/chart/columns';
import type { ChartViewport } from './useChartViewport';

interface TitleProps {
  text: string;
  /** A phase's length, which a long name must not push out. */
  length: string | undefined;
  left: number;
  slide: number;
  scrollX: Animated.Value;
}

/** It slides along its section, so that it is read above whichever weeks are in view. */
const Title = memo(function Title({ text, length, left, slide, scrollX }: TitleProps) {
  const translateX = scrollX.interpolate({
    inputRange: [left, left + slide],
    outputRange: [0, slide],
    extrapolate: 'clamp',
  });
  return (
    <Animated.View style={[styles.title, { transform: [{ translateX }] }]}>
      <Label kind="strong" color={colors.leafInk} numberOfLines={1}>
        {text}
      </Label>
      <Label kind="caption" color={colors.leafInk} style={styles.length}>
        {length}
      </Label>
    </Animated.View>
  );
});

interface Section {
  key: string;
  title: string;
  length?: string;
}

interface ChartHeadProps {
  sections: readonly Section[];
  columns: readonly Column[];
  viewport: Pick<ChartViewport, 'sizes' | 'scrollX' | 'columns'>;
  isCurrent(column: Column): boolean;
  onPress?(section: Section): void;
}

/** Phases over their weeks. It stays at the top of the page, and follows the chart sideways. */
export function ChartHead({ sections, columns, viewport, isCurrent, onPress }: ChartHeadProps) {
  const { sizes, scrollX } = viewport;
  const { from, to } = viewport.columns;
  const translateX = useMemo(() => Animated.multiply(scrollX, -1), [scrollX]);

  function heading(section: Section) {
    const first = columns.findIndex((column) => column.section === section.key);
    const end = columns.findLastIndex((column) => column.section === section.key) + 1;
    if (first >= to || end <= from) return null;
    const [left, width] = [first * sizes.column, (end - first) * sizes.column];
    const drawnFrom = Math.max(first, from);
    const style = [styles.section, { left, width }];
    const content = (
      <>
        <Title
          text={section.title}
          length={onPress && `${section.length ?? ''} ▾`}
          left={left}
          slide={Math.max(width - sizes.column, 1)}
          scrollX={scrollX}
        />
        <View style={[styles.weeks, { marginLeft: (drawnFrom - first) * sizes.column }]}>
          {columns.slice(drawnFrom, Math.min(end, to)).map((column) => (
            <Label
              key={column.key}
              kind="caption"
              numberOfLines={1}
              style={[
                styles.week,
                { width: sizes.column },
                !column.isSpare && styles.planned,
                isCurrent(column) && styles.current,
              ]}
            >
              {columnLabel(column)}
            </Label>
          ))}
        </View>
      </>
    );
    return onPress ? (
      <Tap
        key={section.key}
        aria-label={`Change ${section.title}`}
        onPress={() => onPress(section)}
        style={style}
      >
        {content}
      </Tap>
    ) : (
      <View key={section.key} style={style}>
        {content}
      </View>
    );
  }

  const along = {
    width: columns.length * sizes.column,
    transform: [{ translateX }],
  };
  return (
    <View
      role="group"
      aria-label="Feed chart’s weeks"
      style={[styles.head, { height: sizes.head }]}
    >
      <Label kind="caption" style={[styles.corner, { width: sizes.names }]}>
        Week
      </Label>
      <View style={styles.window}>
        <Animated.View style={[styles.along, along]}>{sections.map(heading)}</Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    backgroundColor: colors.white,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    borderBottomWidth: 1,
    borderColor: colors.leaf,
  },
  corner: { alignSelf: 'flex-end', paddingLeft: space.s, paddingBottom: 3 },
  // A browser scrolls what is only hidden to show a focused heading, and the weeks would be off.
  window: {
    flex: 1,
    minWidth: 0,
    overflow: Platform.OS === 'web' ? ('clip' as 'hidden') : 'hidden',
  },
  along: { flex: 1 },
  section: {
    position: 'absolute',
    height: '100%',
    justifyContent: 'space-between',
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderColor: colors.leaf,
  },
  title: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: space.xs,
    paddingTop: space.xs,
    paddingLeft: space.s,
  },
  length: { flexShrink: 0 },
  weeks: { flexDirection: 'row' },
  week: { flexShrink: 0, paddingVertical: 3, textAlign: 'center', fontWeight: '400' },
  planned: { color: colors.ink, fontWeight: '600' },
  current: { color: colors.coralInk, backgroundColor: colors.coralPale },
});
