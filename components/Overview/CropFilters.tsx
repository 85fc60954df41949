import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Label } from '@/components/ui/Label';
import { layout, Row, Stack } from '@/components/ui/layout';
import { Tap } from '@/components/ui/Tap';
import { useSelect } from '@/hooks/useStore';
import { selectLocations } from '@/redux/selectors/records';
import type { SortOrder } from '@/rules/crops/cropOrder';
import type { Crop } from '@/types/records';

export const ALL = 'all';
const ARCHIVED = 'archived';

/** The chip that a crop is found under. */
export const filterKeyOf = (crop: Crop) => (crop.archived ? ARCHIVED : crop.locationId);

interface CropFiltersProps {
  keys: ReadonlySet<string>;
  filter: string;
  onFilter(key: string): void;
  order: SortOrder;
  onOrder(order: SortOrder): void;
}

export function CropFilters({ keys, filter, onFilter, order, onOrder }: CropFiltersProps) {
  const locations = useSelect(selectLocations);
  const chips = [...locations, { id: ARCHIVED, name: 'Archived' }].filter(({ id }) => keys.has(id));
  const isOldest = order === 'oldest';
  return (
    <Stack style={styles.tight}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <Row role="radiogroup" aria-label="Location">
          {[{ id: ALL, name: 'All' }, ...chips].map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              isSelected={id === filter}
              onPress={() => onFilter(id === filter ? ALL : id)}
            />
          ))}
        </Row>
      </ScrollView>
      <Tap
        onPress={() => onOrder(isOldest ? 'newest' : 'oldest')}
        style={[layout.row, styles.sort]}
      >
        <Icon
          name={isOldest ? 'sort-clock-ascending-outline' : 'sort-clock-descending-outline'}
          size={20}
        />
        <Label kind="strong">Last watering: {order} first</Label>
      </Tap>
    </Stack>
  );
}

const styles = StyleSheet.create({
  tight: { gap: 0, marginBottom: -6 },
  sort: { alignSelf: 'flex-end', maxWidth: '100%' },
});
