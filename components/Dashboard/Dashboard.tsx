import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { Button, IconButton } from '@/components/ui/Button';
import { layout, Row } from '@/components/ui/layout';
import { MessageCard } from '@/components/ui/Notice';
import { ListPage } from '@/components/ui/Page';
import { Picker } from '@/components/ui/Picker';
import { Screen } from '@/components/ui/Screen';
import { SelectField } from '@/components/ui/SelectField';
import { useAppSelector, useSelect } from '@/hooks/useStore';
import { selectActiveCrops, selectIsPutAway, selectToday } from '@/redux/selectors/records';
import { addDays } from '@/utils/days';
import { openCropEditor } from '@/utils/routes';
import { dayText } from '@/utils/wording';
import { CropDoses } from './CropDoses';

// The picker lists a month back and a year ahead; the arrows go further.
const NEARBY = Array.from({ length: 57 }, (_, index) => index - 4);

function weekName(offset: number) {
  const near = ['Last week', 'This week', 'Next week'][offset + 1];
  return near ?? (offset > 0 ? `In ${offset} weeks` : `${-offset} weeks ago`);
}

export function Dashboard() {
  const today = useSelect(selectToday);
  const [offset, setOffset] = useState(0);
  const crops = useAppSelector(
    (state) =>
      selectActiveCrops(state).filter((crop) => offset < 0 || !selectIsPutAway(state, crop)),
    shallowEqual,
  );
  const [isPicking, setIsPicking] = useState(false);
  const dayIn = (weeks: number) => addDays(today, 7 * weeks);

  const toOption = (weeks: number) => ({
    key: String(weeks),
    title: weekName(weeks),
    detail: dayText(dayIn(weeks), today),
    isSelected: weeks === offset,
    onPick: () => setOffset(weeks),
  });

  return (
    <Screen
      title="Fertilizer dashboard"
      context={`${offset < 0 ? 'Given in the week of' : 'Doses on'} ${dayText(dayIn(offset), today)}`}
      footer={
        <Row>
          <IconButton
            label="Week before"
            icon="chevron-left"
            repeats
            onPress={() => setOffset(offset - 1)}
          />
          <SelectField
            label="Week"
            caption={null}
            value={weekName(offset)}
            onPress={() => setIsPicking(true)}
            style={layout.fill}
          />
          <IconButton
            label="Week after"
            icon="chevron-right"
            repeats
            onPress={() => setOffset(offset + 1)}
          />
        </Row>
      }
    >
      <ListPage
        data={crops}
        rowHeight={97}
        renderItem={({ item }) => <CropDoses crop={item} day={dayIn(offset)} />}
        ListEmptyComponent={
          <MessageCard
            icon="flask-outline"
            title="Nothing to feed yet"
            text="A crop with a plan shows its doses here."
          >
            <Button label="Create crop" tone="primary" onPress={() => openCropEditor()} />
          </MessageCard>
        }
      />
      {isPicking && (
        <Picker
          title="Choose a week"
          options={NEARBY.map((weeks) => toOption(Math.min(offset, 0) + weeks))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
}
