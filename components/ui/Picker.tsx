import { BottomSheetFlatList, type BottomSheetFlatListMethods } from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { createSearch } from '@/rules/input/search';
import { SearchField } from './Field';
import { Icon } from './Icon';
import { Label } from './Label';
import { Fill, layout, Row, Stack } from './layout';
import { Sheet, sheetScrolling, type SheetProps } from './Sheet';
import { Tap } from './Tap';
import { colors, space } from './theme';

interface Option {
  key: string;
  title: string;
  detail?: string;
  isSelected?: boolean;
  /** A second control on the row. */
  action?: ReactNode;
  onPick(): void;
}

const OptionRow = ({ title, detail, isSelected, action, onPick }: Omit<Option, 'key'>) => (
  <Row style={layout.divided}>
    <Tap onPress={onPick} style={[layout.row, layout.fill]}>
      <Fill>
        <Label kind="name" color={isSelected ? colors.coralDark : undefined}>
          {title}
        </Label>
        {detail ? <Label kind="small">{detail}</Label> : null}
      </Fill>
      {isSelected && <Icon name="check" color={colors.coralDark} />}
    </Tap>
    {action}
  </Row>
);

interface OptionListProps {
  options: readonly Option[];
  search?: { label: string; value: string; onChange(query: string): void };
  header?: ReactElement | null;
  emptyText?: string;
}

export function OptionList({
  options,
  search,
  header,
  emptyText = 'Nothing matches.',
}: OptionListProps) {
  const list = useRef<BottomSheetFlatListMethods>(null);
  // The best match comes first, which may be scrolled out of sight.
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [search?.value]);
  return (
    <>
      {search && (
        <Stack style={styles.search}>
          <SearchField {...search} />
        </Stack>
      )}
      <BottomSheetFlatList
        {...sheetScrolling}
        ref={list}
        data={options}
        windowSize={5}
        initialNumToRender={12}
        ListHeaderComponent={header}
        ListEmptyComponent={<Label kind="small">{emptyText}</Label>}
        renderItem={({ item: { key, ...option } }: { item: Option }) => <OptionRow {...option} />}
      />
    </>
  );
}

const FEW_OPTIONS = 12;

function SearchedOptions({ options, ...list }: OptionListProps) {
  const [query, setQuery] = useState('');
  const find = useMemo(
    () => createSearch(options, ({ title, detail = '' }) => [title, detail]),
    [options],
  );
  const search =
    options.length > FEW_OPTIONS
      ? { label: 'Search', value: query, onChange: setQuery }
      : undefined;
  return <OptionList {...list} options={find(query)} search={search} />;
}

/** Picks one option and closes. A long list gets a search field. */
export function Picker({
  title,
  onClose,
  options,
  ...list
}: SheetProps & Omit<OptionListProps, 'search'>) {
  const closing = options.map((option) => ({
    ...option,
    onPick() {
      onClose();
      option.onPick();
    },
  }));
  return (
    <Sheet title={title} onClose={onClose}>
      <SearchedOptions {...list} options={closing} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { padding: space.m, paddingBottom: 0 } });
