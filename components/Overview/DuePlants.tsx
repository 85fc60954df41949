import { format } from 'date-fns/format';
import { useMemo } from 'react';
import { PlantRow } from '@/components/shared/plants/PlantRow';
import { Button } from '@/components/ui/Button';
import { Heading, Label } from '@/components/ui/Label';
import { layout, Row, Stack } from '@/components/ui/layout';
import { MessageCard } from '@/components/ui/Notice';
import { ListPage } from '@/components/ui/Page';
import { Screen } from '@/components/ui/Screen';
import { colors } from '@/components/ui/theme';
import { useSelect } from '@/hooks/useStore';
import { selectToday } from '@/redux/selectors/records';
import { selectCropSummaries, selectDuePlants } from '@/redux/selectors/status';
import { agendaOf } from '@/rules/watering/agenda';
import type { Need } from '@/rules/watering/plantStatus';
import { inDaysText } from '@/rules/watering/statusText';
import { addDays, instantOf } from '@/utils/days';
import { goHome, openRound, openWatering } from '@/utils/routes';
import { capitalise, dayText } from '@/utils/wording';

const TITLES: Partial<Record<Need, string>> = {
  now: 'Now',
  soon: 'Soon',
  check: 'To check: feel the soil',
};

/** Before a holiday, one round takes in every plant that is due by the day of coming home. */
function DayHeading({ days }: { days: number }) {
  const today = useSelect(selectToday);
  const day = addDays(today, days);
  const date = `${format(instantOf(day), 'EEE')} ${dayText(day, today)}`;
  return (
    <Row>
      <Heading style={layout.fill}>
        {days === 0 ? 'Later today' : `${capitalise(inDaysText(days))}, ${date}`}
      </Heading>
      <Button
        label="Up to here"
        aria-label={`Water all up to here, ${date}`}
        icon="watering-can-outline"
        onPress={() => openRound({ days: String(days) })}
      />
    </Row>
  );
}

export function DuePlants() {
  const { now, soon, check, all } = useSelect(selectDuePlants);
  const summaries = useSelect(selectCropSummaries);
  const rows = useMemo(
    () =>
      agendaOf(summaries.flatMap(({ plants }) => plants)).flatMap(([group, plants]) =>
        plants.map(({ plant }, index) => ({ id: plant.id, plant, opens: index === 0 && group })),
      ),
    [summaries],
  );
  return (
    <Screen
      title="Needs water"
      context={`${now.length} now, ${soon.length} soon, ${check.length} to check`}
      footer={
        all.length > 1 && (
          <Button
            label="Water/Weigh"
            icon="watering-can"
            tone="primary"
            onPress={() => openWatering(all)}
          />
        )
      }
    >
      <ListPage
        data={rows}
        rowHeight={121}
        renderItem={({ item: { plant, opens }, index }) => (
          <Stack>
            {typeof opens === 'string' && <Heading>{TITLES[opens]}</Heading>}
            {index === all.length && (
              <Label kind="small" color={colors.ink}>
                Going away? “Up to here” starts a round with all that is due by that day.
              </Label>
            )}
            {typeof opens === 'number' && <DayHeading days={opens} />}
            <PlantRow plant={plant} showsCrop />
          </Stack>
        )}
        ListHeaderComponent={
          all.length === 0 ? (
            <MessageCard
              icon="check-circle-outline"
              title="Nothing is due"
              text={
                rows.length > 0 ? 'The coming days are below.' : 'No plant needs water or a check.'
              }
            >
              {rows.length === 0 && (
                <Button label="Go to my crops" tone="primary" onPress={goHome} />
              )}
            </MessageCard>
          ) : null
        }
      />
    </Screen>
  );
}
