import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { Wrap } from '@/components/ui/layout';
import { usePlantActions } from '@/hooks/usePlantActions';
import { findSpecies } from '@/redux/selectors/guide';
import type { Plant } from '@/types/records';
import { openGallery, openRepotting, openSpecies } from '@/utils/routes';

const button = (label: string, icon: IconName, onPress: () => unknown) => (
  <Button label={label} icon={icon} onPress={onPress} style={styles.half} />
);

interface PlantActionsProps {
  plant: Plant;
  isGrowing: boolean;
}

export const PlantActions = memo(function PlantActions({ plant, isGrowing }: PlantActionsProps) {
  const { toggleArchive } = usePlantActions(plant);
  const species = findSpecies(plant.speciesKey);
  return (
    <Wrap>
      {isGrowing && button('Repotted', 'shovel', () => openRepotting(plant.id))}
      {isGrowing && button('Archive', 'archive-outline', toggleArchive)}
      {button('Gallery', 'image-multiple-outline', () => openGallery(plant.id))}
      {species && button('Guide entry', 'book-open-variant', () => openSpecies(species.key))}
    </Wrap>
  );
});

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: '45%' } });
