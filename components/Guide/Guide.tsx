import { memo, useEffect, useRef } from 'react';
import type { FlatList } from 'react-native';
import { NoExactMatch } from '@/components/shared/guide/NoExactMatch';
import { detailOf, NO_SPECIES } from '@/components/shared/guide/SpeciesList';
import { useSpeciesSearch } from '@/components/shared/guide/useSpeciesSearch';
import { SearchField } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Label } from '@/components/ui/Label';
import { Card, Fill, layout, Stack } from '@/components/ui/layout';
import { ListPage } from '@/components/ui/Page';
import { Screen } from '@/components/ui/Screen';
import { Tap } from '@/components/ui/Tap';
import type { GuideSpecies, SpeciesMatch } from '@/types/guide';
import { openSpecies } from '@/utils/routes';
import { count } from '@/utils/wording';

const SpeciesRow = memo(function SpeciesRow({
  species,
  detail,
}: {
  species: GuideSpecies;
  detail: string;
}) {
  return (
    <Tap onPress={() => openSpecies(species.key)} style={[layout.card, layout.row]}>
      <Fill>
        <Label kind="name">{species.commonName}</Label>
        <Label kind="small">{detail}</Label>
      </Fill>
      <Icon name="chevron-right" />
    </Tap>
  );
});

export function Guide() {
  const { found, isGuess, field } = useSpeciesSearch();
  const list = useRef<FlatList<SpeciesMatch>>(null);
  // The best match comes first, so it must not be left scrolled out of sight.
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [found]);
  return (
    <Screen title="Guide" context={count(found.length, 'plant')}>
      <Stack style={[layout.page, { paddingBottom: 0 }]}>
        <SearchField {...field} />
      </Stack>
      <ListPage
        ref={list}
        data={found}
        keyExtractor={({ species }) => species.key}
        rowHeight={67}
        renderItem={({ item }) => <SpeciesRow species={item.species} detail={detailOf(item)} />}
        ListHeaderComponent={isGuess ? <NoExactMatch /> : null}
        ListEmptyComponent={
          <Card>
            <Label kind="small">{NO_SPECIES}</Label>
          </Card>
        }
      />
    </Screen>
  );
}
