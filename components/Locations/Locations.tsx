import { MessageCard } from '@/components/ui/Notice';
import { ListPage } from '@/components/ui/Page';
import { Screen } from '@/components/ui/Screen';
import { useSelect } from '@/hooks/useStore';
import { selectLocations } from '@/redux/selectors/records';
import { LocationCard } from './LocationCard';

export const Locations = () => (
  <Screen title="Locations" context="Add one by typing it into a crop">
    <ListPage
      data={useSelect(selectLocations)}
      renderItem={({ item }) => <LocationCard location={item} />}
      ListEmptyComponent={
        <MessageCard
          icon="map-marker-outline"
          title="No locations yet"
          text="Your first crop brings the first one."
        />
      }
    />
  </Screen>
);
