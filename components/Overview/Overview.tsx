import { router } from 'expo-router';
import { RestoreBackupButton } from '@/components/shared/backup/BackupButtons';
import { Button, IconButton } from '@/components/ui/Button';
import { MessageCard } from '@/components/ui/Notice';
import { ListPage } from '@/components/ui/Page';
import { Screen } from '@/components/ui/Screen';
import { useAppDispatch, useAppSelector, useSelect } from '@/hooks/useStore';
import { selectSettings } from '@/redux/selectors/records';
import { selectCropSummaries } from '@/redux/selectors/status';
import { changeSettings } from '@/redux/thunks/settings';
import { sortByLastWatering, type SortOrder } from '@/rules/crops/cropOrder';
import { openCropEditor } from '@/utils/routes';
import { showFailure } from '@/utils/toast';
import { count } from '@/utils/wording';
import { CropCard } from './CropCard';
import { ALL, ARCHIVED, CropFilters, filterKeyOf } from './CropFilters';
import { DueBanner } from './DueBanner';
import { ReminderOffer } from './ReminderOffer';
import { Sections } from './Sections';
import { StartupNotices } from './StartupNotices';
import { useCropFilter } from './useCropFilter';

export function Overview() {
  const dispatch = useAppDispatch();
  const summaries = useSelect(selectCropSummaries);
  const { keys, filter, setFilter } = useCropFilter();
  const order = useAppSelector((state) => selectSettings(state).sortOrder);
  const setOrder = (sortOrder: SortOrder) =>
    dispatch(changeSettings({ sortOrder })).catch(showFailure);

  const active = summaries.filter(({ crop }) => !crop.archived);
  const shown =
    filter === ALL ? active : summaries.filter(({ crop }) => filterKeyOf(crop) === filter);
  const growing = shown.flatMap(({ plants }) =>
    plants.filter((status) => status.need !== 'archived'),
  );
  const locationId = filter === ALL || filter === ARCHIVED ? undefined : filter;
  const createCrop = {
    label: 'Create crop',
    icon: 'plus',
    onPress: () => openCropEditor(undefined, locationId),
  } as const;

  return (
    <Screen
      isHome
      title="Home Plant Care"
      context={active.length > 0 ? count(active.length, 'crop') : undefined}
      actions={
        <IconButton
          label="Settings"
          icon="cog-outline"
          onPress={() => router.navigate('/settings')}
        />
      }
      floating={shown.length > 0 && createCrop}
    >
      <ListPage
        data={sortByLastWatering(shown, order)}
        keyExtractor={({ crop }) => crop.id}
        rowHeight={123}
        renderItem={({ item }) => <CropCard {...item} />}
        ListHeaderComponent={
          <>
            <StartupNotices />
            <Sections />
            <DueBanner hasWatered={active.some(({ lastWateredAt }) => lastWateredAt)} />
            <ReminderOffer />
            {summaries.length > 0 && (
              <CropFilters
                keys={keys}
                filter={filter}
                onFilter={setFilter}
                order={order}
                onOrder={setOrder}
                offersRound={active.length > 1 && growing.length > 1}
              />
            )}
          </>
        }
        ListEmptyComponent={
          <MessageCard
            icon="sprout"
            title={summaries.length > 0 ? 'All crops are archived' : 'No crops yet'}
            text="A crop is one plant or several that you grow together."
          >
            <Button {...createCrop} tone="primary" />
            {summaries.length === 0 && <RestoreBackupButton isQuiet />}
          </MessageCard>
        }
      />
    </Screen>
  );
}
