import { memo, useDeferredValue, useMemo, useState } from 'react';
import { NO_SPECIES, SEARCH_SPECIES } from '@/components/shared/guide/SpeciesList';
import { SearchField } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Label } from '@/components/ui/Label';
import { Card, Fill, layout, Stack } from '@/components/ui/layout';
import { ListPage } from '@/components/ui/Page';
import { Screen } from '@/components/ui/Screen';
import { Tap } from '@/components/ui/Tap';
import { searchGuide } from '@/redux/selectors/guide';
import type { GuideSpecies } from '@/types/guide';
import { openSpecies } from '@/utils/routes';
import { count } from '@/utils/wording';

const SpeciesRow = memo(function SpeciesRow({ species }: { species: GuideSpecies }) {
  return (
    <Tap onPress={() => openSpecies(species.key)} style={[layout.card, layout.row]}>
      <Fill>
        <Label kind="name">{species.commonName}</Label>
        <Label kind="small">{species.scientificName}</Label>
      </Fill>
      <Icon name="chevron-right" />
    </Tap>
  );
});

export function Guide() {
  const [query, setQuery] = useState('');
  const settledQuery = useDeferredValue(query);
  const found = useMemo(() => searchGuide(settledQuery), [settledQuery]);
  return (
    <Screen title="Guide" context={count(found.length, 'plant')}>
      <Stack style={[layout.page, { paddingBottom: 0 }]}>
        <SearchField label={SEARCH_SPECIES} value={query} onChange={setQuery} />
      </Stack>
      <ListPage
        data={found}
        initialNumToRender={10}
        renderItem={({ item }) => <SpeciesRow species={item} />}
        ListEmptyComponent={
          <Card>
            <Label kind="small">{NO_SPECIES}</Label>
          </Card>
        }
      />
    </Screen>
  );
}
