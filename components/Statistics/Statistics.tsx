import { useMemo, useState } from 'react';
import { DateField } from '@/components/shared/fields/DateField';
import { ErrorText } from '@/components/ui/FieldFrame';
import { Card, layout, Stack, Wrap } from '@/components/ui/layout';
import { NamedValue } from '@/components/ui/NamedValue';
import { ListPage } from '@/components/ui/Page';
import { Screen } from '@/components/ui/Screen';
import { useNotation } from '@/hooks/useNotation';
import { useAppSelector, useSelect } from '@/hooks/useStore';
import { selectToday } from '@/redux/selectors/records';
import { selectWaterTotals } from '@/redux/selectors/statistics';
import { readDayRange } from '@/rules/crops/statistics';
import { waterText } from '@/rules/input/units';
import { addDays } from '@/utils/days';
import { ChosenPlantChart } from './ChosenPlantChart';
import { Totals } from './Totals';

export function Statistics() {
  const notation = useNotation();
  const today = useSelect(selectToday);
  const [firstDay, setFirstDay] = useState(() => addDays(today, -29));
  const [chosenLastDay, setLastDay] = useState<string>();
  const lastDay = chosenLastDay ?? today;
  const { value: range, error } = useMemo(
    () => readDayRange(firstDay, lastDay),
    [firstDay, lastDay],
  );
  const water = useAppSelector((state) => range && selectWaterTotals(state, range));

  return (
    <Screen title="Statistics" context="Both end days count">
      <ListPage
        data={water?.perCrop}
        initialNumToRender={2}
        keyExtractor={({ crop }) => crop.id}
        renderItem={({ item: { crop, plants, ml } }) => (
          <Card>
            <NamedValue
              isHeading
              name={crop.archived ? `${crop.name} (archived)` : crop.name}
              value={waterText(ml, notation)}
            />
            <Stack style={layout.divided}>
              {plants.map((total) => (
                <NamedValue
                  key={total.plant.id}
                  name={total.plant.name}
                  value={waterText(total.ml, notation)}
                />
              ))}
            </Stack>
          </Card>
        )}
        ListHeaderComponent={
          <>
            <Card>
              <Wrap>
                <DateField
                  label="From"
                  mode="date"
                  value={firstDay}
                  onChange={setFirstDay}
                  style={layout.grow}
                />
                <DateField
                  label="To"
                  mode="date"
                  value={lastDay}
                  onChange={setLastDay}
                  style={layout.grow}
                />
              </Wrap>
              <ErrorText>{error}</ErrorText>
            </Card>
            {range && water && <Totals range={range} waterMl={water.ml} />}
            <ChosenPlantChart range={range} />
          </>
        }
      />
    </Screen>
  );
}
