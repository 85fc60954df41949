import { memo, type ReactNode, type Ref } from 'react';
import {
  Dimensions,
  FlatList,
  StyleSheet,
  type FlatListProps,
  type ScrollView,
  type ScrollViewProps,
} from 'react-native';
import { Scroller } from './keyboard';
import { layout } from './layout';
import { ListCell } from './ListCell';
import { size, space } from './theme';

// The end of a page scrolls clear of the floating button and of toasts.
const styles = StyleSheet.create({ end: { paddingBottom: size.floating + space.xl } });

const scrolling = {
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: [layout.page, styles.end],
  tabIndex: 0,
} satisfies ScrollViewProps;

export const Page = (props: ScrollViewProps & { ref?: Ref<ScrollView> }) => (
  <Scroller {...scrolling} {...props} />
);

const renderScroller = (props: ScrollViewProps) => <Scroller {...props} />;

type RenderRow<Item> = (row: { item: Item; index: number }) => ReactNode;

const Row = <Item,>({ render, ...row }: { render: RenderRow<Item>; item: Item; index: number }) =>
  render(row);

// A browser's list would render all its rows again whenever it draws a few more.
const KeptRow = memo(Row) as typeof Row;

interface ListPageProps<Item> extends Omit<FlatListProps<Item>, 'renderItem' | 'extraData'> {
  renderItem: RenderRow<Item>;
  /** Of a short row with its gap, so that the first drawing fills the screen. */
  rowHeight?: number;
  ref?: Ref<FlatList<Item>>;
}

/** A page of any length. It keeps only the screenful above and the one below. */
export const ListPage = <Item,>({ renderItem, rowHeight = 70, ...props }: ListPageProps<Item>) => (
  <FlatList
    {...scrolling}
    renderItem={({ item, index }) => <KeptRow render={renderItem} item={item} index={index} />}
    CellRendererComponent={ListCell}
    renderScrollComponent={renderScroller}
    initialNumToRender={Math.ceil(Dimensions.get('window').height / rowHeight)}
    windowSize={3}
    // Android would take the focus from a field that scrolls out of sight.
    removeClippedSubviews={false}
    ListHeaderComponentStyle={layout.stack}
    ListFooterComponentStyle={layout.stack}
    {...props}
  />
);
