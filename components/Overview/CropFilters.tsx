import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Label } from '@/components/ui/Label';
import { layout, Row } from '@/components/ui/layout';
import { Tap } from '@/components/ui/Tap';
import { space } from '@/components/ui/theme';
import { useSelect } from '@/hooks/useStore';
import { selectLocations } from '@/redux/selectors/records';
import type { SortOrder } from '@/rules/crops/cropOrder';
import type { Crop } from '@/types/records';
import { openRound } from '@/utils/routes';

export const ALL = 'all';
export const ARCHIVED = 'archived';

/** The chip that a crop is found under. */
export const filterKeyOf = (crop: Crop) => (crop.archived ? ARCHIVED : crop.locationId);

interface CropFiltersProps {
  keys: ReadonlySet<string>;
  filter: string;
  onFilter(key: string): void;
  order: SortOrder;
  onOrder(order: SortOrder): void;
  offersRound: boolean;
}

export function CropFilters({
  keys,
  filter,
  onFilter,
  order,
  onOrder,
  offersRound,
}: CropFiltersProps) {
  const locations = useSelect(selectLocations).filter(({ id }) => keys.has(id));
  const isOldest = order === 'oldest';
  const chip = ({ id, name }: { id: string; name: string }) => (
    <Chip
      key={id}
      label={name}
      isSelected={id === filter}
      onPress={() => onFilter(id === filter ? ALL : id)}
    />
  );
  return (
    <>
      <Row role="radiogroup" aria-label="Location">
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <Row>{[{ id: ALL, name: 'All' }, ...locations].map(chip)}</Row>
        </ScrollView>
        {/* Outside the part that scrolls, so that it is never out of sight. */}
        {keys.has(ARCHIVED) && chip({ id: ARCHIVED, name: 'Archived' })}
      </Row>
      <Row>
        <Tap
          onPress={() => onOrder(isOldest ? 'newest' : 'oldest')}
          style={[layout.row, layout.fill, styles.sort]}
        >
          <Icon
            name={isOldest ? 'sort-clock-ascending-outline' : 'sort-clock-descending-outline'}
            size={20}
          />
          <Label kind="strong">Last watering: {order} first</Label>
        </Tap>
        {offersRound && (
          <Button
            label="Water all"
            icon="watering-can-outline"
            accessibilityHint="Starts one round over the plants shown"
            onPress={() => openRound({ location: filter })}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ sort: { justifyContent: 'flex-start', gap: space.xs } });
