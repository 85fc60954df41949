import { useMemo, useState } from 'react';
import { DateField } from '@/components/shared/fields/DateField';
import { ErrorText } from '@/components/ui/FieldFrame';
import { Heading } from '@/components/ui/Label';
import { Card, layout, Wrap } from '@/components/ui/layout';
import { ListPage } from '@/components/ui/Page';
import { Screen } from '@/components/ui/Screen';
import { useAppSelector, useSelect } from '@/hooks/useStore';
import { selectToday } from '@/redux/selectors/records';
import { selectPlantToChart, selectWaterTotals } from '@/redux/selectors/statistics';
import { readDayRange } from '@/rules/crops/statistics';
import type { Plant } from '@/types/records';
import { addDays } from '@/utils/days';
import { NONE } from '@/utils/lists';
import { ChosenPlantChart } from './ChosenPlantChart';
import { Totals } from './Totals';
import { WaterLine, waterLines } from './WaterLine';

export function Statistics() {
  const today = useSelect(selectToday);
  const [firstDay, setFirstDay] = useState(() => addDays(today, -29));
  const [chosenLastDay, setLastDay] = useState<string>();
  const lastDay = chosenLastDay ?? today;
  const { value: range, error } = useMemo(
    () => readDayRange(firstDay, lastDay),
    [firstDay, lastDay],
  );
  const water = useAppSelector((state) => range && selectWaterTotals(state, range));
  const lines = useMemo(() => waterLines(water?.perCrop ?? NONE), [water]);
  const toChart = useAppSelector((state) => range && selectPlantToChart(state, range));
  const [plant = toChart?.plant, setPlant] = useState<Plant>();
  const chart = range && plant && (
    <ChosenPlantChart plant={plant} range={range} onChoose={setPlant} />
  );

  return (
    <Screen title="Statistics" context="Both end days count">
      <ListPage
        data={lines}
        rowHeight={27}
        renderItem={({ item }) => <WaterLine {...item} />}
        ListFooterComponent={toChart?.leads ? null : chart}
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
            {toChart?.leads && chart}
            {lines.length > 0 && <Heading>Water per crop and plant</Heading>}
          </>
        }
      />
    </Screen>
  );
}
